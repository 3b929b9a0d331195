import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildSkaterVisibility } from '../../authorization/visibility.js';
import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import { prepareUnlessSearching, type Queryable, queryRows } from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { ENTRY_CATEGORIES_EXPRESSION } from '../entries/rowQueries.js';
import type { WithPhotoFileId } from '../files/signedUrls.js';
import { PENDING_ENTRY_CONDITION, PENDING_REQUEST_CONDITION } from '../clubs/queueQueries.js';
import { buildApproverCondition } from './countQueries.js';
import type { EntryQueueQuery, MembershipQueueQuery, PendingEntry, PendingMembership } from './schemas.js';
import {
  HAS_DUPLICATE_EXPRESSION,
  SKATER_SEARCH_EXPRESSION,
  SKATER_SUMMARY_COLUMNS,
  SKATER_SUMMARY_TABLES,
  type SkaterSummaryRow,
} from './summaryQueries.js';

export type PendingEntryRow = WithPhotoFileId<Omit<PendingEntry, 'age'>> & {
  dob: string | null;
  startDate: string;
  sortKey: string;
};

// A cursor holds one sort key. The date and the event ID have fixed lengths, so the byte order of this text is
// the order by start date, event and skater.
const ENTRY_SORT_KEY_EXPRESSION = sql`
  concat(to_char(events.start_date, 'YYYYMMDD'), events.id, skaters.normalized_name) COLLATE "C"`;

function buildQueueScope(clubIdColumn: Sql, user: SessionUser, clubId: string | undefined): Sql {
  return clubId ? sql`${clubIdColumn} = ${clubId}` : buildApproverCondition(clubIdColumn, user);
}

export async function listPendingMemberships(
  database: Queryable,
  user: SessionUser,
  { clubId, search, cursor, limit }: MembershipQueueQuery,
): Promise<Page<SkaterSummaryRow<PendingMembership>>> {
  const rows = await queryRows<SkaterSummaryRow<PendingMembership>>(
    database,
    sql`
      SELECT requests.id, requests.skater_id AS "skaterId", requests.club_id AS "clubId",
        requests.created_at AS "createdAt", ${SKATER_SUMMARY_COLUMNS}
      FROM ${SKATER_SUMMARY_TABLES} JOIN membership_requests AS requests ON requests.skater_id = skaters.id
      WHERE ${buildQueueScope(sql`requests.club_id`, user, clubId)} AND ${PENDING_REQUEST_CONDITION}
        ${buildNormalizedSearchFilter(search, SKATER_SEARCH_EXPRESSION)}
        ${buildOptionalFilter(cursor, sql`(requests.created_at, requests.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY requests.created_at, requests.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (request) => request.createdAt);
}

export async function listPendingEntries(
  database: Queryable,
  user: SessionUser,
  { clubId, eventId, search, cursor, limit }: EntryQueueQuery,
): Promise<Page<PendingEntryRow>> {
  const statement = sql`
    WITH queue AS (
      SELECT entries.id, entries.event_id, entries.skater_id, entries.club_id, entries.payment_id,
        entries.category_codes, events.title, events.start_date, skaters.full_name,
        ${ENTRY_SORT_KEY_EXPRESSION} AS sort_key, count(*) OVER (PARTITION BY events.id) AS event_entry_count
      FROM entries JOIN events ON events.id = entries.event_id JOIN skaters ON skaters.id = entries.skater_id
      WHERE ${buildQueueScope(sql`entries.club_id`, user, clubId)} AND ${PENDING_ENTRY_CONDITION}
        ${buildOptionalFilter(eventId, sql`entries.event_id = ${eventId}`)}
        ${buildNormalizedSearchFilter(search, sql`concat_ws(' ', skaters.search_text, events.normalized_title)`)}
    ), page AS (
      SELECT * FROM queue
      WHERE true ${buildOptionalFilter(cursor, sql`(sort_key, id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY sort_key, id LIMIT ${limit + 1}
    )
    SELECT entries.id, entries.event_id AS "eventId", entries.skater_id AS "skaterId", entries.club_id AS "clubId",
      entries.payment_id IS NOT NULL AS "isPaid", ${ENTRY_CATEGORIES_EXPRESSION} AS categories,
      entries.title AS "eventTitle", entries.start_date AS "startDate", entries.full_name AS "skaterName",
      entries.event_entry_count AS "eventEntryCount", entries.sort_key AS "sortKey",
      skaters.id IS NOT NULL AS "isProfileVisible", skaters.dob, skaters.photo_file_id AS "photoFileId",
      ${HAS_DUPLICATE_EXPRESSION} AS "hasDuplicate", coalesce(skaters.has_identity_change, false) AS "hasIdentityChange"
    FROM page AS entries
    LEFT JOIN skaters
      ON skaters.id = entries.skater_id AND skaters.deleted_at IS NULL AND ${buildSkaterVisibility(user)}
    ORDER BY entries.sort_key, entries.id`;
  const rows = await queryRows<PendingEntryRow>(database, prepareUnlessSearching(statement, search));
  return buildPage(rows, limit, (entry) => entry.sortKey);
}
