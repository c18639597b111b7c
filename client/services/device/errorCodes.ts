/** Expo modules report some expected outcomes, such as a cancelled dialog, as an error with a `code`. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}
