import sql, { type Sql } from 'sql-template-tag';

import type { EntryListScope } from '../../authorization/entryListScope.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildSkaterVisibility } from '../../authorization/visibility.js';
import { buildOptionalFilter, buildSearchFilter } from '../../database/filters.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { buildPage, mapPage, type Page } from '../../http/pagination.js';
import { ACTIVE_ENTRY_CONDITION } from '../entries/statuses.js';
import type { EntryCategory } from '../events/schemas.js';
import type { Skater } from '../skaters/schemas.js';
import type { EntryFilters, EntryListStatus, EventEntriesQuery, ListedEntry, Starter } from './schemas.js';

/** One skater in one category. */
export type CategoryEntry = ListedEntry &
  Starter & { category: EntryCategory; gender: Skater['gender'] | null; districtName: string };

const LISTED_ENTRY_COLUMNS = sql`
  entries.id, entries.skater_id AS "skaterId", skaters.full_name AS "skaterName", entries.club_id AS "clubId",
  clubs.name AS "clubName", entries.category_codes AS "categoryCodes", entries.status,
  entries.status_cause AS "statusCause", entries.chest_number AS "chestNumber",
  entries.status = 'confirmed' AND entries.checked_in_at IS NOT NULL AS "isCheckedIn"`;

const LISTED_ENTRY_TABLES = sql`
  entries JOIN skaters ON skaters.id = entries.skater_id JOIN clubs ON clubs.id = entries.club_id`;

/** Entries with a chest number by that number, then the other active ones by name, then the rest by name. */
const SORT_KEY_EXPRESSION = sql`
  CASE
    WHEN entries.chest_number IS NOT NULL THEN '1' || lpad(entries.chest_number::text, 10, '0')
    WHEN ${ACTIVE_ENTRY_CONDITION} THEN concat('2', lower(skaters.full_name))
    ELSE concat('3', lower(skaters.full_name))
  END`;

function buildStatusCondition(status: EntryListStatus | undefined): Sql {
  if (status !== 'checked_in' && status !== 'not_checked_in') return sql`entries.status = ${status}`;
  return sql`entries.status = 'confirmed' AND (entries.checked_in_at IS NOT NULL) = ${status === 'checked_in'}`;
}

export async function listEventEntries(
  database: Queryable,
  scope: EntryListScope,
  { categoryCode, clubId, status, search, cursor, limit }: EventEntriesQuery,
): Promise<Page<ListedEntry>> {
  const rows = await queryRows<ListedEntry & { sortKey: string }>(
    database,
    sql`
      SELECT ${LISTED_ENTRY_COLUMNS}, ${SORT_KEY_EXPRESSION} AS "sortKey" FROM ${LISTED_ENTRY_TABLES}
      WHERE ${scope.condition}
        ${buildOptionalFilter(categoryCode, sql`${categoryCode} = ANY(entries.category_codes)`)}
        ${buildOptionalFilter(clubId, sql`entries.club_id = ${clubId}`)}
        ${buildOptionalFilter(status, buildStatusCondition(status))}
        ${buildSearchFilter(search, sql`concat_ws(' ', entries.chest_number, skaters.full_name, clubs.name)`)}
        ${buildOptionalFilter(cursor, sql`(${SORT_KEY_EXPRESSION}, entries.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY "sortKey", entries.id LIMIT ${limit + 1}`,
  );
  const page = buildPage(rows, limit, (row) => row.sortKey);
  return mapPage(page, ({ sortKey: _sortKey, ...entry }) => entry);
}

/** Lists by category, then by chest number, club and name. Without `status` it lists the active entries. */
export function listCategoryEntries(
  database: Queryable,
  user: SessionUser,
  scope: EntryListScope,
  { categoryCode, clubId, status }: EntryFilters,
): Promise<CategoryEntry[]> {
  const isProfileVisible = scope.isOrganizer ? sql`true` : buildSkaterVisibility(user);
  return queryRows<CategoryEntry>(
    database,
    sql`
      SELECT ${LISTED_ENTRY_COLUMNS}, skaters.registration_no AS "registrationNo", districts.name AS "districtName",
        CASE WHEN ${isProfileVisible} THEN skaters.dob END AS dob,
        CASE WHEN ${isProfileVisible} THEN skaters.gender END AS gender,
        json_build_object(
          'code', categories.code, 'name', categories.name, 'discipline', categories.discipline,
          'minAge', categories.min_age, 'maxAge', categories.max_age, 'gender', categories.gender
        ) AS category
      FROM ${LISTED_ENTRY_TABLES}
      JOIN districts ON districts.id = clubs.district_id
      CROSS JOIN unnest(entries.category_codes) AS entered_code
      JOIN event_categories AS categories ON categories.event_id = entries.event_id AND categories.code = entered_code
      WHERE ${scope.condition} AND ${status ? buildStatusCondition(status) : ACTIVE_ENTRY_CONDITION}
        ${buildOptionalFilter(categoryCode, sql`categories.code = ${categoryCode}`)}
        ${buildOptionalFilter(clubId, sql`entries.club_id = ${clubId}`)}
      ORDER BY categories.sort_index, categories.code, entries.chest_number, lower(clubs.name),
        lower(skaters.full_name), entries.id`,
  );
}
