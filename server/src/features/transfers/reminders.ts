import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { claimTransferReminders } from './reminderQueries.js';

/** Notifies the organizers of each event with reported transfers, at most once a calendar day. */
export function remindOrganizers({ pool, clock }: Dependencies): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    const reminders = await claimTransferReminders(client, getAssociationDate(now));
    await insertNotifications(
      client,
      reminders.map(({ userId, eventId, eventTitle, transferCount }) => ({
        recipient: { userId },
        type: 'transfer_queue_reminder',
        targetId: eventId,
        parameters: { eventTitle, transferCount },
      })),
      now,
    );
  });
}
