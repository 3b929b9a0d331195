import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { listTableNames, pool } from '../support/context.js';
import {
  approveTransfer,
  createTransferFixture,
  submitSiblingEntry,
  submitTransfer,
} from '../support/factories/index.js';
import { BANK_FILES } from './bankFiles.js';

const REFERENCE = '012345678901';

function createFixture() {
  return createTransferFixture({ reference: REFERENCE, event: { feeInr: 120_000 } });
}

function postStatement({ organizer, event }, content: Buffer) {
  return createClient(organizer)
    .post(`/events/${event.id}/statement-matches`)
    .type('application/octet-stream')
    .send(content);
}

async function submitSiblingTransfer(fixture, reference: string) {
  return submitTransfer(fixture.owner, [await submitSiblingEntry(fixture)], reference);
}

async function listStoredRows() {
  const tableNames = (await listTableNames()).filter((name) => name !== 'sessions');
  return Promise.all(tableNames.map(async (name) => (await pool.query(`SELECT * FROM ${name}`)).rows));
}

it('returns an outcome for every reported transfer of the event', async () => {
  const fixture = await createFixture();
  const shortTransfer = await submitSiblingTransfer(fixture, '412345678902');
  const debitedTransfer = await submitSiblingTransfer(fixture, '412345678903');
  await approveTransfer(fixture.organizer, await submitSiblingTransfer(fixture, '412345678905'));
  await createTransferFixture();

  const { body } = await postStatement(fixture, BANK_FILES['Canara, CSV']);

  expect(Object.fromEntries(body.items.map((item) => [item.transferId, item.outcome]))).toEqual({
    [fixture.transfer.id]: 'matched',
    [shortTransfer.id]: 'amount_differs',
    [debitedTransfer.id]: 'not_found',
  });
});

it('changes no row', async () => {
  const fixture = await createFixture();
  const storedRows = await listStoredRows();

  await postStatement(fixture, BANK_FILES['HDFC, binary xls']).expect(200);

  expect(await listStoredRows()).toEqual(storedRows);
});

it('does not match the second number of a credit that paid for another event', async () => {
  const paidFixture = await createFixture();
  await approveTransfer(paidFixture.organizer, paidFixture.transfer);
  const fixture = await createTransferFixture({ reference: '412345678904', event: { feeInr: 120_000 } });

  const { body } = await postStatement(fixture, BANK_FILES['Kotak, CSV']);

  expect(body.items).toMatchObject([{ outcome: 'not_found' }]);
});

it.each([
  ['a PDF', Buffer.from('%PDF-1.7'), 'This is a PDF. Use an Excel or CSV file.'],
  ['a file above 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), expect.stringContaining('5 MB')],
])('names the cause for %s', async (_description, content, message) => {
  const response = await postStatement(await createFixture(), content);

  expect(response.body).toMatchObject({ message });
});
