import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { lockEventsShared } from '../../database/locks.js';
import { buildArrayParameter, prepareStatement, queryRows } from '../../database/query.js';
import { RequestError } from '../../http/RequestError.js';
import type { Entry } from './schemas.js';

/** An entry whose row is locked, with the fields that its rules and notifications need. */
export type LockedEntry = Pick<
  Entry,
  'id' | 'eventId' | 'skaterId' | 'clubId' | 'status' | 'feePaise' | 'paymentDeadline' | 'checkedInAt'
> & {
  ownerUserId: string | null;
  decidedBy: string | null;
  eventTitle: string;
  regDeadline: string;
  endDate: string;
};

/** Locks the entries and, before them, their events. Unknown IDs are left out of the result. */
export async function lockEntries(client: PoolClient, entryIds: string[]): Promise<LockedEntry[]> {
  const rows = await queryRows<{ eventId: string }>(
    client,
    sql`SELECT DISTINCT event_id AS "eventId" FROM entries WHERE id = ANY(${entryIds})`,
  );
  await lockEventsShared(
    client,
    rows.map((row) => row.eventId),
  );
  return lockEntryRows(client, sql`entries.id = ANY(${entryIds})`);
}

export async function lockEntry(client: PoolClient, entryId: string): Promise<LockedEntry> {
  const [entry] = await lockEntries(client, [entryId]);
  if (!entry) throw new RequestError('not_found');
  return entry;
}

/** The caller holds the event's exclusive lock. */
export function lockEntriesOfEvent(client: PoolClient, eventId: string): Promise<LockedEntry[]> {
  return lockEntryRows(client, sql`entries.event_id = ${eventId}`);
}

/** The caller holds the event's shared lock. */
export function lockEntriesOfSkaters(
  client: PoolClient,
  skaterIds: string[],
  eventId: string,
): Promise<LockedEntry[]> {
  return lockEntryRows(
    client,
    sql`entries.event_id = ${eventId} AND entries.skater_id = ANY(${buildArrayParameter(skaterIds, 'uuid')})`,
  );
}

function lockEntryRows(client: PoolClient, condition: Sql): Promise<LockedEntry[]> {
  return queryRows<LockedEntry>(
    client,
    prepareStatement(sql`
      SELECT entries.id, entries.event_id AS "eventId", entries.skater_id AS "skaterId", entries.club_id AS "clubId",
        entries.status, entries.fee_paise AS "feePaise", entries.payment_deadline AS "paymentDeadline",
        entries.checked_in_at AS "checkedInAt", skaters.owner_user_id AS "ownerUserId", events.title AS "eventTitle",
        events.reg_deadline AS "regDeadline", events.end_date AS "endDate", entries.decided_by AS "decidedBy"
      FROM entries JOIN events ON events.id = entries.event_id JOIN skaters ON skaters.id = entries.skater_id
      WHERE ${condition} ORDER BY entries.id FOR NO KEY UPDATE OF entries`),
  );
}
