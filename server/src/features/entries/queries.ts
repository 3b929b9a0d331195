import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEntryVisibility } from '../../authorization/visibility.js';
import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import {
  prepareStatement,
  prepareUnlessSearching,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { IDENTITY_CHANGE_COLUMN } from '../skaters/identityQueries.js';
import type { Skater } from '../skaters/schemas.js';
import {
  ACTIVE_ENTRY_CONDITION,
  convertEntryRow,
  ENTRY_COLUMNS,
  ENTRY_TABLES,
  type EntryRow,
  HAS_ACTIVE_ENTRY_CONDITION,
  IS_MEMBER_CONDITION,
} from './rowQueries.js';
import type { Entry, EntryHistoryRow, EntryListQuery } from './schemas.js';

type Entrant = Pick<Skater, 'fullName' | 'dob' | 'gender'> & Pick<Entry, 'categoryCodes'>;
type NewEntryRow = Pick<
  Entry,
  'id' | 'eventId' | 'skaterId' | 'clubId' | 'categoryCodes' | 'status' | 'feePaise' | 'createdBy'
> & {
  paymentDeadline: Date | null;
  createdAt: Date;
};

export async function listEntries(
  database: Queryable,
  user: SessionUser,
  query: EntryListQuery,
  today: string,
): Promise<Page<Entry>> {
  const { skaterId, period, search, cursor, limit } = query;
  const scopeCondition = skaterId
    ? sql`entries.skater_id = ${skaterId} AND ${buildEntryVisibility(user)}`
    : sql`skaters.owner_user_id = ${user.id}`;
  const statement = sql`
    SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
    WHERE ${scopeCondition}
      ${buildOptionalFilter(period, period === 'past' ? sql`events.end_date < ${today}` : sql`events.end_date >= ${today}`)}
      ${buildNormalizedSearchFilter(search, sql`concat_ws(' ', events.normalized_title, skaters.search_text)`)}
      ${buildOptionalFilter(cursor, sql`(entries.created_at, entries.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
    ORDER BY entries.created_at DESC, entries.id DESC LIMIT ${limit + 1}`;
  const rows = await queryRows<EntryRow>(database, prepareUnlessSearching(statement, search));
  return buildPage(rows.map(convertEntryRow), limit, (entry) => entry.createdAt);
}

export async function getEntry(database: Queryable, entryId: string): Promise<Entry> {
  const row = await queryRow<EntryRow>(
    database,
    prepareStatement(sql`SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES} WHERE entries.id = ${entryId}`),
  );
  return convertEntryRow(row);
}

/** Unknown IDs are left out of the result. */
export async function listEntriesById(database: Queryable, entryIds: string[]): Promise<Entry[]> {
  const rows = await queryRows<EntryRow>(
    database,
    sql`SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES} WHERE entries.id = ANY(${entryIds})`,
  );
  return rows.map(convertEntryRow);
}

/** Lists one entry per skater of the owner: the active one, or else the newest. */
export async function listOwnEntriesOfEvent(
  database: Queryable,
  ownerUserId: string,
  eventId: string,
): Promise<Entry[]> {
  const rows = await queryRows<EntryRow>(
    database,
    sql`
      SELECT DISTINCT ON (skaters.full_name, skaters.id) ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE skaters.owner_user_id = ${ownerUserId} AND entries.event_id = ${eventId}
      ORDER BY skaters.full_name, skaters.id, ${ACTIVE_ENTRY_CONDITION} DESC, entries.created_at DESC`,
  );
  return rows.map(convertEntryRow);
}

export function getReinstatementFacts(
  database: Queryable,
  entryId: string,
): Promise<Pick<Skater, 'dob' | 'gender'> & { hasActiveEntry: boolean; isMember: boolean }> {
  return queryRow(
    database,
    sql`
      SELECT skaters.dob, skaters.gender, ${HAS_ACTIVE_ENTRY_CONDITION} AS "hasActiveEntry",
        ${IS_MEMBER_CONDITION} AS "isMember"
      FROM ${ENTRY_TABLES} WHERE entries.id = ${entryId}`,
  );
}

export async function getEntryWithVisibility(
  database: Queryable,
  user: SessionUser,
  entryId: string,
): Promise<{ entry: Entry; isVisible: boolean; hasIdentityChange: boolean }> {
  const { isVisible, hasIdentityChange, ...row } = await queryRow<
    EntryRow & { isVisible: boolean; hasIdentityChange: boolean }
  >(
    database,
    prepareStatement(sql`
      SELECT ${ENTRY_COLUMNS}, ${buildEntryVisibility(user)} AS "isVisible", ${IDENTITY_CHANGE_COLUMN}
      FROM ${ENTRY_TABLES} WHERE entries.id = ${entryId}`),
  );
  return { entry: convertEntryRow(row), isVisible, hasIdentityChange };
}

export function listEntryHistory(
  database: Queryable,
  entryId: string,
  { hasActorNames }: { hasActorNames: boolean },
): Promise<EntryHistoryRow[]> {
  return queryRows<EntryHistoryRow>(
    database,
    sql`
      SELECT status, status_cause AS "statusCause", created_at AS "createdAt",
        previous_category_codes AS "previousCategoryCodes",
        (SELECT name FROM users WHERE ${hasActorNames} AND users.id = actor_id) AS "actorName"
      FROM entry_history WHERE entry_id = ${entryId} ORDER BY id`,
  );
}

export async function listActiveEntriesOfSkaters(
  database: Queryable,
  skaterIds: string[],
  eventId?: string,
): Promise<Entry[]> {
  const rows = await queryRows<EntryRow>(
    database,
    sql`
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE entries.skater_id = ANY(${skaterIds}) AND ${ACTIVE_ENTRY_CONDITION}
        ${buildOptionalFilter(eventId, sql`entries.event_id = ${eventId}`)}`,
  );
  return rows.map(convertEntryRow);
}

/** Leaves out anonymized skaters, whose eligibility can no longer be evaluated. */
export function listActiveEntrants(database: Queryable, eventId: string): Promise<Entrant[]> {
  return queryRows<Entrant>(
    database,
    sql`
      SELECT skaters.full_name AS "fullName", skaters.dob, skaters.gender, entries.category_codes AS "categoryCodes"
      FROM entries JOIN skaters ON skaters.id = entries.skater_id
      WHERE entries.event_id = ${eventId} AND ${ACTIVE_ENTRY_CONDITION} AND skaters.dob IS NOT NULL
      ORDER BY skaters.normalized_name`,
  );
}

export async function insertEntry(client: PoolClient, entry: NewEntryRow): Promise<Entry> {
  const row = await queryRow<EntryRow>(
    client,
    prepareStatement(sql`
      WITH entries AS (
        INSERT INTO entries (
          id, event_id, skater_id, club_id, category_codes, status, fee_paise, payment_deadline, created_by,
          created_at, updated_at
        )
        VALUES (
          ${entry.id}, ${entry.eventId}, ${entry.skaterId}, ${entry.clubId}, ${entry.categoryCodes}, ${entry.status},
          ${entry.feePaise}, ${entry.paymentDeadline}, ${entry.createdBy}, ${entry.createdAt}, ${entry.createdAt}
        )
        RETURNING *
      )
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}`),
  );
  return convertEntryRow(row);
}
