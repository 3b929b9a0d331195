import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { buildCsv, formatIdentifier } from '../../src/spreadsheets/csv.js';
import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  approveTransfer,
  createPaidEntryFixture,
  createReceivedTransferFixture,
  createStateAdmin,
  createUpiRefundFixture,
  payInCash,
  recordRefund,
  submitSiblingEntry,
  submitTransfer,
  undoTransfer,
  withdrawPaidEntry,
} from '../support/factories/index.js';

const REFERENCE = '012345678901';

/** ₹99.50 each: by UPI and refunded, in cash with a refund due, by UPI, reversed, and only reported. */
async function createMixedPaymentsFixture() {
  const fixture = await createUpiRefundFixture({ reference: REFERENCE, event: { feeInr: 9950 } });
  const { owner, organizer } = fixture;
  const submitSiblingTransfer = async () => submitTransfer(owner, [await submitSiblingEntry(fixture)]);
  await recordRefund(organizer, fixture.refund, { bankReference: '612345678901' });
  await withdrawPaidEntry(owner, await payInCash(organizer, await submitSiblingEntry(fixture)));
  await approveTransfer(organizer, await submitSiblingTransfer());
  await undoTransfer(organizer, await approveTransfer(organizer, await submitSiblingTransfer()));
  await submitSiblingTransfer();
  return fixture;
}

async function getCsvRows(user, path: string): Promise<Record<string, string>[]> {
  return parse((await createClient(user).get(path).expect(200)).text, { bom: true, columns: true });
}

function sumPaise(rows: Record<string, string>[], heading: string) {
  return rows.reduce((sum, row) => sum + Math.round(Number(row[heading]) * 100), 0);
}

describe('an event', () => {
  it('has totals by method, without reported and reversed transfers', async () => {
    const { organizer, event } = await createMixedPaymentsFixture();
    await createPaidEntryFixture();

    expect((await createClient(organizer).get(`/events/${event.id}/payment-totals`)).body).toEqual({
      received: [
        { method: 'upi', count: 2, amountPaise: 19_900 },
        { method: 'cash', count: 1, amountPaise: 9950 },
      ],
      refunded: [{ method: 'bank_transfer', count: 1, amountPaise: 9950 }],
      receivedPaise: 29_850,
      refundedPaise: 9950,
      refundDuePaise: 9950,
    });
  });

  it('exports every payment and refund with its method, reference and receipt number', async () => {
    const { organizer, event } = await createMixedPaymentsFixture();

    const rows = await getCsvRows(organizer, `/events/${event.id}/payments.csv`);

    expect(rows.map((row) => [row['Receipt number'], row.Type, row.Method, row.Reference])).toEqual([
      ['1', 'Payment', 'UPI', `="${REFERENCE}"`],
      ['1', 'Refund', 'Bank transfer', '="612345678901"'],
      ['2', 'Payment', 'Cash', ''],
      ['2', 'Refund due', '', ''],
      ['3', 'Payment', 'UPI', expect.any(String)],
      ['4', 'Reversed payment', 'UPI', expect.any(String)],
    ]);
  });

  it('lists its successful payments', async () => {
    const { organizer, event } = await createMixedPaymentsFixture();

    const { items } = (await createClient(organizer).get(`/events/${event.id}/payments`)).body;

    expect(items.map((payment) => [payment.receiptNumber, payment.refundStatus]).sort()).toEqual([
      [1, 'refunded'],
      [2, 'due'],
      [3, null],
    ]);
  });

  it('finds a payment by its grouped reference', async () => {
    const { organizer, event } = await createMixedPaymentsFixture();

    const response = await createClient(organizer).get(`/events/${event.id}/payments?search=0123 4567`);

    expect(response.body.items).toMatchObject([{ reference: REFERENCE }]);
  });
});

it.each([
  ['an event', (event) => `/events/${event.id}/`, ''],
  ['a date range', () => '/', '?startDate=2027-02-02&endDate=2027-02-02'],
])('exports columns whose sums equal the totals of %s', async (_description, buildPrefix, query) => {
  const { organizer, event } = await createMixedPaymentsFixture();

  const rows = await getCsvRows(organizer, `${buildPrefix(event)}payments.csv${query}`);

  expect(
    (await createClient(organizer).get(`${buildPrefix(event)}payment-totals${query}`)).body,
  ).toMatchObject({
    receivedPaise: sumPaise(rows, 'Received (₹)'),
    refundedPaise: sumPaise(rows, 'Refunded (₹)'),
    refundDuePaise: sumPaise(rows, 'Refund due (₹)'),
  });
  expect(rows).toHaveLength(6);
});

describe('a date range', () => {
  it.each([
    ['2027-02-02', { receivedPaise: 75_000, refundedPaise: 0 }],
    ['2027-02-03', { receivedPaise: 0, refundedPaise: 75_000 }],
  ])('of %s holds the money that moved on that day in India', async (date, expectedTotals) => {
    clock.setCurrentTime('2027-02-02T18:29:59.999Z');
    const { organizer, refund } = await createUpiRefundFixture();
    clock.setCurrentTime('2027-02-02T18:30:00.000Z');
    await recordRefund(organizer, refund, { isCash: true });

    const response = await createClient(organizer)
      .get('/payment-totals')
      .query({ startDate: date, endDate: date });

    expect(response.body).toMatchObject(expectedTotals);
  });

  it('is refused when it ends before it starts', async () => {
    const response = await createClient(await createStateAdmin())
      .get('/payments.csv')
      .query({ startDate: '2027-02-02', endDate: '2027-02-01' });

    expect(response.body.fieldErrors).toEqual({ endDate: 'The last day cannot be before the first' });
  });
});

it('keeps a payment’s reference as text in the refund queue’s export', async () => {
  await createUpiRefundFixture({ reference: REFERENCE });

  expect(await getCsvRows(await createStateAdmin(), '/refunds.csv')).toMatchObject([
    { 'Payment reference': `="${REFERENCE}"` },
  ]);
});

it.each([
  ['412345678901', '="412345678901"'],
  ['49018e16', '="49018e16"'],
  ['10-12', '="10-12"'],
  ['MAR1', '="MAR1"'],
  ['U14', 'U14'],
  ['500 m', '500 m'],
  ['1"&A1&"', '1"&A1&"'],
  ['=1+1', "'=1+1"],
])('exports the identifier %s as %s', (identifier, expectedCell) => {
  const csv = buildCsv([identifier], { reference: formatIdentifier }, 'en');

  expect(parse(csv, { bom: true })[1]).toEqual([expectedCell]);
});

it('finds a direct payment in the state admin’s records by its grouped reference', async () => {
  await createReceivedTransferFixture({ reference: REFERENCE });
  await createPaidEntryFixture();

  const response = await createClient(await createStateAdmin()).get(
    '/records/payments?search=UTR: 0123 4567 8901',
  );

  expect(response.body.items).toMatchObject([{ method: 'upi', reference: REFERENCE, receiptNumber: 1 }]);
});
