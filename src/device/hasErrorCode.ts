/** Expo's modules report their cause, a cancellation included, in an error's `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
