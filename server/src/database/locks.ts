/**
 * Every transaction takes its locks in this order, and several of one type in ID order:
 *
 *   1. named lock  2. user  3. club  4. skater  5. event  6. entry  7. transfer  8. payment
 *   9. refund  10. chest number sequence  11. rate limit
 *
 * A transfer is guarded by the locks of all its entries, which are taken in one call.
 * An entry's skater and owner change only under the exclusive lock of its event.
 * Row locks are FOR NO KEY UPDATE, which does not block the foreign key checks of other transactions.
 */
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { executeStatement, prepareStatement } from './query.js';

/** Serializes the transactions that pass the same `name`, for rules that no single row can guard. */
export async function lockName(client: PoolClient, name: string): Promise<void> {
  await executeStatement(client, sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/**
 * Keeps the events unchanged while their entries are written. Event locks are advisory because those queue
 * fairly: with FOR SHARE on the row, a stream of new entries starves an edit.
 */
export async function lockEventsShared(client: PoolClient, eventIds: string[]): Promise<void> {
  await executeStatement(
    client,
    prepareStatement(sql`
      SELECT pg_advisory_xact_lock_shared(uuid_hash_extended(event_id, 0))
      FROM (SELECT DISTINCT unnest(${eventIds}::uuid[]) AS event_id ORDER BY event_id) AS event_ids`),
  );
}

/** Excludes every other write to the event and to its entries. */
export async function lockEventExclusive(client: PoolClient, eventId: string): Promise<void> {
  await executeStatement(client, sql`SELECT pg_advisory_xact_lock(uuid_hash_extended(${eventId}::uuid, 0))`);
}
