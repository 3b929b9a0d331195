import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';
import { expect, it, vi } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  createEntryFixture,
  createOpenOrderFixture,
  createPaidEntryFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUnpaidEntryFixture,
  disablePayments,
  payEntry,
  setNextPaymentResult,
  submitEntry,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { getStoredStatuses } from '../support/storedPayments.js';

function postPayment(user, entry, body = {}) {
  return createClient(user)
    .post('/payments')
    .send({ entryId: entry.id, ...body });
}

it('gives the gateway a link to the entry’s payment screen', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();

  await postPayment(owner, entry);

  expect(dependencies.paymentProvider.submittedOrders).toMatchObject([
    { returnUrl: `rollbook://entries/${entry.id}/payment` },
  ]);
});

it('sends a paid entry to its club', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();

  const response = await postPayment(owner, entry);

  expect(response.body).toMatchObject({ entryId: entry.id, status: 'success', amountPaise: 75_000 });
  expect((await createClient(owner).get(`/entries/${entry.id}`)).body).toMatchObject({
    status: 'pending_club',
    paymentId: response.body.id,
  });
});

it('notifies the owner and the club admin of a paid entry', async () => {
  const { owner, clubAdmin } = await createPaidEntryFixture();

  expect(await listNotificationTypes(owner)).toEqual(['entry_pending_club', 'entry_pending_payment']);
  expect(await listNotificationTypes(clubAdmin)).toEqual(['entry_requested']);
});

it('ignores an amountPaise and a status in the request', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  setNextPaymentResult({ status: 'created' });

  const response = await postPayment(owner, entry, { amountPaise: 1, status: 'success' });

  expect(response.body).toMatchObject({ amountPaise: 75_000, status: 'created' });
});

it('keeps the entry pending_payment when the payment fails', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  setNextPaymentResult({ status: 'failed' });

  const response = await postPayment(owner, entry);

  expect(response.body.status).toBe('failed');
  expect(await getStoredStatuses(entry)).toEqual({
    entry: 'pending_payment',
    payments: ['failed'],
    refunds: [],
  });
});

it('creates a new order for a retry after a failure', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  const failedPayment = await payEntry(owner, entry, { status: 'failed' });

  const response = await postPayment(owner, entry);

  expect(response.body.status).toBe('success');
  expect(response.body.orderId).not.toBe(failedPayment.orderId);
});

it('does not extend the payment window for a retry', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  clock.advanceMinutes(29);
  await payEntry(owner, entry, { status: 'failed' });
  clock.advanceMinutes(1);

  await runJobs();

  expect((await getStoredStatuses(entry)).entry).toBe('withdrawn');
});

it('returns the checkoutUrl of an open order', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  setNextPaymentResult({ status: 'created', checkoutUrl: 'https://pay.example.org/1' });

  const response = await postPayment(owner, entry);

  expect(response.body).toMatchObject({ status: 'created', checkoutUrl: 'https://pay.example.org/1' });
});

it('keeps the order open when the provider times out', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  setNextPaymentResult('timeout');

  const response = await postPayment(owner, entry);

  expect(response.body).toMatchObject({ status: 'created', checkoutUrl: null });
});

it('returns the current result of the open order instead of creating another', async () => {
  const { owner, entry, payment } = await createOpenOrderFixture();
  dependencies.paymentProvider.settleOrder(payment.orderId, 'success');

  const response = await postPayment(owner, entry);

  expect(response.body).toMatchObject({ id: payment.id, status: 'success' });
});

it('commits the order and releases the entry’s lock before it calls the provider', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  let committedPayments;
  vi.spyOn(dependencies.paymentProvider, 'submitOrder').mockImplementation(async () => {
    ({ rows: committedPayments } = await pool.query(
      'SELECT payments.status FROM payments JOIN entries ON entries.id = entry_id FOR UPDATE NOWAIT',
    ));
    return { status: 'created' };
  });

  await postPayment(owner, entry);

  expect(committedPayments).toEqual([{ status: 'created' }]);
});

it('creates one order for concurrent requests', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  setNextPaymentResult({ status: 'created' });

  const responses = await Promise.all(Array.from({ length: 6 }, () => postPayment(owner, entry)));

  expect(responses.map((response) => response.status)).toEqual(Array(6).fill(201));
  expect(new Set(dependencies.paymentProvider.submittedOrders.map((order) => order.orderId)).size).toBe(1);
});

it('refuses the repeat of a request with the same id', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  const id = randomUUID();
  setNextPaymentResult({ status: 'failed' });
  await postPayment(owner, entry, { id });

  const response = await postPayment(owner, entry, { id });

  expect(response.body.code).toBe('already_created');
});

it('accepts a payment after regDeadline within the payment window', async () => {
  const { owner, event, skater } = await createEntryFixture({ event: { feeInr: 75_000 } });
  clock.setCurrentTime(subMinutes(event.regDeadline, 1));
  const entry = await submitEntry(owner, event, skater);
  clock.advanceMinutes(29);

  await postPayment(owner, entry);

  expect((await getStoredStatuses(entry)).entry).toBe('pending_club');
});

it('expires the entry and creates no order at minute 30, before the expiry job runs', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  clock.advanceMinutes(30);

  const response = await postPayment(owner, entry);

  expect(response.body).toEqual({ code: 'payment_expired', message: 'Payment time ran out' });
  expect(await getStoredStatuses(entry)).toEqual({ entry: 'withdrawn', payments: [], refunds: [] });
});

it.each([
  ['a paid entry', createPaidEntryFixture],
  ['a fee-free entry', createSubmittedEntryFixture],
])('refuses a payment for %s', async (_description, createFixture) => {
  const { owner, entry } = await createFixture();

  expect((await postPayment(owner, entry)).body.code).toBe('payment_not_due');
});

it('refuses a payment for a withdrawn entry', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  await createClient(owner).post(`/entries/${entry.id}/withdraw`);

  expect((await postPayment(owner, entry)).body.code).toBe('entry_not_active');
});

it('refuses a payment by anyone but the owner', async () => {
  const { entry } = await createUnpaidEntryFixture();

  expect((await postPayment(await createStateAdmin(), entry)).status).toBe(403);
});

it('creates no order while payments are off', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  disablePayments();

  const response = await postPayment(owner, entry);

  expect(response.body.code).toBe('payments_unavailable');
  expect((await getStoredStatuses(entry)).payments).toEqual([]);
});
