import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/database.js';
import { databaseUrl, pool } from './context.js';

/** Returns the URL of a second database, which is dropped when the test ends. */
export async function createEmptyDatabase() {
  const url = replaceDatabaseName(databaseUrl, `rollbook_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  onTestFinished(() => dropDatabase(url));
  return url;
}

export async function applyFirstMigrations(url: string, count: number) {
  await runner({
    databaseUrl: url,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => undefined,
  });
}

/** Runs `statement` in a transaction of its own, which stays open until the test ends or calls the result. */
export async function holdLocks(statement: string, url = databaseUrl) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; ${statement}`);
  return () => client.query('ROLLBACK');
}

export async function countBlockedSessions() {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}
