import type { ProviderDependencies } from '../../src/context';
import type { ServerModule } from '../../src/modules/serverModule';
import type { MailProvider } from '../../src/providers/mail/mailProvider';
import { createFakeMailProvider } from '../fakes/createFakeMailProvider';

export interface DevInbox {
  /** Sends to the inbox. */
  mail: MailProvider;
  /** The inbox's routes, and the `stop` that closes it. */
  module: ServerModule;
}

export async function startDevInbox(dependencies: ProviderDependencies): Promise<DevInbox> {
  return { mail: createFakeMailProvider(dependencies), module: { routes: [] } };
}
