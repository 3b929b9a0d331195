import { randomUUID } from 'node:crypto';

import { getEntry } from '../../../src/features/entries/queries.js';
import { withdrawEntry } from '../../../src/features/entries/service.js';
import { getPaymentByOrderId } from '../../../src/features/payments/queries.js';
import { createPayment } from '../../../src/features/payments/service.js';
import { recordOrderResult } from '../../../src/features/payments/settlement.js';
import { getRefund } from '../../../src/features/refunds/queries.js';
import { dependencies, pool } from '../context.js';
import type { FakeOrderResult, FakeRefundResult } from '../fakePaymentProvider.js';
import { createSubmittedEntryFixture, type EntryFixtureOptions } from './entries.js';
import { getSessionUser } from './users.js';

export function setNextPaymentResult(result: FakeOrderResult) {
  dependencies.paymentProvider.setNextResult(result);
}

export function setNextRefundResult(result: FakeRefundResult) {
  dependencies.paymentProvider.setNextRefundResult(result);
}

/** Removes the payment provider until the next `resetContext`. */
export function disablePayments() {
  Object.assign(dependencies, { paymentProvider: null });
}

/** Gives every open order the result `status` and records it, as the provider's callbacks would. */
export async function settleOpenOrders(status: 'success' | 'failed') {
  for (const { orderId } of dependencies.paymentProvider.listOpenOrders()) {
    const result = dependencies.paymentProvider.settleOrder(orderId, status);
    await recordOrderResult(dependencies, await getPaymentByOrderId(pool, orderId), result);
  }
}

/** Returns the payment, which succeeds unless `result` says otherwise. */
export async function payEntry(owner: { token: string }, entry: { id: string }, result?: FakeOrderResult) {
  if (result) setNextPaymentResult(result);
  return createPayment(dependencies, await getSessionUser(owner), { id: randomUUID(), entryId: entry.id });
}

/** The entry is `pending_payment`. The fee is ₹750 unless `options` sets another. */
export function createUnpaidEntryFixture(options: EntryFixtureOptions = {}) {
  return createSubmittedEntryFixture({ ...options, event: { feeInr: 75_000, ...options.event } });
}

/** The entry is `pending_payment`, and its payment is `created`. */
export async function createOpenOrderFixture(options?: EntryFixtureOptions) {
  const fixture = await createUnpaidEntryFixture(options);
  return { ...fixture, payment: await payEntry(fixture.owner, fixture.entry, { status: 'created' }) };
}

/** The entry is `pending_club`, funded by `payment`. */
export async function createPaidEntryFixture(options?: EntryFixtureOptions) {
  const fixture = await createUnpaidEntryFixture(options);
  const payment = await payEntry(fixture.owner, fixture.entry);
  return { ...fixture, payment, entry: await getEntry(pool, fixture.entry.id) };
}

/** The entry was paid and then withdrawn, so `refund` is `pending`. */
export async function createRefundFixture(options?: EntryFixtureOptions) {
  const fixture = await createPaidEntryFixture(options);
  const entry = await withdrawEntry(dependencies, await getSessionUser(fixture.owner), fixture.entry.id);
  const { rows } = await pool.query('SELECT id FROM refunds WHERE payment_id = $1', [fixture.payment.id]);
  return { ...fixture, entry, refund: await getRefund(pool, rows[0].id) };
}

export function getStoredRefund(refund: { id: string }) {
  return getRefund(pool, refund.id);
}
