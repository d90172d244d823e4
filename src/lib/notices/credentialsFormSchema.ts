import { z } from 'zod';

import { isEmailAddress, normalizeContactInput } from '../../domain/plan/contactInput';
import { i18n } from '../../i18n/i18n';

export const credentialsFormSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeContactInput)
    .refine(isEmailAddress, { error: () => i18n.t('notice.account.emailError') }),
  password: z.string().min(1, { error: () => i18n.t('notice.account.passwordError') }),
});
