import { expect, it, vi } from 'vitest';

import { startServer } from '../../src/app/startServer.js';
import { reconcileOpenOrders } from '../../src/features/payments/settlement.js';
import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  buildEntryBody,
  createLargeEventFixture,
  createOpenOrderFixture,
  createUnpaidEntryFixture,
  payEntry,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

it.each([
  ['success', 'pending_club'],
  ['failed', 'pending_payment'],
])('records status=%s of an order whose request timed out', async (status, expectedEntryStatus) => {
  const { owner, entry } = await createUnpaidEntryFixture();
  const payment = await payEntry(owner, entry, 'timeout');
  dependencies.paymentProvider.settleOrder(payment.orderId, status);
  clock.advanceSeconds(15);

  await runJobs();

  expect(await getStoredStatuses(entry)).toEqual({
    entry: expectedEntryStatus,
    payments: [status],
    refunds: [],
  });
});

it('settles one order while the provider times out for another', async () => {
  const timedOutFixture = await createUnpaidEntryFixture();
  await payEntry(timedOutFixture.owner, timedOutFixture.entry, 'timeout');
  const { entry, payment } = await createOpenOrderFixture();
  dependencies.paymentProvider.settleOrder(payment.orderId, 'success');
  clock.advanceSeconds(15);

  await runJobs();

  expect((await getStoredStatuses(entry)).payments).toEqual(['success']);
  expect((await getStoredStatuses(timedOutFixture.entry)).payments).toEqual(['created']);
});

it('does not call the provider during the lease of the request', async () => {
  await createOpenOrderFixture();
  clock.advanceSeconds(14);

  await runJobs();

  expect(dependencies.paymentProvider.submittedOrders).toHaveLength(1);
});

it('calls the provider once when several instances reconcile at once', async () => {
  await createOpenOrderFixture();
  clock.advanceSeconds(15);

  await Promise.all(Array.from({ length: 4 }, () => reconcileOpenOrders(dependencies)));

  expect(dependencies.paymentProvider.submittedOrders).toHaveLength(2);
});

it('calls the provider for each of 1,000 due orders in one run', async () => {
  await createLargeEventFixture(1000);
  await pool.query(
    `INSERT INTO payments (entry_id, attempt_number, order_id, amount_paise, status, reconcile_at, created_at)
     SELECT id, 1, 'order_' || id, 75000, 'created', created_at, created_at FROM entries`,
  );
  vi.spyOn(dependencies.paymentProvider, 'submitOrder').mockResolvedValue({ status: 'created' });

  await reconcileOpenOrders(dependencies);

  expect(dependencies.paymentProvider.submitOrder).toHaveBeenCalledTimes(1000);
});

it('calls the provider less often after the payment deadline', async () => {
  await createOpenOrderFixture();
  clock.advanceMinutes(30 + 60);
  await runJobs();
  clock.advanceMinutes(29);

  await runJobs();

  expect(dependencies.paymentProvider.submittedOrders).toHaveLength(2);
});

it('flags a refund for a success that it finds after the entry expired', async () => {
  const { entry, payment } = await createOpenOrderFixture();
  clock.advanceMinutes(30 + 60);
  await runJobs();
  dependencies.paymentProvider.settleOrder(payment.orderId, 'success');
  clock.advanceMinutes(30);

  await runJobs();

  expect(await getStoredStatuses(entry)).toEqual({
    entry: 'withdrawn',
    payments: ['success'],
    refunds: ['pending'],
  });
});

it('lets the skater enter again after a newly started server expires an abandoned payment', async () => {
  const { owner, event, skater, entry } = await createOpenOrderFixture();
  clock.advanceMinutes(30);

  const server = await startServer(dependencies, { port: 0 });
  await expect
    .poll(async () => (await getStoredStatuses(entry)).entry, { timeout: 30_000 })
    .toBe('withdrawn');
  await server.stop();

  const response = await createClient(owner).post('/entries').send(buildEntryBody(event, skater));
  expect(response.body.status).toBe('pending_payment');
});
