import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import {
  assignNextChestNumbers,
  findMinChestNumber,
  getChestNumberRange,
  hasChestNumberSequence,
  insertChestNumberSequence,
} from '../entries/chestNumberQueries.js';
import { lockManagedEvent } from '../events/managedEvents.js';
import type { ChestNumberRange } from './schemas.js';

/**
 * Starts the event's sequence, once; a repeat with the same `startNumber` changes nothing. `transitionEntries`
 * continues the sequence for each later confirmation.
 */
export function assignChestNumbers(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
  startNumber: number,
): Promise<ChestNumberRange> {
  return runInTransaction(pool, async (client) => {
    const event = await lockManagedEvent(client, user, eventId);
    if (event.status === 'cancelled') throw new RequestError('event_cancelled');
    if (await hasChestNumberSequence(client, eventId)) {
      const storedRange = await getChestNumberRange(client, eventId);
      if (storedRange.firstNumber !== startNumber) throw new RequestError('chest_numbers_assigned');
      return storedRange;
    }
    const minNumber = await findMinChestNumber(client, eventId);
    if (minNumber && startNumber < minNumber) {
      throw new RequestError('chest_numbers_possibly_issued', {
        field: 'startNumber',
        parameters: { minNumber },
      });
    }

    await insertChestNumberSequence(client, eventId, startNumber);
    const entryCount = await assignNextChestNumbers(client, [eventId]);
    if (entryCount === 0) throw new RequestError('no_confirmed_entries');

    const range = { firstNumber: startNumber, lastNumber: startNumber + entryCount - 1 };
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_chest_numbers_assigned',
      targetIds: [eventId],
      details: range,
      createdAt: clock.getCurrentTime(),
    });
    return range;
  });
}
