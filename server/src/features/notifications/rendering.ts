import { REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import { type Language, renderTemplate } from '../../locales/language.js';
import { NOTIFICATION_CATALOG } from '../../locales/notifications/index.js';
import type { NotificationRow } from './queries.js';
import type { Notification } from './schemas.js';

export function renderNotification(
  row: NotificationRow,
  language: Language = row.userLanguage,
): Notification {
  const { id, type, targetType, targetId, read, createdAt } = row;
  const templates = NOTIFICATION_CATALOG[type][language];
  const parameters = { ...row.parameters, skaterName: row.skaterName ?? REMOVED_SKATER_LABEL[language] };
  const title = renderTemplate(templates.title, parameters);
  const body = renderTemplate(templates.body, parameters);
  return { id, type, title, body, targetType, targetId, read, createdAt };
}

/** A muted notification stays in the inbox, but causes no push and no banner. */
export function isMuted({ type, mutedTopics }: NotificationRow): boolean {
  return mutedTopics.includes(NOTIFICATION_CATALOG[type].topic);
}
