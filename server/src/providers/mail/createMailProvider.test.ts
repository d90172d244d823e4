import { afterAll, describe, expect, it } from 'vitest';

import { startSmtpInbox } from '../../../dev/inbox/startSmtpInbox';
import { systemClock } from '../../clock';
import { composeCodeMail } from '../../modules/auth/composeCodeMail';
import { createMailProvider } from './createMailProvider';

const MAIL_FROM = 'Shirube <no-reply@shirube.test>';
const MAIL = { to: 'aki@example.com', ...composeCodeMail('012345', 10, 'ja') };
const inbox = await startSmtpInbox(systemClock);

afterAll(() => inbox.stop());

describe('the SMTP mail provider', () => {
  it('delivers Japanese text unchanged', async () => {
    await createMailProvider({ SMTP_URL: inbox.smtpUrl, MAIL_FROM }).sendMail(MAIL);

    expect(inbox.messages[0]).toMatchObject({ ...MAIL, text: expect.stringContaining(MAIL.text) });
  });

  it('sends no credentials to a server without TLS', async () => {
    const SMTP_URL = inbox.smtpUrl.replace('//', '//user:password@');

    await expect(createMailProvider({ SMTP_URL, MAIL_FROM }).sendMail(MAIL)).rejects.toMatchObject({
      code: 'mail_unavailable',
      cause: { code: 'ETLS' },
    });
  });

  it('is unavailable when the server is down', async () => {
    const stoppedInbox = await startSmtpInbox(systemClock);
    await stoppedInbox.stop();

    const provider = createMailProvider({ SMTP_URL: stoppedInbox.smtpUrl, MAIL_FROM });

    await expect(provider.sendMail(MAIL)).rejects.toMatchObject({ code: 'mail_unavailable' });
  });

  it('is not configured without SMTP_URL', () => {
    expect(createMailProvider({})).toBeNull();
  });

  it('names a missing MAIL_FROM', () => {
    expect(() => createMailProvider({ SMTP_URL: inbox.smtpUrl })).toThrow('MAIL_FROM');
  });
});
