import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryRow, queryRows } from '../../database/query.js';
import { type Role, selfServiceRoleSchema } from './schemas.js';

export type ScopedRole = { role: Role; clubId?: string | null; districtId?: string | null };

/** Returns false when the user already holds the role. */
export async function insertRoleGrant(
  database: Queryable,
  userId: string,
  { role, clubId, districtId }: ScopedRole,
): Promise<boolean> {
  const insertedCount = await executeStatement(
    database,
    sql`
      INSERT INTO role_grants (user_id, role, club_id, district_id)
      VALUES (${userId}, ${role}, ${clubId}, ${districtId}) ON CONFLICT DO NOTHING`,
  );
  return insertedCount > 0;
}

export function deleteStaffRoleGrant(
  database: Queryable,
  userId: string,
  grantId: string,
): Promise<ScopedRole> {
  return queryRow<ScopedRole>(
    database,
    sql`
      DELETE FROM role_grants WHERE id = ${grantId} AND user_id = ${userId} AND role <> ALL(${selfServiceRoleSchema.options})
      RETURNING role, club_id AS "clubId", district_id AS "districtId"`,
  );
}

export async function replaceSelfServiceRoles(
  database: Queryable,
  userId: string,
  roles: Role[],
): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM role_grants WHERE user_id = ${userId} AND role = ANY(${selfServiceRoleSchema.options})`,
  );
  for (const role of roles) await insertRoleGrant(database, userId, { role });
}

/** Returns the holders of exactly this role and scope. */
export async function listRoleHolderIds(
  database: Queryable,
  { role, clubId, districtId }: ScopedRole,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    sql`
      SELECT user_id AS "userId" FROM role_grants
      WHERE role = ${role} AND (role = 'state_admin' OR club_id = ${clubId} OR district_id = ${districtId})`,
  );
  return rows.map((row) => row.userId);
}
