import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool, runJobs } from '../support/context.js';
import {
  buildEntryBody,
  buildEventBody,
  createDistrict,
  createDistrictOfficial,
  createEntryFixture,
  createEvent,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
  disablePayments,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function postAction(event, action) {
  return createClient(await createStateAdmin())
    .post(`/events/${event.id}/${action}`)
    .send({ reason: 'Heavy rain' });
}

it.each([
  ['publish', 'draft', 'published'],
  ['publish', 'closed', 'published'],
  ['publish', 'published', 'published'],
  ['close', 'published', 'closed'],
  ['close', 'closed', 'closed'],
  ['cancel', 'published', 'cancelled'],
  ['cancel', 'closed', 'cancelled'],
] as const)('%s turns a %s event into a %s one', async (action, status, expectedStatus) => {
  expect((await postAction(await createEvent({ status }), action)).body.status).toBe(expectedStatus);
});

it.each([
  ['publish', 'cancelled', 'event_cancelled'],
  ['close', 'cancelled', 'event_cancelled'],
  ['cancel', 'cancelled', 'event_cancelled'],
  ['close', 'draft', 'event_not_published'],
  ['cancel', 'draft', 'event_not_published'],
] as const)('refuses to %s a %s event with %s', async (action, status, code) => {
  expect(await postAction(await createEvent({ status }), action)).toMatchObject({
    status: 409,
    body: { code },
  });
});

it('writes one audit record per change, and none for a repeat', async () => {
  const event = buildEventBody();
  const client = createClient(await createStateAdmin());
  await client.post('/events').send(event);
  await client.patch(`/events/${event.id}`).send({ venue: 'New Rink' });
  for (const action of ['publish', 'publish', 'close', 'close', 'publish', 'cancel', 'cancel']) {
    await postAction(event, action);
  }

  const { rows } = await pool.query('SELECT action FROM audit_records WHERE target_id = $1 ORDER BY action', [
    event.id,
  ]);

  expect(rows.map((row) => row.action)).toEqual(
    ['cancelled', 'closed', 'created', 'published', 'reopened', 'updated'].map((name) => `event_${name}`),
  );
});

describe('publish', () => {
  it('needs a category', async () => {
    const event = await createEvent({ status: 'draft', categories: [] });

    expect((await postAction(event, 'publish')).body.code).toBe('event_needs_category');
  });

  it.each(['draft', 'closed'] as const)('needs a future deadline for a %s event', async (status) => {
    const event = await createEvent({ status });
    clock.setCurrentTime(event.regDeadline);

    expect((await postAction(event, 'publish')).body.code).toBe('event_needs_future_deadline');
  });

  it('refuses a fee while payments are off', async () => {
    disablePayments();
    const event = await createEvent({ status: 'draft', feeInr: 50_000 });

    expect((await postAction(event, 'publish')).body.code).toBe('event_fee_unavailable');
  });

  it('accepts a fee-free event while payments are off', async () => {
    disablePayments();

    expect((await postAction(await createEvent({ status: 'draft' }), 'publish')).status).toBe(200);
  });

  it('notifies every user of a state event once, despite a repeat and a reopening', async () => {
    const [parent, event] = [await createUser(), await createEvent({ status: 'draft' })];

    for (const action of ['publish', 'publish', 'close', 'publish']) await postAction(event, action);
    await runJobs();

    expect(await listNotificationTypes(parent)).toEqual(['event_published']);
  });

  it("notifies a district's owners, club admins and officials, and nobody else", async () => {
    const { district, owner, clubAdmin } = await createEntryFixture();
    const districtUsers = [owner, clubAdmin, await createDistrictOfficial(district)];
    const otherOfficial = await createDistrictOfficial(await createDistrict());

    await postAction(await createEvent({ status: 'draft', districtId: district.id }), 'publish');
    await runJobs();

    for (const user of districtUsers) expect(await listNotificationTypes(user)).toEqual(['event_published']);
    expect(await listNotificationTypes(otherOfficial)).toEqual([]);
  });
});

describe('close', () => {
  it('stops new entries before the deadline', async () => {
    const { event, skater, owner } = await createEntryFixture();
    await postAction(event, 'close');

    const response = await createClient(owner).post('/entries').send(buildEntryBody(event, skater));

    expect(response.body.code).toBe('registration_closed');
  });

  it('leaves club decisions open', async () => {
    const { event, entry, clubAdmin } = await createSubmittedEntryFixture();
    await postAction(event, 'close');

    const response = await createClient(clubAdmin)
      .post(`/entries/${entry.id}/decision`)
      .send({ decision: 'approve' });

    expect(response.body.status).toBe('confirmed');
  });
});

describe('delete', () => {
  it('deletes a draft that has been edited', async () => {
    const event = await createEvent({ status: 'draft' });
    const client = createClient(await createStateAdmin());
    await client.patch(`/events/${event.id}`).send({ venue: 'New Rink', categories: [] });

    await client.delete(`/events/${event.id}`);

    expect((await client.get(`/events/${event.id}`)).status).toBe(404);
  });

  it.each(['published', 'closed', 'cancelled'] as const)('refuses a %s event', async (status) => {
    const event = await createEvent({ status });

    const response = await createClient(await createStateAdmin()).delete(`/events/${event.id}`);

    expect(response.body.code).toBe('event_not_draft');
  });
});
