import { fileNameOf, openDatabase, type Database, type DatabaseDevice } from './database';

/** Each account's database, opened once and shared by the screens and the GPS task. */
export interface Databases {
  open(userId: string): Promise<Database>;
  erase(userId: string): Promise<void>;
}

export function createDatabases(device: DatabaseDevice): Databases {
  const opened = new Map<string, Promise<Database>>();

  function open(userId: string): Promise<Database> {
    const database = opened.get(userId) ?? openDatabase(device, userId);
    opened.set(userId, database);
    // Forgetting a failure lets the next call try again.
    database.catch(() => opened.delete(userId));
    return database;
  }

  async function erase(userId: string): Promise<void> {
    const database = await opened.get(userId);
    opened.delete(userId);
    await database?.close();
    await device.sqlite.remove(fileNameOf(userId));
  }

  return { open, erase };
}
