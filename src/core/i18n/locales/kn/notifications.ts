import type { notifications as englishNotifications } from '../en/notifications';
import type { Translations } from '../translations';

export const notifications: Translations<typeof englishNotifications> = {};
