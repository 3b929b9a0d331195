import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { notificationTargetTypeSchema } from '../../locales/notifications/definition.js';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const notificationSchema = z
  .object({
    id: idSchema.describe('The same for every recipient of the notification, and in its push payload'),
    type: z.string(),
    title: z.string(),
    body: z.string(),
    targetType: notificationTargetTypeSchema,
    targetId: idSchema,
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });

export const inboxPageSchema = unreadCountSchema
  .extend({ items: z.array(notificationSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'InboxPage' });

const changeSubjectSchema = z
  .enum(['all', 'inbox', 'entries', 'skaters', 'clubs', 'events', 'circulars'])
  .meta({ id: 'ChangeSubject' });

const changeSchema = z
  .object({
    subject: changeSubjectSchema,
    recordId: idSchema.nullable().describe('The edited record, or null for any records of the subject'),
  })
  .meta({ id: 'Change' });

export const changeEventSchema = z
  .object({
    changes: z.array(changeSchema),
    maxDelayMs: z.int().describe('Refetch after a random delay of up to this, which spreads the load'),
  })
  .meta({ id: 'ChangeEvent' });

export const notificationListQuerySchema = instantPageQuerySchema.omit({ search: true });
export const notificationParamsSchema = z.object({ notificationId: idSchema });

export const pushTokenSchema = z
  .object({
    token: z
      .string()
      .max(MAX_PUSH_TOKEN_LENGTH)
      .regex(/^[!-~]+$/)
      .describe('The device token from FCM or APNs'),
    platform: z.enum(['android', 'ios']),
  })
  .meta({ id: 'PushToken' });

export type Notification = z.infer<typeof notificationSchema>;
export type Change = z.infer<typeof changeSchema>;
export type ChangeEvent = z.infer<typeof changeEventSchema>;
export type InboxPage = z.infer<typeof inboxPageSchema>;
export type UnreadCount = z.infer<typeof unreadCountSchema>;
export type NotificationListQuery = z.infer<typeof notificationListQuerySchema>;
