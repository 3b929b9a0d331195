import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import { createCheckedInFixture, createStateAdmin } from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

// Midnight after 14 February, the event's last day, in the association's time zone.
const END_TIME = '2027-02-14T18:30:00Z';
const UNCHANGED_STATUSES = { entry: 'confirmed', payments: ['success'], refunds: [] };

async function createEndedEventFixture() {
  const fixture = await createCheckedInFixture();
  clock.setCurrentTime(END_TIME);
  return { ...fixture, stateAdmin: await createStateAdmin() };
}

function postCancellation(user, event, body = {}) {
  return createClient(user)
    .post(`/events/${event.id}/cancel`)
    .send({ reason: 'Heavy rain', ...body });
}

it('lets an official cancel in the last second of the last day', async () => {
  const { official, event } = await createEndedEventFixture();
  clock.advanceSeconds(-1);

  expect((await postCancellation(official, event)).body.status).toBe('cancelled');
});

it.each([
  { role: 'official', body: {}, expectedCode: 'event_ended' },
  { role: 'official', body: { isEndedEventConfirmed: true }, expectedCode: 'event_ended' },
  { role: 'stateAdmin', body: {}, expectedCode: 'event_ended_unconfirmed' },
])('refuses a later cancellation by the $role with $body', async ({ role, body, expectedCode }) => {
  const fixture = await createEndedEventFixture();

  const response = await postCancellation(fixture[role], fixture.event, body).expect(409);

  expect(response.body.code).toBe(expectedCode);
  expect(await getStoredStatuses(fixture.entry)).toEqual(UNCHANGED_STATUSES);
});

it('cancels and flags the refunds when a state admin confirms', async () => {
  const { stateAdmin, event, entry } = await createEndedEventFixture();

  await postCancellation(stateAdmin, event, { isEndedEventConfirmed: true }).expect(200);

  expect(await getStoredStatuses(entry)).toMatchObject({ entry: 'cancelled', refunds: ['pending'] });
});

it('counts the check-ins for the confirmation', async () => {
  const { stateAdmin, event } = await createEndedEventFixture();

  const response = await createClient(stateAdmin).get(`/events/${event.id}/entry-counts`);

  expect(response.body.checkedInCount).toBe(1);
});

it.each([
  { role: 'official', changes: { endDate: '2027-02-20' }, expectedStatus: 409 },
  { role: 'official', changes: { venue: 'City Rink' }, expectedStatus: 200 },
  { role: 'stateAdmin', changes: { endDate: '2027-02-20' }, expectedStatus: 200 },
])('answers the $role’s edit $changes with $expectedStatus', async ({ role, changes, expectedStatus }) => {
  const fixture = await createEndedEventFixture();

  const response = await createClient(fixture[role]).patch(`/events/${fixture.event.id}`).send(changes);

  expect(response.status).toBe(expectedStatus);
});
