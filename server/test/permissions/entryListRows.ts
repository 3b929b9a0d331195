import { createListedEntry } from '../support/factories/index.js';
import {
  CLUB_OR_DISTRICT_SCOPE,
  CLUB_SCOPE,
  DISTRICT_SCOPE,
  type PermissionFixture,
  type PermissionTable,
  STATE_ADMIN,
} from './rows.js';

// Another club's admin gets 200 with their own club's entries, so these rows look for the entry's club.
async function buildEntryListRequest({ club, event }: PermissionFixture) {
  await createListedEntry(club, event);
  return { expectedText: club.name };
}

export const ENTRY_LIST_ROWS: PermissionTable = {
  listEventEntries: { allowedActors: CLUB_OR_DISTRICT_SCOPE, buildRequest: buildEntryListRequest },
  getEntrySummary: { allowedActors: CLUB_OR_DISTRICT_SCOPE, buildRequest: buildEntryListRequest },
  getStartList: { allowedActors: CLUB_OR_DISTRICT_SCOPE, buildRequest: buildEntryListRequest },
  exportEntries: { allowedActors: CLUB_OR_DISTRICT_SCOPE, buildRequest: buildEntryListRequest },
  assignChestNumbers: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async ({ club, event }) => {
      await createListedEntry(club, event);
      return { body: { startNumber: 101 } };
    },
  },
  listEnteredEvents: { allowedActors: CLUB_SCOPE },
  exportRoster: { allowedActors: CLUB_OR_DISTRICT_SCOPE },
  exportRefundQueue: { allowedActors: STATE_ADMIN },
};
