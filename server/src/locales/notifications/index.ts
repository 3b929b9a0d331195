import { approvalNotifications } from './approvals.js';
import { associationNotifications } from './association.js';
import { circularNotifications } from './circulars.js';
import { claimNotifications } from './claims.js';
import { entryNotifications } from './entries.js';
import { eventNotifications } from './events.js';
import { membershipNotifications } from './memberships.js';
import { paymentNotifications } from './payments.js';
import { registerNotifications } from './register.js';
import { transferNotifications } from './transfers.js';

/** Every notification type. `{skaterName}` is filled from the row's skater, the rest from its parameters. */
export const NOTIFICATION_CATALOG = {
  ...approvalNotifications,
  ...associationNotifications,
  ...circularNotifications,
  ...claimNotifications,
  ...entryNotifications,
  ...eventNotifications,
  ...membershipNotifications,
  ...paymentNotifications,
  ...registerNotifications,
  ...transferNotifications,
};

export type NotificationType = keyof typeof NOTIFICATION_CATALOG;
