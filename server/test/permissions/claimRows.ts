import { createUnclaimedSkater } from '../support/factories/index.js';
import { CLUB_OR_DISTRICT_SCOPE, OWNER, type PermissionFixture, type PermissionTable } from './rows.js';

async function createOfferedSkaterId({ club, owner }: PermissionFixture) {
  return (await createUnclaimedSkater(club, { contact: owner.contact })).id;
}

export const CLAIM_ROWS: PermissionTable = {
  listClaims: {
    allowedActors: OWNER,
    buildRequest: async (fixture) => ({ expectedText: await createOfferedSkaterId(fixture) }),
  },
  claimSkater: {
    allowedActors: OWNER,
    deniedStatus: 404,
    buildRequest: async (fixture) => ({
      params: { skaterId: await createOfferedSkaterId(fixture) },
      body: { dob: '2015-06-15', hasGuardianConsent: true },
    }),
  },
  declineClaim: {
    allowedActors: OWNER,
    deniedStatus: 404,
    buildRequest: async (fixture) => ({ params: { skaterId: await createOfferedSkaterId(fixture) } }),
  },
  addMember: {
    allowedActors: CLUB_OR_DISTRICT_SCOPE,
    buildRequest: () => ({
      body: {
        fullName: 'Ananya Rao',
        dob: '2015-06-15',
        gender: 'female',
        contact: '9845012345',
        hasGuardianConsent: true,
      },
    }),
  },
  correctClaimContact: {
    allowedActors: CLUB_OR_DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      params: { skaterId: await createOfferedSkaterId(fixture) },
      body: { contact: '9845012345' },
    }),
  },
};
