/** One migrated database and one set of dependencies for the importing test file or process. */
import { randomUUID } from 'node:crypto';

import { pino } from 'pino';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database.js';
import {
  createDevelopmentSettings,
  createFakeProviders,
  type FakeDependencies,
} from '../../dev/fakeDependencies.js';
import { JOBS } from '../../src/app/jobs.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { createPool } from '../../src/database/pool.js';
import { createTestClock, INITIAL_TIME } from './testClock.js';

export const databaseUrl = replaceDatabaseName(
  getDevelopmentDatabaseUrl(),
  `rollbook_test_${randomUUID().slice(0, 8)}`,
);
await createDatabaseIfMissing(databaseUrl);
await applyMigrations(databaseUrl);

const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' }, process.stderr);
// Tests send statements directly and hold locks on purpose. test/database/faults.test.ts uses the default timeout.
export const pool = createPool(databaseUrl, logger, { lockTimeoutMs: 60_000 });
export const clock = createTestClock();
export const dependencies: FakeDependencies = {
  pool,
  logger,
  clock,
  settings: createDevelopmentSettings('http://localhost'),
  ...createFakeProviders(logger),
};

export async function listTableNames(): Promise<string[]> {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map((row) => row.tablename);
}

/** Empties the database, resets the clock and replaces the fakes. */
export async function resetContext() {
  // One statement, so that foreign keys are checked after every table is empty.
  const deletions = (await listTableNames()).map(
    (tableName) => `${tableName}_deletion AS (DELETE FROM ${tableName})`,
  );
  await pool.query(
    `WITH ${deletions.join(', ')} SELECT setval('registration_numbers', 1, false), setval('receipt_numbers', 1, false)`,
  );
  clock.setCurrentTime(INITIAL_TIME);
  Object.assign(dependencies, createFakeProviders(logger));
}

export async function closeContext() {
  await pool.end();
  await dropDatabase(databaseUrl);
}

export async function runJobs() {
  for (const job of JOBS) await job.run(dependencies);
}
