import { z } from 'zod';

import type { Localized } from '../language.js';

/** The groups of notifications whose pushes a user can turn off. */
export const notificationTopicSchema = z
  .enum(['skaters', 'events', 'circulars', 'approvals'])
  .meta({ id: 'NotificationTopic' });

/** The screen that a notification opens; `targetId` identifies its record. `club_*` targets hold a club ID. */
export const notificationTargetTypeSchema = z
  .enum([
    'entry',
    'skater',
    'event',
    'event_payments',
    'circular',
    'club',
    'club_memberships',
    'club_entries',
    'club_application',
    'user',
    'account',
  ])
  .meta({ id: 'NotificationTargetType' });

export type NotificationDefinition = Localized<{ title: string; body: string }> & {
  topic: z.infer<typeof notificationTopicSchema>;
  targetType: z.infer<typeof notificationTargetTypeSchema>;
};
