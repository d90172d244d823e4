import { getErrorCode } from '../../api/apiError';
import { formatError } from '../../i18n/formatError';
import { i18n } from '../../i18n/i18n';

const SIGN_IN_ERROR_CODES = [
  'code_invalid',
  'code_expired',
  'code_attempts_exceeded',
  'apple_credential_invalid',
] as const;

/** Returns null when there is no error. */
export function formatSignInError(error: unknown): string | null {
  if (!error) return null;
  const code = SIGN_IN_ERROR_CODES.find((candidate) => candidate === getErrorCode(error));
  return code ? i18n.t(`auth.errors.${code}`) : formatError(error);
}
