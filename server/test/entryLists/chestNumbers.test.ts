import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  createClub,
  createEntryListFixture,
  createListedEntry,
  createMemberEntries,
} from '../support/factories/index.js';

function assignNumbers({ official, event }, startNumber) {
  return createClient(official).post(`/events/${event.id}/chest-numbers`).send({ startNumber });
}

function approveEntry({ clubAdmin }, entry) {
  return createClient(clubAdmin)
    .post(`/entries/${entry.id}/decision`)
    .send({ decision: 'approve' })
    .expect(200);
}

async function listNumberedNames({ official, event }) {
  const { body } = await createClient(official).get(`/events/${event.id}/entries`).query({ limit: 100 });
  return body.items.map((entry) => [entry.chestNumber, entry.skaterName]);
}

async function listNumbers(fixture) {
  return (await listNumberedNames(fixture)).map(([chestNumber]) => chestNumber);
}

it('numbers the confirmed entries from startNumber, by category, club and name', async () => {
  const fixture = await createEntryListFixture();
  const { club, event } = fixture;
  await createListedEntry(club, event, { fullName: 'Bhavana' });
  await createListedEntry(club, event, { fullName: 'Ananya' });
  await createListedEntry(await createClub({ name: 'Belagavi Blades' }), event, { fullName: 'Charvi' });
  await createListedEntry(club, event, { fullName: 'Diya', dob: '2019-06-15', categoryCodes: ['U10'] });
  await createListedEntry(club, event, { fullName: 'Esha', isUndecided: true });

  const response = await assignNumbers(fixture, 101);

  expect(response.body).toEqual({ firstNumber: 101, lastNumber: 104 });
  expect(await listNumberedNames(fixture)).toEqual([
    [101, 'Diya'],
    [102, 'Charvi'],
    [103, 'Ananya'],
    [104, 'Bhavana'],
    [null, 'Esha'],
  ]);
});

it('continues the sequence for a later confirmation, without reusing a withdrawn number', async () => {
  const fixture = await createEntryListFixture();
  const entry = await createListedEntry(fixture.club, fixture.event, { fullName: 'Diya' });
  await assignNumbers(fixture, 7);
  await createClient(entry.owner).post(`/entries/${entry.id}/withdraw`).expect(200);

  await createListedEntry(fixture.club, fixture.event, { fullName: 'Ananya' });

  expect(await listNumberedNames(fixture)).toEqual([
    [7, 'Diya'],
    [8, 'Ananya'],
  ]);
});

it('returns the stored range to a repeat with the same start number', async () => {
  const fixture = await createEntryListFixture();
  await createListedEntry(fixture.club, fixture.event);
  await assignNumbers(fixture, 100);

  expect((await assignNumbers(fixture, 100)).body).toEqual({ firstNumber: 100, lastNumber: 100 });
});

it('accepts one of two concurrent assignments', async () => {
  const fixture = await createEntryListFixture();
  await createListedEntry(fixture.club, fixture.event);

  const responses = await Promise.all([assignNumbers(fixture, 100), assignNumbers(fixture, 500)]);

  const [accepted, refused] = responses.sort((first, second) => first.status - second.status);
  expect(refused.body.code).toBe('chest_numbers_assigned');
  expect(await listNumbers(fixture)).toEqual([accepted.body.firstNumber]);
});

it('leaves no gap, duplicate or unnumbered entry when confirmations race the assignment', async () => {
  const fixture = await createEntryListFixture();
  await createListedEntry(fixture.club, fixture.event);
  const entries = await createMemberEntries(fixture.club, fixture.event, 19);

  await Promise.all([
    ...entries.slice(0, 4).map((entry) => approveEntry(fixture, entry)),
    assignNumbers(fixture, 1).expect(200),
    ...entries.slice(4).map((entry) => approveEntry(fixture, entry)),
  ]);

  expect(await listNumbers(fixture)).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
});

it('signals the owner’s and the organizer’s streams', async () => {
  const fixture = await createEntryListFixture();
  const { owner } = await createListedEntry(fixture.club, fixture.event);
  await pool.query('DELETE FROM change_signals');

  await assignNumbers(fixture, 1);

  const { rows } = await pool.query('SELECT audience, scope_id FROM change_signals');
  expect(rows).toContainEqual({ audience: 'user', scope_id: owner.id });
  expect(rows).toContainEqual({ audience: 'staff', scope_id: fixture.district.id });
});

it('refuses an event without confirmed entries, and starts no sequence', async () => {
  const fixture = await createEntryListFixture();

  const response = await assignNumbers(fixture, 1);

  expect(response.body.code).toBe('no_confirmed_entries');
  await createListedEntry(fixture.club, fixture.event);
  expect(await listNumbers(fixture)).toEqual([null]);
});

it('refuses a cancelled event', async () => {
  const response = await assignNumbers(await createEntryListFixture({ status: 'cancelled' }), 1);

  expect(response.body.code).toBe('event_cancelled');
});

it.each([0, 1.5, 100_000, '7'])('refuses startNumber %j', async (startNumber) => {
  const response = await assignNumbers(await createEntryListFixture(), startNumber);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['startNumber']);
});
