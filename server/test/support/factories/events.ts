import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../../../src/database/transaction.js';
import { type EventContent, insertEvent, updateEventStatus } from '../../../src/features/events/queries.js';
import type { EntryCategory, EventStatus } from '../../../src/features/events/schemas.js';
import { clock, pool } from '../context.js';
import { createUser } from './users.js';

type EventBody = Omit<EventContent, 'feePaise'> & { feeInr: number };

export type EventOptions = Partial<EventBody> & { status?: EventStatus };

let eventCount = 0;

export function buildCategory(options: Partial<EntryCategory> = {}): EntryCategory {
  return { code: 'U14', name: null, discipline: 'speed', minAge: 10, maxAge: 13, gender: 'any', ...options };
}

/** A fee-free state event, or a district event when `districtId` is given, that is open at the initial time. */
export function buildEventBody(options: Partial<EventBody> = {}): EventBody {
  return {
    id: randomUUID(),
    title: `Event ${++eventCount}`,
    description: null,
    level: options.districtId ? 'district' : 'state',
    districtId: null,
    venue: 'University Rink',
    startDate: '2027-02-12',
    endDate: '2027-02-14',
    regDeadline: '2027-02-05T18:29:00.000Z',
    feeInr: 0,
    payee: null,
    maxCategoriesPerEntry: null,
    categories: [buildCategory({ code: 'U10', minAge: 0, maxAge: 9 }), buildCategory()],
    schedule: [],
    documents: [],
    ...options,
  };
}

export async function createEvent({ status = 'published', ...options }: EventOptions = {}) {
  const event = buildEventBody(options);
  const creator = await createUser();
  await runInTransaction(pool, async (client) => {
    await insertEvent(
      client,
      { ...event, feePaise: event.feeInr, documentTitles: {} },
      creator.id,
      clock.getCurrentTime(),
    );
    await updateEventStatus(client, event.id, status);
  });
  return event;
}
