import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  notificationListQuerySchema,
  notificationSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './schemas.js';

export const notificationOperations: Operation[] = [
  {
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    summary: 'List the user’s inbox, newest first, in the language of Accept-Language or else of the account',
    query: notificationListQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  {
    operationId: 'getUnreadCount',
    method: 'get',
    path: '/notifications/unread-count',
    summary: 'Count the user’s unread notifications',
    response: unreadCountSchema,
  },
  {
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark all of the user’s notifications as read',
  },
  {
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/{notificationId}/read',
    summary: 'Mark one notification as read',
  },
  {
    operationId: 'openNotificationStream',
    method: 'get',
    path: '/notifications/stream',
    summary:
      'Receive server-sent events until the session ends: ready, heartbeat, change (refetch), and notification (a Notification)',
    response: 'text/event-stream',
  },
  {
    operationId: 'registerPushToken',
    method: 'put',
    path: '/me/push-token',
    summary: 'Set the session’s push token, and remove that token from any other session',
    body: pushTokenSchema,
  },
];
