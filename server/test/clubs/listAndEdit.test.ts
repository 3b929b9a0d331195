import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClub,
  createClubAdmin,
  createClubApplicationFixture,
  createDistrict,
  createDistrictOfficial,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

async function listClubNames(user, query = {}) {
  const response = await createClient(user).get('/clubs').query(query);
  return response.body.items.map((club) => club.name);
}

it('lists only approved clubs by default', async () => {
  for (const status of ['pending', 'approved', 'rejected', 'suspended'] as const)
    await createClub({ name: status, status });

  expect(await listClubNames(await createUser())).toEqual(['approved']);
});

it('hides the application of another user from a parent', async () => {
  const { club } = await createClubApplicationFixture();
  const parent = await createUser();

  expect(await listClubNames(parent, { status: 'any' })).toEqual([]);
  expect((await createClient(parent).get(`/clubs/${club.id}`)).status).toBe(403);
});

it('lists only the applications of an official’s own district', async () => {
  const { club, official } = await createClubApplicationFixture();
  await createClubApplicationFixture();

  expect(await listClubNames(official, { status: 'pending', scope: 'managed' })).toEqual([club.name]);
});

it('lists the approved clubs without an admin', async () => {
  const club = await createClub();
  await createClubAdmin(await createClub());
  await createClub({ status: 'pending' });

  expect(await listClubNames(await createStateAdmin(), { scope: 'without_admin' })).toEqual([club.name]);
});

it('finds a club by the Kannada name of its district', async () => {
  const district = await createDistrict({ kannadaName: 'ಮೈಸೂರು' });
  const club = await createClub({ districtId: district.id });
  await createClub();

  expect(await listClubNames(await createUser(), { search: 'ಮೈಸೂ' })).toEqual([club.name]);
});

it('continues a list of equal names without a gap or a repeat', async () => {
  const clubs = [await createClub({ name: 'Rollers' }), await createClub({ name: 'Rollers' })];
  const client = createClient(await createUser());

  const { body: firstPage } = await client.get('/clubs').query({ limit: 1 });
  const { body: secondPage } = await client.get('/clubs').query({ limit: 1, cursor: firstPage.nextCursor });

  expect([firstPage.items[0].id, secondPage.items[0].id]).toEqual(clubs.map((club) => club.id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it('lets a club admin publish a landline', async () => {
  const club = await createClub();

  const response = await createClient(await createClubAdmin(club))
    .patch(`/clubs/${club.id}`)
    .send({ contactPhone: '0821 241 9000' });

  expect(response.body).toMatchObject({ name: club.name, contactPhone: '+918212419000' });
});

it('refuses a rename by the club’s admin', async () => {
  const club = await createClub();

  const response = await createClient(await createClubAdmin(club))
    .patch(`/clubs/${club.id}`)
    .send({ name: 'Renamed' });

  expect(response.status).toBe(403);
});

it('lets the district’s official rename a club', async () => {
  const club = await createClub();
  const official = await createDistrictOfficial({ id: club.districtId });

  const response = await createClient(official).patch(`/clubs/${club.id}`).send({ name: 'Renamed' });

  expect(response.body.name).toBe('Renamed');
});
