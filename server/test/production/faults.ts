/** Helpers that put a production server under load and inject faults. */

import { addDays } from 'date-fns';
import supertest from 'supertest';
import { vi } from 'vitest';

import { getAssociationDate } from '../../src/time/calendar.js';
import { clock } from '../support/context.js';
import {
  buildCategory,
  buildEntryBody,
  createEntryFixture,
  createEvent,
  createSkater,
  createUser,
} from '../support/factories/index.js';

const EVENT_COUNT = 10;
const SKATER_COUNT = 16;

export const WAIT_OPTIONS = { timeout: 45_000, interval: 20 };

/** A production server reads the system clock, so its fixtures are dated by it. */
export function buildOpenEventOptions(feeInr = 0) {
  clock.setCurrentTime(new Date());
  const startDate = getAssociationDate(addDays(new Date(), 10));
  const categories = [buildCategory({ minAge: 0, maxAge: 120 })];
  return {
    startDate,
    endDate: startDate,
    regDeadline: addDays(new Date(), 5).toISOString(),
    categories,
    feeInr,
  };
}

/**
 * Enters every skater in every event, one client per skater, alternating between `urls`. Like the app, a client
 * repeats a failed request with the same ID. Calls `injectFault` once a quarter of the entries are acknowledged.
 */
export async function createEntriesUnderFault(urls: string[], injectFault: () => Promise<unknown>) {
  const eventOptions = buildOpenEventOptions();
  const { club, district } = await createEntryFixture();
  const events = await Promise.all(Array.from({ length: EVENT_COUNT }, () => createEvent(eventOptions)));
  const acknowledgedIds = [];
  const statuses = new Set();

  async function runClient() {
    const owner = await createUser();
    const skater = await createSkater(owner, { districtId: district.id, clubId: club.id });
    let requestCount = 0;
    for (const event of events) {
      const body = buildEntryBody(event, skater);
      await vi.waitUntil(async () => {
        const request = supertest(urls[requestCount++ % urls.length])
          .post('/entries')
          .auth(owner.token, { type: 'bearer' });
        const response = await request.send(body).catch(() => undefined);
        if (response) statuses.add(response.status);
        return response?.status === 201 || response?.body.code === 'already_created';
      }, WAIT_OPTIONS);
      if (acknowledgedIds.push(body.id) === (EVENT_COUNT * SKATER_COUNT) / 4) await injectFault();
    }
  }

  await Promise.all(Array.from({ length: SKATER_COUNT }, runClient));
  return { acknowledgedIds, statuses };
}
