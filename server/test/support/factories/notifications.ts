import { runInTransaction } from '../../../src/database/transaction.js';
import { insertNotifications, type NotificationDraft } from '../../../src/features/notifications/outbox.js';
import { registerPushToken } from '../../../src/features/notifications/service.js';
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
