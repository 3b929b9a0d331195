import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import pg from 'pg';

export function getDevelopmentDatabaseUrl(): string {
  const exampleFile = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
  const { DATABASE_URL: exampleUrl } = parseEnv(exampleFile) as { DATABASE_URL: string };
  return process.env.DATABASE_URL || exampleUrl;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, databaseName) => {
    await client.query(`DROP DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runStatements: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const { host, username, pathname } = new URL(databaseUrl);
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${error.message || error.code}). ` +
        'Start it and create the user as the README describes, or set DATABASE_URL to another address.',
    );
  });
  try {
    await runStatements(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}
