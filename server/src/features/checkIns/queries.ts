import type { PoolClient } from 'pg';
import sql, { empty, join, type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildSkaterVerifiability } from '../../authorization/visibility.js';
import { executeStatement, type Queryable, queryRow, queryRows } from '../../database/query.js';
import { buildChangedCondition } from '../../database/snapshots.js';
import { ENTRY_CATEGORIES_EXPRESSION, ENTRY_TABLES } from '../entries/rowQueries.js';
import type { EntryCategory } from '../events/schemas.js';
import type { WithPhotoFileId } from '../files/signedUrls.js';
import {
  type CheckInCounts,
  type CheckInEntry,
  type CheckInListRow,
  type CheckInParams,
  RECENT_CHECK_IN_COUNT,
} from './schemas.js';

type CheckInEntryRow = WithPhotoFileId<Omit<CheckInEntry, 'age' | 'categories' | 'identityChanges'>> & {
  categories: EntryCategory[];
};

const ENTRY_IDENTITY_COLUMNS = sql`
  entries.id, skaters.full_name AS "skaterName", clubs.name AS "clubName", entries.chest_number AS "chestNumber",
  entries.category_codes AS "categoryCodes", entries.status`;

export function listCheckInRows(
  database: Queryable,
  eventId: string,
  changedSince: string | undefined,
): Promise<CheckInListRow[]> {
  return queryRows<CheckInListRow>(
    database,
    sql`
      SELECT ${ENTRY_IDENTITY_COLUMNS}, entries.checked_in_at IS NOT NULL AS "isCheckedIn" FROM ${ENTRY_TABLES}
      WHERE entries.event_id = ${eventId} ${changedSince ? buildChangedRowFilter(changedSince) : empty}
      ORDER BY skaters.normalized_name, entries.status <> 'confirmed', entries.id`,
  );
}

/** A row has columns of three tables. */
function buildChangedRowFilter(snapshot: string): Sql {
  const conditions = [sql`entries`, sql`skaters`, sql`clubs`].map((table) =>
    buildChangedCondition(table, snapshot),
  );
  return sql`AND (${join(conditions, ' OR ')})`;
}

export function countCheckIns(database: Queryable, eventId: string): Promise<CheckInCounts> {
  const confirmedEntries = sql`entries WHERE event_id = ${eventId} AND status = 'confirmed'`;
  return queryRow<CheckInCounts>(
    database,
    sql`
      SELECT count(*) AS "confirmedCount", count(checked_in_at) AS "checkedInCount",
        ARRAY(
          SELECT id FROM ${confirmedEntries} AND checked_in_at IS NOT NULL
          ORDER BY checked_in_at DESC, id LIMIT ${RECENT_CHECK_IN_COUNT}
        ) AS "recentCheckInIds"
      FROM ${confirmedEntries}`,
  );
}

export function getCheckInEntry(
  database: Queryable,
  user: SessionUser,
  { eventId, entryId }: CheckInParams,
): Promise<CheckInEntryRow> {
  return queryRow<CheckInEntryRow>(
    database,
    sql`
      SELECT ${ENTRY_IDENTITY_COLUMNS}, skaters.dob, skaters.photo_file_id AS "photoFileId",
        ${ENTRY_CATEGORIES_EXPRESSION} AS categories, entries.checked_in_at AS "checkedInAt",
        users.name AS "checkedInByName", entries.skater_id AS "skaterId", skaters.registration_no AS "registrationNo",
        skaters.age_verified_at IS NOT NULL AS "isAgeVerified", ${buildSkaterVerifiability(user)} AS "canVerifyAge"
      FROM ${ENTRY_TABLES} LEFT JOIN users ON users.id = entries.checked_in_by
      WHERE entries.id = ${entryId} AND entries.event_id = ${eventId}`,
  );
}

/** `checkIn` is `null` to clear the entry's check-in. */
export async function updateCheckIn(
  client: PoolClient,
  entryId: string,
  checkIn: { userId: string; time: Date } | null,
): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE entries SET checked_in_at = ${checkIn?.time}, checked_in_by = ${checkIn?.userId} WHERE id = ${entryId}`,
  );
}
