import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryOptionalRow, queryRows } from '../../database/query.js';

export async function pingDatabase(database: Queryable): Promise<void> {
  await executeStatement(database, sql`SELECT`);
}

export async function findKeyFingerprint(database: Queryable): Promise<string | undefined> {
  const row = await queryOptionalRow<{ fingerprint: string }>(
    database,
    sql`SELECT fingerprint FROM secret_key_fingerprints`,
  );
  return row?.fingerprint;
}

/** Keeps the fingerprint that a concurrently starting instance inserted. */
export async function insertKeyFingerprint(database: Queryable, fingerprint: string): Promise<void> {
  await executeStatement(
    database,
    sql`INSERT INTO secret_key_fingerprints (fingerprint) VALUES (${fingerprint}) ON CONFLICT DO NOTHING`,
  );
}

export async function listEncryptedIdNumbers(database: Queryable): Promise<Buffer[]> {
  const rows = await queryRows<{ value: Buffer }>(
    database,
    sql`SELECT encrypted_id_number AS value FROM skaters WHERE encrypted_id_number IS NOT NULL`,
  );
  return rows.map((row) => row.value);
}
