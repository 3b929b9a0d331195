import { runInTransaction } from '../../../src/database/transaction.js';
import {
  insertNotifications,
  type NotificationDraft,
} from '../../../src/features/notifications/outboxQueries.js';
import { registerPushToken } from '../../../src/features/notifications/service.js';
import type { Language } from '../../../src/locales/language.js';
import { clock, dependencies, pool } from '../context.js';
import { getSessionUser } from './users.js';

/** Notifies `user` of a new role, unless `options` says otherwise. */
export function createNotification(user: { id: string }, options: Partial<NotificationDraft> = {}) {
  const draft: NotificationDraft = {
    recipient: { userId: user.id },
    type: 'role_granted',
    targetId: user.id,
    parameters: {},
    ...options,
  };
  return runInTransaction(pool, (client) => insertNotifications(client, [draft], clock.getCurrentTime()));
}

/** Registers a push token for the user's session, and returns it. */
export async function createPushToken(user: { token: string }) {
  const sessionUser = await getSessionUser(user);
  const token = `device-${sessionUser.sessionId}`;
  await registerPushToken(dependencies, sessionUser, { token, platform: 'android' });
  return token;
}

/** Returns the payloads that the push gateway has accepted for `pushToken`. */
export function listSentPushes(pushToken: string) {
  return dependencies.pushSender.sentPushes
    .filter((push) => push.token === pushToken)
    .map((push) => push.payload);
}

/** Creates `userCount` users with one push token each, and returns the tokens. */
export async function createUsersWithPushTokens(
  userCount: number,
  language: Language = 'en',
): Promise<string[]> {
  const { rows } = await pool.query(
    `WITH new_users AS (
      INSERT INTO users (email, language, created_at)
      SELECT gen_random_uuid() || '@example.org', $2, $3 FROM generate_series(1, $1) RETURNING id
    )
    INSERT INTO sessions (user_id, token_hash, push_token, push_platform, language, last_used_at)
    SELECT id, uuid_send(id), 'device-' || id, 'android', $2, $3 FROM new_users RETURNING push_token`,
    [userCount, language, clock.getCurrentTime()],
  );
  return rows.map((row) => row.push_token);
}

/** Returns the push token of the user's session, or `null`. */
export async function getPushToken(user: { token: string }) {
  const { sessionId } = await getSessionUser(user);
  const { rows } = await pool.query('SELECT push_token FROM sessions WHERE id = $1', [sessionId]);
  return rows[0].push_token;
}
