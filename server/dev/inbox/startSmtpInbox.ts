import { once } from 'node:events';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import type { Clock } from '../../src/clock';
import type { Mail } from '../../src/providers/mail/mailProvider';

export interface ReceivedMail extends Mail {
  from: string;
  receivedAt: Date;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps mail in memory and relays nothing. */
export async function startSmtpInbox(clock: Clock): Promise<SmtpInbox> {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          messages.unshift({ from: from?.text ?? '', to, subject, text, receivedAt: clock.now() });
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = z.object({ port: z.number() }).parse(listener.address());

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    stop: promisify((callback: () => void) => server.close(callback)),
  };
}
