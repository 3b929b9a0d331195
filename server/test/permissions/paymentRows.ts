import {
  approveTransfer,
  buildReference,
  createEvent,
  expirePaymentWindows,
  PAYEE,
  payEntry,
  settleOpenOrders,
  submitEntry,
  submitTransfer,
} from '../support/factories/index.js';
import {
  createUnpaidEntry,
  DISTRICT_SCOPE,
  OWNER,
  type PermissionFixture,
  type PermissionTable,
  REASON_BODY,
} from './rows.js';

async function createUpiEntry({ owner, district, skater }: PermissionFixture) {
  return submitEntry(
    owner,
    await createEvent({ districtId: district.id, feeInr: 75_000, payee: PAYEE }),
    skater,
  );
}

async function createTransfer(fixture: PermissionFixture) {
  return submitTransfer(fixture.owner, [await createUpiEntry(fixture)]);
}

export const PAYMENT_ROWS: PermissionTable = {
  getLastPayee: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: ({ district }) => ({ query: { districtId: district.id } }),
  },

  reportTransfer: {
    allowedActors: OWNER,
    buildRequest: async (fixture) => ({
      body: { entryIds: [(await createUpiEntry(fixture)).id], reference: buildReference() },
    }),
  },
  correctTransferReference: {
    allowedActors: OWNER,
    buildRequest: async (fixture) => ({
      params: { transferId: (await createTransfer(fixture)).id },
      body: { reference: buildReference() },
    }),
  },
  listTransfers: { allowedActors: DISTRICT_SCOPE },
  decideTransfer: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      params: { transferId: (await createTransfer(fixture)).id },
      body: { decision: 'approve' },
    }),
  },
  decideTransfers: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => {
      const { id, eventId, reference } = await createTransfer(fixture);
      return {
        params: { eventId },
        body: { decision: 'approve', transfers: [{ id, expectedReference: reference }] },
      };
    },
  },
  reverseTransfer: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => {
      const transfer = await approveTransfer(fixture.official, await createTransfer(fixture));
      return { params: { transferId: transfer.id }, body: REASON_BODY };
    },
  },

  listUnpaidEntries: { allowedActors: DISTRICT_SCOPE },
  recordCashPayment: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      params: { entryId: (await createUnpaidEntry(fixture)).id },
      body: {},
    }),
  },
  listReinstatableEntries: { allowedActors: DISTRICT_SCOPE },
  reinstateEntry: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => {
      const entry = await createUnpaidEntry(fixture);
      await payEntry(fixture.owner, entry, { status: 'created' });
      await expirePaymentWindows();
      await settleOpenOrders('success');
      return { params: { entryId: entry.id } };
    },
  },
};
