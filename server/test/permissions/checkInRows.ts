import { submitConfirmedEntry } from '../support/factories/index.js';
import { DISTRICT_SCOPE, type PermissionFixture, type PermissionTable } from './rows.js';

async function buildEntryRequest(fixture: PermissionFixture) {
  return { params: { entryId: (await submitConfirmedEntry(fixture, fixture.event, fixture.skater)).id } };
}

export const CHECK_IN_ROWS: PermissionTable = {
  getCheckInList: { allowedActors: DISTRICT_SCOPE },
  getCheckInCounts: { allowedActors: DISTRICT_SCOPE },
  getCheckInEntry: { allowedActors: DISTRICT_SCOPE, buildRequest: buildEntryRequest },
  checkInEntry: { allowedActors: DISTRICT_SCOPE, buildRequest: buildEntryRequest },
  undoCheckIn: { allowedActors: DISTRICT_SCOPE, buildRequest: buildEntryRequest },
};
