import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool, runJobs } from '../support/context.js';
import {
  buildEntryBody,
  createEntryFixture,
  createEvent,
  createMember,
  createMemberEntry,
  createOpenOrderFixture,
  createPaidEntryFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
  payEntry,
  settleOpenOrders,
  submitEntry,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const FEE_PAISE = 50_000;
const ZERO_COUNTS = {
  pending_payment: 0,
  pending_club: 0,
  confirmed: 0,
  rejected: 0,
  withdrawn: 0,
  cancelled: 0,
};

async function cancelEvent(event, reason = 'The rink is flooded') {
  return createClient(await createStateAdmin())
    .post(`/events/${event.id}/cancel`)
    .send({ reason });
}

async function getEntryCounts(event) {
  return (await createClient(await createStateAdmin()).get(`/events/${event.id}/entry-counts`)).body;
}

async function listEntryIdsWithRefund() {
  const { rows } = await pool.query(
    'SELECT entry_id FROM refunds JOIN payments ON payments.id = refunds.payment_id',
  );
  return rows.map((row) => row.entry_id).sort();
}

/** One entry in each status but `cancelled`. All except the `pending_payment` one were paid. */
async function createMixedEntriesFixture() {
  const { event, club, clubAdmin } = await createSubmittedEntryFixture({ event: { feeInr: FEE_PAISE } });
  const createPaidEntry = async () => {
    const entry = await createMemberEntry(club, event);
    await payEntry(entry.owner, entry);
    return entry;
  };
  const [waiting, confirmed, rejected, withdrawn] = await Promise.all(
    Array.from({ length: 4 }, createPaidEntry),
  );

  const clubAdminClient = createClient(clubAdmin);
  await clubAdminClient.post(`/entries/${confirmed.id}/decision`).send({ decision: 'approve' });
  await clubAdminClient
    .post(`/entries/${rejected.id}/decision`)
    .send({ decision: 'reject', reason: 'Not ready' });
  await createClient(withdrawn.owner).post(`/entries/${withdrawn.id}/withdraw`);
  return {
    event,
    rejected,
    paidEntryIds: [waiting, confirmed, rejected, withdrawn].map(({ id }) => id).sort(),
  };
}

describe('entry counts', () => {
  it('are zero for an event without entries', async () => {
    await createPaidEntryFixture();

    expect(await getEntryCounts(await createEvent())).toEqual({
      countsByStatus: ZERO_COUNTS,
      checkedInCount: 0,
      refundablePaise: 0,
    });
  });

  it('count each status, and the payments that are not flagged for refund yet', async () => {
    const { event } = await createMixedEntriesFixture();

    expect(await getEntryCounts(event)).toEqual({
      countsByStatus: {
        pending_payment: 1,
        pending_club: 1,
        confirmed: 1,
        rejected: 1,
        withdrawn: 1,
        cancelled: 0,
      },
      checkedInCount: 0,
      refundablePaise: 2 * FEE_PAISE,
    });
  });
});

it('cancels every entry, rejected and withdrawn ones too', async () => {
  const { event } = await createMixedEntriesFixture();

  await cancelEvent(event);

  const { rows } = await pool.query('SELECT status, count(*) FROM entries GROUP BY status');
  expect(rows).toEqual([{ status: 'cancelled', count: 5 }]);
});

describe('with entries that had ended earlier', () => {
  async function createReenteredFixture() {
    const fixture = await createSubmittedEntryFixture({ skater: { fullName: 'Ananya Rao' } });
    await createClient(fixture.owner).post(`/entries/${fixture.entry.id}/withdraw`);
    return { ...fixture, entry: await submitEntry(fixture.owner, fixture.event, fixture.skater) };
  }

  async function listCancellationNotifications(owner) {
    const { body } = await createClient(owner).get('/notifications');
    return body.items.filter(({ title }) => title === 'Event cancelled');
  }

  it('counts and lists only the entries that were active', async () => {
    const { event } = await createMixedEntriesFixture();
    const client = createClient(await createStateAdmin());

    await cancelEvent(event);

    const expectedCounts = { ...ZERO_COUNTS, cancelled: 3 };
    expect((await getEntryCounts(event)).countsByStatus).toEqual(expectedCounts);
    expect((await client.get(`/events/${event.id}/entry-summary`)).body.countsByStatus).toEqual(
      expectedCounts,
    );
    expect((await client.get(`/events/${event.id}/entries`)).body.items).toHaveLength(3);
  });

  it('exports a re-entered skater once', async () => {
    const { event } = await createReenteredFixture();
    await cancelEvent(event);

    const { text } = await createClient(await createStateAdmin()).get(`/events/${event.id}/entries.csv`);

    expect(text.match(/Ananya Rao/g)).toHaveLength(1);
  });

  it('notifies a re-entered skater once, of the active entry', async () => {
    const { event, owner, entry } = await createReenteredFixture();

    await cancelEvent(event);

    expect(await listCancellationNotifications(owner)).toMatchObject([
      { type: 'entry_cancelled', targetId: entry.id },
    ]);
  });

  it('notifies a skater without an active entry once, of the event', async () => {
    const { event, owner, entry } = await createReenteredFixture();
    await createClient(owner).post(`/entries/${entry.id}/withdraw`);

    await cancelEvent(event);

    expect(await listCancellationNotifications(owner)).toMatchObject([
      {
        body: `${event.title}, which Ananya Rao had entered earlier, was cancelled. Reason: The rink is flooded`,
        targetId: event.id,
      },
    ]);
  });

  it('keeps the reasons of their refunds', async () => {
    const { event } = await createMixedEntriesFixture();

    await cancelEvent(event);

    const { body } = await createClient(await createStateAdmin()).get('/refunds');
    expect(body.items.map(({ reason }) => reason).sort()).toEqual([
      'cancelled',
      'cancelled',
      'rejected',
      'withdrawn',
    ]);
  });
});

it('discards a queued notification of an earlier change', async () => {
  const { event, owner } = await createSubmittedEntryFixture();
  await createClient(await createStateAdmin())
    .patch(`/events/${event.id}`)
    .send({ venue: 'City Rink' })
    .expect(200);

  await cancelEvent(event);
  await runJobs();

  expect(await listNotificationTypes(owner)).toEqual(['entry_cancelled', 'entry_pending_club']);
});

it('leaves the entries of another event unchanged', async () => {
  const { event } = await createSubmittedEntryFixture();

  await cancelEvent(await createEvent());

  expect((await getEntryCounts(event)).countsByStatus).toEqual({ ...ZERO_COUNTS, pending_club: 1 });
});

it('keeps the earlier status in the history', async () => {
  const { event, rejected } = await createMixedEntriesFixture();

  await cancelEvent(event);

  const { body } = await createClient(rejected.owner).get(`/entries/${rejected.id}`);
  expect(body.history.map((row) => row.status)).toEqual([
    'pending_payment',
    'pending_club',
    'rejected',
    'cancelled',
  ]);
});

it('leaves each payment with exactly one refund', async () => {
  const { event, paidEntryIds } = await createMixedEntriesFixture();

  await Promise.all([cancelEvent(event), cancelEvent(event)]);

  expect(await listEntryIdsWithRefund()).toEqual(paidEntryIds);
});

it('flags a payment that succeeds after the cancellation', async () => {
  const { event, entry } = await createOpenOrderFixture();
  await cancelEvent(event);

  await settleOpenOrders('success');

  expect(await listEntryIdsWithRefund()).toEqual([entry.id]);
});

it('notifies an owner once and keeps the first reason when repeated', async () => {
  const { event, owner } = await createSubmittedEntryFixture();
  const client = createClient(await createStateAdmin());
  await client.post(`/events/${event.id}/cancel`).send({ reason: 'First reason' });

  const response = await client.post(`/events/${event.id}/cancel`).send({ reason: 'Second reason' });

  expect(response.body.cancelReason).toBe('First reason');
  expect(await listNotificationTypes(owner)).toEqual(['entry_cancelled', 'entry_pending_club']);
});

it('refuses to repeat another organizer’s cancellation', async () => {
  const event = await createEvent();
  await cancelEvent(event, 'First reason');

  const response = await cancelEvent(event, 'Second reason');

  expect(response.body.code).toBe('event_cancelled');
});

it.each([4, 301])('refuses a reason of %i characters', async (characterCount) => {
  const response = await cancelEvent(await createEvent(), 'x'.repeat(characterCount));

  expect(Object.keys(response.body.fieldErrors)).toEqual(['reason']);
});

it('leaves no active entry when it races with new entries', async () => {
  const { event, club } = await createEntryFixture();
  const members = await Promise.all(Array.from({ length: 30 }, () => createMember(club)));
  const stateAdminClient = createClient(await createStateAdmin());
  const postEntry = (member) =>
    createClient(member.owner).post('/entries').send(buildEntryBody(event, member));

  const responses = await Promise.all([
    ...members.slice(0, 5).map(postEntry),
    stateAdminClient.post(`/events/${event.id}/cancel`).send({ reason: 'The rink is flooded' }),
    ...members.slice(5).map(postEntry),
  ]);

  const createdCount = responses.filter((response) => response.status === 201).length;
  const refusedCount = responses.filter((response) => response.body.code === 'registration_closed').length;
  expect(createdCount + refusedCount).toBe(members.length);
  expect((await getEntryCounts(event)).countsByStatus).toEqual({ ...ZERO_COUNTS, cancelled: createdCount });
});
