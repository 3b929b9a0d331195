import type { PoolClient } from 'pg';
import sql, { empty, type Sql } from 'sql-template-tag';

import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import { buildNameCursorFilter } from '../../database/nameSearch.js';
import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import { buildPage, mapPage, type Page, type PageQuery } from '../../http/pagination.js';
import { getAssociationDate } from '../../time/calendar.js';
import { PENDING_ENTRY_CONDITION } from '../clubs/queueQueries.js';
import {
  SKATER_SEARCH_EXPRESSION,
  SKATER_SUMMARY_COLUMNS,
  SKATER_SUMMARY_TABLES,
  type SkaterSummaryRow,
} from '../approvals/summaryQueries.js';
import { ACTIVE_ENTRY_CONDITION } from '../entries/rowQueries.js';
import { buildCategoriesExpression } from '../events/categoryQueries.js';
import type { EventRow } from '../events/queries.js';
import type { Skater } from '../skaters/schemas.js';
import type { ClubEventParams, Member, OpenEvent, OpenEventQuery, RosterQuery } from './schemas.js';

/** A member with the fields that decide eligibility. */
export type EntryCandidate = Pick<
  Skater,
  'id' | 'ownerUserId' | 'dob' | 'gender' | 'disciplines' | 'membershipStatus' | 'isClubSuspended'
> & { enteredEventIds: string[] };

export type MemberRow = SkaterSummaryRow<Member>;
export type OpenEventRow = Omit<OpenEvent, 'unenteredCount' | 'remindableCount'> &
  Pick<EventRow, 'categories'>;

export const MEMBER_CONDITION = sql`skaters.membership_status = 'approved' AND skaters.deleted_at IS NULL`;

function buildMemberSelection(clubId: string): Sql {
  return sql`
    SELECT skaters.id, ${SKATER_SUMMARY_COLUMNS} FROM ${SKATER_SUMMARY_TABLES}
    WHERE skaters.club_id = ${clubId} AND ${MEMBER_CONDITION}`;
}

export async function listMembers(
  database: Queryable,
  clubId: string,
  {
    scope,
    skaterIds,
    search,
    cursor,
    limit,
  }: PageQuery & { scope?: RosterQuery['scope']; skaterIds?: string[] },
): Promise<Page<MemberRow>> {
  const rows = await queryRows<MemberRow>(
    database,
    sql`
      ${buildMemberSelection(clubId)} ${scope === 'unclaimed' ? sql`AND skaters.owner_user_id IS NULL` : empty}
        ${buildOptionalFilter(skaterIds, sql`skaters.id = ANY(${skaterIds})`)}
        ${buildNormalizedSearchFilter(search, SKATER_SEARCH_EXPRESSION)}
        ${buildNameCursorFilter(cursor, sql`skaters.normalized_name`, sql`skaters.id`)}
      ORDER BY skaters.normalized_name, skaters.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (member) => member.fullName);
}

export function listAllMembers(database: Queryable, clubId: string): Promise<MemberRow[]> {
  return queryRows(
    database,
    sql`${buildMemberSelection(clubId)} ORDER BY skaters.normalized_name, skaters.id`,
  );
}

/** Lists every member of the club. `enteredEventIds` holds those of `eventIds` with an active entry. */
export function listEntryCandidates(
  database: Queryable,
  clubId: string,
  eventIds: string[],
): Promise<EntryCandidate[]> {
  return queryRows<EntryCandidate>(
    database,
    sql`
      SELECT skaters.id, skaters.owner_user_id AS "ownerUserId", skaters.dob, skaters.gender, skaters.disciplines,
        skaters.membership_status AS "membershipStatus", clubs.status = 'suspended' AS "isClubSuspended",
        ARRAY(
          SELECT event_id FROM entries
          WHERE entries.skater_id = skaters.id AND entries.event_id = ANY(${eventIds}) AND ${ACTIVE_ENTRY_CONDITION}
        ) AS "enteredEventIds"
      FROM skaters JOIN clubs ON clubs.id = skaters.club_id
      WHERE skaters.club_id = ${clubId} AND ${MEMBER_CONDITION}`,
  );
}

/** Events in the club's entry queue, then those of the state and its district, then the rest; each by deadline. */
function buildOpenEventSortKey(clubId: string): Sql {
  return sql`
    CASE
      WHEN events.id IN (SELECT event_id FROM entries WHERE club_id = ${clubId} AND ${PENDING_ENTRY_CONDITION}) THEN '1'
      WHEN events.level = 'state' OR events.district_id = clubs.district_id THEN '2'
      ELSE '3'
    END || to_char(events.reg_deadline, 'YYYYMMDDHH24MISS')`;
}

export async function listOpenEvents(
  database: Queryable,
  clubId: string,
  { eventId, search, cursor, limit }: OpenEventQuery,
  now: Date,
): Promise<Page<OpenEventRow>> {
  const sortKey = buildOpenEventSortKey(clubId);
  const rows = await queryRows<OpenEventRow & { sortKey: string }>(
    database,
    sql`
      SELECT events.id, events.title, events.start_date AS "startDate", events.end_date AS "endDate",
        events.reg_deadline AS "regDeadline", events.status, ${sortKey} AS "sortKey",
        ${buildCategoriesExpression(sql`event_id = events.id AND NOT is_removed`)} AS categories,
        EXISTS (
          SELECT FROM member_reminders
          WHERE club_id = clubs.id AND event_id = events.id AND reminded_on >= ${getAssociationDate(now)}
        ) AS "isRemindedToday"
      FROM events JOIN clubs ON clubs.id = ${clubId}
      WHERE events.status = 'published' AND events.reg_deadline > ${now}
        ${buildOptionalFilter(eventId, sql`events.id = ${eventId}`)}
        ${buildNormalizedSearchFilter(search, sql`events.normalized_title`)}
        ${buildOptionalFilter(cursor, sql`(${sortKey}, events.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY "sortKey", events.id LIMIT ${limit + 1}`,
  );
  const page = buildPage(rows, limit, (row) => row.sortKey);
  return mapPage(page, ({ sortKey: _sortKey, ...event }) => event);
}

/** Records the club's reminder for the event. Returns `false` when one is already recorded for `today`. */
export async function claimMemberReminder(
  client: PoolClient,
  { clubId, eventId }: ClubEventParams,
  today: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    sql`
      INSERT INTO member_reminders (club_id, event_id, reminded_on) VALUES (${clubId}, ${eventId}, ${today})
      ON CONFLICT (club_id, event_id) DO UPDATE SET reminded_on = excluded.reminded_on
      WHERE member_reminders.reminded_on < excluded.reminded_on`,
  );
  return rowCount > 0;
}
