import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import {
  createOpenOrderFixture,
  createPaidEntryFixture,
  createRefundFixture,
  createStateAdmin,
  createUnpaidEntryFixture,
  payEntry,
  settleOpenOrders,
} from '../support/factories/index.js';
import { fetchEntry } from '../support/requests.js';
import { INITIAL_TIME } from '../support/testClock.js';

it('reports the successful payment with its reference and time, and no failed one', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  await payEntry(owner, entry, { status: 'failed' });
  clock.advanceMinutes(5);
  const payment = await payEntry(owner, entry);

  const { payments } = await fetchEntry(owner, entry);

  expect(payments).toEqual([
    {
      id: payment.id,
      method: 'gateway',
      receiptNumber: expect.any(Number),
      reference: payment.providerTxnId,
      amountPaise: 75_000,
      paidAt: '2027-02-02T04:05:00.000Z',
      refund: null,
    },
  ]);
});

it('reports a refund as due after a paid entry is withdrawn', async () => {
  const { owner, entry } = await createPaidEntryFixture();

  const response = await createClient(owner).post(`/entries/${entry.id}/withdraw`);

  expect(response.body).toMatchObject({
    refundStatus: 'due',
    payments: [{ refund: { status: 'due', createdAt: INITIAL_TIME, refundedAt: null } }],
  });
});

it('reports the time of a processed refund', async () => {
  const { owner, entry, refund } = await createRefundFixture();
  clock.advanceMinutes(60);
  await createClient(await createStateAdmin())
    .post(`/refunds/${refund.id}/process`)
    .send({})
    .expect(200);

  expect(await fetchEntry(owner, entry)).toMatchObject({
    refundStatus: 'refunded',
    payments: [{ refund: { status: 'refunded', refundedAt: '2027-02-02T05:00:00.000Z' } }],
  });
});

it('reports a payment that succeeded after the entry expired, with its refund', async () => {
  const { owner, entry } = await createOpenOrderFixture();
  clock.advanceMinutes(31);
  await settleOpenOrders('success');

  expect(await fetchEntry(owner, entry)).toMatchObject({
    status: 'withdrawn',
    paymentId: null,
    payments: [{ amountPaise: 75_000, refund: { status: 'due' } }],
  });
});

it('flags no refund for a withdrawal one second after regDeadline', async () => {
  const { owner, entry, event } = await createPaidEntryFixture();
  clock.setCurrentTime(event.regDeadline);
  clock.advanceSeconds(1);

  const response = await createClient(owner).post(`/entries/${entry.id}/withdraw`).expect(409);

  expect(response.body.code).toBe('withdrawal_closed');
  expect(await fetchEntry(owner, entry)).toMatchObject({ status: 'pending_club', refundStatus: null });
});

it('flags the refund of a paid entry that its club never decided', async () => {
  const { owner, entry } = await createPaidEntryFixture();
  clock.setCurrentTime('2027-02-15T04:00:00Z');

  await runJobs();

  expect(await fetchEntry(owner, entry)).toMatchObject({ status: 'rejected', refundStatus: 'due' });
});
