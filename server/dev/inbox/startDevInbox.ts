import { z } from 'zod';

import type { ProviderDependencies } from '../../src/context';
import { defineJsonRoute, defineRawRoute, describeContent } from '../../src/http/defineRoute';
import { instantSchema } from '../../src/http/fieldSchemas';
import type { ServerModule } from '../../src/modules/serverModule';
import { createSmtpMailProvider } from '../../src/providers/mail/createMailProvider';
import type { MailProvider } from '../../src/providers/mail/mailProvider';
import { renderInboxPage } from './renderInboxPage';
import { startSmtpInbox } from './startSmtpInbox';

export interface DevInbox {
  /** Sends to the inbox. */
  mail: MailProvider;
  /** The inbox's routes, and the `stop` that closes it. */
  module: ServerModule;
}

const messagesSchema = z.array(
  z.object({ to: z.string(), subject: z.string(), text: z.string(), receivedAt: instantSchema }),
);

export async function startDevInbox({ clock }: ProviderDependencies): Promise<DevInbox> {
  const { smtpUrl, messages, stop } = await startSmtpInbox(clock);
  const routes = [
    defineRawRoute({
      method: 'get',
      path: '/dev/inbox',
      summary: 'Read the mail that the dev server has sent',
      auth: 'none',
      request: {},
      responses: { 200: describeContent('text/html', 'The inbox page') },
      handle: ({ response }) => void response.type('html').send(renderInboxPage(messages)),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/dev/inbox/messages',
      summary: 'List the mail that the dev server has sent, newest first',
      auth: 'none',
      request: { query: z.object({ to: z.string().toLowerCase().optional() }) },
      response: messagesSchema,
      handle: async ({ query }) => messages.filter(({ to }) => !query.to || to === query.to),
    }),
  ];
  const mail = createSmtpMailProvider(smtpUrl, 'Shirube <no-reply@shirube.test>');
  return { mail, module: { routes, stop } };
}
