import sql, { type Sql } from 'sql-template-tag';

import type { EntryListScope } from '../../authorization/entryListScope.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildSkaterVisibility } from '../../authorization/visibility.js';
import { buildOptionalFilter, buildNormalizedSearchFilter } from '../../database/filters.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { buildPage, mapPage, type Page } from '../../http/pagination.js';
import { convertPaymentFacts, type PaymentFacts } from '../entries/paymentState.js';
import {
  ACTIVE_ENTRY_CONDITION,
  ENDED_BEFORE_CANCELLATION_CONDITION,
  PAYMENT_FACT_COLUMNS,
} from '../entries/rowQueries.js';
import { IDENTITY_CHANGE_COLUMN } from '../skaters/identityQueries.js';
import type { Skater } from '../skaters/schemas.js';
import type { EntryFilters, EntryListStatus, EventEntriesQuery, ListedEntry, Starter } from './schemas.js';

export type ExportedEntry = Starter &
  Pick<ListedEntry, 'categoryCodes' | 'status' | 'isCheckedIn'> & {
    gender: Skater['gender'] | null;
    districtName: string;
    districtKannadaName: string | null;
  };

/** A cancelled event's list, counts and exports hold the entries that were active until the cancellation. */
export const LISTED_ENTRY_CONDITION = sql`NOT ${ENDED_BEFORE_CANCELLATION_CONDITION}`;

const ENTRY_SUMMARY_COLUMNS = sql`
  skaters.full_name AS "skaterName", clubs.name AS "clubName", entries.category_codes AS "categoryCodes",
  entries.status, entries.chest_number AS "chestNumber", ${IDENTITY_CHANGE_COLUMN},
  entries.status = 'confirmed' AND entries.checked_in_at IS NOT NULL AS "isCheckedIn"`;

const LISTED_ENTRY_TABLES = sql`
  entries JOIN skaters ON skaters.id = entries.skater_id JOIN clubs ON clubs.id = entries.club_id`;

/** Entries with a chest number by that number, then the other active ones by name, then the rest by name. */
const SORT_KEY_EXPRESSION = sql`
  CASE
    WHEN entries.chest_number IS NOT NULL THEN '1' || lpad(entries.chest_number::text, 10, '0')
    WHEN ${ACTIVE_ENTRY_CONDITION} THEN concat('2', skaters.normalized_name)
    ELSE concat('3', skaters.normalized_name)
  END`;

function buildStatusCondition(status: EntryListStatus | undefined): Sql {
  if (status !== 'checked_in' && status !== 'not_checked_in') return sql`entries.status = ${status}`;
  return sql`entries.status = 'confirmed' AND (entries.checked_in_at IS NOT NULL) = ${status === 'checked_in'}`;
}

function buildEntryFilters({ categoryCode, clubId, status }: EntryFilters): Sql {
  return sql`
    AND ${LISTED_ENTRY_CONDITION}
    ${buildOptionalFilter(categoryCode, sql`${categoryCode} = ANY(entries.category_codes)`)}
    ${buildOptionalFilter(clubId, sql`entries.club_id = ${clubId}`)}
    ${buildOptionalFilter(status, buildStatusCondition(status))}`;
}

function buildEntrySearchFilter(search = ''): Sql {
  // Digits alone are a chest number, and would be found in many registration numbers.
  const skaterText = /\p{L}/u.test(search) ? sql`skaters.search_text` : sql`skaters.normalized_name`;
  return buildNormalizedSearchFilter(
    search,
    sql`concat_ws(' ', entries.chest_number, ${skaterText}, clubs.normalized_name)`,
  );
}

export async function listEventEntries(
  database: Queryable,
  scope: EntryListScope,
  { search, cursor, limit, ...filters }: EventEntriesQuery,
): Promise<Page<ListedEntry>> {
  const rows = await queryRows<Omit<ListedEntry, 'paymentState'> & PaymentFacts & { sortKey: string }>(
    database,
    sql`
      SELECT entries.id, entries.skater_id AS "skaterId", entries.club_id AS "clubId", ${ENTRY_SUMMARY_COLUMNS},
        entries.status_cause AS "statusCause", ${SORT_KEY_EXPRESSION} AS "sortKey", ${PAYMENT_FACT_COLUMNS}
      FROM ${LISTED_ENTRY_TABLES}
      WHERE ${scope.condition} ${buildEntryFilters(filters)}
        ${buildEntrySearchFilter(search)}
        ${buildOptionalFilter(cursor, sql`(${SORT_KEY_EXPRESSION}, entries.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY "sortKey", entries.id LIMIT ${limit + 1}`,
  );
  const page = buildPage(rows, limit, (row) => row.sortKey);
  return mapPage(page, ({ sortKey: _sortKey, ...entry }) => convertPaymentFacts(entry));
}

/** Lists by chest number, club and name. Without `status` it lists the active entries. */
export function listExportedEntries(
  database: Queryable,
  user: SessionUser,
  scope: EntryListScope,
  filters: EntryFilters,
): Promise<ExportedEntry[]> {
  const isProfileVisible = scope.isOrganizer ? sql`true` : buildSkaterVisibility(user);
  return queryRows<ExportedEntry>(
    database,
    sql`
      SELECT ${ENTRY_SUMMARY_COLUMNS}, skaters.registration_no AS "registrationNo", districts.name AS "districtName",
        districts.kannada_name AS "districtKannadaName",
        CASE WHEN ${isProfileVisible} THEN skaters.dob END AS dob,
        CASE WHEN ${isProfileVisible} THEN skaters.gender END AS gender
      FROM ${LISTED_ENTRY_TABLES} JOIN districts ON districts.id = clubs.district_id
      WHERE ${scope.condition} AND ${filters.status ? sql`true` : ACTIVE_ENTRY_CONDITION}
        ${buildEntryFilters(filters)}
      ORDER BY entries.chest_number, clubs.normalized_name, skaters.normalized_name, entries.id`,
  );
}
