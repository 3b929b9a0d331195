import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClub,
  createClubFixture,
  createDistrict,
  createDistrictOfficial,
  createMember,
  createPendingMember,
  createSkater,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

async function exportLines(user, query = {}) {
  const { text } = await createClient(user).get('/register.csv').query(query).expect(200);
  return text.trim().split('\r\n');
}

it('exports a member with the parent’s contact, and without the ID number', async () => {
  const club = await createClub({
    name: 'Wheelers',
    districtId: (await createDistrict({ name: 'Mysuru' })).id,
  });
  await createSkater(await createUser({ name: 'Lakshmi Rao', contact: '+918123456789' }), {
    fullName: 'Ananya Rao',
    clubId: club.id,
    districtId: (await createDistrict({ name: 'Mandya' })).id,
    disciplines: ['speed', 'artistic'],
    rsfiId: '004512',
    idNumber: '234567890123',
  });

  expect(await exportLines(await createStateAdmin())).toEqual([
    'Skater,Registration number,Date of birth,Gender,Discipline,Account holder,Mobile,E-mail,District,Club,Club’s district,RSFI ID',
    'Ananya Rao,RB-000001,2015-06-15,Female,"Speed, Artistic",Lakshmi Rao,81234 56789,,Mandya,Wheelers,Mysuru,"=""004512"""',
  ]);
});

it('exports only the approved members of a district’s clubs, by name', async () => {
  const { district, club } = await createClubFixture();
  for (const fullName of ['Yamini', 'Émile', 'bharath']) await createMember(club, { fullName });
  await createPendingMember(club);
  await createMember(await createClub(), { districtId: district.id });

  const [, ...lines] = await exportLines(await createDistrictOfficial(district), { districtId: district.id });

  expect(lines.map((line) => line.split(',')[0])).toEqual(['bharath', 'Émile', 'Yamini']);
});

it('refuses the whole state to a district official', async () => {
  const official = await createDistrictOfficial(await createDistrict());

  expect((await createClient(official).get('/register.csv')).status).toBe(403);
});
