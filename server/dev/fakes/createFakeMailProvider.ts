import type { Mail, MailProvider } from '../../src/providers/mail/mailProvider';

export function createFakeMailProvider(): MailProvider & { sentMails: Mail[] } {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
}
