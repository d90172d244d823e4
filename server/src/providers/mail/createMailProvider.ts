import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { type Environment, parseEnvironment } from '../../environment';
import { createProviderUnavailableError } from '../requireProvider';
import type { MailProvider } from './mailProvider';

const SMTP_TIMEOUT_MS = 8000;

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

/** Returns null when SMTP_URL is unset. */
export function createMailProvider(environment: Environment): MailProvider | null {
  if (!environment.SMTP_URL) return null;
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(environmentSchema, environment);
  return createSmtpMailProvider(SMTP_URL, MAIL_FROM);
}

export function createSmtpMailProvider(smtpUrl: string, from: string): MailProvider {
  const transport = createTransport({
    url: smtpUrl,
    // Credentials must not cross the network in plain text.
    requireTLS: new URL(smtpUrl).username !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw createProviderUnavailableError('mail', error);
      }
    },
  };
}
