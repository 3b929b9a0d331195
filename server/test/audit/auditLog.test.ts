import { expect, it } from 'vitest';

import { auditActionSchema } from '../../src/features/audit/actions.js';
import { auditSubjectSchema } from '../../src/features/audit/schemas.js';
import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createCircular,
  createClub,
  createClubApplicationFixture,
  createConfirmedEntryFixture,
  createDistrict,
  createEvent,
  createRefundFixture,
  createSkater,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';
import { INITIAL_TIME } from '../support/testClock.js';

async function listAuditPage(query = {}) {
  const response = await createClient(await createStateAdmin())
    .get('/audit-records')
    .query(query);
  return response.body;
}

async function listAuditRecords(query = {}) {
  return (await listAuditPage(query)).items;
}

async function createAdminClient() {
  return createClient(await createStateAdmin());
}

it('starts every action with a subject', () => {
  const firstWords = new Set(auditActionSchema.options.map((action) => action.split('_')[0]));

  expect(firstWords).toEqual(new Set(auditSubjectSchema.options));
});

it('lists who approved which club, and when', async () => {
  const { official, club } = await createClubApplicationFixture();
  await createClient(official).post(`/clubs/${club.id}/decision`).send({ decision: 'approve' });

  expect(await listAuditRecords()).toMatchObject([
    { action: 'club_approved', actorName: official.name, targetName: club.name, createdAt: INITIAL_TIME },
  ]);
});

it('names the skater and the event of an entry decision', async () => {
  const { skater, event } = await createConfirmedEntryFixture();

  expect(await listAuditRecords()).toMatchObject([
    { action: 'entry_confirmed', targetName: skater.fullName, contextName: event.title },
  ]);
});

it('names the skater and the event of a refund', async () => {
  const { skater, event, refund } = await createRefundFixture();
  const client = await createAdminClient();

  await client.post(`/refunds/${refund.id}/process`).expect(200);

  expect(await listAuditRecords()).toMatchObject([
    { action: 'refund_processed', targetName: skater.fullName, contextName: event.title },
  ]);
});

it('names the skater of a membership decision', async () => {
  const club = await createClub();
  const skater = await createSkater(await createUser(), { clubId: club.id, membershipStatus: 'pending' });
  const client = await createAdminClient();

  await client
    .post(`/membership-requests/${skater.membershipRequestId}/decision`)
    .send({ decision: 'approve' });

  expect(await listAuditRecords()).toMatchObject([
    { action: 'membership_approved', targetName: skater.fullName },
  ]);
});

it('names the role, its scope and the contact of a user who has not signed in', async () => {
  const club = await createClub();
  const client = await createAdminClient();

  await client
    .post('/role-grants')
    .send({ contact: 'coach@example.org', staffRole: { role: 'club_admin', clubId: club.id } });

  expect(await listAuditRecords()).toMatchObject([
    { action: 'role_granted', targetName: 'coach@example.org', role: 'club_admin', contextName: club.name },
  ]);
});

it('names a circular', async () => {
  await createCircular({ title: 'Helmet rules' });

  expect(await listAuditRecords()).toMatchObject([
    { action: 'circular_published', targetName: 'Helmet rules' },
  ]);
});

it('keeps the title of a deleted draft', async () => {
  const event = await createEvent({ status: 'draft' });
  const client = await createAdminClient();

  await client.delete(`/events/${event.id}`);

  expect(await listAuditRecords()).toMatchObject([{ action: 'event_deleted', targetName: event.title }]);
});

it('shows no name of an actor who deleted their account', async () => {
  const { official, club } = await createClubApplicationFixture();
  await createClient(official).post(`/clubs/${club.id}/decision`).send({ decision: 'approve' });
  await createClient(official).delete('/me').expect(204);

  expect(await listAuditRecords()).toMatchObject([{ action: 'club_approved', actorName: null }]);
});

it('pages from the newest action', async () => {
  const [district, client] = [await createDistrict(), await createAdminClient()];
  await client.patch(`/districts/${district.id}`).send({ active: false });
  clock.advanceMinutes(1);
  await client.patch(`/districts/${district.id}`).send({ active: true });

  const { items, nextCursor } = await listAuditPage({ limit: 1 });

  expect(items).toMatchObject([{ action: 'district_reactivated', targetName: district.name }]);
  expect(await listAuditRecords({ cursor: nextCursor })).toMatchObject([{ action: 'district_deactivated' }]);
});

it('filters by subject', async () => {
  await createConfirmedEntryFixture();
  await createCircular();

  expect(await listAuditRecords({ subject: 'entry' })).toMatchObject([{ action: 'entry_confirmed' }]);
});

it('searches by the actor’s name', async () => {
  await createCircular();
  await createCircular({
    author: await createUser({ name: 'Shobha Murthy', roles: [{ role: 'state_admin' }] }),
  });

  expect(await listAuditRecords({ search: 'shobha' })).toMatchObject([{ actorName: 'Shobha Murthy' }]);
});
