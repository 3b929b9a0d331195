import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import type { ClaimContact } from './schemas.js';

export type ClaimRow = Record<'id' | 'fullName' | 'dob' | 'clubId' | 'clubName', string>;

// Far above the skaters that one account can claim.
const MAX_LISTED_CLAIM_COUNT = 100;

function buildClaimCondition(userId: string): Sql {
  return sql`skaters.claim_contact = ANY((SELECT ARRAY[phone, email] FROM users WHERE id = ${userId})::text[])`;
}

function buildClaimSelection(userId: string): Sql {
  return sql`
    SELECT skaters.id, skaters.full_name AS "fullName", skaters.dob, clubs.id AS "clubId", clubs.name AS "clubName"
    FROM skaters JOIN clubs ON clubs.id = skaters.club_id WHERE ${buildClaimCondition(userId)}`;
}

/** Lists the oldest skater first, which tells siblings with equal initials apart. */
export function listClaims(database: Queryable, userId: string): Promise<ClaimRow[]> {
  return queryRows(
    database,
    prepareStatement(
      sql`${buildClaimSelection(userId)} ORDER BY skaters.dob, skaters.id LIMIT ${MAX_LISTED_CLAIM_COUNT}`,
    ),
  );
}

/** Lists those of `skaterIds` that are offered to the user. */
export function listClaimsById(
  database: Queryable,
  userId: string,
  skaterIds: string[],
): Promise<ClaimRow[]> {
  return queryRows(database, sql`${buildClaimSelection(userId)} AND skaters.id = ANY(${skaterIds})`);
}

export async function listOfferedSkaterIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`SELECT id FROM skaters WHERE ${buildClaimCondition(userId)}`,
  );
  return rows.map((row) => row.id);
}

/** Returns the new count. */
export async function incrementWrongDobCount(client: PoolClient, skaterId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    client,
    sql`UPDATE skaters SET wrong_dob_count = wrong_dob_count + 1 WHERE id = ${skaterId} RETURNING wrong_dob_count AS count`,
  );
  return count;
}

export async function updateClaimedSkater(
  client: PoolClient,
  skaterId: string,
  { ownerUserId, guardianConsentAt }: { ownerUserId: string; guardianConsentAt: Date | null },
): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE skaters SET owner_user_id = ${ownerUserId}, claim_contact = NULL, parent_name = NULL,
        guardian_consent_at = coalesce(${guardianConsentAt}, guardian_consent_at)
      WHERE id = ${skaterId}`,
  );
}

/** An absent `parentName` stays. Returns `false` when nothing changed. */
export async function updateClaimContact(
  client: PoolClient,
  skaterId: string,
  { contact, parentName }: ClaimContact,
): Promise<boolean> {
  const newParentName = parentName === undefined ? sql`parent_name` : sql`${parentName}::text`;
  const updatedCount = await executeStatement(
    client,
    sql`
      UPDATE skaters SET claim_contact = ${contact}, parent_name = ${newParentName},
        wrong_dob_count = CASE WHEN claim_contact = ${contact} THEN wrong_dob_count ELSE 0 END
      WHERE id = ${skaterId} AND (claim_contact, parent_name) IS DISTINCT FROM (${contact}, ${newParentName})`,
  );
  return updatedCount > 0;
}

export async function clearClaimContacts(client: PoolClient, skaterIds: string[]): Promise<void> {
  await executeStatement(client, sql`UPDATE skaters SET claim_contact = NULL WHERE id = ANY(${skaterIds})`);
}

export async function clearParentNames(client: PoolClient, skaterIds: string[]): Promise<void> {
  await executeStatement(client, sql`UPDATE skaters SET parent_name = NULL WHERE id = ANY(${skaterIds})`);
}
