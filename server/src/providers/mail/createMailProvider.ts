import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import type { MailProvider } from './mailProvider';

/** Returns null when the provider is not configured. */
export const createMailProvider: (
  environment: Environment,
  dependencies: ProviderDependencies,
) => MailProvider | null = () => null;
