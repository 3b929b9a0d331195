/** The actors, records and row format of the permission table. */
import {
  createClub,
  createClubAdmin,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createMembershipFixture,
  createStateAdmin,
  createUser,
  submitEntry,
} from '../support/factories/index.js';

export const ACTORS = [
  'anonymous',
  'owner',
  'otherParent',
  'clubAdmin',
  'otherClubAdmin',
  'official',
  'otherOfficial',
  'stateAdmin',
] as const;

type Actor = (typeof ACTORS)[number];

export const EVERYONE: Actor[] = [...ACTORS];
export const SIGNED_IN_USERS: Actor[] = ACTORS.filter((actor) => actor !== 'anonymous');
export const OWNER: Actor[] = ['owner'];
export const STATE_ADMIN: Actor[] = ['stateAdmin'];
export const CLUB_SCOPE: Actor[] = ['clubAdmin', 'stateAdmin'];
export const DISTRICT_SCOPE: Actor[] = ['official', 'stateAdmin'];
export const CLUB_OR_DISTRICT_SCOPE: Actor[] = ['clubAdmin', 'official', 'stateAdmin'];
export const OWNER_AND_STAFF_IN_SCOPE: Actor[] = ['owner', ...CLUB_OR_DISTRICT_SCOPE];

export const REASON_BODY = { reason: 'A sufficient reason' };

export type PermissionRequest = {
  /** Replaces the fixture's path parameters. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object | Buffer;
  /** For an operation that answers 200 out of scope too: text that only an allowed actor's response holds. */
  expectedText?: string;
};

type PermissionRow = {
  allowedActors: Actor[];
  /** Returns a request that succeeds for every allowed actor. */
  buildRequest?: (fixture: PermissionFixture) => PermissionRequest | Promise<PermissionRequest>;
  /** Replaces 403 as the status of a refusal. */
  deniedStatus?: number;
};

/** Keyed by operationId. */
export type PermissionTable = Record<string, PermissionRow>;

export type PermissionFixture = Awaited<ReturnType<typeof createPermissionFixture>>;

/**
 * The owner's skater is a member of the club, and the event belongs to the club's district. The other club is in
 * that district too, so that only the club scope separates the two club admins.
 */
export async function createPermissionFixture() {
  const { district, club, clubAdmin, owner, skater } = await createMembershipFixture({
    idNumber: '1234 5678 9012',
  });
  const event = await createEvent({ districtId: district.id });
  const users = {
    owner,
    otherParent: await createUser(),
    clubAdmin,
    otherClubAdmin: await createClubAdmin(await createClub({ districtId: district.id })),
    official: await createDistrictOfficial(district),
    otherOfficial: await createDistrictOfficial(await createDistrict()),
    stateAdmin: await createStateAdmin(),
  };
  const params = {
    districtId: district.id,
    clubId: club.id,
    eventId: event.id,
    skaterId: skater.id,
    userId: owner.id,
  };
  return { ...users, district, club, skater, event, params };
}

export function createPendingEntry({ owner, event, skater }: PermissionFixture) {
  return submitEntry(owner, event, skater);
}

export async function createUnpaidEntry({ owner, district, skater }: PermissionFixture) {
  return submitEntry(owner, await createEvent({ districtId: district.id, feeInr: 75_000 }), skater);
}
