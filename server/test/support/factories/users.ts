import { createSession, resumeSessions } from '../../../src/features/auth/sessions.js';
import { findOrInsertUser, updateUser } from '../../../src/features/users/queries.js';
import { insertRoleGrant, type ScopedRole } from '../../../src/features/users/roleQueries.js';
import type { Language } from '../../../src/locales/language.js';
import { clock, pool } from '../context.js';

export type TestUser = { id: string; name: string; contact: string; token: string };

let userCount = 0;

/** Returns a signed-in parent, unless `roles` says otherwise. */
export async function createUser(
  options: { name?: string; contact?: string; language?: Language; roles?: ScopedRole[] } = {},
): Promise<TestUser> {
  userCount += 1;
  const {
    name = `User ${userCount}`,
    contact = `+91${8_100_000_000 + userCount}`,
    language = 'en',
    roles = [{ role: 'parent' }],
  } = options;
  const id = await findOrInsertUser(pool, { contact, language, createdAt: clock.getCurrentTime() });
  await updateUser(pool, id, { name, language });
  for (const role of roles) await insertRoleGrant(pool, id, role);
  return { id, name, contact, token: await createSession(pool, id, language, clock.getCurrentTime()) };
}

export function createStateAdmin() {
  return createUser({ roles: [{ role: 'state_admin' }] });
}

export function createDistrictOfficial(district: { id: string }) {
  return createUser({ roles: [{ role: 'district_official', districtId: district.id }] });
}

export function createClubAdmin(club: { id: string }) {
  return createUser({ roles: [{ role: 'club_admin', clubId: club.id }] });
}

/** Returns the value of `req.user`, for calling a service directly. */
export async function getSessionUser(user: { token: string }) {
  const [sessionUser] = await resumeSessions(pool, [user.token], clock.getCurrentTime());
  return sessionUser!;
}
