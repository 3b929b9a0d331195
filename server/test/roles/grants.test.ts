import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { dependencies } from '../support/context.js';
import { createClub, createDistrict, createStateAdmin, createUser } from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function grantRole(user, staffRole) {
  return createClient(await createStateAdmin())
    .post(`/users/${user.id}/roles`)
    .send(staffRole);
}

async function grantRoleToContact(contact, staffRole = { role: 'state_admin' } as object) {
  return createClient(await createStateAdmin())
    .post('/role-grants')
    .send({ contact, staffRole });
}

it('applies a granted role to the next request of an existing session', async () => {
  const [user, club] = [await createUser(), await createClub()];
  await grantRole(user, { role: 'club_admin', clubId: club.id });

  const response = await createClient(user).patch(`/clubs/${club.id}`).send({ address: 'University Rink' });

  expect(response.status).toBe(200);
});

it('keeps the user’s other roles', async () => {
  const [user, district] = [await createUser(), await createDistrict()];

  const response = await grantRole(user, { role: 'district_official', districtId: district.id });

  expect(response.body).toMatchObject({ roles: ['district_official', 'parent'], districtId: district.id });
});

it('stores and notifies a repeated grant once', async () => {
  const user = await createUser({ roles: [] });
  await grantRole(user, { role: 'state_admin' });

  const response = await grantRole(user, { role: 'state_admin' });

  expect(response.body.roleGrants).toHaveLength(1);
  expect(await listNotificationTypes(user)).toEqual(['role_granted']);
});

it.each([
  ['clubId', { role: 'club_admin' }],
  ['clubId', { role: 'club_admin', clubId: randomUUID() }],
  ['districtId', { role: 'district_official' }],
  ['districtId', { role: 'district_official', districtId: randomUUID() }],
  ['role', { role: 'parent' }],
])('names %s in the refusal of %j', async (field, staffRole) => {
  const response = await grantRole(await createUser(), staffRole);

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

it('refuses an admin for a club that is not approved yet', async () => {
  const club = await createClub({ status: 'pending' });

  const response = await grantRole(await createUser(), { role: 'club_admin', clubId: club.id });

  expect(response.body.code).toBe('club_not_approved');
});

it('gives a contact its role at the first sign-in', async () => {
  const district = await createDistrict();
  await grantRoleToContact('081234 56789', { role: 'district_official', districtId: district.id });

  await createClient().post('/auth/code').send({ contact: '8123456789' });
  const response = await createClient()
    .post('/auth/verify')
    .send({ contact: '8123456789', code: dependencies.codeSender.getLastCode() });

  expect(response.body.user).toMatchObject({
    name: null,
    roles: ['district_official'],
    districtId: district.id,
  });
});

it('grants the role to the existing user of a contact', async () => {
  const user = await createUser({ contact: 'coach@example.org' });

  const response = await grantRoleToContact('Coach@Example.org');

  expect(response.body).toMatchObject({ id: user.id, roles: ['parent', 'state_admin'] });
});

it('creates no user when the grant to a contact is refused', async () => {
  await grantRoleToContact('coach@example.org', { role: 'club_admin', clubId: randomUUID() });

  const response = await createClient(await createStateAdmin())
    .get('/users')
    .query({ search: 'coach@' });

  expect(response.body.items).toEqual([]);
});

it('refuses a grant to a phone number while SMS is off', async () => {
  dependencies.codeSender.isSmsEnabled = false;

  const response = await grantRoleToContact('8123456789');

  expect(response.body).toMatchObject({
    code: 'sms_unavailable',
    fieldErrors: { contact: expect.any(String) },
  });
});
