import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import {
  buildClaimManageability,
  buildSkaterVerifiability,
  buildSkaterVisibility,
} from '../../authorization/visibility.js';
import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import type { WithPhotoFileId } from '../files/signedUrls.js';
import type { NewSkater, Skater, SkaterDetail } from './schemas.js';

export type SkaterRow = WithPhotoFileId<Skater>;
type SkaterDetailRow = SkaterRow &
  Pick<SkaterDetail, 'owner' | 'canVerifyAge' | 'canManageClaim' | 'oldRegistrationNo'> & {
    encryptedIdNumber: Buffer | null;
    isVisible: boolean;
  };
type SkaterProfile = Pick<
  NewSkater,
  'id' | 'fullName' | 'dob' | 'gender' | 'disciplines' | 'districtId' | 'rsfiId' | 'hasGuardianConsent'
>;

export const SKATER_COLUMNS = sql`
  skaters.id, skaters.owner_user_id AS "ownerUserId", skaters.full_name AS "fullName", skaters.dob, skaters.gender,
  skaters.disciplines, skaters.district_id AS "districtId", districts.name AS "districtName",
  districts.kannada_name AS "districtKannadaName", skaters.club_id AS "clubId", clubs.name AS "clubName",
  coalesce(clubs.status = 'suspended', false) AS "isClubSuspended", skaters.membership_status AS "membershipStatus",
  skaters.membership_reason AS "membershipReason", skaters.registration_no AS "registrationNo",
  skaters.guardian_consent_at IS NOT NULL AS "hasGuardianConsent",
  skaters.encrypted_id_number IS NOT NULL AS "hasIdNumber", skaters.photo_file_id AS "photoFileId",
  skaters.rsfi_id AS "rsfiId", skaters.age_verified_at AS "ageVerifiedAt", skaters.created_at AS "createdAt"`;

export const SKATER_TABLES = sql`
  skaters JOIN districts ON districts.id = skaters.district_id LEFT JOIN clubs ON clubs.id = skaters.club_id`;

export const OWNER_JOIN = sql`LEFT JOIN users AS owners ON owners.id = skaters.owner_user_id`;

/** Whom staff contact about a skater: the owner or, until the claim, the parent that they recorded. Needs `OWNER_JOIN`. */
export const OWNER_EXPRESSION = sql`
  json_build_object(
    'name', coalesce(owners.name, skaters.parent_name),
    'phone', coalesce(
      owners.phone, owners.unverified_phone, CASE WHEN skaters.claim_contact NOT LIKE '%@%' THEN skaters.claim_contact END
    ),
    'isPhoneVerified', owners.phone IS NOT NULL,
    'email', coalesce(owners.email, CASE WHEN skaters.claim_contact LIKE '%@%' THEN skaters.claim_contact END)
  )`;

export function listSkatersByOwner(database: Queryable, ownerUserId: string): Promise<SkaterRow[]> {
  return queryRows<SkaterRow>(
    database,
    sql`
      SELECT ${SKATER_COLUMNS} FROM ${SKATER_TABLES}
      WHERE skaters.owner_user_id = ${ownerUserId} AND skaters.deleted_at IS NULL
      ORDER BY skaters.created_at, skaters.normalized_name`,
  );
}

export function getSkaterDetail(
  database: Queryable,
  user: SessionUser,
  skaterId: string,
): Promise<SkaterDetailRow> {
  return queryRow<SkaterDetailRow>(
    database,
    sql`
      SELECT ${SKATER_COLUMNS}, skaters.encrypted_id_number AS "encryptedIdNumber",
        skaters.old_registration_no AS "oldRegistrationNo", ${OWNER_EXPRESSION} AS owner,
        ${buildSkaterVisibility(user)} AS "isVisible", ${buildSkaterVerifiability(user)} AS "canVerifyAge",
        ${buildClaimManageability(user)} AS "canManageClaim"
      FROM ${SKATER_TABLES} ${OWNER_JOIN}
      WHERE skaters.id = ${skaterId} AND skaters.deleted_at IS NULL`,
  );
}

export function getSkater(database: Queryable, skaterId: string): Promise<SkaterRow> {
  return queryRow<SkaterRow>(
    database,
    prepareStatement(
      sql`SELECT ${SKATER_COLUMNS} FROM ${SKATER_TABLES} WHERE skaters.id = ${skaterId} AND skaters.deleted_at IS NULL`,
    ),
  );
}

export async function lockSkaters(client: PoolClient, skaterIds: string[]): Promise<void> {
  await executeStatement(
    client,
    sql`SELECT FROM skaters WHERE id = ANY(${skaterIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function lockSkater(client: PoolClient, skaterId: string): Promise<SkaterRow> {
  // The lock is in a subquery, because after waiting for a lock PostgreSQL does not repeat the joins beside it.
  return queryRow<SkaterRow>(
    client,
    prepareStatement(sql`
      WITH skaters AS (SELECT * FROM skaters WHERE id = ${skaterId} AND deleted_at IS NULL FOR NO KEY UPDATE)
      SELECT ${SKATER_COLUMNS} FROM ${SKATER_TABLES}`),
  );
}

export async function insertSkater(
  database: Queryable,
  skater: SkaterProfile,
  ownerUserId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO skaters (
        id, owner_user_id, full_name, dob, gender, disciplines, district_id, rsfi_id, guardian_consent_at, created_at
      )
      VALUES (
        ${skater.id}, ${ownerUserId}, ${skater.fullName}, ${skater.dob}, ${skater.gender}, ${skater.disciplines},
        ${skater.districtId}, ${skater.rsfiId}, ${skater.hasGuardianConsent ? now : null}, ${now}
      )`,
  );
}

export async function updateSkater(database: Queryable, skater: SkaterProfile, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE skaters SET full_name = ${skater.fullName}, dob = ${skater.dob}, gender = ${skater.gender},
        disciplines = ${skater.disciplines}, district_id = ${skater.districtId}, rsfi_id = ${skater.rsfiId},
        guardian_consent_at = CASE WHEN ${skater.hasGuardianConsent} THEN coalesce(guardian_consent_at, ${now}) END
      WHERE id = ${skater.id}`,
  );
}

export async function updateEncryptedIdNumber(
  database: Queryable,
  skaterId: string,
  encryptedIdNumber: Buffer | null,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE skaters SET encrypted_id_number = ${encryptedIdNumber} WHERE id = ${skaterId}`,
  );
}

export async function updatePhotoFileId(
  database: Queryable,
  skaterId: string,
  fileId: string,
): Promise<void> {
  await executeStatement(database, sql`UPDATE skaters SET photo_file_id = ${fileId} WHERE id = ${skaterId}`);
}

/** The foreign key clears `photo_file_id`. */
export async function deletePhotoFiles(database: Queryable, skaterIds: string[]): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM files WHERE id IN (SELECT photo_file_id FROM skaters WHERE id = ANY(${skaterIds}))`,
  );
}

export async function markSkatersDeleted(
  database: Queryable,
  skaterIds: string[],
  deletedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE skaters SET deleted_at = coalesce(deleted_at, ${deletedAt}), encrypted_id_number = NULL,
        claim_contact = NULL, parent_name = NULL
      WHERE id = ANY(${skaterIds})`,
  );
}
