import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildClubStaffCondition } from '../../authorization/visibility.js';
import { buildOptionalFilter } from '../../database/filters.js';
import { type Queryable, queryRow, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import type { SkaterImport } from './schemas.js';

const UNDOABLE_CONDITION = sql`
  skaters.owner_user_id IS NULL AND NOT EXISTS (SELECT FROM entries WHERE entries.skater_id = skaters.id)`;

function buildImportVisibility(user: SessionUser): Sql {
  return user.isStateAdmin ? sql`true` : sql`imports.actor_id = ${user.id}`;
}

/** The importer can have lost a role since the import. */
function buildSkaterScope(user: SessionUser): Sql {
  return user.isStateAdmin ? sql`true` : buildClubStaffCondition(user, sql`skaters.club_id`);
}

export async function insertSkaterImport(
  database: Queryable,
  actorId: string,
  createdAt: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    sql`INSERT INTO imports (type, actor_id, created_at) VALUES ('skaters', ${actorId}, ${createdAt}) RETURNING id`,
  );
  return id;
}

export function getImport(database: Queryable, importId: string): Promise<{ actorId: string }> {
  return queryRow(database, sql`SELECT actor_id AS "actorId" FROM imports WHERE id = ${importId}`);
}

/** Lists the imports that still have a skater, newest first. */
export async function listSkaterImports(
  database: Queryable,
  user: SessionUser,
  { cursor, limit }: PageQuery,
): Promise<Page<SkaterImport>> {
  const rows = await queryRows<SkaterImport>(
    database,
    sql`
      SELECT imports.id, users.name AS "importerName", imports.created_at AS "createdAt", counts.*
      FROM imports JOIN users ON users.id = imports.actor_id,
        LATERAL (
          SELECT count(*)::integer AS "skaterCount",
            count(*) FILTER (WHERE ${UNDOABLE_CONDITION} AND ${buildSkaterScope(user)})::integer AS "undoableCount"
          FROM skaters WHERE skaters.import_id = imports.id AND skaters.deleted_at IS NULL
        ) AS counts
      WHERE ${buildImportVisibility(user)} AND counts."skaterCount" > 0
        ${buildOptionalFilter(cursor, sql`(imports.created_at, imports.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY imports.created_at DESC, imports.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => row.createdAt);
}

export function listUndoableSkaters(
  database: Queryable,
  user: SessionUser,
  importId: string,
): Promise<{ id: string; clubId: string | null }[]> {
  return queryRows(
    database,
    sql`
      SELECT id, club_id AS "clubId" FROM skaters
      WHERE import_id = ${importId} AND deleted_at IS NULL AND ${UNDOABLE_CONDITION} AND ${buildSkaterScope(user)}`,
  );
}
