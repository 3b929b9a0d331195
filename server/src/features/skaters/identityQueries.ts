import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { buildOptionalFilter } from '../../database/filters.js';
import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import type { IdentityChange } from './schemas.js';

type NewIdentityChange = Pick<IdentityChange, 'field' | 'oldValue' | 'newValue' | 'reason'> & {
  skaterId: string;
  isAfterApproval: boolean;
  actorId: string;
  createdAt: Date;
};

export const IDENTITY_CHANGE_COLUMN = sql`skaters.has_identity_change AS "hasIdentityChange"`;

const CHANGE_SELECTION = sql`
  SELECT skater_changes.id, field, old_value AS "oldValue", new_value AS "newValue", users.name AS "actorName", reason,
    skater_changes.created_at AS "createdAt"
  FROM skater_changes JOIN users ON users.id = skater_changes.actor_id`;

/** Lists the newest changes first. */
export async function listIdentityChanges(
  database: Queryable,
  skaterId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<IdentityChange>> {
  const cursorNumber = sql`(SELECT sequence_number FROM skater_changes WHERE id = ${cursor?.id})`;
  const rows = await queryRows<IdentityChange>(
    database,
    sql`
      ${CHANGE_SELECTION}
      WHERE skater_id = ${skaterId} ${buildOptionalFilter(cursor, sql`sequence_number < ${cursorNumber}`)}
      ORDER BY sequence_number DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (change) => change.createdAt);
}

/** Lists the newest changes first. */
export function listChangesAfterApproval(database: Queryable, skaterId: string): Promise<IdentityChange[]> {
  return queryRows<IdentityChange>(
    database,
    sql`${CHANGE_SELECTION} WHERE skater_id = ${skaterId} AND is_after_approval ORDER BY sequence_number DESC`,
  );
}

export async function insertIdentityChange(client: PoolClient, change: NewIdentityChange): Promise<void> {
  const { skaterId, field, oldValue, newValue, isAfterApproval, actorId, reason, createdAt } = change;
  await executeStatement(
    client,
    sql`
      WITH inserted_changes AS (
        INSERT INTO skater_changes (skater_id, field, old_value, new_value, is_after_approval, actor_id, reason, created_at)
        VALUES (${skaterId}, ${field}, ${oldValue}, ${newValue}, ${isAfterApproval}, ${actorId}, ${reason}, ${createdAt})
      )
      UPDATE skaters SET has_identity_change = true WHERE id = ${skaterId} AND ${isAfterApproval}`,
  );
}

export async function updateAgeVerification(
  client: PoolClient,
  skaterId: string,
  verifiedAt: Date | null,
): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE skaters SET age_verified_at = ${verifiedAt} WHERE id = ${skaterId}`,
  );
}
