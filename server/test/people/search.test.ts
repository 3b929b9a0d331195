import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClub,
  createClubAdmin,
  createDistrict,
  createDistrictOfficial,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

async function listUserIds(stateAdmin, query) {
  const response = await createClient(stateAdmin).get('/users').query(query);
  return response.body.items.map((user) => user.id);
}

it.each([
  '8123456789',
  '08123456789',
  '+91 81234 56789',
  '0091-81234-56789',
  '೮೧೨೩೪೫೬೭೮೯',
  '\u202a+91 81234 56789\u202c',
  '34 567',
])('finds +918123456789 by %s', async (search) => {
  const user = await createUser({ contact: '+918123456789' });

  expect(await listUserIds(await createStateAdmin(), { search })).toEqual([user.id]);
});

it.each(['lakshmi', 'RAO', 'Lakshmi.1985@Example.org', '1985@'])(
  'finds a name or e-mail address by %s',
  async (search) => {
    const user = await createUser({ name: 'Lakshmi Rao', contact: 'lakshmi.1985@example.org' });

    expect(await listUserIds(await createStateAdmin(), { search })).toEqual([user.id]);
  },
);

it.each([1, 3, 20])('lists the names that start with the search first, in pages of %i', async (limit) => {
  const expectedNames = ['rao Anil', 'Rao Bhavana', 'Anil Rao', 'Sunil Rao'];
  for (const name of expectedNames.toReversed()) await createUser({ name });
  const client = createClient(await createStateAdmin());
  const names = [];
  let cursor;

  do {
    const { body } = await client.get('/users').query({ search: 'RAO', limit, cursor });
    names.push(...body.items.map((user) => user.name));
    cursor = body.nextCursor;
  } while (cursor);

  expect(names).toEqual(expectedNames);
});

it('treats % as text', async () => {
  expect(await listUserIds(await createStateAdmin(), { search: '%' })).toEqual([]);
});

it('lists only the holders of a staff role with scope=staff', async () => {
  const [stateAdmin, clubAdmin] = [await createStateAdmin(), await createClubAdmin(await createClub())];

  const userIds = await listUserIds(stateAdmin, { scope: 'staff' });

  expect(userIds.sort()).toEqual([stateAdmin.id, clubAdmin.id].sort());
});

it('lists the admins of one club', async () => {
  const club = await createClub();
  const clubAdmin = await createClubAdmin(club);
  await createClubAdmin(await createClub());

  expect(await listUserIds(await createStateAdmin(), { clubId: club.id })).toEqual([clubAdmin.id]);
});

it('lists the officials of one district', async () => {
  const district = await createDistrict();
  const official = await createDistrictOfficial(district);
  await createDistrictOfficial(await createDistrict());

  expect(await listUserIds(await createStateAdmin(), { districtId: district.id })).toEqual([official.id]);
});

it('continues the list after a user without a name', async () => {
  const stateAdmin = await createStateAdmin();
  const client = createClient(stateAdmin);
  await client.post('/role-grants').send({ contact: 'new@example.org', staffRole: { role: 'state_admin' } });

  const { body: firstPage } = await client.get('/users').query({ limit: 1 });

  expect(firstPage.items).toMatchObject([{ name: null }]);
  expect(await listUserIds(stateAdmin, { cursor: firstPage.nextCursor })).toEqual([stateAdmin.id]);
});

it('shows a user’s roles with their scopes', async () => {
  const clubAdmin = await createClubAdmin(await createClub({ name: 'Mysuru Wheelers' }));

  const response = await createClient(await createStateAdmin()).get(`/users/${clubAdmin.id}`);

  expect(response.body.roleGrants).toMatchObject([{ role: 'club_admin', clubName: 'Mysuru Wheelers' }]);
});
