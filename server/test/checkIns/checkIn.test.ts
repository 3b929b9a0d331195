import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  addSkaterPhoto,
  createCheckInFixture,
  createDistrictOfficial,
  createEvent,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  submitConfirmedEntry,
  submitEntry,
} from '../support/factories/index.js';
import { INITIAL_TIME } from '../support/testClock.js';

async function listCheckInAuditRecords(entry) {
  const { rows } = await pool.query(
    `SELECT actor_id, action FROM audit_records WHERE target_id = $1 AND action LIKE 'entry_check%' ORDER BY action`,
    [entry.id],
  );
  return rows;
}

it('returns the photo, date of birth and categories for the age check', async () => {
  const { official, owner, skater, checkInPath } = await createCheckInFixture();
  await addSkaterPhoto(owner, skater);

  const response = await createClient(official).get(checkInPath);

  expect(response.body).toMatchObject({
    skaterName: 'Ananya Rao',
    chestNumber: 214,
    thumbnailUrl: expect.stringContaining('variant=thumbnail'),
    dob: '2015-06-15',
    age: 11,
    categories: [{ code: 'U14', earliestDob: '2013-01-02', latestDob: '2017-01-01' }],
    checkedInAt: null,
  });
});

it('records the time and the official of a check-in', async () => {
  const { official, checkInPath } = await createCheckInFixture();

  const response = await createClient(official).post(checkInPath);

  expect(response.body).toMatchObject({
    checkedInAt: INITIAL_TIME,
    checkedInByName: official.name,
  });
});

it('shows the chest number and the check-in to the entry’s owner', async () => {
  const { official, owner, checkInPath } = await createCheckInFixture();
  await createClient(official).post(checkInPath).expect(200);

  const response = await createClient(owner).get('/entries');

  expect(response.body.items).toMatchObject([{ chestNumber: 214, checkedInAt: INITIAL_TIME }]);
});

it('records one check-in when two desks check in one skater at once', async () => {
  const { official, eventDistrict, entry, checkInPath } = await createCheckInFixture();
  const officials = [official, await createDistrictOfficial(eventDistrict)];

  const responses = await Promise.all(officials.map((user) => createClient(user).post(checkInPath)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(responses.find(({ status }) => status === 409).body.code).toBe('already_checked_in');
  const actor = officials[responses.findIndex(({ status }) => status === 200)];
  expect(await listCheckInAuditRecords(entry)).toEqual([{ actor_id: actor.id, action: 'entry_checked_in' }]);
});

it('refuses an entry that is not confirmed', async () => {
  const { event, entry } = await createSubmittedEntryFixture();

  const response = await createClient(await createStateAdmin()).post(
    `/events/${event.id}/check-ins/${entry.id}`,
  );

  expect(response.body.code).toBe('entry_not_confirmed');
});

it.each(['get', 'post', 'delete'])('answers %s of another event’s entry with 404', async (method) => {
  const { official, event } = await createCheckInFixture();
  const { entry } = await createCheckInFixture();

  const response = await createClient(official)[method](`/events/${event.id}/check-ins/${entry.id}`);

  expect(response.status).toBe(404);
});

it('refuses a parent without telling whether the entry exists', async () => {
  const { owner, event } = await createCheckInFixture();

  const response = await createClient(owner).post(`/events/${event.id}/check-ins/${randomUUID()}`);

  expect(response.status).toBe(403);
});

it.each([
  ['2027-02-14T18:29:59Z', 200],
  ['2027-02-14T18:30:00Z', 409],
])('answers a check-in at %s, around the end of the last day, with %i', async (time, expectedStatus) => {
  const { official, checkInPath } = await createCheckInFixture();
  clock.setCurrentTime(time);

  const response = await createClient(official).post(checkInPath);

  expect(response.status).toBe(expectedStatus);
});

it('undoes a check-in', async () => {
  const { official, checkInPath } = await createCheckInFixture();
  await createClient(official).post(checkInPath).expect(200);

  const response = await createClient(official).delete(checkInPath);

  expect(response.body).toMatchObject({ checkedInAt: null, checkedInByName: null });
});

it('audits a repeated undo once', async () => {
  const { official, entry, checkInPath } = await createCheckInFixture();
  await createClient(official).post(checkInPath).expect(200);

  await createClient(official).delete(checkInPath).expect(200);
  await createClient(official).delete(checkInPath).expect(200);

  expect((await listCheckInAuditRecords(entry)).map(({ action }) => action).sort()).toEqual([
    'entry_check_in_undone',
    'entry_checked_in',
  ]);
});

it('counts the event’s confirmed entries only', async () => {
  const fixture = await createCheckInFixture();
  const { official, owner, club, event, skater, checkInPath } = fixture;
  await submitConfirmedEntry(fixture, event, await createSkater(owner, { clubId: club.id }));
  await submitConfirmedEntry(fixture, await createEvent(), skater);
  await submitEntry(owner, event, await createSkater(owner, { clubId: club.id }));
  await createClient(official).post(checkInPath).expect(200);

  const response = await createClient(official).get(`/events/${event.id}/check-in-counts`);

  expect(response.body).toMatchObject({ confirmedCount: 2, checkedInCount: 1 });
});

it('lists the recent check-ins with the counts, latest first', async () => {
  const fixture = await createCheckInFixture();
  const { official, owner, club, event, entry, checkInPath } = fixture;
  const laterEntry = await submitConfirmedEntry(
    fixture,
    event,
    await createSkater(owner, { clubId: club.id }),
  );
  await submitConfirmedEntry(fixture, event, await createSkater(owner, { clubId: club.id }));
  await createClient(official).post(checkInPath).expect(200);
  clock.advanceSeconds(1);
  await createClient(official).post(`/events/${event.id}/check-ins/${laterEntry.id}`).expect(200);

  const response = await createClient(official).get(`/events/${event.id}/check-in-counts`);

  expect(response.body.recentCheckInIds).toEqual([laterEntry.id, entry.id]);
});

it('lists only the name, club, number, categories and status of an entry', async () => {
  const { official, event, entry } = await createCheckInFixture();

  const response = await createClient(official).get(`/events/${event.id}/check-in-list`);

  expect(response.body.entries).toEqual([
    {
      id: entry.id,
      skaterName: 'Ananya Rao',
      clubName: entry.clubName,
      chestNumber: 214,
      categoryCodes: ['U14'],
      status: 'confirmed',
      isCheckedIn: false,
    },
  ]);
});

it('refuses the list of a cancelled event', async () => {
  const { official, event } = await createCheckInFixture();
  await createClient(official).post(`/events/${event.id}/cancel`).send({ reason: 'The rink is flooded' });

  const response = await createClient(official).get(`/events/${event.id}/check-in-list`);

  expect(response.body.code).toBe('check_in_closed');
});
