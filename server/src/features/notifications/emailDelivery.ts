import type { Dependencies } from '../../dependencies.js';
import { APPOINTMENT_EMAIL_BODY, NOTIFICATION_EMAIL_BODY } from '../../locales/labels.js';
import { renderTemplate } from '../../locales/language.js';
import { NOTIFICATION_CATALOG } from '../../locales/notifications/index.js';
import {
  claimOutboxRows,
  deleteOutboxRows,
  getPushTokensByUserId,
  type OutboxRow,
  updateRowsAsEmail,
} from './pushQueries.js';
import { listNotificationsByKey } from './queries.js';
import { isMuted, renderNotification } from './rendering.js';

// The number of concurrent SMTP connections. A run sends one batch, which bounds the time for which a shutdown waits.
const BATCH_SIZE = 5;
const MIN_PERMANENT_REPLY_CODE = 550;

type SmtpError = { code?: string; command?: string; responseCode?: number };

/** Status changes, payment results, the changes of an entered event, and appointments. */
const EMAIL_TYPES = Object.entries(NOTIFICATION_CATALOG)
  .filter(
    ([type, { topic }]) =>
      topic === 'skaters' || ['event_changed', 'event_cancelled', 'role_granted'].includes(type),
  )
  .map(([type]) => type);

/** Moves the rows of the users whom no push reaches to the e-mail queue, and returns the other rows. */
export async function queueEmails(
  { pool, clock, pushSender }: Dependencies,
  outboxRows: OutboxRow[],
): Promise<OutboxRow[]> {
  const now = clock.getCurrentTime();
  const userIds = outboxRows.map((row) => row.userId);
  const tokensByUserId = pushSender && (await getPushTokensByUserId(pool, userIds, now));
  const unreachableRows = outboxRows.filter((row) => !tokensByUserId?.has(row.userId));
  if (unreachableRows.length === 0) return outboxRows;

  const emailKeys = await updateRowsAsEmail(pool, unreachableRows, EMAIL_TYPES, now);
  return outboxRows.filter(
    (row) => !emailKeys.some(({ id, userId }) => id === row.id && userId === row.userId),
  );
}

/** A job of its own, so that a slow mail server delays no push. */
export async function deliverEmails(dependencies: Dependencies): Promise<void> {
  const { pool, clock } = dependencies;
  const outboxRows = await claimOutboxRows(
    pool,
    { queue: 'email', batchSize: BATCH_SIZE },
    clock.getCurrentTime(),
  );
  await Promise.all(outboxRows.map((row) => deliverEmail(dependencies, row)));
}

/** The row stays for another attempt unless the message was sent, is muted, or its recipient was refused for good. */
async function deliverEmail(
  { pool, logger, settings, mailSender }: Dependencies,
  outboxRow: OutboxRow,
): Promise<void> {
  const [notification] = await listNotificationsByKey(pool, [outboxRow]);
  // No toggle hides a recovery, since its user may not have asked for it.
  if (notification?.userEmail && (!isMuted(notification) || notification.type === 'account_recovered')) {
    const { title, body } = renderNotification(notification);
    const { associationName, supportContact } = settings;
    const template = notification.type === 'role_granted' ? APPOINTMENT_EMAIL_BODY : NOTIFICATION_EMAIL_BODY;
    const text = renderTemplate(template[notification.userLanguage], {
      body,
      email: notification.userEmail,
      associationName,
      supportContact,
    });
    try {
      await mailSender.send({ to: notification.userEmail, subject: title, text });
    } catch (error) {
      // An SMTP error's message can quote the recipient, so only its codes are logged.
      const { code: errorCode, command, responseCode = 0 } = error as SmtpError;
      logger.warn({ errorCode, responseCode }, 'E-mail failed');
      if (command !== 'RCPT TO' || responseCode < MIN_PERMANENT_REPLY_CODE) return;
    }
  }
  await deleteOutboxRows(pool, [outboxRow]);
}
