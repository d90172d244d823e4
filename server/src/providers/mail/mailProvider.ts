export type MailProvider = object;
