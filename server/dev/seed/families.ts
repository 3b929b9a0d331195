import { randomUUID } from 'node:crypto';

import type { SessionUser } from '../../src/authorization/sessionUser.js';
import { decideMembershipRequest } from '../../src/features/approvals/membershipDecisions.js';
import { requestMembership } from '../../src/features/memberships/service.js';
import { createSkater } from '../../src/features/skaterManagement/service.js';
import type { Discipline, Skater } from '../../src/features/skaters/schemas.js';
import type { SeededAssociation, SeededClub } from './association.js';
import { getRequiredValue, type SeedContext, seedUser } from './context.js';
import { TEST_LOGINS } from './testLogins.js';

export type SeededSkater = { id: string; owner: SessionUser; club: SeededClub; isMember: boolean };

type SkaterSample = {
  fullName: string;
  age: number;
  gender: Skater['gender'];
  clubName: string;
  isMember: boolean;
  disciplines?: Discipline[];
};

const HOME_CLUB_NAME = 'Mysuru Wheelers';
const OTHER_CLUB_NAMES = ['Udupi Rollers', 'Belagavi Blades', 'Dharwad Gliders', 'Garden City Rollers'];
const PARENT_FIRST_NAMES = ['Asha', 'Prakash', 'Shabana', 'Vinay', 'Roopa', 'Anil'];
// Girls and boys alternate.
const CHILD_NAMES = [
  'Fathima Khan',
  'Dhruv Shetty',
  'Nisha Patil',
  'Kiran Gowda',
  'Bhavana Hegde',
  'Rohan D’Souza',
  'Charvi Naik',
  'Tejas Murthy',
  'Diya Kulkarni',
  'Yusuf Sheikh',
  'Esha Murthy',
  'Nikhil Bhat',
  'ಸಿಂಚನಾ ಭಟ್',
  'Aditya Kamath',
  'Sanvi Reddy',
  'Varun Prabhu',
  'Ira Menon',
  'Manu Poojary',
  'Tanvi Joshi',
  'Samarth Desai',
  'Aisha Mulla',
  'Pranav Acharya',
  'Riya Fernandes',
  'Gagan Raj',
  'Khushi Jain',
  'Om Angadi',
  'Navya Pai',
  'Chirag Rai',
];
const HOME_CLUB_CHILD_COUNT = 16;
const PENDING_CHILD_INDEXES = [14, 15];

/** Returns the skaters by full name. */
export async function seedFamilies(
  context: SeedContext,
  association: SeededAssociation,
): Promise<Map<string, SeededSkater>> {
  const skatersByName = new Map<string, SeededSkater>();
  const addSkater = async (owner: SessionUser, sample: SkaterSample): Promise<void> => {
    skatersByName.set(sample.fullName, await seedSkater(context, association, owner, sample));
  };

  context.setDaysAgo(120);
  const parent = await seedUser(context, TEST_LOGINS.parent, [{ role: 'parent' }]);
  await addSkater(parent, {
    fullName: 'Ananya Rao',
    age: 12,
    gender: 'female',
    clubName: HOME_CLUB_NAME,
    isMember: true,
    disciplines: ['speed', 'artistic'],
  });
  await addSkater(parent, {
    fullName: 'Arjun Rao',
    age: 9,
    gender: 'male',
    clubName: HOME_CLUB_NAME,
    isMember: true,
  });
  await addSkater(parent, {
    fullName: 'Meera Rao',
    age: 6,
    gender: 'female',
    clubName: HOME_CLUB_NAME,
    isMember: false,
  });

  const adult = await seedUser(context, TEST_LOGINS.skater, [{ role: 'skater' }]);
  await addSkater(adult, {
    fullName: TEST_LOGINS.skater.name,
    age: 24,
    gender: 'male',
    clubName: 'Garden City Rollers',
    isMember: true,
    disciplines: ['inline_hockey', 'speed'],
  });

  for (const [index, fullName] of CHILD_NAMES.entries()) {
    const name = `${PARENT_FIRST_NAMES[index % PARENT_FIRST_NAMES.length]} ${fullName.split(' ').at(-1)}`;
    const owner = await seedUser(context, { name, contact: `+9190000002${String(index).padStart(2, '0')}` }, [
      { role: 'parent' },
    ]);
    await addSkater(owner, {
      fullName,
      age: 7 + ((index * 3) % 10),
      gender: index % 2 === 0 ? 'female' : 'male',
      clubName:
        (index >= HOME_CLUB_CHILD_COUNT && OTHER_CLUB_NAMES[index % OTHER_CLUB_NAMES.length]) ||
        HOME_CLUB_NAME,
      isMember: !PENDING_CHILD_INDEXES.includes(index),
    });
  }
  return skatersByName;
}

async function seedSkater(
  context: SeedContext,
  association: SeededAssociation,
  owner: SessionUser,
  sample: SkaterSample,
): Promise<SeededSkater> {
  const { fullName, age, gender, clubName, isMember, disciplines = ['speed'] } = sample;
  const club = getRequiredValue(association.clubsByName, clubName);
  const birthYear = Number(context.getDateInDays(0).slice(0, 4)) - age - 1;
  const dob = `${birthYear}-0${1 + (fullName.length % 9)}-${10 + (age % 18)}`;

  context.setDaysAgo(isMember ? 110 : 1);
  const { id } = await createSkater(context, owner, {
    id: randomUUID(),
    fullName,
    dob,
    gender,
    disciplines,
    districtId: club.districtId,
    hasGuardianConsent: age < 18,
  });
  const request = await requestMembership(context, owner, {
    id: randomUUID(),
    skaterId: id,
    clubId: club.id,
  });
  if (isMember) await decideMembershipRequest(context, club.approver, request.id, { decision: 'approve' });
  return { id, owner, club, isMember };
}
