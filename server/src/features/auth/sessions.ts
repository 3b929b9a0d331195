import { createHash, randomBytes } from 'node:crypto';

import { differenceInHours, subHours } from 'date-fns';
import sql from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryOptionalRow,
} from '../../database/query.js';

const MAX_IDLE_HOURS = 90 * 24;
// last_used_at is written at most this often, so that a read request stays a read.
const LAST_USE_RESOLUTION_HOURS = 1;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** A session last used at or before the returned time has expired. */
export function getSessionExpiryThreshold(now: Date): Date {
  return subHours(now, MAX_IDLE_HOURS);
}

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executeStatement(
    database,
    sql`INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES (${userId}, ${hashToken(token)}, ${now})`,
  );
  return token;
}

/** Returns the user of an unexpired session, and records the use. */
export async function resumeSession(
  database: Queryable,
  token: string,
  now: Date,
): Promise<SessionUser | undefined> {
  const session = await queryOptionalRow<SessionUser & { lastUsedAt: string }>(
    database,
    prepareStatement(sql`
      SELECT sessions.user_id AS id, sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt", scopes.*
      FROM sessions, LATERAL (
        SELECT
          count(*) FILTER (WHERE role = 'state_admin') > 0 AS "isStateAdmin",
          coalesce(json_agg(clubs.id) FILTER (WHERE clubs.status = 'approved'), '[]') AS "adminClubIds",
          coalesce(json_agg(role_grants.district_id) FILTER (WHERE role = 'district_official'), '[]')
            AS "officialDistrictIds"
        FROM role_grants LEFT JOIN clubs ON clubs.id = role_grants.club_id
        WHERE role_grants.user_id = sessions.user_id
      ) AS scopes
      WHERE token_hash = ${hashToken(token)} AND last_used_at > ${getSessionExpiryThreshold(now)}`),
  );
  if (!session) return undefined;

  const { lastUsedAt, ...user } = session;
  if (differenceInHours(now, lastUsedAt) >= LAST_USE_RESOLUTION_HOURS) {
    await executeStatement(
      database,
      sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${user.sessionId}`,
    );
  }
  return user;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}
