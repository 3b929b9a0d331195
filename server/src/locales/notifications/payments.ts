import type { NotificationDefinition } from './definition.js';

export const paymentNotifications = {} satisfies Record<string, NotificationDefinition>;
