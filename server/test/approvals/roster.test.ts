import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClubFixture,
  createDistrict,
  createDistrictOfficial,
  createMember,
  createPendingMember,
} from '../support/factories/index.js';

function getRoster(user, club, query = {}) {
  return createClient(user).get(`/clubs/${club.id}/members`).query(query);
}

it('lists approved members with the owner’s contact', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const member = await createMember(club);
  await createPendingMember(club);
  await createMember((await createClubFixture()).club);

  const response = await getRoster(clubAdmin, club);

  expect(response.body.items).toMatchObject([
    { id: member.id, registrationNo: 'RB-000001', age: 11, owner: { phone: member.owner.contact } },
  ]);
});

it('pages through the members by name', async () => {
  const { club, clubAdmin } = await createClubFixture();
  for (const fullName of ['Charvi', 'Ananya', 'Bhavana']) await createMember(club, { fullName });

  const { body: firstPage } = await getRoster(clubAdmin, club, { limit: 2 });
  const { body: secondPage } = await getRoster(clubAdmin, club, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ fullName: 'Ananya' }, { fullName: 'Bhavana' }]);
  expect(secondPage).toMatchObject({ items: [{ fullName: 'Charvi' }], nextCursor: null });
});

it('continues after a stored name that holds an invisible character', async () => {
  const { club, clubAdmin } = await createClubFixture();
  for (const fullName of ['\u202aAnanya', '\u202aBhavana']) await createMember(club, { fullName });
  const { body: firstPage } = await getRoster(clubAdmin, club, { limit: 1 });

  const response = await getRoster(clubAdmin, club, { limit: 1, cursor: firstPage.nextCursor });

  expect(response.body.items).toMatchObject([{ fullName: '\u202aBhavana' }]);
});

it.each([
  ["Rohan D'Souza", 'D’Souza'],
  ['Rohan D’Souza', "d'souza"],
])('finds %s by %s, whichever apostrophe the keyboard types', async (fullName, search) => {
  const { club, clubAdmin } = await createClubFixture();
  await createMember(club, { fullName });
  await createMember(club);

  expect((await getRoster(clubAdmin, club, { search })).body.items).toMatchObject([{ fullName }]);
});

it('searches by registration number', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createMember(club);
  const member = await createMember(club);

  const response = await getRoster(clubAdmin, club, { search: 'rb-000002' });

  expect(response.body.items).toMatchObject([{ id: member.id }]);
});

it('leaves out a deleted skater', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const member = await createMember(club);
  await createClient(member.owner).delete(`/skaters/${member.id}`).expect(204);

  expect((await getRoster(clubAdmin, club)).body.items).toEqual([]);
});

it('is open to an official of the club’s district', async () => {
  const { club, district } = await createClubFixture();
  await createMember(club);

  const response = await getRoster(await createDistrictOfficial(district), club);

  expect(response.body.items).toHaveLength(1);
});

it.each([
  ['a member’s owner', async (club) => (await createMember(club)).owner],
  ['the admin of another club', async () => (await createClubFixture()).clubAdmin],
  ['the official of another district', async () => createDistrictOfficial(await createDistrict())],
])('is refused to %s', async (_description, createReader) => {
  const { club } = await createClubFixture();

  expect((await getRoster(await createReader(club), club)).status).toBe(403);
});
