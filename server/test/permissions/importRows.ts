import { createSkaterImport } from '../support/factories/index.js';
import {
  CLUB_OR_DISTRICT_SCOPE,
  CLUB_SCOPE,
  DISTRICT_SCOPE,
  type PermissionTable,
  SIGNED_IN_USERS,
} from './rows.js';

// A row outside the importer's scope is a row error, in a successful response.
const SAVED_ROW_TEXT = '"newCount":1';

export const IMPORT_ROWS: PermissionTable = {
  importClubs: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: ({ district }) => ({
      query: { dryRun: 'false' },
      body: Buffer.from(`Club,District\nNew Wheelers,${district.name}`),
      expectedText: SAVED_ROW_TEXT,
    }),
  },
  importSkaters: {
    allowedActors: CLUB_OR_DISTRICT_SCOPE,
    buildRequest: ({ club }) => ({
      query: { dryRun: 'false', hasGuardianConsent: 'true' },
      body: Buffer.from(`Name,DOB,Gender,Club,Mobile\nAnanya Rao,02/05/2015,F,${club.name},9845012345`),
      expectedText: SAVED_ROW_TEXT,
    }),
  },
  getImportTemplate: { allowedActors: SIGNED_IN_USERS, buildRequest: () => ({ query: { type: 'skaters' } }) },
  listSkaterImports: {
    allowedActors: CLUB_SCOPE,
    buildRequest: async ({ clubAdmin, club }) => ({
      expectedText: (await createSkaterImport(clubAdmin, club)).id,
    }),
  },
  undoImport: {
    allowedActors: CLUB_SCOPE,
    buildRequest: async ({ clubAdmin, club }) => ({
      params: { importId: (await createSkaterImport(clubAdmin, club)).id },
    }),
  },
};
