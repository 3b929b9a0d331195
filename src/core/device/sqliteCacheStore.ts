import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { CacheStore } from './services';

let databasePromise: Promise<SQLiteDatabase> | undefined;

async function openDatabase(): Promise<SQLiteDatabase> {
  // iOS backs up expo-sqlite's default directory, but not the cache directory. app.config.ts covers Android.
  const database = await openDatabaseAsync(
    'cache.db',
    {},
    Platform.OS === 'ios' ? Paths.cache.uri : undefined,
  );
  // secure_delete overwrites deleted rows, so that sign-out leaves no record in the file.
  await database.execAsync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS items (key TEXT PRIMARY KEY, value TEXT NOT NULL)`);
  return database;
}

function getDatabase(): Promise<SQLiteDatabase> {
  return (databasePromise ??= openDatabase());
}

export const sqliteCacheStore: CacheStore = {
  getItem: async (key) => {
    const database = await getDatabase();
    const row = await database.getFirstAsync<{ value: string }>('SELECT value FROM items WHERE key = ?', key);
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
