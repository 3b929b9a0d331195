import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import sql from 'sql-template-tag';

import { type Queryable, queryExists, queryRows } from './query.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction, and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}

export async function listPendingMigrations(database: Queryable): Promise<string[]> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  const names = fileNames.map((fileName) => path.basename(fileName, '.sql'));
  if (!(await queryExists(database, sql`SELECT WHERE to_regclass('migrations') IS NOT NULL`))) return names;

  const appliedMigrations = await queryRows<{ name: string }>(database, sql`SELECT name FROM migrations`);
  return names.filter((name) => !appliedMigrations.some((migration) => migration.name === name));
}
