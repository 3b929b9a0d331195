import { expect, it, onTestFinished } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import { createCheckInFixture, createListedEntry } from '../support/factories/index.js';

/** Each call of `listChangedRows` returns the rows that changed since the previous download. */
async function openDesk({ official, event }) {
  const path = `/events/${event.id}/check-in-list`;
  let { body: list } = await createClient(official).get(path).expect(200);
  return async function listChangedRows() {
    ({ body: list } = await createClient(official)
      .get(path)
      .query({ changedSince: list.snapshot })
      .expect(200));
    return list.entries;
  };
}

it('lists a late confirmation alone, and only once', async () => {
  const fixture = await createCheckInFixture();
  const listChangedRows = await openDesk(fixture);

  await createListedEntry(fixture.club, fixture.event, { fullName: 'Esha Murthy' });

  expect(await listChangedRows()).toMatchObject([{ skaterName: 'Esha Murthy', status: 'confirmed' }]);
  expect(await listChangedRows()).toEqual([]);
});

it('lists the entry of a renamed skater', async () => {
  const fixture = await createCheckInFixture();
  const listChangedRows = await openDesk(fixture);

  await pool.query(`UPDATE skaters SET full_name = 'Ananya R Rao'`);

  expect(await listChangedRows()).toMatchObject([{ skaterName: 'Ananya R Rao' }]);
});

it('lists a change that was written before a download and committed after it', async () => {
  const fixture = await createCheckInFixture();
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('UPDATE entries SET chest_number = 7');
  await createListedEntry(fixture.club, fixture.event, { fullName: 'Esha Murthy' });
  const listChangedRows = await openDesk(fixture);

  await client.query('COMMIT');

  expect(await listChangedRows()).toMatchObject([{ id: fixture.entry.id, chestNumber: 7 }]);
});

it('refuses a malformed snapshot', async () => {
  const { official, event } = await createCheckInFixture();

  const response = await createClient(official).get(
    `/events/${event.id}/check-in-list?changedSince=yesterday`,
  );

  expect(response.status).toBe(400);
});
