export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Counts the rows below the header. */
export const MAX_ROW_COUNT = 100_000;
