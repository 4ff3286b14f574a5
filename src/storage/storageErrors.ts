/** SQLITE_FULL, POSIX ENOSPC and Cocoa's error 640. Native modules pass on only the message. */
const DISK_FULL_PATTERN = /disk is full|no space left|ENOSPC|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** SQLITE_NOTADB. */
export function isNotDatabaseError(error: unknown): boolean {
  return String(error).includes('not a database');
}

/** SQLITE_CORRUPT. */
export function isCorruptionError(error: unknown): boolean {
  return String(error).includes('disk image is malformed');
}
