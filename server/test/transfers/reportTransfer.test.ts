import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import {
  approveTransfer,
  createEvent,
  createRefundFixture,
  createStateAdmin,
  createTransferFixture,
  createUnpaidEntryFixture,
  createUpiEntryFixture,
  createUser,
  disablePayments,
  PAYEE,
  rejectTransfer,
  submitEntry,
  submitSiblingEntry,
  submitTransfer,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const REFERENCE = '412345678901';

function report({ owner, entry }, body = {}) {
  return createClient(owner)
    .post('/transfers')
    .send({ entryIds: [entry.id], reference: REFERENCE, ...body });
}

describe('reporting', () => {
  it('takes one transfer for siblings without a gateway, with a payment for each entry', async () => {
    disablePayments();
    const fixture = await createUpiEntryFixture();
    const siblingEntry = await submitSiblingEntry(fixture);

    const response = await report(fixture, { entryIds: [fixture.entry.id, siblingEntry.id] });

    expect(response.body).toMatchObject({ status: 'reported', amountPaise: 150_000, reference: REFERENCE });
    const expectedStatuses = { entry: 'pending_payment', payments: ['created'], refunds: [] };
    expect(await getStoredStatuses(fixture.entry)).toEqual(expectedStatuses);
    expect(await getStoredStatuses(siblingEntry)).toEqual(expectedStatuses);
  });

  it('offers at checkout the siblings’ entries that can join the transfer', async () => {
    const fixture = await createUpiEntryFixture();
    const unpaidEntry = await submitSiblingEntry(fixture);
    await submitTransfer(fixture.owner, [await submitSiblingEntry(fixture)]);
    await submitSiblingEntry({ ...fixture, owner: await createUser() });

    const { body } = await createClient(fixture.owner).get(`/entries/${fixture.entry.id}/checkout`);

    expect(body.siblingEntries).toMatchObject([{ id: unpaidEntry.id }]);
  });

  it('charges the fee that the entry was made with', async () => {
    const fixture = await createUpiEntryFixture();
    await createClient(fixture.organizer).patch(`/events/${fixture.event.id}`).send({ feeInr: 90_000 });

    expect((await report(fixture)).body.amountPaise).toBe(75_000);
  });

  it('stops the 30-minute clock', async () => {
    const { owner, entry } = await createTransferFixture();
    clock.advanceMinutes(3 * 24 * 60);

    await runJobs();

    expect((await createClient(owner).get(`/entries/${entry.id}`)).body).toMatchObject({
      status: 'pending_payment',
      paymentState: 'verifying',
      paymentDeadline: null,
    });
  });

  it('marks the request to pay as read', async () => {
    const { owner } = await createTransferFixture();

    const { body } = await createClient(owner).get('/notifications');

    expect(body.items).toMatchObject([{ type: 'entry_pending_payment', read: true }]);
  });

  it('answers a retry with already_created', async () => {
    const fixture = await createUpiEntryFixture();
    const id = randomUUID();
    await report(fixture, { id });

    expect((await report(fixture, { id })).body.code).toBe('already_created');
  });

  it('refuses a second transfer while one is verified', async () => {
    expect((await report(await createTransferFixture())).body.code).toBe('transfer_already_reported');
  });

  it('refuses a paid entry', async () => {
    const fixture = await createTransferFixture();
    await approveTransfer(fixture.organizer, fixture.transfer);

    expect((await report(fixture)).body.code).toBe('payment_not_due');
  });

  it('refuses an entry that its owner withdrew', async () => {
    const fixture = await createUpiEntryFixture();
    await createClient(fixture.owner).post(`/entries/${fixture.entry.id}/withdraw`);

    expect((await report(fixture)).body.code).toBe('entry_not_active');
  });

  it('refuses entries of two events', async () => {
    const fixture = await createUpiEntryFixture();
    const otherEvent = await createEvent({ feeInr: 50_000, payee: PAYEE });
    const otherEntry = await submitEntry(fixture.owner, otherEvent, fixture.skater);

    const response = await report(fixture, { entryIds: [fixture.entry.id, otherEntry.id] });

    expect(response.body.code).toBe('transfer_spans_events');
  });

  it('refuses another family’s entry among the payer’s own', async () => {
    const fixture = await createUpiEntryFixture();
    const { entry: otherEntry } = await createUpiEntryFixture();

    expect((await report(fixture, { entryIds: [fixture.entry.id, otherEntry.id] })).status).toBe(403);
  });

  it('refuses an event without a payee', async () => {
    expect((await report(await createUnpaidEntryFixture())).body.code).toBe('transfer_not_accepted');
  });

  it('refuses a gateway order for an event with a payee', async () => {
    const { owner, entry } = await createUpiEntryFixture();

    const response = await createClient(owner).post('/payments').send({ entryId: entry.id });

    expect(response.body.code).toBe('transfer_required');
  });

  it('refuses a gateway order while a transfer is verified, also after the payee is removed', async () => {
    const { owner, organizer, event, entry } = await createTransferFixture();
    await createClient(organizer).patch(`/events/${event.id}`).send({ payee: null });

    const response = await createClient(owner).post('/payments').send({ entryId: entry.id });

    expect(response.body.code).toBe('transfer_already_reported');
  });
});

describe('reference', () => {
  it.each([
    ['012345678901', '012345678901'],
    ['4123 4567 8901', REFERENCE],
    ['4123-4567-8901', REFERENCE],
    ['UTR: 412345678901', REFERENCE],
    ['UPI Ref No. \u202a412345678901\u202c.\n', REFERENCE],
    ['೪೧೨೩೪೫೬೭೮೯೦೧', REFERENCE],
  ])('stores %j as %s', async (reference, expectedReference) => {
    const response = await report(await createUpiEntryFixture(), { reference });

    expect(response.body.reference).toBe(expectedReference);
  });

  it.each([
    'T2702021234567890123456',
    '41234567890',
    '4123456789012',
    '412345678901@okbank',
    '',
    412345678901,
  ])('refuses %j and says where the 12-digit number is', async (reference) => {
    const response = await report(await createUpiEntryFixture(), { reference });

    expect(response.body.fieldErrors.reference).toMatch(/12-digit.*Google Pay.*PhonePe.*Paytm/);
  });

  it.each(['reported', 'received'])(
    'refuses that of a %s transfer in any event, naming nobody',
    async (status) => {
      const { organizer, transfer } = await createTransferFixture({ reference: REFERENCE });
      if (status === 'received') await approveTransfer(organizer, transfer);

      const response = await report(await createUpiEntryFixture());

      const message =
        'This reference is already recorded. Check the number in your UPI app, or contact the organizer.';
      expect(response.body).toEqual({
        code: 'reference_taken',
        message,
        fieldErrors: { reference: message },
      });
    },
  );

  it('accepts that of a transfer that was not received', async () => {
    const { organizer, transfer } = await createTransferFixture({ reference: REFERENCE });
    await rejectTransfer(organizer, transfer);

    expect((await report(await createUpiEntryFixture())).status).toBe(201);
  });

  it('gives it to one of several concurrent payers', async () => {
    const fixtures = [
      await createUpiEntryFixture(),
      await createUpiEntryFixture(),
      await createUpiEntryFixture(),
    ];

    const responses = await Promise.all(fixtures.map((fixture) => report(fixture)));

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'reference_taken',
      'reference_taken',
      'reported',
    ]);
  });

  it.each([REFERENCE, 'UTR 4123 4567 8901'])(
    'refuses one that was recorded for a refund as %s',
    async (bankReference) => {
      const { refund } = await createRefundFixture();
      await createClient(await createStateAdmin())
        .post(`/refunds/${refund.id}/process`)
        .send({ bankReference });

      expect((await report(await createUpiEntryFixture())).body.code).toBe('reference_taken');
    },
  );
});

describe('correcting', () => {
  function correct({ owner, transfer }, reference = REFERENCE) {
    return createClient(owner).patch(`/transfers/${transfer.id}`).send({ reference });
  }

  it('puts the new reference on the receipt', async () => {
    const fixture = await createTransferFixture();

    await correct(fixture);
    await approveTransfer(fixture.organizer, fixture.transfer);

    const { body } = await createClient(fixture.owner).get(`/entries/${fixture.entry.id}`);
    expect(body.payments).toMatchObject([{ method: 'upi', reference: REFERENCE }]);
  });

  it('accepts a repeat', async () => {
    expect((await correct(await createTransferFixture({ reference: REFERENCE }))).status).toBe(200);
  });

  it('refuses another transfer’s reference', async () => {
    await createTransferFixture({ reference: REFERENCE });

    expect((await correct(await createTransferFixture())).body.code).toBe('reference_taken');
  });

  it.each([approveTransfer, rejectTransfer])('is refused after decision %#', async (decide) => {
    const fixture = await createTransferFixture();
    await decide(fixture.organizer, fixture.transfer);

    expect((await correct(fixture)).body.code).toBe('transfer_already_decided');
  });
});
