import type { PoolClient } from 'pg';

import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteBroadcast, insertBroadcastNotifications, lockOldestBroadcast } from './queries.js';

export async function expandBroadcasts({ pool, clock }: Dependencies): Promise<void> {
  let hasExpanded = true;
  while (hasExpanded) {
    hasExpanded = await runInTransaction(pool, (client) =>
      expandOldestBroadcast(client, clock.getCurrentTime()),
    );
  }
}

/** Returns false when no broadcast is queued. */
async function expandOldestBroadcast(client: PoolClient, createdAt: Date): Promise<boolean> {
  const broadcast = await lockOldestBroadcast(client);
  if (!broadcast) return false;

  await insertBroadcastNotifications(client, broadcast, createdAt);
  await deleteBroadcast(client, broadcast.id);
  return true;
}
