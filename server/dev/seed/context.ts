import { addDays, addMinutes, subDays } from 'date-fns';

import type { SessionUser } from '../../src/authorization/sessionUser.js';
import { deleteSession } from '../../src/features/auth/sessionQueries.js';
import { createSession, resumeSessions } from '../../src/features/auth/sessions.js';
import { findOrInsertUser, updateUser } from '../../src/features/users/queries.js';
import { insertRoleGrant, type ScopedRole } from '../../src/features/users/roleQueries.js';
import { getAssociationDate } from '../../src/time/calendar.js';
import type { FakeDependencies } from '../fakeDependencies.js';

const MINUTES_PER_CLOCK_READ = 1;

/** The server's dependencies with a clock that the seed moves, so that the services write a past season. */
export type SeedContext = FakeDependencies & {
  /** Sets the clock to `dayCount` days before the real time. */
  setDaysAgo: (dayCount: number) => void;
  /** Returns the `YYYY-MM-DD` date `dayCount` days after the real date. */
  getDateInDays: (dayCount: number) => string;
};

export function createSeedContext(dependencies: FakeDependencies): SeedContext {
  const realTime = dependencies.clock.getCurrentTime();
  let seedTime = realTime;
  return {
    ...dependencies,
    // Each read advances the clock, up to the real time, so that records get distinct timestamps.
    clock: {
      getCurrentTime: () => {
        if (seedTime < realTime) seedTime = addMinutes(seedTime, MINUTES_PER_CLOCK_READ);
        return seedTime;
      },
    },
    setDaysAgo: (dayCount) => {
      seedTime = subDays(realTime, dayCount);
    },
    getDateInDays: (dayCount) => getAssociationDate(addDays(realTime, dayCount)),
  };
}

export async function seedUser(
  { pool, clock }: SeedContext,
  { name, contact }: { name: string; contact: string },
  roles: ScopedRole[],
): Promise<SessionUser> {
  const now = clock.getCurrentTime();
  const userId = await findOrInsertUser(pool, { contact, language: 'en', createdAt: now });
  await updateUser(pool, userId, { name });
  for (const role of roles) await insertRoleGrant(pool, userId, role);

  const [user] = await resumeSessions(pool, [await createSession(pool, userId, 'en', now)], now);
  if (!user) throw new Error(`Seed session was not found: userId=${userId}`);
  await deleteSession(pool, user.sessionId);
  return user;
}

export function getRequiredValue<Value>(values: Map<string, Value>, key: string): Value {
  const value = values.get(key);
  if (!value) throw new Error(`Seed record is missing: key=${key}`);
  return value;
}
