/** The messages of SQLITE_FULL and ENOSPC. */
const STORAGE_FULL_PATTERN = /database or disk is full|no space left/i;

/** Follows `cause`, because Drizzle wraps the driver's error. */
export function isStorageFullError(error: unknown): boolean {
  return (
    STORAGE_FULL_PATTERN.test(String(error)) ||
    (error instanceof Error && error.cause !== undefined && isStorageFullError(error.cause))
  );
}
