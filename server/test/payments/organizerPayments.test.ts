import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  createLatePaymentFixture,
  createOpenOrderFixture,
  createPaidEntryFixture,
  createReceivedTransferFixture,
  createStateAdmin,
  createUpiEntryFixture,
  expirePaymentWindows,
  payInCash,
  setNextRefundResult,
  settleOpenOrders,
  submitEntry,
  submitSiblingEntry,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const AFTER_EVENT = '2027-02-14T18:30:00.000Z';

function recordCash({ organizer, entry }, body = {}) {
  return createClient(organizer).post(`/entries/${entry.id}/cash-payment`).send(body);
}

function reinstate({ organizer, entry }) {
  return createClient(organizer).post(`/entries/${entry.id}/reinstate`);
}

async function listEntryIds({ organizer, event }, list: string) {
  const { body } = await createClient(organizer).get(`/events/${event.id}/${list}`);
  return body.items.map(({ id }) => id);
}

describe('cash', () => {
  it('funds an unpaid entry, and is audited', async () => {
    const response = await recordCash(await createUpiEntryFixture());

    expect(response.body).toMatchObject({
      status: 'pending_club',
      payments: [{ id: response.body.paymentId, method: 'cash', reference: null, amountPaise: 75_000 }],
    });
    const { body } = await createClient(await createStateAdmin()).get('/audit-records');
    expect(body.items).toMatchObject([{ action: 'entry_cash_recorded' }]);
  });

  it('reinstates an expired entry until the event ends', async () => {
    const fixture = await createUpiEntryFixture();
    clock.setCurrentTime('2027-02-14T18:29:00.000Z');

    expect((await recordCash(fixture)).body).toMatchObject({ status: 'pending_club', statusCause: null });
  });

  it('is refused after the event', async () => {
    const fixture = await createUpiEntryFixture();
    clock.setCurrentTime(AFTER_EVENT);

    expect((await recordCash(fixture)).body.code).toBe('reinstatement_event_ended');
  });

  it('answers a retry with already_created', async () => {
    const fixture = await createUpiEntryFixture();
    const id = randomUUID();
    await recordCash(fixture, { id });

    expect((await recordCash(fixture, { id })).body.code).toBe('already_created');
  });

  it('is recorded once when two organizers take it together', async () => {
    const fixture = await createUpiEntryFixture();

    const responses = await Promise.all([recordCash(fixture), recordCash(fixture)]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'payment_not_due',
      'pending_club',
    ]);
  });

  it('makes an open gateway order that then succeeds a refund', async () => {
    const { entry } = await createOpenOrderFixture();
    await payInCash(await createStateAdmin(), entry);

    await settleOpenOrders('success');

    expect(await getStoredStatuses(entry)).toEqual({
      entry: 'pending_club',
      payments: ['success', 'success'],
      refunds: ['pending'],
    });
  });

  it('is flagged for refund when the entry is withdrawn', async () => {
    const fixture = await createUpiEntryFixture();
    await recordCash(fixture);

    await createClient(fixture.owner).post(`/entries/${fixture.entry.id}/withdraw`);

    expect((await getStoredStatuses(fixture.entry)).refunds).toEqual(['pending']);
  });

  it('is refused for an entry whose gateway payment arrived late', async () => {
    const fixture = await createLatePaymentFixture();

    expect((await recordCash(fixture)).body.code).toBe('cash_after_late_payment');
    expect(await listEntryIds(fixture, 'unpaid-entries')).toEqual([]);
  });

  it('is offered for each unpaid skater once, by name', async () => {
    const fixture = await createUpiEntryFixture({ skater: { fullName: 'Yamini Rao' } });
    await expirePaymentWindows();
    const lastExpiredEntry = await submitEntry(fixture.owner, fixture.event, fixture.skater);
    await expirePaymentWindows();
    const unpaidEntry = await submitSiblingEntry(fixture, { fullName: 'Bharath Rao' });
    await payInCash(fixture.organizer, await submitSiblingEntry(fixture));

    expect(await listEntryIds(fixture, 'unpaid-entries')).toEqual([unpaidEntry.id, lastExpiredEntry.id]);
  });
});

describe('reinstating', () => {
  it('funds the entry with the late payment and removes its refund', async () => {
    const fixture = await createLatePaymentFixture();
    const offeredIds = await listEntryIds(fixture, 'reinstatable-entries');

    const response = await reinstate(fixture);

    expect(offeredIds).toEqual([fixture.entry.id]);
    expect(response.body).toMatchObject({
      status: 'pending_club',
      paymentId: fixture.payment.id,
      refundStatus: null,
    });
    expect(await listEntryIds(fixture, 'reinstatable-entries')).toEqual([]);
  });

  it('changes nothing when repeated', async () => {
    const fixture = await createLatePaymentFixture();
    const { body: entry } = await reinstate(fixture);
    clock.advanceMinutes(1);

    expect((await reinstate(fixture)).body).toEqual(entry);
  });

  it.each(['success', 'timeout'] as const)(
    'is refused after a refund call that ended in %s',
    async (result) => {
      const fixture = await createLatePaymentFixture();
      const { rows } = await pool.query('SELECT id FROM refunds');
      setNextRefundResult(result);
      await createClient(fixture.organizer).post(`/refunds/${rows[0].id}/process`).send({});

      expect((await reinstate(fixture)).body.code).toBe('reinstatement_needs_payment');
    },
  );

  it('is refused after the event', async () => {
    const fixture = await createLatePaymentFixture();
    clock.setCurrentTime(AFTER_EVENT);

    expect((await reinstate(fixture)).body.code).toBe('reinstatement_event_ended');
    expect(await listEntryIds(fixture, 'reinstatable-entries')).toEqual([]);
  });

  it('is refused when the skater has entered again', async () => {
    const fixture = await createLatePaymentFixture();
    await submitEntry(fixture.owner, fixture.event, fixture.skater);

    expect((await reinstate(fixture)).body.code).toBe('reinstatement_superseded');
    expect(await listEntryIds(fixture, 'reinstatable-entries')).toEqual([]);
  });

  it('is refused for a paid entry that its owner withdrew', async () => {
    const { owner, entry } = await createPaidEntryFixture();
    await createClient(owner).post(`/entries/${entry.id}/withdraw`);

    expect((await reinstate({ organizer: await createStateAdmin(), entry })).body.code).toBe(
      'entry_not_active',
    );
  });
});

it('numbers the receipts of all methods from one sequence', async () => {
  const { entry: gatewayEntry } = await createPaidEntryFixture();
  const fixture = await createReceivedTransferFixture();
  const cashEntry = await payInCash(fixture.organizer, await submitSiblingEntry(fixture));

  expect([gatewayEntry, fixture.entry, cashEntry].flatMap(({ payments }) => payments)).toMatchObject([
    { method: 'gateway', receiptNumber: 1 },
    { method: 'upi', receiptNumber: 2 },
    { method: 'cash', receiptNumber: 3 },
  ]);
});
