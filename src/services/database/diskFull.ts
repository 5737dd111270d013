/** Whether a write failed for want of space, in SQLite's words or the file system's. */
export function isDiskFull(error: unknown): boolean {
  return /disk is full|no space left|enough space|out of space/i.test(String(error));
}
