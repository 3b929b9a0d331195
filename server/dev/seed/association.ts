import { randomUUID } from 'node:crypto';

import type { SessionUser } from '../../src/authorization/sessionUser.js';
import { applyForClub } from '../../src/features/clubs/service.js';
import { decideClub } from '../../src/features/clubs/statusChanges.js';
import { KARNATAKA_DISTRICTS } from '../../src/features/districts/karnatakaDistricts.js';
import { insertDistrict } from '../../src/features/districts/queries.js';
import { getRequiredValue, type SeedContext, seedUser } from './context.js';
import { TEST_LOGINS } from './testLogins.js';

export type SeededClub = { id: string; districtId: string; approver: SessionUser };

export type SeededAssociation = {
  stateAdmin: SessionUser;
  districtOfficial: SessionUser;
  districtIdsByName: Map<string, string>;
  clubsByName: Map<string, SeededClub>;
};

const CLUBS = [
  {
    name: 'Mysuru Wheelers',
    district: 'Mysuru',
    address: 'University Rink, Saraswathipuram',
    state: 'active',
  },
  {
    name: 'Chamundi Skating Academy',
    district: 'Mysuru',
    address: 'JP Nagar Sports Complex',
    state: 'active',
  },
  {
    name: 'Garden City Rollers',
    district: 'Bengaluru Urban',
    address: 'Rink No. 2, Jayanagar',
    state: 'active',
  },
  { name: 'Udupi Rollers', district: 'Udupi', address: 'Indoor Stadium, Manipal', state: 'active' },
  { name: 'Belagavi Blades', district: 'Belagavi', address: 'Goaves Rink', state: 'active' },
  { name: 'Dharwad Gliders', district: 'Dharwad', address: 'Sadhankeri Park Rink', state: 'active' },
  {
    name: 'Coastal Inline Club',
    district: 'Dakshina Kannada',
    address: 'Ashok Nagar',
    state: 'without_admin',
  },
  { name: 'Nanjangud Speed Club', district: 'Mysuru', address: 'College Ground', state: 'pending' },
  { name: 'Hassan Hill Skaters', district: 'Hassan', address: 'District Stadium', state: 'pending' },
];

const COACH_NAMES = [
  'Deepa Nayak',
  'Farhan Ali',
  'Girish Kamath',
  'Smita Desai',
  'Mahesh Joshi',
  'Rita Lobo',
  'Nagaraj Swamy',
  'Pallavi Gowda',
];

export async function seedAssociation(context: SeedContext): Promise<SeededAssociation> {
  context.setDaysAgo(150);
  const districtIdsByName = new Map<string, string>();
  for (const names of KARNATAKA_DISTRICTS) {
    const id = randomUUID();
    await insertDistrict(context.pool, {
      ...names,
      id,
      contactEmail: `${createSlug(names.name)}@example.org`,
    });
    districtIdsByName.set(names.name, id);
  }

  const stateAdmin = await seedUser(context, TEST_LOGINS.stateAdmin, [{ role: 'state_admin' }]);
  const districtOfficial = await seedUser(context, TEST_LOGINS.districtOfficial, [
    { role: 'district_official', districtId: getRequiredValue(districtIdsByName, 'Mysuru') },
  ]);

  const clubsByName = new Map<string, SeededClub>();
  for (const [index, { name, district, address, state }] of CLUBS.entries()) {
    if (state === 'pending') context.setDaysAgo(2);
    const coachName = COACH_NAMES[index - 1];
    const coach = coachName
      ? { name: coachName, contact: `coach${index}@example.org` }
      : TEST_LOGINS.clubAdmin;
    const districtId = getRequiredValue(districtIdsByName, district);
    const { id } = await applyForClub(context, await seedUser(context, coach, []), {
      id: randomUUID(),
      name,
      districtId,
      address,
      contactPhone: `+91900000010${index}`,
      contactEmail: `${createSlug(name)}@example.org`,
    });

    if (state !== 'pending') await decideClub(context, stateAdmin, id, { decision: 'approve' });
    const approver =
      state === 'active' ? await seedUser(context, coach, [{ role: 'club_admin', clubId: id }]) : stateAdmin;
    clubsByName.set(name, { id, districtId, approver });
  }
  return { stateAdmin, districtOfficial, districtIdsByName, clubsByName };
}

function createSlug(name: string): string {
  return name.toLowerCase().replaceAll(' ', '-');
}
