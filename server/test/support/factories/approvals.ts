import { createClub, createDistrict } from './association.js';
import { submitEntry } from './entries.js';
import { createSkater, type SkaterOptions } from './skaters.js';
import { createClubAdmin, createUser } from './users.js';

type ClubReference = { id: string; districtId: string };

/** An approved club and its admin. */
export async function createClubFixture(options: { name?: string } = {}) {
  const district = await createDistrict();
  const club = await createClub({ ...options, districtId: district.id });
  return { district, club, clubAdmin: await createClubAdmin(club) };
}

/** An approved member of the club, with an owner of their own. */
export async function createMember(club: ClubReference, options: SkaterOptions = {}) {
  const owner = await createUser();
  return {
    ...(await createSkater(owner, { districtId: club.districtId, clubId: club.id, ...options })),
    owner,
  };
}

export function createPendingMember(club: ClubReference, options: SkaterOptions = {}) {
  return createMember(club, { ...options, membershipStatus: 'pending' });
}

/** A new member's entry in the event. */
export async function createMemberEntry(
  club: ClubReference,
  event: { id: string },
  options: SkaterOptions = {},
) {
  const member = await createMember(club, options);
  return { ...(await submitEntry(member.owner, event, member)), owner: member.owner };
}

export async function createMemberEntries(club: ClubReference, event: { id: string }, entryCount: number) {
  return Promise.all(Array.from({ length: entryCount }, () => createMemberEntry(club, event)));
}
