import sql from 'sql-template-tag';

import { buildOptionalFilter } from '../../database/filters.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { OWNER_EXPRESSION, OWNER_JOIN } from '../skaters/queries.js';
import { MEMBER_CONDITION, type MemberRow } from './queries.js';

export type ExportedMember = Pick<
  MemberRow,
  'fullName' | 'registrationNo' | 'dob' | 'gender' | 'disciplines' | 'owner'
>;
export type RegisterRow = ExportedMember &
  Record<'clubName' | 'clubDistrictName' | 'districtName', string> & { rsfiId: string | null };

/** Lists the members of all clubs, or of the clubs of `districtId`, by district, club and name. */
export function listRegisterRows(
  database: Queryable,
  districtId: string | undefined,
): Promise<RegisterRow[]> {
  return queryRows<RegisterRow>(
    database,
    sql`
      SELECT skaters.full_name AS "fullName", skaters.registration_no AS "registrationNo", skaters.dob, skaters.gender,
        skaters.disciplines, districts.name AS "districtName", clubs.name AS "clubName",
        club_districts.name AS "clubDistrictName", skaters.rsfi_id AS "rsfiId",
        ${OWNER_EXPRESSION} AS owner
      FROM skaters
      ${OWNER_JOIN}
      JOIN districts ON districts.id = skaters.district_id
      JOIN clubs ON clubs.id = skaters.club_id
      JOIN districts AS club_districts ON club_districts.id = clubs.district_id
      WHERE ${MEMBER_CONDITION} ${buildOptionalFilter(districtId, sql`clubs.district_id = ${districtId}`)}
      ORDER BY club_districts.normalized_name, clubs.normalized_name, skaters.normalized_name, skaters.id`,
  );
}
