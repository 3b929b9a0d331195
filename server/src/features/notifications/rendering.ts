import type { PushPayload } from '../../integrations/pushSender.js';
import { NEUTRAL_PUSH_TEXT, REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import { type Language, listPlaceholderNames, renderTemplate } from '../../locales/language.js';
import { NOTIFICATION_CATALOG } from '../../locales/notifications/index.js';
import type { NotificationRow } from './queries.js';
import type { Notification } from './schemas.js';

/** The only parameters that a push may hold: a phone can show one on its lock screen, and after an offline sign-out. */
const PUBLIC_PARAMETER_NAMES = [
  'eventTitle',
  'venue',
  'circularTitle',
  'clubName',
  'requestCount',
  'transferCount',
];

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

/** A title or body with any other than a public parameter is replaced by a neutral text. */
export function renderPush(row: NotificationRow, language: Language): PushPayload {
  const { id, type, targetType, targetId, parameters } = row;
  const templates = NOTIFICATION_CATALOG[type][language];
  const neutralTemplates = NEUTRAL_PUSH_TEXT[language];
  const neutralBody = parameters.eventTitle ? neutralTemplates.eventBody : neutralTemplates.body;
  const title = renderTemplate(
    isPublicTemplate(templates.title) ? templates.title : neutralTemplates.title,
    parameters,
  );
  const body = renderTemplate(isPublicTemplate(templates.body) ? templates.body : neutralBody, parameters);
  return { id, type, title, body, targetType, targetId };
}

function isPublicTemplate(template: string): boolean {
  return listPlaceholderNames(template).every((name) => PUBLIC_PARAMETER_NAMES.includes(name));
}

/** A muted notification stays in the inbox, but causes no push and no banner. */
export function isMuted({ type, mutedTopics }: NotificationRow): boolean {
  return mutedTopics.includes(NOTIFICATION_CATALOG[type].topic);
}
