import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  createPaidEntryFixture,
  createRefundFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';

async function listRecords(recordType, query = {}) {
  const response = await createClient(await createStateAdmin())
    .get(`/records/${recordType}`)
    .query(query);
  return response.body;
}

async function searchRecordIds(recordType, search) {
  const { items } = await listRecords(recordType, { search });
  return items.map((record) => record.id);
}

/** Ananya Rao has the registration number RB-000001; a second paid entry matches no search. */
async function createRecordsFixture() {
  const fixture = await createPaidEntryFixture({ skater: { fullName: 'Ananya Rao' } });
  await createPaidEntryFixture({ skater: { fullName: 'Dhruv Shetty' } });
  return fixture;
}

it.each(['ananya', 'rb-000001'])('finds a skater, their entry and their payment by %s', async (search) => {
  const { skater, entry, payment } = await createRecordsFixture();

  expect(await searchRecordIds('skaters', search)).toEqual([skater.id]);
  expect(await searchRecordIds('entries', search)).toEqual([entry.id]);
  expect(await searchRecordIds('payments', search)).toEqual([payment.id]);
});

it.each(['orderId', 'providerTxnId'])('finds a payment and its entry by %s', async (field) => {
  const { entry, payment } = await createRecordsFixture();

  expect(await searchRecordIds('entries', payment[field])).toEqual([entry.id]);
  expect(await searchRecordIds('payments', payment[field])).toEqual([payment.id]);
});

it.each([
  'rao lakshmi',
  '81234 56789',
  '081234-56789',
  '56789',
  'Lakshmi@example.org',
  'UTR: 4123 4567 8901',
])('finds a skater, their entry and their payment by the parent or the reference %s', async (search) => {
  const { owner, skater, entry, payment } = await createRecordsFixture();
  await pool.query(
    `UPDATE users SET name = 'Lakshmi Rao', phone = '+918123456789', email = 'lakshmi@example.org' WHERE id = $1`,
    [owner.id],
  );
  await pool.query(`UPDATE payments SET provider_txn_id = '412345678901' WHERE id = $1`, [payment.id]);

  expect(await searchRecordIds('skaters', search)).toEqual([skater.id]);
  expect(await searchRecordIds('entries', search)).toEqual([entry.id]);
  expect(await searchRecordIds('payments', search)).toEqual([payment.id]);
});

it('lists the skaters of one person and the payments of one entry', async () => {
  const { owner, skater, entry, payment } = await createRecordsFixture();

  expect((await listRecords('skaters', { ownerUserId: owner.id })).items).toMatchObject([
    { id: skater.id, ownerName: owner.name },
  ]);
  expect((await listRecords('payments', { entryId: entry.id })).items).toMatchObject([{ id: payment.id }]);
});

it('finds an entry without a payment by a Kannada name', async () => {
  const { entry } = await createSubmittedEntryFixture({ skater: { fullName: 'ಪರೀಕ್ಷಾ ಹೆಸರು' } });

  expect(await searchRecordIds('entries', 'ಹೆಸರು')).toEqual([entry.id]);
});

it('finds the entry of a deleted skater, but not the skater', async () => {
  const { owner, skater, entry } = await createSubmittedEntryFixture();
  await createClient(owner).delete(`/skaters/${skater.id}`).expect(204);

  expect(await searchRecordIds('skaters', skater.fullName)).toEqual([]);
  expect(await searchRecordIds('entries', skater.fullName)).toEqual([entry.id]);
});

it('marks a payment whose refund is due', async () => {
  await createRefundFixture();

  expect((await listRecords('payments')).items).toMatchObject([{ status: 'success', isRefundDue: true }]);
});

it('lists the skaters whose names start with the search first', async () => {
  const owner = await createUser();
  for (const fullName of ['Ananya Rao', 'Rao Bhavana']) await createSkater(owner, { fullName });

  expect((await listRecords('skaters', { search: 'rao' })).items).toMatchObject([
    { fullName: 'Rao Bhavana' },
    { fullName: 'Ananya Rao' },
  ]);
});

it('pages skaters by name', async () => {
  const owner = await createUser();
  for (const fullName of ['Bhavana', 'Ananya']) await createSkater(owner, { fullName });

  const { nextCursor } = await listRecords('skaters', { limit: 1 });

  expect((await listRecords('skaters', { cursor: nextCursor })).items).toMatchObject([
    { fullName: 'Bhavana' },
  ]);
});

it.each(['entries', 'payments'])('pages %s from the newest', async (recordType) => {
  const { skater } = await createPaidEntryFixture();
  clock.advanceMinutes(1);
  await createPaidEntryFixture();

  const { nextCursor } = await listRecords(recordType, { limit: 1 });

  expect((await listRecords(recordType, { cursor: nextCursor })).items).toMatchObject([
    { skaterName: skater.fullName },
  ]);
});
