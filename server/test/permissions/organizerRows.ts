import {
  buildCircularBody,
  buildEventBody,
  buildPdf,
  createCircular,
  createEvent,
} from '../support/factories/index.js';
import {
  createPendingEntry,
  DISTRICT_SCOPE,
  type PermissionFixture,
  type PermissionTable,
  REASON_BODY,
} from './rows.js';

async function createDraftId({ district }: PermissionFixture) {
  return (await createEvent({ districtId: district.id, status: 'draft' })).id;
}

async function buildDraftRequest(fixture: PermissionFixture) {
  return { params: { eventId: await createDraftId(fixture) } };
}

async function createCircularId({ district }: PermissionFixture) {
  return (await createCircular({ districtId: district.id })).id;
}

export const ORGANIZER_ROWS: PermissionTable = {
  // Every user reads a published event, so these two rows read a draft.
  listEvents: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      query: { scope: 'drafts' },
      expectedText: await createDraftId(fixture),
    }),
  },
  getEvent: { allowedActors: DISTRICT_SCOPE, buildRequest: buildDraftRequest },
  createEvent: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: ({ district }) => ({ body: buildEventBody({ districtId: district.id }) }),
  },
  updateEvent: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: () => ({ body: { title: 'District Open', version: 1 } }),
  },
  deleteDraftEvent: { allowedActors: DISTRICT_SCOPE, buildRequest: buildDraftRequest },
  publishEvent: { allowedActors: DISTRICT_SCOPE, buildRequest: buildDraftRequest },
  closeEvent: { allowedActors: DISTRICT_SCOPE },
  cancelEvent: { allowedActors: DISTRICT_SCOPE, buildRequest: () => ({ body: REASON_BODY }) },
  getEventEntryCounts: { allowedActors: DISTRICT_SCOPE },
  uploadAttachment: {
    allowedActors: ['otherOfficial', ...DISTRICT_SCOPE],
    buildRequest: () => ({ query: { name: 'Rules.pdf' }, body: buildPdf() }),
  },

  listCirculars: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      query: { scope: 'managed' },
      expectedText: await createCircularId(fixture),
    }),
  },
  getCircular: {
    allowedActors: ['owner', ...DISTRICT_SCOPE],
    buildRequest: async (fixture) => {
      await createPendingEntry(fixture);
      return { params: { circularId: (await createCircular({ eventId: fixture.event.id })).id } };
    },
  },
  countCircularRecipients: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: ({ district }) => ({ query: { level: 'district', districtId: district.id } }),
  },
  publishCircular: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: ({ district }) => ({ body: buildCircularBody({ districtId: district.id }) }),
  },
  correctCircular: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({
      params: { circularId: await createCircularId(fixture) },
      body: { title: 'Helmet rules' },
    }),
  },
  retractCircular: {
    allowedActors: DISTRICT_SCOPE,
    buildRequest: async (fixture) => ({ params: { circularId: await createCircularId(fixture) } }),
  },
};
