import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import type { AppleProvider } from './appleProvider';

/** Returns null when the provider is not configured. */
export const createAppleProvider: (
  environment: Environment,
  dependencies: ProviderDependencies,
) => AppleProvider | null = () => null;
