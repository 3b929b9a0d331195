import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockName } from '../../database/locks.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { mapPage } from '../../http/pagination.js';
import type { PushToken } from '../../integrations/pushSender.js';
import type { Language } from '../../locales/language.js';
import { clearPushTokens, updatePushToken } from './pushQueries.js';
import {
  countUnreadNotifications,
  listNotifications,
  updateNotificationsAsRead,
  updateNotificationAsRead,
} from './queries.js';
import { renderNotification } from './rendering.js';
import type { InboxPage, NotificationListQuery, UnreadCount } from './schemas.js';

/** Without `language`, the text is in the account's language. */
export async function readNotifications(
  { pool }: Dependencies,
  user: SessionUser,
  query: NotificationListQuery,
  language?: Language,
): Promise<InboxPage> {
  const [page, unreadCount] = await Promise.all([
    listNotifications(pool, user.id, query),
    countUnreadNotifications(pool, user.id),
  ]);
  return { ...mapPage(page, (row) => renderNotification(row, language)), unreadCount };
}

export async function readUnreadCount({ pool }: Dependencies, user: SessionUser): Promise<UnreadCount> {
  return { unreadCount: await countUnreadNotifications(pool, user.id) };
}

export function markNotificationRead(
  { pool }: Dependencies,
  user: SessionUser,
  notificationId: string,
): Promise<void> {
  return updateNotificationAsRead(pool, { id: notificationId, userId: user.id });
}

export function markAllNotificationsRead({ pool }: Dependencies, user: SessionUser): Promise<void> {
  return updateNotificationsAsRead(pool, user.id);
}

/** A phone that signed out offline leaves its token on the old session, so the last registration wins. */
export function registerPushToken(
  { pool }: Dependencies,
  user: SessionUser,
  pushToken: PushToken,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await lockName(client, `push_token:${pushToken.token}`);
    await clearPushTokens(client, [pushToken.token]);
    await updatePushToken(client, user.sessionId, pushToken);
  });
}
