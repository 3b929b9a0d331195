import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement } from '../../database/query.js';

/** Covers every PostgreSQL sequence, among them the registration and receipt numbers. */
export async function advanceSequences(client: PoolClient, skipCount: number): Promise<void> {
  await executeStatement(
    client,
    sql`
      SELECT setval(quote_ident(sequencename), coalesce(last_value, 0) + ${skipCount})
      FROM pg_sequences WHERE schemaname = current_schema`,
  );
}

/** Skips a number for each entry of `events.id` that has none and `skipCount` more, then rounds up to x001. */
function buildNextChestNumber(firstFreeNumber: Sql, skipCount: number): Sql {
  const unnumberedCount = sql`(SELECT count(*) FROM entries WHERE event_id = events.id AND chest_number IS NULL)`;
  return sql`ceil((${firstFreeNumber} - 1 + ${unnumberedCount} + ${skipCount}) / 1000.0) * 1000 + 1`;
}

/** Covers the events that have chest numbers. */
export async function advanceChestNumberSequences(client: PoolClient, skipCount: number): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE chest_number_sequences SET next_number = ${buildNextChestNumber(sql`next_number`, skipCount)}
      FROM events WHERE events.id = chest_number_sequences.event_id`,
  );
}

/** Covers the events that have no chest numbers and can still get them. */
export async function raiseChestNumberMinimums(client: PoolClient, skipCount: number): Promise<void> {
  await executeStatement(
    client,
    sql`
      INSERT INTO chest_number_minimums (event_id, min_number)
      SELECT events.id, ${buildNextChestNumber(sql`coalesce(min_number, 1)`, skipCount)}
      FROM events LEFT JOIN chest_number_minimums ON chest_number_minimums.event_id = events.id
      WHERE events.status <> 'cancelled' AND events.id NOT IN (SELECT event_id FROM chest_number_sequences)
      ON CONFLICT (event_id) DO UPDATE SET min_number = excluded.min_number`,
  );
}
