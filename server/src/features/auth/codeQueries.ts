import sql from 'sql-template-tag';

import { executeStatement, type Queryable } from '../../database/query.js';

export type HashedCode = { contactHash: string; codeHash: string };

export async function insertCode(
  database: Queryable,
  { contactHash, codeHash }: HashedCode,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO verification_codes (contact_hash, code_hash, expires_at)
      VALUES (${contactHash}, ${codeHash}, ${expiresAt})`,
  );
}

export async function deleteCode(database: Queryable, { contactHash, codeHash }: HashedCode): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM verification_codes WHERE contact_hash = ${contactHash} AND code_hash = ${codeHash}`,
  );
}

/** Deletes every code of the contact if one of them matches and is unexpired. Returns whether one did. */
export async function deleteCodesOnMatch(
  database: Queryable,
  { contactHash, codeHash }: HashedCode,
  now: Date,
): Promise<boolean> {
  const deletedCount = await executeStatement(
    database,
    sql`
      DELETE FROM verification_codes
      WHERE contact_hash = ${contactHash} AND EXISTS (
        SELECT FROM verification_codes
        WHERE contact_hash = ${contactHash} AND code_hash = ${codeHash} AND expires_at > ${now}
      )`,
  );
  return deletedCount > 0;
}

export async function deleteExpiredCodes(database: Queryable, now: Date): Promise<void> {
  await executeStatement(database, sql`DELETE FROM verification_codes WHERE expires_at <= ${now}`);
}
