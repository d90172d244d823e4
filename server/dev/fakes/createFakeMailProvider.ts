import type { ProviderDependencies } from '../../src/context';
import type { MailProvider } from '../../src/providers/mail/mailProvider';

export const createFakeMailProvider: (
  dependencies: ProviderDependencies,
) => MailProvider = () => ({});
