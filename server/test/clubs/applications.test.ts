import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { applyForClub } from '../../src/features/clubs/service.js';
import { createClient } from '../support/api.js';
import { dependencies } from '../support/context.js';
import {
  createClub,
  createClubApplicationFixture,
  createDistrict,
  createDistrictOfficial,
  createStateAdmin,
  createUser,
  getSessionUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const APPROVAL = { decision: 'approve' };
const REJECTION = { decision: 'reject', reason: 'No rink of its own' };

function postApplication(applicant, district, fields = {}) {
  return createClient(applicant)
    .post('/clubs')
    .send({ name: 'Mysuru Wheelers', districtId: district.id, ...fields });
}

it('starts an application as pending, whatever status the request names', async () => {
  const response = await postApplication(await createUser(), await createDistrict(), { status: 'approved' });

  expect(response.body).toMatchObject({ status: 'pending', adminUserIds: [] });
});

it('does not publish the applicant’s sign-in contact', async () => {
  const response = await postApplication(await createUser(), await createDistrict());

  expect(response.body).toMatchObject({ contactPhone: null, contactEmail: null });
});

it('notifies the district’s official of an application, and not the state admin', async () => {
  const district = await createDistrict();
  const official = await createDistrictOfficial(district);
  const stateAdmin = await createStateAdmin();

  await postApplication(await createUser(), district);

  expect(await listNotificationTypes(official)).toEqual(['club_applied']);
  expect(await listNotificationTypes(stateAdmin)).toEqual([]);
});

it('notifies the state admin of an application in a district without an official', async () => {
  const stateAdmin = await createStateAdmin();

  await postApplication(await createUser(), await createDistrict());

  expect(await listNotificationTypes(stateAdmin)).toEqual(['club_applied']);
});

it('answers a repeated application with already_created, not with a name conflict', async () => {
  const [applicant, district, id] = [await createUser(), await createDistrict(), randomUUID()];
  await postApplication(applicant, district, { id });

  const response = await postApplication(applicant, district, { id });

  expect(response.body.code).toBe('already_created');
});

it('refuses a name that the district has in another case', async () => {
  const district = await createDistrict();
  await createClub({ name: 'MYSURU WHEELERS', districtId: district.id });

  const response = await postApplication(await createUser(), district);

  expect(response.body).toMatchObject({ code: 'club_name_taken', fieldErrors: { name: expect.any(String) } });
});

it('accepts a name that only another district has', async () => {
  await createClub({ name: 'Mysuru Wheelers' });

  const response = await postApplication(await createUser(), await createDistrict());

  expect(response.status).toBe(201);
});

it('accepts the name of a rejected application', async () => {
  const district = await createDistrict();
  await createClub({ name: 'Mysuru Wheelers', districtId: district.id, status: 'rejected' });

  const response = await postApplication(await createUser(), district);

  expect(response.status).toBe(201);
});

it('names districtId when the district does not exist', async () => {
  const response = await postApplication(await createUser(), { id: randomUUID() });

  expect(response.body.fieldErrors).toEqual({ districtId: 'Choose a district from the list' });
});

it('stores no application of an account that was deleted after its session was read', async () => {
  const applicant = await createUser();
  const sessionUser = await getSessionUser(applicant);
  const newClub = { id: randomUUID(), name: 'Mysuru Wheelers', districtId: (await createDistrict()).id };
  await createClient(applicant).delete('/me').expect(204);

  await expect(applyForClub(dependencies, sessionUser, newClub)).rejects.toMatchObject({ code: 'not_found' });
});

it('approves a club and notifies its applicant', async () => {
  const { official, applicant, club } = await createClubApplicationFixture();

  const response = await createClient(official).post(`/clubs/${club.id}/decision`).send(APPROVAL);

  expect(response.body.status).toBe('approved');
  expect(await listNotificationTypes(applicant)).toEqual(['club_approved']);
});

it('shows the applicant why the club was rejected', async () => {
  const { official, applicant, club } = await createClubApplicationFixture();
  await createClient(official).post(`/clubs/${club.id}/decision`).send(REJECTION);

  const response = await createClient(applicant).get(`/clubs/${club.id}`);

  expect(response.body).toMatchObject({ status: 'rejected', statusReason: REJECTION.reason });
});

it('refuses a rejection without a reason', async () => {
  const { official, club } = await createClubApplicationFixture();

  const response = await createClient(official)
    .post(`/clubs/${club.id}/decision`)
    .send({ decision: 'reject' });

  expect(response.body.fieldErrors).toEqual({ reason: 'This is required' });
});

it('accepts a repeated decision without a second notification', async () => {
  const { official, applicant, club } = await createClubApplicationFixture();
  await createClient(official).post(`/clubs/${club.id}/decision`).send(APPROVAL);

  const response = await createClient(official).post(`/clubs/${club.id}/decision`).send(APPROVAL);

  expect(response.status).toBe(200);
  expect(await listNotificationTypes(applicant)).toHaveLength(1);
});

it('refuses a decision that another official has already made', async () => {
  const { official, club } = await createClubApplicationFixture();
  await createClient(await createStateAdmin())
    .post(`/clubs/${club.id}/decision`)
    .send(APPROVAL);

  const response = await createClient(official).post(`/clubs/${club.id}/decision`).send(APPROVAL);

  expect(response.body.code).toBe('already_decided');
});

it('accepts only one of two opposite concurrent decisions', async () => {
  const { official, club } = await createClubApplicationFixture();

  const responses = await Promise.all(
    [APPROVAL, REJECTION].map((decision) =>
      createClient(official).post(`/clubs/${club.id}/decision`).send(decision),
    ),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
