import type { PoolClient } from 'pg';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertAuditRecords } from '../audit/records.js';
import { addDobRange, calculateCompetitionAge } from '../entries/eligibility.js';
import { lockEntry } from '../entries/locking.js';
import { getManagedEvent } from '../events/managedEvents.js';
import type { EventRow } from '../events/queries.js';
import { addThumbnailUrl } from '../files/signedUrls.js';
import {
  countCheckIns,
  getCheckInEntry,
  listCategoryNames,
  listCheckInRows,
  updateCheckIn,
} from './queries.js';
import type { CheckInCounts, CheckInEntry, CheckInList, CheckInParams } from './schemas.js';

export async function readCheckInList(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<CheckInList> {
  const event = await getManagedEvent(pool, user, eventId);
  assertCheckInOpen(event, clock.getCurrentTime());
  const { id, title, districtId, endDate } = event;
  return {
    event: { id, title, districtId, endDate },
    categories: await listCategoryNames(pool, eventId),
    entries: await listCheckInRows(pool, eventId),
  };
}

export async function readCheckInCounts(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<CheckInCounts> {
  await getManagedEvent(pool, user, eventId);
  return countCheckIns(pool, eventId);
}

export async function readCheckInEntry(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
): Promise<CheckInEntry> {
  const event = await getManagedEvent(dependencies.pool, user, params.eventId);
  const entry = await getCheckInEntry(dependencies.pool, params);
  return {
    ...addThumbnailUrl(dependencies, entry),
    age: entry.dob ? calculateCompetitionAge(entry.dob, event) : null,
    categories: entry.categories.map((category) => addDobRange(category, event)),
  };
}

export async function checkInEntry(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
): Promise<CheckInEntry> {
  await runInTransaction(dependencies.pool, async (client) => {
    const time = dependencies.clock.getCurrentTime();
    const entry = await lockCheckInEntry(client, user, params, time);
    if (entry.status !== 'confirmed') throw new RequestError('entry_not_confirmed');
    if (entry.checkedInAt) throw new RequestError('already_checked_in');

    await updateCheckIn(client, entry.id, { userId: user.id, time });
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'entry_checked_in',
      targetIds: [entry.id],
      createdAt: time,
    });
  });
  return readCheckInEntry(dependencies, user, params);
}

export async function undoCheckIn(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
): Promise<CheckInEntry> {
  await runInTransaction(dependencies.pool, async (client) => {
    const time = dependencies.clock.getCurrentTime();
    const entry = await lockCheckInEntry(client, user, params, time);
    if (!entry.checkedInAt) return;

    await updateCheckIn(client, entry.id, null);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'entry_check_in_undone',
      targetIds: [entry.id],
      createdAt: time,
    });
  });
  return readCheckInEntry(dependencies, user, params);
}

async function lockCheckInEntry(
  client: PoolClient,
  user: SessionUser,
  params: CheckInParams,
  now: Date,
): Promise<Pick<CheckInEntry, 'id' | 'status' | 'checkedInAt'>> {
  await lockEntry(client, params.entryId);
  assertCheckInOpen(await getManagedEvent(client, user, params.eventId), now);
  return getCheckInEntry(client, params);
}

/** Check-in is open before startDate too, because the age check can take place on an earlier day. */
function assertCheckInOpen({ status, endDate }: EventRow, now: Date): void {
  if (status === 'cancelled' || endDate < getAssociationDate(now)) throw new RequestError('check_in_closed');
}
