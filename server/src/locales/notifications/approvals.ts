import type { NotificationDefinition } from './definition.js';

export const approvalNotifications = {} satisfies Record<string, NotificationDefinition>;
