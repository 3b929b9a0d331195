import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { executeStatement, queryRows } from '../../database/query.js';
import { buildRefundIdsQuery } from '../audit/conditionQueries.js';
import type { User } from '../users/schemas.js';

/** Includes deleted skaters, whose rows still hold a name. */
export async function listOwnedSkaterIds(client: PoolClient, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    sql`SELECT id FROM skaters WHERE owner_user_id = ${userId}`,
  );
  return rows.map((row) => row.id);
}

export async function listOwnedEntryIds(client: PoolClient, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    sql`SELECT entries.id FROM entries JOIN skaters ON skaters.id = entries.skater_id WHERE owner_user_id = ${userId}`,
  );
  return rows.map((row) => row.id);
}

/** Staff can publish their own sign-in contact as that of their club or district. */
export async function clearPublishedContacts(client: PoolClient, { phone, email }: User): Promise<void> {
  for (const table of [sql`clubs`, sql`districts`]) {
    await executeStatement(
      client,
      sql`
        UPDATE ${table} SET contact_phone = nullif(contact_phone, ${phone}), contact_email = nullif(contact_email, ${email})
        WHERE contact_phone = ${phone} OR contact_email = ${email}`,
    );
  }
}

/** Until a club is approved, its address and contacts are the applicant's. Nobody is left to run a pending one. */
export async function closeClubApplications(client: PoolClient, userId: string): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE clubs SET status = 'rejected', address = NULL, contact_phone = NULL, contact_email = NULL, status_reason = NULL
      WHERE applicant_user_id = ${userId} AND status IN ('pending', 'rejected')`,
  );
}

/** A reason is free text, which can name the skater. */
export async function anonymizeEntries(client: PoolClient, entryIds: string[]): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE entries SET reject_reason = NULL, cancel_reason = NULL WHERE id = ANY(${entryIds})`,
  );
}

/** The reference stays, like that of any payment. The reason is free text, which can name the payer or a skater. */
export async function anonymizeTransfers(client: PoolClient, userId: string): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE transfers SET reject_reason = NULL
      WHERE reject_reason IS NOT NULL AND id IN (
        SELECT id FROM transfers WHERE payer_user_id = ${userId}
        UNION ALL
        SELECT transfer_id FROM payments JOIN entries ON entries.id = payments.entry_id
        JOIN skaters ON skaters.id = entries.skater_id WHERE owner_user_id = ${userId}
      )`,
  );
}

export async function anonymizeAuditRecords(client: PoolClient, userId: string): Promise<void> {
  const entryIds = sql`
    SELECT entries.id FROM entries JOIN skaters ON skaters.id = entries.skater_id WHERE owner_user_id = ${userId}
    UNION ALL
    SELECT entry_id FROM payments JOIN transfers ON transfers.id = payments.transfer_id WHERE payer_user_id = ${userId}`;
  await executeStatement(
    client,
    sql`
      UPDATE audit_records SET reason = NULL, old_name = NULL
      WHERE num_nonnulls(reason, old_name) > 0 AND target_id = ANY(ARRAY(
        SELECT ${userId}::uuid
        UNION ALL SELECT id FROM skaters WHERE owner_user_id = ${userId}
        UNION ALL SELECT id FROM clubs WHERE applicant_user_id = ${userId} AND status = 'rejected'
        UNION ALL ${entryIds}
        UNION ALL ${buildRefundIdsQuery(entryIds)}
      ))`,
  );
}

/**
 * Erases each reason for a club or an event that holds a present or former name of the user or their skaters, in all
 * its copies. Call it before the names are removed.
 */
export async function eraseReasonsWithNames(client: PoolClient, userId: string): Promise<void> {
  // A name matches as whole words, with an optional possessive or Kannada suffix: "Rai" must not erase "Heavy rain".
  const rows = await queryRows<{ reason: string }>(
    client,
    sql`
      SELECT reason FROM (
        SELECT reason FROM audit_records WHERE subject IN ('club', 'event') AND reason IS NOT NULL
        UNION SELECT status_reason FROM clubs WHERE status_reason IS NOT NULL
        UNION SELECT cancel_reason FROM events WHERE cancel_reason IS NOT NULL
      ) AS reasons
      WHERE normalize_text(reason) ~ ANY(ARRAY(
        SELECT '(^| )' || name || 's?($|[^a-z])' FROM (
          SELECT normalized_name FROM users WHERE id = ${userId}
          UNION SELECT normalized_name FROM skaters WHERE owner_user_id = ${userId}
          UNION SELECT normalize_text(old_value) FROM skater_changes JOIN skaters ON skaters.id = skater_id
            WHERE owner_user_id = ${userId} AND field = 'fullName'
        ) AS names (name) WHERE name <> ''
      ))`,
  );
  const reasons = rows.map((row) => row.reason);
  if (reasons.length === 0) return;

  for (const statement of [
    sql`UPDATE events SET cancel_reason = NULL WHERE cancel_reason = ANY(${reasons})`,
    sql`UPDATE clubs SET status_reason = NULL WHERE status_reason = ANY(${reasons})`,
    sql`UPDATE audit_records SET reason = NULL WHERE subject IN ('club', 'event') AND reason = ANY(${reasons})`,
    // A notification's text has a placeholder for the reason, which needs a value.
    sql`UPDATE notifications SET parameters = parameters || '{"reason": "—"}' WHERE parameters ->> 'reason' = ANY(${reasons})`,
  ])
    await executeStatement(client, statement);
}

export async function listAdministeredClubIds(client: PoolClient, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    sql`
      SELECT clubs.id FROM role_grants JOIN clubs ON clubs.id = role_grants.club_id
      WHERE user_id = ${userId} AND clubs.status = 'approved'`,
  );
  return rows.map((row) => row.id);
}

export async function anonymizeSkaters(client: PoolClient, skaterIds: string[]): Promise<void> {
  await executeStatement(client, sql`DELETE FROM skater_changes WHERE skater_id = ANY(${skaterIds})`);
  await executeStatement(
    client,
    sql`
      UPDATE skaters SET full_name = NULL, dob = NULL, gender = NULL, disciplines = '{}', registration_no = NULL,
        old_registration_no = NULL,
        guardian_consent_at = NULL, rsfi_id = NULL, age_verified_at = NULL, has_identity_change = false
      WHERE id = ANY(${skaterIds})`,
  );
}

/** Keeps the row, which entries, circulars and audit records refer to. */
export async function anonymizeUser(client: PoolClient, userId: string, deletedAt: Date): Promise<void> {
  await executeStatement(client, sql`DELETE FROM notifications WHERE user_id = ${userId}`);
  await executeStatement(client, sql`DELETE FROM role_grants WHERE user_id = ${userId}`);
  await executeStatement(
    client,
    sql`
      UPDATE users SET name = NULL, phone = NULL, email = NULL, unverified_phone = NULL, muted_topics = '{}',
        deleted_at = ${deletedAt}
      WHERE id = ${userId}`,
  );
}
