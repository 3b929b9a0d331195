import { subHours } from 'date-fns';
import sql from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import {
  buildArrayParameter,
  executeStatement,
  prepareStatement,
  type Queryable,
  queryExists,
  queryRows,
} from '../../database/query.js';
import type { Language } from '../../locales/language.js';

const MAX_IDLE_HOURS = 90 * 24;

// last_used_at is written at most this often, so that a read request stays a read.
const LAST_USE_RESOLUTION_HOURS = 1;

type SessionRow = { tokenHash: Buffer; user: SessionUser; isUseRecorded: boolean };

/** A session last used at or before the returned time has expired. */
export function getSessionExpiryThreshold(now: Date): Date {
  return subHours(now, MAX_IDLE_HOURS);
}

export async function insertSession(
  database: Queryable,
  { userId, tokenHash, language }: { userId: string; tokenHash: Buffer; language: Language },
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO sessions (user_id, token_hash, language, last_used_at)
      VALUES (${userId}, ${tokenHash}, ${language}, ${now})`,
  );
}

export function listSessions(database: Queryable, tokenHashes: Buffer[], now: Date): Promise<SessionRow[]> {
  return queryRows<SessionRow>(
    database,
    prepareStatement(sql`
      SELECT token_hash AS "tokenHash", to_json(session_users) AS user,
        last_used_at > ${subHours(now, LAST_USE_RESOLUTION_HOURS)} AS "isUseRecorded"
      FROM sessions, LATERAL (
        SELECT sessions.user_id AS id, sessions.id AS "sessionId",
          count(*) FILTER (WHERE role = 'state_admin') > 0 AS "isStateAdmin",
          coalesce(array_agg(clubs.id) FILTER (WHERE clubs.status = 'approved'), '{}') AS "adminClubIds",
          coalesce(array_agg(role_grants.district_id) FILTER (WHERE role = 'district_official'), '{}')
            AS "officialDistrictIds"
        FROM role_grants LEFT JOIN clubs ON clubs.id = role_grants.club_id
        WHERE role_grants.user_id = sessions.user_id
      ) AS session_users
      WHERE token_hash = ANY(${buildArrayParameter(tokenHashes, 'bytea')})
        AND last_used_at > ${getSessionExpiryThreshold(now)}`),
  );
}

/** Skips a session that another transaction is updating or deleting, so that no request waits for it. */
export async function updateLastUse(database: Queryable, sessionIds: string[], now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE sessions SET last_used_at = ${now}
      WHERE id IN (SELECT id FROM sessions WHERE id = ANY(${sessionIds}) FOR NO KEY UPDATE SKIP LOCKED)`,
  );
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function deleteOtherSessions(database: Queryable, user: SessionUser): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM sessions WHERE user_id = ${user.id} AND id <> ${user.sessionId}`,
  );
}

export function hasSession(database: Queryable, sessionId: string): Promise<boolean> {
  return queryExists(database, sql`SELECT FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM sessions WHERE last_used_at <= ${getSessionExpiryThreshold(now)}`,
  );
}
