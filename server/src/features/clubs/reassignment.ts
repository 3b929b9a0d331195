import type { PoolClient } from 'pg';

import { insertNotifications, type NotificationDraft } from '../notifications/outboxQueries.js';
import { listUnstaffedQueues } from './queueQueries.js';

/** Tells the state admins of the requests that passed to them. Call it after `clubIds` lost an acting admin. */
export async function reportReassignedRequests(
  client: PoolClient,
  clubIds: string[],
  createdAt: Date,
): Promise<void> {
  const notifications = (await listUnstaffedQueues(client, clubIds))
    .filter(({ membershipCount, entryCount }) => membershipCount + entryCount > 0)
    .map(({ clubId, clubName, membershipCount, entryCount }): NotificationDraft => ({
      recipient: { approversOfClubId: clubId },
      type: entryCount > 0 ? 'entry_queue_reassigned' : 'membership_queue_reassigned',
      targetId: clubId,
      parameters: { clubName, requestCount: membershipCount + entryCount },
    }));
  await insertNotifications(client, notifications, createdAt);
}
