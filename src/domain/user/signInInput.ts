import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 50;

/** NFKC folds the full-width letters and "＠" of a Japanese keyboard. */
export function createEmailSchema(errorMessage: string) {
  return z.string().normalize('NFKC').trim().toLowerCase().pipe(z.email(errorMessage));
}

export function createDisplayNameSchema(errorMessages: { required: string; tooLong: string }) {
  return z
    .string()
    .trim()
    .min(1, errorMessages.required)
    .max(MAX_DISPLAY_NAME_LENGTH, errorMessages.tooLong);
}
