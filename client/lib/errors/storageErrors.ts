/** Matches SQLite's message and those of the Android and iOS file systems. */
const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // drizzle's wrapper quotes the query parameters, which hold the user's text, so only the root cause counts.
  return error.cause === undefined
    ? STORAGE_FULL_PATTERN.test(error.message)
    : isStorageFullError(error.cause);
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
