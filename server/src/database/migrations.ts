import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';
import sql from 'sql-template-tag';

import { type Queryable, queryExists, queryRows } from './query.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
// Requests queue behind a migration that waits for a table. Longer than deadlock_timeout, after which autovacuum
// yields its lock, and shorter than a request's lock retries.
const LOCK_TIMEOUT_MS = 2000;

/** Applies the pending migrations in one transaction, and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`SET lock_timeout = ${LOCK_TIMEOUT_MS}`);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}

export async function listPendingMigrations(database: Queryable): Promise<string[]> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  const names = fileNames.map((fileName) => path.basename(fileName, '.sql'));
  if (!(await queryExists(database, sql`SELECT WHERE to_regclass('migrations') IS NOT NULL`))) return names;

  const appliedMigrations = await queryRows<{ name: string }>(database, sql`SELECT name FROM migrations`);
  return names.filter((name) => !appliedMigrations.some((migration) => migration.name === name));
}
