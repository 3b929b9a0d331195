import type { NotificationDefinition } from './definition.js';

export const circularNotifications = {} satisfies Record<string, NotificationDefinition>;
