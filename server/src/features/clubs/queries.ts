import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildClubVisibility } from '../../authorization/visibility.js';
import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import { buildNameCursorFilter } from '../../database/nameSearch.js';
import {
  executeStatement,
  type Queryable,
  queryExists,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { addFormattedPhone } from '../../http/contactFields.js';
import { buildPage, type Page } from '../../http/pagination.js';
import type { Club, ClubDetail, ClubListQuery, ClubStatus, NewClub } from './schemas.js';

const CLUB_COLUMNS = sql`
  clubs.id, clubs.name, clubs.district_id AS "districtId", districts.name AS "districtName",
  districts.kannada_name AS "districtKannadaName", clubs.status, clubs.address,
  clubs.contact_phone AS "contactPhone", clubs.contact_email AS "contactEmail", clubs.created_at AS "createdAt",
  ARRAY(SELECT user_id FROM role_grants WHERE club_id = clubs.id) AS "adminUserIds",
  ARRAY(
    SELECT users.name FROM role_grants JOIN users ON users.id = role_grants.user_id
    WHERE role_grants.club_id = clubs.id AND users.name IS NOT NULL ORDER BY users.normalized_name
  ) AS "adminNames",
  (SELECT count(*) FROM skaters WHERE club_id = clubs.id AND membership_status = 'approved') AS "memberCount"`;

/** The SQL condition on `clubs` for a value of the `scope` query parameter. */
export function buildClubScopeCondition(user: SessionUser, scope: ClubListQuery['scope']): Sql {
  switch (scope) {
    case 'all':
      return sql`true`;
    case 'applied':
      return sql`clubs.applicant_user_id = ${user.id}`;
    case 'managed':
      return sql`(${user.isStateAdmin} OR clubs.district_id = ANY(${user.officialDistrictIds}))`;
    case 'without_admin':
      return sql`NOT EXISTS (SELECT FROM role_grants WHERE role_grants.club_id = clubs.id)`;
  }
}

export async function listClubs(
  database: Queryable,
  user: SessionUser,
  query: ClubListQuery,
): Promise<Page<Club>> {
  const { districtId, status, scope, search, cursor, limit } = query;
  const rows = await queryRows<Club>(
    database,
    sql`
      SELECT ${CLUB_COLUMNS} FROM clubs JOIN districts ON districts.id = clubs.district_id
      WHERE ${buildClubVisibility(user)} AND ${buildClubScopeCondition(user, scope)}
        AND ${status} IN (clubs.status, 'any')
        ${buildOptionalFilter(districtId, sql`clubs.district_id = ${districtId}`)}
        ${buildNormalizedSearchFilter(search, sql`concat_ws(' ', clubs.normalized_name, districts.search_text)`)}
        ${buildNameCursorFilter(cursor, sql`clubs.normalized_name`, sql`clubs.id`)}
      ORDER BY clubs.normalized_name, clubs.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (club) => club.name);
}

export async function getClub(database: Queryable, clubId: string): Promise<ClubDetail> {
  const club = await queryRow<Omit<ClubDetail, 'formattedContactPhone'>>(
    database,
    sql`
      SELECT ${CLUB_COLUMNS}, clubs.status_reason AS "statusReason", districts.active AS "isDistrictActive",
        (
          SELECT json_build_object('id', id, 'name', name, 'contact', coalesce(phone, email))
          FROM users WHERE id = clubs.applicant_user_id AND deleted_at IS NULL
        ) AS applicant
      FROM clubs JOIN districts ON districts.id = clubs.district_id
      WHERE clubs.id = ${clubId}`,
  );
  return addFormattedPhone(club);
}

export function isClubVisible(database: Queryable, user: SessionUser, clubId: string): Promise<boolean> {
  return queryExists(database, sql`SELECT FROM clubs WHERE id = ${clubId} AND ${buildClubVisibility(user)}`);
}

export function findApprovedClub(database: Queryable, clubId: string): Promise<{ name: string } | undefined> {
  return queryOptionalRow(database, sql`SELECT name FROM clubs WHERE id = ${clubId} AND status = 'approved'`);
}

/** True for a suspended club too. */
export function wasClubApproved(database: Queryable, clubId: string): Promise<boolean> {
  return queryExists(
    database,
    sql`SELECT FROM clubs WHERE id = ${clubId} AND status IN ('approved', 'suspended')`,
  );
}

export async function lockClub(client: PoolClient, clubId: string): Promise<ClubDetail> {
  await executeStatement(client, sql`SELECT FROM clubs WHERE id = ${clubId} FOR NO KEY UPDATE`);
  return getClub(client, clubId);
}

export async function insertClub(
  database: Queryable,
  club: NewClub,
  applicantUserId: string,
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO clubs (id, name, district_id, status, address, contact_phone, contact_email, applicant_user_id, created_at)
      VALUES (
        ${club.id}, ${club.name}, ${club.districtId}, 'pending', ${club.address}, ${club.contactPhone},
        ${club.contactEmail}, ${applicantUserId}, ${createdAt}
      )`,
  );
}

export async function updateClub(database: Queryable, club: Club): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE clubs SET name = ${club.name}, address = ${club.address}, contact_phone = ${club.contactPhone},
        contact_email = ${club.contactEmail}
      WHERE id = ${club.id}`,
  );
}

export async function updateClubStatus(
  database: Queryable,
  clubId: string,
  status: ClubStatus,
  reason: string | null,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE clubs SET status = ${status}, status_reason = ${reason} WHERE id = ${clubId}`,
  );
}
