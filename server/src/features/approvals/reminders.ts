import { subHours } from 'date-fns';

import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { claimApproverReminders } from './reminderQueries.js';

// Approvers are notified when a request arrives, so a newer request causes no reminder.
const MIN_WAITING_HOURS = 12;

/** Notifies the approvers of each club with waiting requests, at most once a calendar day. */
export function remindApprovers({ pool, clock }: Dependencies): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    const queues = await claimApproverReminders(
      client,
      getAssociationDate(now),
      subHours(now, MIN_WAITING_HOURS),
    );
    await insertNotifications(
      client,
      queues.map(({ clubId, clubName, membershipCount, entryCount }) => ({
        recipient: { approversOfClubId: clubId },
        type: entryCount > 0 ? 'entry_queue_reminder' : 'membership_queue_reminder',
        targetId: clubId,
        parameters: { clubName, requestCount: membershipCount + entryCount },
      })),
      now,
    );
  });
}
