/** "I already paid": a transfer that is reported after its entry expired. */
import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  buildCategory,
  buildEntryBody,
  buildReference,
  createUpiEntryFixture,
  expirePaymentWindows,
  submitEntry,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const DAY_MINUTES = 24 * 60;

async function createExpiredEntryFixture(options = {}) {
  const fixture = await createUpiEntryFixture(options);
  await expirePaymentWindows();
  return fixture;
}

function report({ owner, entry }, entryIds = [entry.id]) {
  return createClient(owner).post('/transfers').send({ entryIds, reference: buildReference() });
}

async function getEntry({ owner, entry }) {
  return (await createClient(owner).get(`/entries/${entry.id}`)).body;
}

it('offers an expired entry for 24 hours', async () => {
  expect(await getEntry(await createExpiredEntryFixture())).toMatchObject({
    paymentState: 'expired',
    reportDeadline: '2027-02-03T04:30:00.000Z',
  });
});

it('reinstates the entry in the last minute, also after regDeadline', async () => {
  const fixture = await createExpiredEntryFixture({ event: { regDeadline: '2027-02-02T05:00:00.000Z' } });
  clock.advanceMinutes(DAY_MINUTES - 1);

  await report(fixture);

  expect(await getEntry(fixture)).toMatchObject({
    status: 'pending_payment',
    statusCause: null,
    paymentState: 'verifying',
    reportDeadline: null,
  });
});

it('does not ask the owner to pay again', async () => {
  const fixture = await createExpiredEntryFixture();
  clock.advanceMinutes(1);

  await report(fixture);

  const { body } = await createClient(fixture.owner).get('/notifications');
  expect(body.items[0].title).toBe('Verifying payment');
});

it('refuses 24 hours after the expiry, even if no job has applied it', async () => {
  const fixture = await createUpiEntryFixture();
  clock.advanceMinutes(30 + DAY_MINUTES);

  expect((await report(fixture)).body.code).toBe('transfer_report_closed');
});

it('refuses when the skater has another active entry', async () => {
  const fixture = await createExpiredEntryFixture();
  await submitEntry(fixture.owner, fixture.event, fixture.skater);

  expect((await report(fixture)).body.code).toBe('reinstatement_superseded');
  expect((await getEntry(fixture)).reportDeadline).toBeNull();
});

it('refuses two expired entries of one skater', async () => {
  const fixture = await createExpiredEntryFixture();
  const secondEntry = await submitEntry(fixture.owner, fixture.event, fixture.skater);
  await expirePaymentWindows();

  const response = await report(fixture, [fixture.entry.id, secondEntry.id]);

  expect(response.body.code).toBe('reinstatement_superseded');
});

it('accepts either the report or a concurrent new entry', async () => {
  const fixture = await createExpiredEntryFixture();

  const responses = await Promise.all([
    report(fixture),
    createClient(fixture.owner).post('/entries').send(buildEntryBody(fixture.event, fixture.skater)),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('refuses when the event has ended', async () => {
  const event = { startDate: '2027-02-02', endDate: '2027-02-02', regDeadline: '2027-02-02T10:00:00.000Z' };
  const fixture = await createExpiredEntryFixture({ event });
  clock.setCurrentTime('2027-02-02T18:30:00.000Z');

  expect((await report(fixture)).body.code).toBe('reinstatement_event_ended');
});

it('refuses when the event is cancelled', async () => {
  const fixture = await createExpiredEntryFixture();
  await createClient(fixture.organizer)
    .post(`/events/${fixture.event.id}/cancel`)
    .send({ reason: 'Heavy rain' });

  expect((await report(fixture)).body.code).toBe('event_cancelled');
});

it('refuses when the skater was deleted', async () => {
  const fixture = await createExpiredEntryFixture();
  await createClient(fixture.owner).delete(`/skaters/${fixture.skater.id}`);

  expect((await report(fixture)).body.code).toBe('reinstatement_ineligible');
});

it('refuses when the entry’s category no longer fits the skater', async () => {
  const fixture = await createExpiredEntryFixture();
  await createClient(fixture.organizer)
    .patch(`/events/${fixture.event.id}`)
    .send({ categories: [buildCategory({ minAge: 12 })] });

  expect((await report(fixture)).body.code).toBe('reinstatement_ineligible');
  expect(await getStoredStatuses(fixture.entry)).toEqual({ entry: 'withdrawn', payments: [], refunds: [] });
});
