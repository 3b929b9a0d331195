import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createClub,
  createClubAdmin,
  createClubApplicationFixture,
  createDistrictOfficial,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const REASON = 'Annual fee is unpaid';

async function createSuspendedClubFixture() {
  const club = await createClub();
  const clubAdmin = await createClubAdmin(club);
  const official = await createDistrictOfficial({ id: club.districtId });
  await createClient(official).post(`/clubs/${club.id}/suspend`).send({ reason: REASON }).expect(200);
  return { club, clubAdmin, official };
}

it('tells the club’s admin of a suspension and its reason', async () => {
  const { club, clubAdmin } = await createSuspendedClubFixture();

  const response = await createClient(clubAdmin).get(`/clubs/${club.id}`);

  expect(response.body).toMatchObject({ status: 'suspended', statusReason: REASON });
  expect(await listNotificationTypes(clubAdmin)).toEqual(['club_suspended']);
});

it('hides the reason of a suspension and the applicant from a parent', async () => {
  const { club } = await createSuspendedClubFixture();

  const response = await createClient(await createUser()).get(`/clubs/${club.id}`);

  expect(response.body).toMatchObject({ status: 'suspended', statusReason: null, applicant: null });
});

it('removes the staff access of a suspended club’s admin', async () => {
  const { club, clubAdmin } = await createSuspendedClubFixture();

  const response = await createClient(clubAdmin).patch(`/clubs/${club.id}`).send({ address: 'New Rink' });

  expect(response.status).toBe(403);
});

it('clears the reason and notifies the admin on reinstatement', async () => {
  const { club, clubAdmin, official } = await createSuspendedClubFixture();

  const response = await createClient(official).post(`/clubs/${club.id}/reinstate`);

  expect(response.body).toMatchObject({ status: 'approved', statusReason: null });
  expect(await listNotificationTypes(clubAdmin)).toEqual(['club_reinstated', 'club_suspended']);
});

it('does not end a suspension through an approval', async () => {
  const { club, official } = await createSuspendedClubFixture();

  const response = await createClient(official)
    .post(`/clubs/${club.id}/decision`)
    .send({ decision: 'approve' });

  expect(response.status).toBe(409);
});

it.each(['suspend', 'reinstate'])('refuses to %s a pending club', async (action) => {
  const { club, official } = await createClubApplicationFixture();

  const response = await createClient(official).post(`/clubs/${club.id}/${action}`).send({ reason: REASON });

  expect(response.body.code).toBe('club_not_approved');
});

it('accepts the retry of a suspension, and notifies once', async () => {
  const { club, clubAdmin, official } = await createSuspendedClubFixture();

  await createClient(official).post(`/clubs/${club.id}/suspend`).send({ reason: REASON }).expect(200);

  expect(await listNotificationTypes(clubAdmin)).toEqual(['club_suspended']);
});

it('refuses to repeat another user’s suspension, also for the author of an earlier one', async () => {
  const { club, official } = await createSuspendedClubFixture();
  const stateAdminClient = createClient(await createStateAdmin());
  clock.advanceMinutes(1);
  await stateAdminClient.post(`/clubs/${club.id}/reinstate`).expect(200);
  await stateAdminClient.post(`/clubs/${club.id}/suspend`).send({ reason: 'Under inquiry' }).expect(200);

  const response = await createClient(official).post(`/clubs/${club.id}/suspend`).send({ reason: REASON });

  expect(response.body.code).toBe('club_already_suspended');
});
