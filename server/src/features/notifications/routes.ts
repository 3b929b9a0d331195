import type { Request, Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import type { Language } from '../../locales/language.js';
import {
  type Notification,
  notificationListQuerySchema,
  notificationParamsSchema,
  pushTokenSchema,
  type UnreadCount,
} from './schemas.js';
import {
  markAllNotificationsRead,
  markNotificationRead,
  readNotifications,
  readUnreadCount,
  registerPushToken,
} from './service.js';
import { openStream } from './streams.js';

export function registerNotificationRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/notifications', async (req, res: Response<Page<Notification>>) => {
    const query = notificationListQuerySchema.parse(req.query);
    res.json(await readNotifications(dependencies, req.user, query, getExplicitLanguage(req)));
  });

  router.get('/notifications/unread-count', async (req, res: Response<UnreadCount>) => {
    res.json(await readUnreadCount(dependencies, req.user));
  });

  router.post('/notifications/read', async (req, res) => {
    await markAllNotificationsRead(dependencies, req.user);
    res.sendStatus(204);
  });

  router.post('/notifications/:notificationId/read', async (req, res) => {
    const { notificationId } = notificationParamsSchema.parse(req.params);
    await markNotificationRead(dependencies, req.user, notificationId);
    res.sendStatus(204);
  });

  router.get('/notifications/stream', openStream);

  router.put('/me/push-token', async (req, res) => {
    await registerPushToken(dependencies, req.user, pushTokenSchema.parse(req.body));
    res.sendStatus(204);
  });
}

/** Returns `undefined` when the request accepts any language. */
function getExplicitLanguage(req: Request): Language | undefined {
  return req.acceptsLanguages()[0] === '*' ? undefined : getRequestLanguage(req);
}
