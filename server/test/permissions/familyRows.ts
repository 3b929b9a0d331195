import { addSkaterPhoto, buildEntryBody, buildSkaterBody, createSkater } from '../support/factories/index.js';
import { createImage } from '../support/images.js';
import {
  createPendingEntry,
  createUnpaidEntry,
  DISTRICT_SCOPE,
  OWNER,
  OWNER_AND_STAFF_IN_SCOPE,
  type PermissionFixture,
  type PermissionTable,
  REASON_BODY,
  SIGNED_IN_USERS,
  STATE_ADMIN,
} from './rows.js';

async function buildEntryRequest(fixture: PermissionFixture) {
  return { params: { entryId: (await createPendingEntry(fixture)).id } };
}

export const FAMILY_ROWS: PermissionTable = {
  listOwnSkaters: { allowedActors: OWNER, buildRequest: ({ skater }) => ({ expectedText: skater.id }) },
  createSkater: {
    allowedActors: SIGNED_IN_USERS,
    buildRequest: ({ district }) => ({ body: buildSkaterBody({ districtId: district.id }) }),
  },
  getSkater: { allowedActors: OWNER_AND_STAFF_IN_SCOPE },
  updateSkater: {
    allowedActors: [...OWNER, ...DISTRICT_SCOPE],
    buildRequest: () => ({ body: { fullName: 'Ananya Rao', ...REASON_BODY } }),
  },
  listIdentityChanges: { allowedActors: OWNER_AND_STAFF_IN_SCOPE },
  listAffectedEntries: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: () => ({ query: { dob: '2018-06-15', gender: 'female' } }),
  },
  verifyAge: { allowedActors: DISTRICT_SCOPE, buildRequest: ({ skater }) => ({ body: { dob: skater.dob } }) },
  removeAgeVerification: { allowedActors: DISTRICT_SCOPE },
  deleteSkater: { allowedActors: OWNER },
  replaceSkaterPhoto: {
    allowedActors: OWNER,
    buildRequest: async () => ({
      body: await createImage().jpeg().toBuffer(),
    }),
  },
  deleteSkaterPhoto: {
    allowedActors: OWNER,
    buildRequest: async ({ owner, skater }) => {
      await addSkaterPhoto(owner, skater);
      return {};
    },
  },
  moveSkater: {
    allowedActors: STATE_ADMIN,
    buildRequest: ({ otherParent }) => ({ body: { ownerUserId: otherParent.id } }),
  },
  listMergeCandidates: { allowedActors: STATE_ADMIN },
  mergeSkaters: {
    allowedActors: STATE_ADMIN,
    buildRequest: async ({ owner }) => ({
      body: { duplicateId: (await createSkater(owner)).id, ownerUserId: owner.id },
    }),
  },
  revealSkaterIdNumber: { allowedActors: STATE_ADMIN },

  requestMembership: {
    allowedActors: OWNER,
    buildRequest: async ({ owner, club }) => ({
      body: { skaterId: (await createSkater(owner)).id, clubId: club.id },
    }),
  },
  leaveClub: { allowedActors: OWNER },

  listEligibility: { allowedActors: OWNER, buildRequest: ({ skater }) => ({ expectedText: skater.id }) },
  createEntry: {
    allowedActors: OWNER,
    buildRequest: ({ event, skater }) => ({ body: buildEntryBody(event, skater) }),
  },
  listEntries: {
    allowedActors: OWNER_AND_STAFF_IN_SCOPE,
    buildRequest: async (fixture) => ({
      query: { skaterId: fixture.skater.id },
      expectedText: (await createPendingEntry(fixture)).id,
    }),
  },
  getEntry: { allowedActors: OWNER_AND_STAFF_IN_SCOPE, buildRequest: buildEntryRequest },
  withdrawEntry: { allowedActors: OWNER, buildRequest: buildEntryRequest },

  getCheckout: {
    allowedActors: OWNER,
    buildRequest: async (fixture) => ({ params: { entryId: (await createUnpaidEntry(fixture)).id } }),
  },
  createPayment: {
    allowedActors: OWNER,
    buildRequest: async (fixture) => ({ body: { entryId: (await createUnpaidEntry(fixture)).id } }),
  },
};
