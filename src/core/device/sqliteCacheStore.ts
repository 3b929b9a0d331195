import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { CacheStore } from './services';

// iOS leaves the cache directory out of backups, but can purge it. It does the reverse with expo-sqlite's default
// directory. On Android, app.config.ts turns backups off.
const cacheDatabase = createDatabaseStore('cache.db', Platform.OS === 'ios' ? Paths.cache.uri : undefined);
const durableDatabase = createDatabaseStore('durable.db');

export const sqliteCacheStore: CacheStore = {
  getItem: async (key) => (await durableDatabase.getItem(key)) ?? cacheDatabase.getItem(key),
  setItem: (key, value, options) =>
    (options?.isDurable ? durableDatabase : cacheDatabase).setItem(key, value),
  clear: async () => {
    await Promise.all([cacheDatabase.clear(), durableDatabase.clear()]);
  },
};

function createDatabaseStore(fileName: string, directory?: string): CacheStore {
  let databasePromise: Promise<SQLiteDatabase> | undefined;
  const getDatabase = (): Promise<SQLiteDatabase> => (databasePromise ??= openDatabase(fileName, directory));

  return {
    getItem: async (key) => {
      const database = await getDatabase();
      const row = await database.getFirstAsync<{ value: string }>(
        'SELECT value FROM items WHERE key = ?',
        key,
      );
      return row?.value ?? null;
    },
    setItem: async (key, value) => {
      const database = await getDatabase();
      await database.runAsync('INSERT OR REPLACE INTO items (key, value) VALUES (?, ?)', key, value);
    },
    clear: async () => {
      const database = await getDatabase();
      await database.runAsync('DELETE FROM items');
    },
  };
}

async function openDatabase(fileName: string, directory: string | undefined): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(fileName, {}, directory);
  // secure_delete overwrites deleted rows, so that sign-out leaves no record in the file.
  await database.execAsync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS items (key TEXT PRIMARY KEY, value TEXT NOT NULL)`);
  return database;
}
