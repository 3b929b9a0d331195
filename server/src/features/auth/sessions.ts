import { createHash, randomBytes } from 'node:crypto';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { isDatabaseUnavailable } from '../../database/connectionErrors.js';
import type { Queryable } from '../../database/query.js';
import type { Language } from '../../locales/language.js';
import { insertSession, listSessions, updateLastUse } from './sessionQueries.js';

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(
  database: Queryable,
  userId: string,
  language: Language,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, { userId, tokenHash: hashToken(token), language }, now);
  return token;
}

/** Returns the user of each token's session, or `undefined` where it is unknown or expired. Records the use. */
export async function resumeSessions(
  database: Queryable,
  tokens: readonly string[],
  now: Date,
): Promise<(SessionUser | undefined)[]> {
  const tokenHashes = tokens.map(hashToken);
  const sessions = await listSessions(database, tokenHashes, now);
  const sessionIds = sessions.filter(({ isUseRecorded }) => !isUseRecorded).map(({ user }) => user.sessionId);
  if (sessionIds.length > 0) {
    // A read-only or full database still serves reads. The next request records the use.
    await updateLastUse(database, sessionIds, now).catch((error: unknown) => {
      if (!isDatabaseUnavailable(error)) throw error;
    });
  }
  return tokenHashes.map(
    (tokenHash) => sessions.find((session) => session.tokenHash.equals(tokenHash))?.user,
  );
}
