import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  approveTransfer,
  createReceivedTransferFixture,
  createStateAdmin,
  createTransferFixture,
  createUpiEntryFixture,
  getStoredTransfer,
  payInCash,
  submitSiblingEntry,
  submitTransfer,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

function reverse({ organizer, transfer }, body: object = { reason: 'Marked by mistake' }) {
  return createClient(organizer).post(`/transfers/${transfer.id}/reverse`).send(body);
}

function confirmEntry({ clubAdmin, entry }) {
  return createClient(clubAdmin).post(`/entries/${entry.id}/decision`).send({ decision: 'approve' });
}

/** The received transfer funds `entry`, and its payment for the withdrawn `siblingEntry` has a pending refund. */
async function createSiblingFixture() {
  const fixture = await createUpiEntryFixture();
  const siblingEntry = await submitSiblingEntry(fixture);
  const transfer = await submitTransfer(fixture.owner, [fixture.entry, siblingEntry]);
  await approveTransfer(fixture.organizer, transfer);
  await createClient(fixture.owner).post(`/entries/${siblingEntry.id}/withdraw`);
  return { ...fixture, siblingEntry, transfer };
}

it('returns a confirmed entry to pending_payment for 24 hours, and tells the owner why', async () => {
  const fixture = await createReceivedTransferFixture();
  await confirmEntry(fixture);
  clock.advanceMinutes(60);

  const response = await reverse(fixture);

  expect(response.body).toMatchObject({ status: 'not_received', rejectReason: 'Marked by mistake' });
  expect((await createClient(fixture.owner).get(`/entries/${fixture.entry.id}`)).body).toMatchObject({
    status: 'pending_payment',
    paymentState: 'not_received',
    paymentDeadline: '2027-02-03T05:00:00.000Z',
    paymentId: null,
    payments: [],
  });
  const { body } = await createClient(fixture.owner).get('/notifications');
  expect(body.items[0].body).toMatch(/within 24 hours.*Marked by mistake/);
});

it('removes the pending refund of a withdrawn sibling, who stays withdrawn', async () => {
  const fixture = await createSiblingFixture();

  await reverse(fixture);

  expect(await getStoredStatuses(fixture.entry)).toEqual({
    entry: 'pending_payment',
    payments: ['failed'],
    refunds: [],
  });
  expect(await getStoredStatuses(fixture.siblingEntry)).toEqual({
    entry: 'withdrawn',
    payments: ['failed'],
    refunds: [],
  });
});

it('leaves an entry that cash funds', async () => {
  const fixture = await createTransferFixture();
  await payInCash(fixture.organizer, fixture.entry);
  await approveTransfer(fixture.organizer, fixture.transfer);

  await reverse(fixture);

  expect(await getStoredStatuses(fixture.entry)).toEqual({
    entry: 'pending_club',
    payments: ['failed', 'success'],
    refunds: [],
  });
});

it('does not reuse the receipt number', async () => {
  const fixture = await createReceivedTransferFixture();
  await reverse(fixture);

  const entry = await payInCash(fixture.organizer, fixture.entry);

  expect(entry.payments).toMatchObject([{ receiptNumber: 2 }]);
});

it('is refused after one of its payments is refunded', async () => {
  const fixture = await createSiblingFixture();
  const { rows } = await pool.query('SELECT id FROM refunds');
  await createClient(await createStateAdmin())
    .post(`/refunds/${rows[0].id}/process`)
    .send({ bankReference: '412345678901' });

  expect((await reverse(fixture)).body.code).toBe('transfer_refunded');
  expect((await getStoredTransfer(fixture.transfer)).isReversible).toBe(false);
});

it('is refused after one of its entries is checked in', async () => {
  const fixture = await createSiblingFixture();
  await confirmEntry(fixture);
  await createClient(fixture.organizer).post(`/events/${fixture.event.id}/check-ins/${fixture.entry.id}`);

  expect((await reverse(fixture)).body.code).toBe('transfer_checked_in');
});

it('is refused before the transfer is received', async () => {
  expect((await reverse(await createTransferFixture())).body.code).toBe('transfer_not_received');
});

it('is refused after another organizer reversed it', async () => {
  const fixture = await createReceivedTransferFixture();
  await reverse({ ...fixture, organizer: await createStateAdmin() });

  expect((await reverse(fixture)).body.code).toBe('transfer_already_decided');
});

it('needs a reason', async () => {
  expect((await reverse(await createReceivedTransferFixture(), {})).status).toBe(400);
});

it('changes nothing when repeated after the payer reported again', async () => {
  const fixture = await createReceivedTransferFixture();
  await reverse(fixture);
  await submitTransfer(fixture.owner, [fixture.entry]);

  expect((await reverse(fixture)).status).toBe(200);
  expect((await createClient(fixture.owner).get(`/entries/${fixture.entry.id}`)).body).toMatchObject({
    paymentState: 'verifying',
    paymentDeadline: null,
  });
});
