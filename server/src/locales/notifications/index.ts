import { associationNotifications } from './association.js';
import { entryNotifications } from './entries.js';
import { eventNotifications } from './events.js';
import { membershipNotifications } from './memberships.js';

/** Every notification type. `{skaterName}` is filled from the row's skater, the rest from its parameters. */
export const NOTIFICATION_CATALOG = {
  ...associationNotifications,
  ...entryNotifications,
  ...eventNotifications,
  ...membershipNotifications,
};

export type NotificationType = keyof typeof NOTIFICATION_CATALOG;
