import { getErrorCode, NETWORK_ERROR_CODE } from '../api/apiError';
import type { common } from './en/common';
import { i18n } from './i18n';

type ErrorKey = keyof typeof common.errors;

const ERROR_KEYS_BY_CODE = new Map<string, ErrorKey>([
  [NETWORK_ERROR_CODE, 'network'],
  ['unauthorized', 'unauthorized'],
  ['not_found', 'notFound'],
  ['validation_failed', 'validation'],
  ['rate_limited', 'rateLimited'],
  ['payload_too_large', 'tooLarge'],
]);

function getErrorKey(code: string): ErrorKey {
  if (code.endsWith('_not_configured')) return 'notConfigured';
  if (code.endsWith('_unavailable')) return 'unavailable';
  return ERROR_KEYS_BY_CODE.get(code) ?? 'unknown';
}

/** Says what happened and what to do. A feature translates its own codes before calling this. */
export function formatErrorCode(code: string | null): string {
  return i18n.t(`common.errors.${code === null ? 'unknown' : getErrorKey(code)}`);
}

export function formatError(error: unknown): string {
  return formatErrorCode(getErrorCode(error));
}
