import { addSeconds } from 'date-fns';
import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createDistrictOfficial,
  createOpenOrderFixture,
  createPaidEntryFixture,
  createRefundFixture,
  createStateAdmin,
  createUnpaidEntryFixture,
  payEntry,
  setNextRefundResult,
  settleOpenOrders,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

async function listRefunds(query = {}) {
  return (
    await createClient(await createStateAdmin())
      .get('/refunds')
      .query(query)
  ).body;
}

it('lists a refund with its entry, amount and owner', async () => {
  const { owner, skater, event, entry } = await createRefundFixture();

  expect((await listRefunds()).items).toMatchObject([
    {
      entryId: entry.id,
      amountPaise: 75_000,
      status: 'pending',
      reason: 'withdrawn',
      eventTitle: event.title,
      skaterName: skater.fullName,
      ownerName: owner.name,
      ownerContact: owner.contact,
    },
  ]);
});

it('lists one refund of ₹500 after two failures, a success and a rejection', async () => {
  const { owner, clubAdmin, entry } = await createUnpaidEntryFixture({ event: { feeInr: 50_000 } });
  await payEntry(owner, entry, { status: 'failed' });
  await payEntry(owner, entry, { status: 'failed' });
  await payEntry(owner, entry);

  await createClient(clubAdmin)
    .post(`/entries/${entry.id}/decision`)
    .send({ decision: 'reject', reason: 'Not ready' });

  expect((await listRefunds()).items).toMatchObject([{ amountPaise: 50_000, reason: 'rejected' }]);
});

it('gives late_payment as the reason for a success after expiry', async () => {
  await createOpenOrderFixture();
  clock.advanceMinutes(31);

  await settleOpenOrders('success');

  expect((await listRefunds()).items).toMatchObject([{ reason: 'late_payment' }]);
});

it('has no refund after a withdrawal that is one second past the deadline', async () => {
  const { owner, event, entry } = await createPaidEntryFixture();
  clock.setCurrentTime(addSeconds(event.regDeadline, 1));

  const response = await createClient(owner).post(`/entries/${entry.id}/withdraw`);

  expect(response.body.code).toBe('withdrawal_closed');
  expect(await listRefunds()).toEqual({ items: [], nextCursor: null, refundCount: 0, totalPaise: 0 });
});

it('adds no second refund when the event of a withdrawn entry is cancelled', async () => {
  const { event, entry } = await createRefundFixture();

  await createClient(await createStateAdmin())
    .post(`/events/${event.id}/cancel`)
    .send({ reason: 'Heavy rain' });

  expect(await getStoredStatuses(entry)).toEqual({
    entry: 'cancelled',
    payments: ['success'],
    refunds: ['pending'],
  });
});

it('pages from the oldest refund', async () => {
  const older = await createRefundFixture();
  clock.advanceMinutes(1);
  const newer = await createRefundFixture();

  const firstPage = await listRefunds({ limit: 1 });
  const secondPage = await listRefunds({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: older.refund.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: newer.refund.id }], nextCursor: null });
});

it('counts and totals the whole queue on every page', async () => {
  await createRefundFixture({ event: { feeInr: 50_000 } });
  await createRefundFixture({ event: { feeInr: 9950 } });

  expect(await listRefunds({ limit: 1 })).toMatchObject({ refundCount: 2, totalPaise: 59_950 });
});

it('searches by skater name', async () => {
  const { refund } = await createRefundFixture({ skater: { fullName: 'Nisha Patil' } });
  await createRefundFixture();

  expect((await listRefunds({ search: 'nisha' })).items).toMatchObject([{ id: refund.id }]);
});

it('keeps a processing refund and leaves out a finished one', async () => {
  const client = createClient(await createStateAdmin());
  const finished = await createRefundFixture();
  const processing = await createRefundFixture();
  await client.post(`/refunds/${finished.refund.id}/process`);
  setNextRefundResult('timeout');
  await client.post(`/refunds/${processing.refund.id}/process`);

  expect(await listRefunds()).toMatchObject({
    items: [{ id: processing.refund.id, status: 'processing' }],
    refundCount: 1,
  });
});

it('refuses a district official', async () => {
  const { district } = await createRefundFixture();

  expect((await createClient(await createDistrictOfficial(district)).get('/refunds')).status).toBe(403);
});
