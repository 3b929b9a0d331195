import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClubAdmin,
  createClubApplicationFixture,
  createConfirmedEntryFixture,
  createDistrict,
  createMembershipFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function listInboxTexts(user) {
  return (await createClient(user).get('/notifications')).body.items.map(({ body }) => body);
}

function suspendClub({ stateAdmin, club }) {
  return createClient(stateAdmin)
    .post(`/clubs/${club.id}/suspend`)
    .send({ reason: 'Dues unpaid' })
    .expect(200);
}

async function revokeAdmin({ stateAdmin, clubAdmin }) {
  const { body: user } = await createClient(stateAdmin).get(`/users/${clubAdmin.id}`);
  await createClient(stateAdmin).delete(`/users/${user.id}/roles/${user.roleGrants[0].id}`).expect(200);
}

function deleteAdmin({ clubAdmin }) {
  return createClient(clubAdmin).delete('/me').expect(204);
}

it.each([
  ['leaves', (client, skater) => client.patch(`/skaters/${skater.id}`).send({ clubId: null }).expect(200)],
  ['is deleted', (client, skater) => client.delete(`/skaters/${skater.id}`).expect(204)],
])('tells the club when a member %s', async (_description, endMembership) => {
  const { owner, skater, club, clubAdmin } = await createMembershipFixture();

  await endMembership(createClient(owner), skater);

  expect(await listInboxTexts(clubAdmin)).toEqual([`${skater.fullName} has left ${club.name}.`]);
});

it('does not tell the club when a request is cancelled', async () => {
  const { owner, skater, clubAdmin } = await createMembershipFixture({ membershipStatus: 'pending' });

  await createClient(owner).patch(`/skaters/${skater.id}`).send({ clubId: null }).expect(200);

  expect(await listInboxTexts(clubAdmin)).toEqual([]);
});

it.each([
  ['a confirmed', createConfirmedEntryFixture, ['confirmed_entry_withdrawn', 'entry_requested']],
  ['an undecided', createSubmittedEntryFixture, ['entry_requested']],
])(
  'after the repeated withdrawal of %s entry, notifies the club as needed',
  async (_status, createFixture, expectedTypes) => {
    const { owner, entry, clubAdmin } = await createFixture();

    await createClient(owner).post(`/entries/${entry.id}/withdraw`).expect(200);
    await createClient(owner).post(`/entries/${entry.id}/withdraw`).expect(200);

    expect(await listNotificationTypes(clubAdmin)).toEqual(expectedTypes);
  },
);

it.each([
  ['its suspension', suspendClub],
  ['the revocation of its only admin', revokeAdmin],
  ['the deletion of its only admin', deleteAdmin],
])('tells a state admin of a club’s requests after %s', async (_cause, removeApprovers) => {
  const fixture = { ...(await createSubmittedEntryFixture()), stateAdmin: await createStateAdmin() };

  await removeApprovers(fixture);

  expect(await listInboxTexts(fixture.stateAdmin)).toEqual([
    `${fixture.club.name} has nobody who can decide. Requests waiting: 1`,
  ]);
});

it('tells no state admin while the club has another admin', async () => {
  const fixture = { ...(await createSubmittedEntryFixture()), stateAdmin: await createStateAdmin() };
  await createClubAdmin(fixture.club);

  await revokeAdmin(fixture);

  expect(await listInboxTexts(fixture.stateAdmin)).toEqual([]);
});

it('removes the skaters’ names from the inbox of a suspended club’s admin', async () => {
  const { club, clubAdmin } = await createSubmittedEntryFixture();

  await suspendClub({ stateAdmin: await createStateAdmin(), club });

  expect(await listNotificationTypes(clubAdmin)).toEqual(['club_suspended']);
});

it('refuses to approve the club application of a deleted account', async () => {
  const { official, applicant, club } = await createClubApplicationFixture();
  await createClient(applicant).delete('/me').expect(204);

  const response = await createClient(official)
    .post(`/clubs/${club.id}/decision`)
    .send({ decision: 'approve' });

  expect(response.body.code).toBe('already_decided');
});

it('counts an official who has not signed in', async () => {
  const [district, client] = [await createDistrict(), createClient(await createStateAdmin())];
  const staffRole = { role: 'district_official', districtId: district.id };
  await client.post('/role-grants').send({ contact: 'official@example.org', staffRole });

  expect((await client.get(`/districts/${district.id}`)).body).toMatchObject({
    officialNames: [],
    officialCount: 1,
  });
});
