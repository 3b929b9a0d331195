import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool, runJobs } from '../support/context.js';
import {
  approveTransfer,
  createStateAdmin,
  createTransferFixture,
  createUpiEntryFixture,
  getStoredTransfer,
  payInCash,
  rejectTransfer,
  submitSiblingEntry,
  submitTransfer,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const APPROVAL = { decision: 'approve' };
const REJECTION = { decision: 'reject', reason: 'Not in the statement' };
const DAY_MINUTES = 24 * 60;

function decide({ organizer, transfer }, body: object) {
  return createClient(organizer).post(`/transfers/${transfer.id}/decision`).send(body);
}

function decideAll({ organizer, event }, transfers, decision: object = APPROVAL) {
  return createClient(organizer)
    .post(`/events/${event.id}/transfer-decisions`)
    .send({
      ...decision,
      transfers: transfers.map(({ id, reference }) => ({ id, expectedReference: reference })),
    });
}

async function getEntry({ owner }, entry) {
  return (await createClient(owner).get(`/entries/${entry.id}`)).body;
}

describe('received', () => {
  it('funds each entry with its own payment, and sends it to the club', async () => {
    const fixture = await createUpiEntryFixture();
    const entries = [fixture.entry, await submitSiblingEntry(fixture)];
    const transfer = await submitTransfer(fixture.owner, entries);

    const response = await decide({ ...fixture, transfer }, APPROVAL);

    expect(response.body.status).toBe('received');
    for (const entry of entries) {
      const { status, paymentState, paymentId, payments } = await getEntry(fixture, entry);
      expect({ status, paymentState }).toEqual({ status: 'pending_club', paymentState: 'paid' });
      expect(payments).toMatchObject([{ id: paymentId, amountPaise: 75_000, reference: transfer.reference }]);
    }
    expect(await listNotificationTypes(fixture.clubAdmin)).toEqual(['entry_requested', 'entry_requested']);
  });

  it('is audited once, however often it is sent', async () => {
    const fixture = await createTransferFixture();

    const responses = await Promise.all([decide(fixture, APPROVAL), decide(fixture, APPROVAL)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    const { body } = await createClient(await createStateAdmin()).get('/audit-records');
    expect(body.items).toMatchObject([
      { action: 'entry_transfer_received', actorName: fixture.organizer.name },
    ]);
  });

  it('is refused after another organizer marked it not received', async () => {
    const fixture = await createTransferFixture();
    await rejectTransfer(await createStateAdmin(), fixture.transfer);

    expect((await decide(fixture, APPROVAL)).body.code).toBe('transfer_already_decided');
  });

  it('is refused when the payer corrected the reference that the organizer checked', async () => {
    const fixture = await createTransferFixture();
    await createClient(fixture.owner)
      .patch(`/transfers/${fixture.transfer.id}`)
      .send({ reference: '412345678901' });

    const response = await decide(fixture, { ...APPROVAL, expectedReference: fixture.transfer.reference });

    expect(response.body.code).toBe('transfer_changed');
    expect((await getStoredTransfer(fixture.transfer)).status).toBe('reported');
  });
});

describe('a transfer whose entry no longer needs it', () => {
  it.each([
    ['withdrawn', ({ owner, entry }) => createClient(owner).post(`/entries/${entry.id}/withdraw`)],
    [
      'cancelled',
      ({ organizer, event }) =>
        createClient(organizer).post(`/events/${event.id}/cancel`).send({ reason: 'Heavy rain' }),
    ],
    ['withdrawn', () => clock.setCurrentTime('2027-02-14T18:30:00.000Z')],
    ['withdrawn', ({ owner }) => createClient(owner).delete('/me')],
  ])('stays in the queue and is flagged for refund when received: %s, case %#', async (status, endEntry) => {
    const fixture = await createTransferFixture();
    await endEntry(fixture);
    const queue = await createClient(fixture.organizer).get(
      `/events/${fixture.event.id}/transfers?status=reported`,
    );

    await decide(fixture, APPROVAL);

    expect(queue.body.items).toMatchObject([{ id: fixture.transfer.id }]);
    expect(await getStoredStatuses(fixture.entry)).toEqual({
      entry: status,
      payments: ['success'],
      refunds: ['pending'],
    });
  });

  it('lets the entry expire when the event ends', async () => {
    const fixture = await createTransferFixture();
    clock.setCurrentTime('2027-02-14T18:30:00.000Z');

    await runJobs();

    expect(await getEntry(fixture, fixture.entry)).toMatchObject({
      statusCause: 'payment_expired',
      paymentState: 'verifying',
    });
  });

  it('funds one sibling and refunds the withdrawn one', async () => {
    const fixture = await createUpiEntryFixture();
    const siblingEntry = await submitSiblingEntry(fixture);
    const transfer = await submitTransfer(fixture.owner, [fixture.entry, siblingEntry]);
    await createClient(fixture.owner).post(`/entries/${siblingEntry.id}/withdraw`);

    await approveTransfer(fixture.organizer, transfer);

    expect(await getStoredStatuses(fixture.entry)).toMatchObject({ entry: 'pending_club', refunds: [] });
    expect(await getStoredStatuses(siblingEntry)).toMatchObject({ entry: 'withdrawn', refunds: ['pending'] });
  });

  it.each([
    [APPROVAL, { payments: ['success', 'success'], refunds: ['pending'] }],
    [REJECTION, { payments: ['failed', 'success'], refunds: [] }],
  ])(
    'leaves an entry that cash has funded meanwhile with its club: %j',
    async (decision, expectedStatuses) => {
      const fixture = await createTransferFixture();
      await payInCash(fixture.organizer, fixture.entry);

      await decide(fixture, decision);

      expect(await getStoredStatuses(fixture.entry)).toEqual({ entry: 'pending_club', ...expectedStatuses });
    },
  );
});

describe('not received', () => {
  it('needs a reason', async () => {
    expect((await decide(await createTransferFixture(), { decision: 'reject' })).status).toBe(400);
  });

  it('gives the payer the reason and 24 hours', async () => {
    const fixture = await createTransferFixture();
    clock.advanceMinutes(60);

    await decide(fixture, REJECTION);

    expect(await getEntry(fixture, fixture.entry)).toMatchObject({
      status: 'pending_payment',
      paymentState: 'not_received',
      paymentDeadline: '2027-02-03T05:00:00.000Z',
      transfer: { rejectReason: 'Not in the statement' },
    });
    const { body } = await createClient(fixture.owner).get('/notifications');
    expect(body.items[0].body).toMatch(/within 24 hours.*Not in the statement/);
  });

  it('takes a new report, also of the same reference', async () => {
    const fixture = await createTransferFixture();
    await decide(fixture, REJECTION);
    clock.advanceMinutes(DAY_MINUTES - 1);
    await runJobs();

    await approveTransfer(
      fixture.organizer,
      await submitTransfer(fixture.owner, [fixture.entry], fixture.transfer.reference),
    );

    expect(await getStoredStatuses(fixture.entry)).toEqual({
      entry: 'pending_club',
      payments: ['failed', 'success'],
      refunds: [],
    });
  });

  it('expires the entry after 24 hours', async () => {
    const fixture = await createTransferFixture();
    await decide(fixture, REJECTION);
    clock.advanceMinutes(DAY_MINUTES);

    await runJobs();

    expect((await getEntry(fixture, fixture.entry)).statusCause).toBe('payment_expired');
  });

  it('is refused when another organizer’s reason is already stored', async () => {
    const fixture = await createTransferFixture();
    await rejectTransfer(await createStateAdmin(), fixture.transfer, 'Wrong amount');

    expect((await decide(fixture, REJECTION)).body.code).toBe('transfer_already_decided');
  });

  it('does not undo another organizer’s "received"', async () => {
    const fixture = await createTransferFixture();
    await approveTransfer(await createStateAdmin(), fixture.transfer);

    expect((await decide(fixture, REJECTION)).body.code).toBe('transfer_already_decided');
  });
});

describe('bulk decision', () => {
  it('reports the outcome of each transfer, and decides only the unchanged ones of the event', async () => {
    const fixture = await createTransferFixture();
    const addTransfer = async () => submitTransfer(fixture.owner, [await submitSiblingEntry(fixture)]);
    const [received, rejected, corrected] = [await addTransfer(), await addTransfer(), await addTransfer()];
    await approveTransfer(fixture.organizer, received);
    await rejectTransfer(fixture.organizer, rejected);
    await createClient(fixture.owner).patch(`/transfers/${corrected.id}`).send({ reference: '412345678901' });
    const { transfer: otherEventTransfer } = await createTransferFixture();
    const transfers = [fixture.transfer, received, rejected, corrected, otherEventTransfer];

    const { body } = await decideAll(fixture, transfers);

    expect(body.results.map(({ outcome }) => outcome)).toEqual([
      'decided',
      'unchanged',
      'transfer_already_decided',
      'transfer_changed',
      'not_found',
    ]);
    const storedTransfers = await Promise.all(transfers.map(getStoredTransfer));
    expect(storedTransfers.map(({ status }) => status)).toEqual([
      'received',
      'received',
      'not_received',
      'reported',
      'reported',
    ]);
  });

  it('confirms 1,500 transfers in one request', async () => {
    const fixture = await createUpiEntryFixture();
    const transfers = Array.from({ length: 1500 }, (_, index) => ({
      id: randomUUID(),
      reference: String(600_000_000_000 + index),
    }));
    // A skater, its entry, its transfer and its payment share one ID.
    await pool.query(
      `WITH records AS (SELECT * FROM json_to_recordset($1) AS records (id uuid, reference text)),
       inserted_skaters AS (
         INSERT INTO skaters (id, owner_user_id, full_name, dob, gender, disciplines, district_id, created_at)
         SELECT id, $2, 'Skater', '2015-06-15', 'female', '{speed}', $3, now() FROM records
       ), inserted_entries AS (
         INSERT INTO entries (
           id, event_id, skater_id, club_id, category_codes, status, fee_paise, created_by, created_at, updated_at
         )
         SELECT id, $4, id, $5, '{U14}', 'pending_payment', 75000, $2, now(), now() FROM records
       ), inserted_transfers AS (
         INSERT INTO transfers (id, event_id, payer_user_id, reference, amount_paise, status, created_at)
         SELECT id, $4, $2, reference, 75000, 'reported', now() FROM records
       )
       INSERT INTO payments (id, entry_id, attempt_number, order_id, amount_paise, method, transfer_id, status, created_at)
       SELECT id, id, 1, id, 75000, 'upi', id, 'created', now() FROM records`,
      [JSON.stringify(transfers), fixture.owner.id, fixture.district.id, fixture.event.id, fixture.club.id],
    );

    await decideAll(fixture, transfers);

    const { rows } = await pool.query(
      `SELECT count(*) FROM entries WHERE status = 'pending_club' AND payment_id = id`,
    );
    expect(rows).toEqual([{ count: 1500 }]);
  });
});
