import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { lockName } from '../../database/locks.js';
import { buildNameKeys, buildSameNameCondition } from '../../database/nameSearch.js';
import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import { NEXT_REGISTRATION_NO } from '../memberships/queries.js';
import { isMinor } from '../skaters/ageRules.js';
import type { NewSkater } from '../skaters/schemas.js';

export type UnclaimedMember = Pick<
  NewSkater,
  'fullName' | 'dob' | 'gender' | 'disciplines' | 'districtId'
> & {
  /** Generated when absent. */
  id?: string;
  clubId: string;
  /** A result of `contactSchema`. */
  contact: string;
  parentName?: string | null;
  rsfiId?: string | null;
  oldRegistrationNo?: string | null;
};

/** Where a skater with the same name and date of birth is. `elsewhere` is another club, or none. */
export type DuplicateStatus = 'none' | 'same_club' | 'elsewhere';

/** Held from `listDuplicateStatuses` until the insert is committed, so that no member is created twice. */
export function lockMemberCreation(client: PoolClient): Promise<void> {
  return lockName(client, 'member_creation');
}

/** Returns one status for each of `members`, in order. An earlier one of them counts like a stored skater. */
export async function listDuplicateStatuses(
  database: Queryable,
  members: Pick<UnclaimedMember, 'fullName' | 'dob' | 'clubId'>[],
): Promise<DuplicateStatus[]> {
  const { sortedKey, unspacedKey } = buildNameKeys(sql`members`);
  const rows = await queryRows<{ status: DuplicateStatus }>(
    database,
    sql`
      WITH members AS MATERIALIZED (
        SELECT index, dob, club_id, normalize_text(full_name) COLLATE "C" AS normalized_name,
          build_name_key(full_name) COLLATE "C" AS name_key
        FROM unnest(
          ${members.map((member) => member.fullName)}::text[], ${members.map((member) => member.dob)}::date[],
          ${members.map((member) => member.clubId)}::uuid[]
        ) WITH ORDINALITY AS members (full_name, dob, club_id, index)
      )
      SELECT coalesce(
        (
          SELECT CASE
            WHEN bool_or(skaters.club_id = members.club_id AND membership_status <> 'rejected') THEN 'same_club'
            WHEN count(*) > 0 THEN 'elsewhere'
          END
          FROM skaters
          WHERE skaters.dob = members.dob AND deleted_at IS NULL AND ${buildSameNameCondition(sql`skaters`, sql`members`)}
        ),
        CASE
          WHEN first_value(club_id) OVER by_sorted_key <> club_id OR first_value(club_id) OVER by_unspaced_key <> club_id
            THEN 'elsewhere'
          WHEN row_number() OVER by_sorted_key > 1 OR row_number() OVER by_unspaced_key > 1 THEN 'same_club'
          ELSE 'none'
        END
      ) AS status
      FROM members
      WINDOW by_sorted_key AS (PARTITION BY dob, ${sortedKey} ORDER BY index),
        by_unspaced_key AS (PARTITION BY dob, ${unspacedKey} ORDER BY index)
      ORDER BY index`,
  );
  return rows.map((row) => row.status);
}

/**
 * Inserts approved members without an owner in one statement, and numbers them in the order of `members`.
 * The caller has recorded the declaration that the association holds each guardian's consent.
 */
export async function insertUnclaimedMembers(
  database: Queryable,
  members: UnclaimedMember[],
  { importId, createdAt }: { importId: string | null; createdAt: Date },
): Promise<void> {
  const birthDates = new Set(members.map((member) => member.dob));
  const minorBirthDates = [...birthDates].filter((dob) => isMinor(dob, createdAt));
  await executeStatement(
    database,
    sql`
      INSERT INTO skaters (
        id, full_name, dob, gender, disciplines, district_id, club_id, membership_status, registration_no,
        claim_contact, parent_name, rsfi_id, old_registration_no, guardian_consent_at, import_id, created_at
      )
      SELECT coalesce(id, gen_random_uuid()), "fullName", dob, gender, disciplines, "districtId", "clubId", 'approved',
        ${NEXT_REGISTRATION_NO}, contact, "parentName", "rsfiId", "oldRegistrationNo",
        CASE WHEN dob = ANY(${minorBirthDates}::date[]) THEN ${createdAt}::timestamptz END, ${importId}, ${createdAt}
      FROM json_to_recordset(${JSON.stringify(members)}) AS members (
        id uuid, "fullName" text, dob date, gender text, disciplines text[], "districtId" uuid, "clubId" uuid,
        contact text, "parentName" text, "rsfiId" text, "oldRegistrationNo" text
      )`,
  );
}
