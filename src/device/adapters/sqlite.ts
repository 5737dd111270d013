import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteFiles } from '../sqlite';

export function createSqliteFiles(directory: string): SqliteFiles {
  return {
    async open(fileName) {
      const database = await openDatabaseAsync(fileName, {}, directory);
      return {
        run: (sql, values) => database.getAllAsync(sql, values),
        runScript: (sql) => database.execAsync(sql),
        close: () => database.closeAsync(),
      };
    },
    remove: (fileName) => deleteDatabaseAsync(fileName, directory),
  };
}
