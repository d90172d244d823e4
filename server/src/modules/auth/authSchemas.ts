import { z } from 'zod';

import { LANGUAGES } from '../../../web/common/language';
import { createTextSchema } from '../../http/fieldSchemas';
import { profileSchema } from '../account/accountSchemas';

const MAX_EMAIL_LENGTH = 254;

/**
 * NFKC turns the full-width characters of a Japanese keyboard into ASCII. The HTML5 pattern admits
 * the consecutive dots of older Japanese carrier addresses.
 */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.html5Email, 'Invalid e-mail address');

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).optional().meta({ description: 'Of the mail. Defaults to ja.' }),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .normalize('NFKC')
    .regex(/^\d{6}$/, 'Code must be 6 digits'),
});

export const appleCredentialSchema = z.object({
  identityToken: createTextSchema(8192).min(1),
  authorizationCode: createTextSchema(1024).min(1),
  nonce: createTextSchema(256).min(1),
  fullName: createTextSchema(1024).nullish(),
});

export type AppleSignInRequest = z.output<typeof appleCredentialSchema>;

export const signInResultSchema = z
  .object({ sessionToken: z.string(), user: profileSchema })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.output<typeof signInResultSchema>;
