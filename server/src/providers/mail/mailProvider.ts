export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailProvider {
  /** Rejects with `mail_unavailable` when the mail server does not accept the message. */
  sendMail(mail: Mail): Promise<void>;
}
