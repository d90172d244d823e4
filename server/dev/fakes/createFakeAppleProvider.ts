import type { ProviderDependencies } from '../../src/context';
import type { AppleProvider } from '../../src/providers/apple/appleProvider';

export const createFakeAppleProvider: (
  dependencies: ProviderDependencies,
) => AppleProvider = () => ({});
