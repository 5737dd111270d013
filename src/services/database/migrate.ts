import type { SqliteConnection } from '../../device/sqlite';

/** Runs the migrations that the file hasn't had, each whole or not at all. */
export async function migrate(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.run('pragma user_version', []);
  const fileVersion = Number(row?.user_version);
  if (fileVersion > migrations.length) {
    throw new Error('This logbook was saved by a newer Stintbook. Update the app to open it.');
  }
  for (let version = fileVersion + 1; version <= migrations.length; version += 1) {
    await connection.runScript('begin');
    try {
      await connection.runScript(`${migrations[version - 1]}; pragma user_version = ${version}`);
    } catch (error) {
      await rollBack(connection);
      throw error;
    }
    await connection.runScript('commit');
  }
}

export async function rollBack(connection: SqliteConnection): Promise<void> {
  // On a full disk SQLite has already rolled back, and its complaint would hide the real error.
  await connection.runScript('rollback').catch(() => undefined);
}
