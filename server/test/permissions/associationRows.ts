import { getUser } from '../../src/features/users/queries.js';
import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import { payEntry } from '../support/factories/index.js';
import {
  CLUB_OR_DISTRICT_SCOPE,
  createUnpaidEntry,
  DISTRICT_SCOPE,
  type PermissionTable,
  SIGNED_IN_USERS,
  STATE_ADMIN,
} from './rows.js';

export const ASSOCIATION_ROWS: PermissionTable = {
  getWaitingCount: { allowedActors: SIGNED_IN_USERS },
  getOverview: { allowedActors: ['otherClubAdmin', 'otherOfficial', ...CLUB_OR_DISTRICT_SCOPE] },

  listDistricts: { allowedActors: SIGNED_IN_USERS },
  getDistrict: { allowedActors: SIGNED_IN_USERS },
  createDistrict: { allowedActors: STATE_ADMIN, buildRequest: () => ({ body: { name: 'Mysuru' } }) },
  addKarnatakaDistricts: { allowedActors: STATE_ADMIN },
  updateDistrict: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: () => ({ body: { contactEmail: 'office@example.org' } }),
  },

  listUsers: { allowedActors: STATE_ADMIN },
  getUser: { allowedActors: STATE_ADMIN },
  grantRole: {
    allowedActors: STATE_ADMIN,
    buildRequest: ({ club }) => ({ body: { role: 'club_admin', clubId: club.id } }),
  },
  grantRoleToContact: {
    allowedActors: STATE_ADMIN,
    buildRequest: ({ club }) => ({
      body: { contact: 'coach@example.org', staffRole: { role: 'club_admin', clubId: club.id } },
    }),
  },
  revokeRole: {
    allowedActors: STATE_ADMIN,
    buildRequest: async ({ clubAdmin }) => {
      const { roleGrants } = await getUser(pool, clubAdmin.id);
      return { params: { userId: clubAdmin.id, grantId: roleGrants[0].id } };
    },
  },

  listRefunds: { allowedActors: STATE_ADMIN },
  processRefund: {
    allowedActors: STATE_ADMIN,
    buildRequest: async (fixture) => {
      const entry = await createUnpaidEntry(fixture);
      await payEntry(fixture.owner, entry);
      await createClient(fixture.owner).post(`/entries/${entry.id}/withdraw`);
      const { body } = await createClient(fixture.stateAdmin).get('/refunds');
      return { params: { refundId: body.items[0].id } };
    },
  },

  listSkaterRecords: { allowedActors: STATE_ADMIN },
  listEntryRecords: { allowedActors: STATE_ADMIN },
  listPaymentRecords: { allowedActors: STATE_ADMIN },
  listRecordHistory: {
    allowedActors: CLUB_OR_DISTRICT_SCOPE,
    buildRequest: ({ skater }) => ({ params: { recordId: skater.id } }),
  },
  exportRegister: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: ({ district }) => ({ query: { districtId: district.id } }),
  },
  listAuditRecords: { allowedActors: STATE_ADMIN },
};
