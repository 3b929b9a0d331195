import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { buildSameNameCondition } from '../../database/nameSearch.js';
import { executeStatement, type Queryable, queryExists, queryRows } from '../../database/query.js';
import type { SkaterRow } from '../skaters/queries.js';
import type { MergeCandidate } from './schemas.js';

/** Lists the skater first, then its duplicates. */
export function listMergeCandidates(database: Queryable, skaterId: string): Promise<MergeCandidate[]> {
  return queryRows<MergeCandidate>(
    database,
    sql`
      SELECT skaters.id, skaters.owner_user_id AS "ownerUserId", skaters.full_name AS "fullName", clubs.name AS "clubName",
        skaters.registration_no AS "registrationNo", skaters.age_verified_at AS "ageVerifiedAt",
        users.name AS "ownerName", coalesce(users.phone, users.email) AS "ownerContact"
      FROM skaters AS originals
      JOIN skaters ON skaters.dob = originals.dob AND ${buildSameNameCondition(sql`skaters`, sql`originals`)}
      LEFT JOIN users ON users.id = skaters.owner_user_id
      LEFT JOIN clubs ON clubs.id = skaters.club_id AND skaters.membership_status <> 'rejected'
      WHERE originals.id = ${skaterId} AND originals.deleted_at IS NULL AND skaters.deleted_at IS NULL
      ORDER BY skaters.id <> originals.id, skaters.created_at, skaters.id`,
  );
}

export function isMergedInto(database: Queryable, duplicateId: string, skaterId: string): Promise<boolean> {
  return queryExists(
    database,
    sql`SELECT FROM skaters WHERE id = ${duplicateId} AND merged_into_id = ${skaterId}`,
  );
}

/** Returns them in lock order. */
export async function listEnteredEventIds(database: Queryable, skaterIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ eventId: string }>(
    database,
    sql`SELECT DISTINCT event_id AS "eventId" FROM entries WHERE skater_id = ANY(${skaterIds}) ORDER BY 1`,
  );
  return rows.map((row) => row.eventId);
}

/** The owner's notifications about the skater follow it, since their targets do. */
export async function updateOwner(client: PoolClient, skater: SkaterRow, ownerUserId: string): Promise<void> {
  await executeStatement(
    client,
    sql`
      WITH moved_skaters AS (
        UPDATE skaters SET owner_user_id = ${ownerUserId}, claim_contact = NULL, parent_name = NULL
        WHERE id = ${skater.id} OR merged_into_id = ${skater.id}
        RETURNING id
      )
      UPDATE notifications SET user_id = ${ownerUserId}
      WHERE user_id = ${skater.ownerUserId} AND skater_id IN (SELECT id FROM moved_skaters)
        AND target_type IN ('entry', 'skater')`,
  );
  // A payment without a transfer is refunded to the skater's owner, so the former owner's UPI ID no longer applies.
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET payer_upi_id = NULL FROM payments JOIN entries ON entries.id = payments.entry_id
      WHERE refunds.payment_id = payments.id AND entries.skater_id = ${skater.id} AND payments.transfer_id IS NULL
        AND payer_upi_id IS NOT NULL AND ${ownerUserId !== skater.ownerUserId}`,
  );
}

/** Hands the entries, history and numbers of `duplicate` to `skater`. Both have the same owner. */
export async function updateMergedRecords(
  client: PoolClient,
  skater: SkaterRow,
  duplicate: SkaterRow,
): Promise<void> {
  for (const table of [sql`entries`, sql`skater_changes`]) {
    await executeStatement(
      client,
      sql`UPDATE ${table} SET skater_id = ${skater.id} WHERE skater_id = ${duplicate.id}`,
    );
  }
  await executeStatement(
    client,
    sql`
      UPDATE notifications SET target_id = ${skater.id}
      WHERE user_id = (SELECT owner_user_id FROM skaters WHERE id = ${skater.id}) AND target_id = ${duplicate.id}`,
  );
  // A statement before the next one, because registration_no is unique.
  await executeStatement(
    client,
    sql`
      UPDATE skaters SET merged_into_id = ${skater.id}, registration_no = NULL
      WHERE id = ${duplicate.id} OR merged_into_id = ${duplicate.id}`,
  );
  await executeStatement(
    client,
    sql`
      UPDATE skaters SET rsfi_id = coalesce(skaters.rsfi_id, duplicates.rsfi_id),
        old_registration_no = coalesce(skaters.old_registration_no, duplicates.old_registration_no),
        has_identity_change = skaters.has_identity_change OR duplicates.has_identity_change,
        age_verified_at = coalesce(
          skaters.age_verified_at,
          CASE WHEN (skaters.name_key, skaters.dob, skaters.gender) = (duplicates.name_key, duplicates.dob, duplicates.gender)
            THEN duplicates.age_verified_at END
        ),
        registration_no = (
          SELECT number FROM unnest(ARRAY[skaters.registration_no, ${duplicate.registrationNo}::text]) AS number
          ORDER BY length(number), number LIMIT 1
        )
      FROM skaters AS duplicates WHERE skaters.id = ${skater.id} AND duplicates.id = ${duplicate.id}`,
  );
}
