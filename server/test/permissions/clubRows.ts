import { createClub, createPendingMember } from '../support/factories/index.js';
import { APPROVAL } from '../support/requests.js';
import {
  CLUB_OR_DISTRICT_SCOPE,
  CLUB_SCOPE,
  createPendingEntry,
  DISTRICT_SCOPE,
  type PermissionFixture,
  type PermissionTable,
  REASON_BODY,
  SIGNED_IN_USERS,
} from './rows.js';

const DECIDED_OUTCOME = '"outcome":"decided"';

async function createApplicationId({ district, owner }: PermissionFixture) {
  return (await createClub({ districtId: district.id, status: 'pending', applicantId: owner.id })).id;
}

async function createMembershipRequestId({ club }: PermissionFixture) {
  return (await createPendingMember(club)).membershipRequestId;
}

export const CLUB_ROWS: PermissionTable = {
  applyForClub: {
    allowedActors: SIGNED_IN_USERS,
    buildRequest: ({ district }) => ({ body: { name: 'Mysuru Wheelers', districtId: district.id } }),
  },
  appointClubAdmin: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: () => ({ body: { adminContact: 'coach@example.org' } }),
  },
  // Every user reads an approved club, so these two rows read the owner's pending application.
  listClubs: {
    allowedActors: ['owner', ...DISTRICT_SCOPE],
    buildRequest: async (fixture) => ({
      query: { status: 'any' },
      expectedText: await createApplicationId(fixture),
    }),
  },
  getClub: {
    allowedActors: ['owner', ...DISTRICT_SCOPE],
    buildRequest: async (fixture) => ({ params: { clubId: await createApplicationId(fixture) } }),
  },
  updateClub: {
    allowedActors: CLUB_OR_DISTRICT_SCOPE,
    buildRequest: () => ({ body: { address: 'University Rink' } }),
  },
  decideClub: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      params: { clubId: await createApplicationId(fixture) },
      body: APPROVAL,
    }),
  },
  suspendClub: { allowedActors: DISTRICT_SCOPE, buildRequest: () => ({ body: REASON_BODY }) },
  reinstateClub: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async ({ district }) => ({
      params: { clubId: (await createClub({ districtId: district.id, status: 'suspended' })).id },
    }),
  },

  getClubQueue: { allowedActors: CLUB_SCOPE },
  listMembershipQueue: {
    allowedActors: CLUB_SCOPE,
    buildRequest: ({ club }) => ({ query: { clubId: club.id } }),
  },
  decideMembershipRequest: {
    allowedActors: CLUB_SCOPE,
    buildRequest: async (fixture) => ({
      params: { requestId: await createMembershipRequestId(fixture) },
      body: APPROVAL,
    }),
  },
  decideMembershipQueue: {
    allowedActors: CLUB_SCOPE,
    buildRequest: async (fixture) => ({
      body: { ...APPROVAL, ids: [await createMembershipRequestId(fixture)] },
      expectedText: DECIDED_OUTCOME,
    }),
  },
  listEntryQueue: { allowedActors: CLUB_SCOPE, buildRequest: ({ club }) => ({ query: { clubId: club.id } }) },
  decideEntry: {
    allowedActors: CLUB_SCOPE,
    buildRequest: async (fixture) => ({
      params: { entryId: (await createPendingEntry(fixture)).id },
      body: APPROVAL,
    }),
  },
  decideEntryQueue: {
    allowedActors: CLUB_SCOPE,
    buildRequest: async (fixture) => ({
      body: { ...APPROVAL, ids: [(await createPendingEntry(fixture)).id] },
      expectedText: DECIDED_OUTCOME,
    }),
  },

  listMembers: { allowedActors: CLUB_OR_DISTRICT_SCOPE },
  removeMember: { allowedActors: CLUB_SCOPE, buildRequest: () => ({ body: REASON_BODY }) },
  listOpenEvents: { allowedActors: CLUB_SCOPE },
  listUnenteredMembers: { allowedActors: CLUB_SCOPE },
  remindMembers: { allowedActors: CLUB_SCOPE },
};
