import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildCircularManageability, buildCircularVisibility } from '../../authorization/visibility.js';
import { buildOptionalFilter, buildNormalizedSearchFilter } from '../../database/filters.js';
import { executeStatement, type Queryable, queryRow, queryRows } from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import type { Audience } from '../broadcasts/queries.js';
import { ENTRANT_CONDITION } from '../entries/rowQueries.js';
import type { AttachmentTitles } from '../files/attachmentTitles.js';
import type { Circular, CircularListQuery, NewCircular } from './schemas.js';

type CircularRow = Omit<Circular, 'attachments'> & {
  attachments: string[];
  attachmentTitles: AttachmentTitles;
};

type CircularContent = Pick<CircularRow, 'id' | 'title' | 'body' | 'attachments' | 'attachmentTitles'>;
type LockedCircular = CircularContent & Pick<CircularRow, 'districtId' | 'retractedAt' | 'version'>;

const CIRCULAR_TABLES = sql`
  circulars
  LEFT JOIN districts ON districts.id = circulars.district_id
  LEFT JOIN events ON events.id = circulars.event_id`;

function buildCircularColumns(user: SessionUser): Sql {
  return sql`
    circulars.id, circulars.circular_type AS "circularType", circulars.title, circulars.body, circulars.level,
    circulars.district_id AS "districtId", districts.name AS "districtName",
    districts.kannada_name AS "districtKannadaName", circulars.event_id AS "eventId", events.title AS "eventTitle",
    circulars.attachments, circulars.attachment_titles AS "attachmentTitles",
    circulars.author_id AS "authorId", circulars.published_at AS "publishedAt",
    circulars.corrected_at AS "correctedAt", circulars.retracted_at AS "retractedAt", circulars.version,
    ${buildCircularManageability(user)} AS "isManageable"`;
}

export async function listCirculars(
  database: Queryable,
  user: SessionUser,
  { scope, level, circularType, eventId, search, cursor, limit }: CircularListQuery,
): Promise<Page<CircularRow>> {
  const scopeCondition =
    scope === 'managed'
      ? buildCircularManageability(user)
      : sql`circulars.retracted_at IS NULL AND ${buildCircularVisibility(user)}`;
  const rows = await queryRows<CircularRow>(
    database,
    sql`
      SELECT ${buildCircularColumns(user)} FROM ${CIRCULAR_TABLES}
      WHERE ${scopeCondition}
        ${buildOptionalFilter(level, sql`circulars.level = ${level}`)}
        ${buildOptionalFilter(circularType, sql`circulars.circular_type = ${circularType}`)}
        ${buildOptionalFilter(eventId, sql`circulars.event_id = ${eventId}`)}
        ${buildNormalizedSearchFilter(search, sql`circulars.search_text`)}
        ${buildOptionalFilter(cursor, sql`(circulars.published_at, circulars.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY circulars.published_at DESC, circulars.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (circular) => circular.publishedAt);
}

export function getCircular(
  database: Queryable,
  user: SessionUser,
  circularId: string,
): Promise<CircularRow & { isVisible: boolean }> {
  return queryRow(
    database,
    sql`
      SELECT ${buildCircularColumns(user)}, ${buildCircularVisibility(user)} AS "isVisible"
      FROM ${CIRCULAR_TABLES} WHERE circulars.id = ${circularId}`,
  );
}

export function lockCircular(client: PoolClient, circularId: string): Promise<LockedCircular> {
  return queryRow<LockedCircular>(
    client,
    sql`
      SELECT id, title, body, attachments, attachment_titles AS "attachmentTitles",
        district_id AS "districtId", retracted_at AS "retractedAt", version
      FROM circulars WHERE id = ${circularId} FOR NO KEY UPDATE`,
  );
}

export async function insertCircular(
  database: Queryable,
  circular: CircularContent & Audience & Pick<NewCircular, 'circularType'>,
  authorId: string,
  publishedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO circulars (
        id, circular_type, title, body, level, district_id, event_id, attachments, attachment_titles, author_id,
        published_at, excluded_entry_ids
      )
      VALUES (
        ${circular.id}, ${circular.circularType}, ${circular.title}, ${circular.body},
        ${circular.districtId ? 'district' : 'state'}, ${circular.districtId}, ${circular.eventId},
        ${circular.attachments}, ${circular.attachmentTitles}, ${authorId}, ${publishedAt},
        ARRAY(SELECT id FROM entries WHERE event_id = ${circular.eventId} AND NOT ${ENTRANT_CONDITION})
      )`,
  );
}

export async function updateCircularContent(
  database: Queryable,
  { id, title, body, attachments, attachmentTitles }: CircularContent,
  correctedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE circulars SET title = ${title}, body = ${body}, attachments = ${attachments},
        attachment_titles = ${attachmentTitles}, corrected_at = ${correctedAt}, version = version + 1
      WHERE id = ${id}`,
  );
}

export async function markCircularRetracted(
  database: Queryable,
  circularId: string,
  retractedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE circulars SET retracted_at = ${retractedAt} WHERE id = ${circularId}`,
  );
}
