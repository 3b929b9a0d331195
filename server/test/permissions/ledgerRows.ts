import {
  approveTransfer,
  createEvent,
  createStalledRefundFixture,
  PAYEE,
  submitEntry,
  submitTransfer,
  withdrawPaidEntry,
} from '../support/factories/index.js';
import { DISTRICT_SCOPE, OWNER, type PermissionFixture, type PermissionTable, STATE_ADMIN } from './rows.js';

const DATE_RANGE = { startDate: '2027-02-01', endDate: '2027-02-28' };

async function createUpiRefund({ owner, official, district, skater }: PermissionFixture) {
  const event = await createEvent({ districtId: district.id, feeInr: 75_000, payee: PAYEE });
  const entry = await submitEntry(owner, event, skater);
  await approveTransfer(official, await submitTransfer(owner, [entry]));
  return { params: { refundId: (await withdrawPaidEntry(owner, entry)).id } };
}

/** Another district's official gets 200 with their own events, so these rows look for the fixture's payment. */
function createDateRangeRow(expectedText: string): PermissionTable[string] {
  return {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => {
      await createUpiRefund(fixture);
      return { query: DATE_RANGE, expectedText };
    },
  };
}

export const LEDGER_ROWS: PermissionTable = {
  matchStatement: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: () => ({ body: Buffer.from('Description,Debit,Credit\nUPI/412345678901,,750') }),
  },
  listReceivedPayments: { allowedActors: DISTRICT_SCOPE },
  getEventPaymentTotals: { allowedActors: DISTRICT_SCOPE },
  exportEventPayments: { allowedActors: DISTRICT_SCOPE },
  getPaymentTotals: createDateRangeRow('75000'),
  exportPayments: createDateRangeRow('UPI'),

  listEventRefunds: { allowedActors: DISTRICT_SCOPE },
  stopRefund: {
    allowedActors: STATE_ADMIN,
    buildRequest: async () => ({ params: { refundId: (await createStalledRefundFixture()).refund.id } }),
  },
  getRefundReferenceUsage: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      ...(await createUpiRefund(fixture)),
      query: { bankReference: 'UTR1234' },
    }),
  },
  getRefundUpiId: { allowedActors: OWNER, buildRequest: createUpiRefund },
  setRefundUpiId: {
    allowedActors: OWNER,
    buildRequest: async (fixture) => ({
      ...(await createUpiRefund(fixture)),
      body: { upiId: 'meera@examplebank' },
    }),
  },
};
