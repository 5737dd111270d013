const MB = 1024 * 1024;

/** Input past one of these is refused at once, with a message that names the limit. */
export const LIMITS = {
  logBytes: 256 * MB,
  videoBytes: 64 * 1024 * MB,
  moovBytes: 64 * MB,
  fixes: 2_000_000,
  nameLength: 200,
  notesLength: 20_000,
  setupExtras: 100,
  pushItems: 20_000,
  pushBytes: 16 * MB,
} as const;
