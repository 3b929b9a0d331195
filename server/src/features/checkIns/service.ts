import type { SessionUser } from '../../authorization/sessionUser.js';
import { getSnapshot } from '../../database/snapshots.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { lockEntry } from '../entries/lockQueries.js';
import { listAllCategories } from '../events/categoryQueries.js';
import { addDobRange, calculateCompetitionAge } from '../events/categoryRules.js';
import { hasEventEnded } from '../events/deadline.js';
import { readManagedEvent } from '../events/managedEvents.js';
import type { EventRow } from '../events/queries.js';
import { addThumbnailUrl } from '../files/signedUrls.js';
import { listChangesAfterApproval } from '../skaters/identityQueries.js';
import { countCheckIns, getCheckInEntry, listCheckInRows, updateCheckIn } from './queries.js';
import type { CheckInCounts, CheckInEntry, CheckInList, CheckInListQuery, CheckInParams } from './schemas.js';

export async function readCheckInList(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
  { changedSince }: CheckInListQuery,
): Promise<CheckInList> {
  const event = await readManagedEvent(pool, user, eventId);
  assertCheckInOpen(event, clock.getCurrentTime());
  const { id, title, districtId, endDate } = event;
  const snapshot = await getSnapshot(pool);
  const entries = await listCheckInRows(pool, eventId, changedSince);
  const categories = await listAllCategories(pool, eventId);
  return {
    event: { id, title, districtId, endDate },
    categories: categories.map(({ code, name }) => ({ code, name })),
    entries,
    snapshot,
  };
}

export async function readCheckInCounts(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<CheckInCounts> {
  await readManagedEvent(pool, user, eventId);
  return countCheckIns(pool, eventId);
}

export async function readCheckInEntry(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
): Promise<CheckInEntry> {
  const event = await readManagedEvent(dependencies.pool, user, params.eventId);
  const entry = await getCheckInEntry(dependencies.pool, user, params);
  return {
    ...addThumbnailUrl(dependencies, entry),
    identityChanges: await listChangesAfterApproval(dependencies.pool, entry.skaterId),
    age: entry.dob ? calculateCompetitionAge(entry.dob, event) : null,
    categories: entry.categories.map((category) => addDobRange(category, event)),
  };
}

export function checkInEntry(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
): Promise<CheckInEntry> {
  return changeCheckIn(dependencies, user, params, { isCheckedIn: true });
}

export function undoCheckIn(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
): Promise<CheckInEntry> {
  return changeCheckIn(dependencies, user, params, { isCheckedIn: false });
}

/** A repeated check-in is refused, so that the second desk learns of the first. A repeated undo changes nothing. */
async function changeCheckIn(
  dependencies: Dependencies,
  user: SessionUser,
  params: CheckInParams,
  { isCheckedIn }: { isCheckedIn: boolean },
): Promise<CheckInEntry> {
  await runInTransaction(dependencies.pool, async (client) => {
    const now = dependencies.clock.getCurrentTime();
    assertCheckInOpen(await readManagedEvent(client, user, params.eventId), now);
    await lockEntry(client, params.entryId);
    const entry = await getCheckInEntry(client, user, params);
    if (isCheckedIn) assertAwaitingCheckIn(entry);
    else if (!entry.checkedInAt) return;

    await updateCheckIn(client, entry.id, isCheckedIn ? { userId: user.id, time: now } : null);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: isCheckedIn ? 'entry_checked_in' : 'entry_check_in_undone',
      targetIds: [entry.id],
      createdAt: now,
    });
  });
  return readCheckInEntry(dependencies, user, params);
}

function assertAwaitingCheckIn({ status, checkedInAt }: Pick<CheckInEntry, 'status' | 'checkedInAt'>): void {
  if (status !== 'confirmed') throw new RequestError('entry_not_confirmed');
  if (checkedInAt) throw new RequestError('already_checked_in');
}

/** Check-in is open before startDate too, because the age check can take place on an earlier day. */
function assertCheckInOpen(event: EventRow, now: Date): void {
  if (event.status === 'cancelled' || hasEventEnded(event, now)) throw new RequestError('check_in_closed');
}
