import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import {
  executeStatement,
  type Queryable,
  queryExists,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.js';

export function hasChestNumberSequence(database: Queryable, eventId: string): Promise<boolean> {
  return queryExists(database, sql`SELECT FROM chest_number_sequences WHERE event_id = ${eventId}`);
}

/** Only an event that was restored from a backup has a minimum. */
export async function findMinChestNumber(database: Queryable, eventId: string): Promise<number | undefined> {
  const row = await queryOptionalRow<{ minNumber: number }>(
    database,
    sql`SELECT min_number AS "minNumber" FROM chest_number_minimums WHERE event_id = ${eventId}`,
  );
  return row?.minNumber;
}

/** The event must have a sequence. */
export function getChestNumberRange(
  database: Queryable,
  eventId: string,
): Promise<{ firstNumber: number; lastNumber: number }> {
  return queryRow(
    database,
    sql`
      SELECT min(chest_number) AS "firstNumber", max(chest_number) AS "lastNumber"
      FROM entries WHERE event_id = ${eventId}`,
  );
}

export async function insertChestNumberSequence(
  client: PoolClient,
  eventId: string,
  startNumber: number,
): Promise<void> {
  await executeStatement(
    client,
    sql`INSERT INTO chest_number_sequences (event_id, next_number) VALUES (${eventId}, ${startNumber})`,
  );
}

/**
 * Gives each confirmed entry without a chest number the next one of its event, by first category, club and name.
 * It skips the events that have no sequence, and returns the number of entries changed. The caller holds the
 * events' locks.
 */
export async function assignNextChestNumbers(client: PoolClient, eventIds: string[]): Promise<number> {
  // A statement of its own, so that the next one reads next_number after a concurrent transaction has committed.
  const sequences = await queryRows<{ eventId: string }>(
    client,
    sql`
      SELECT event_id AS "eventId" FROM chest_number_sequences WHERE event_id = ANY(${eventIds})
      ORDER BY event_id FOR NO KEY UPDATE`,
  );
  if (sequences.length === 0) return 0;

  return executeStatement(
    client,
    sql`
      WITH assignments AS (
        SELECT entries.id, entries.event_id, sequences.next_number - 1 + row_number() OVER (
          PARTITION BY entries.event_id
          ORDER BY first_category.sort_index, clubs.normalized_name, clubs.id, skaters.normalized_name, entries.id
        ) AS chest_number
        FROM entries
        JOIN chest_number_sequences AS sequences ON sequences.event_id = entries.event_id
        JOIN clubs ON clubs.id = entries.club_id
        JOIN skaters ON skaters.id = entries.skater_id
        CROSS JOIN LATERAL (
          SELECT min(sort_index) AS sort_index FROM event_categories
          WHERE event_id = entries.event_id AND code = ANY(entries.category_codes)
        ) AS first_category
        WHERE entries.event_id = ANY(${sequences.map((sequence) => sequence.eventId)})
          AND entries.status = 'confirmed' AND entries.chest_number IS NULL
      ), advanced_sequences AS (
        UPDATE chest_number_sequences AS sequences SET next_number = last_number + 1
        FROM (SELECT event_id, max(chest_number) AS last_number FROM assignments GROUP BY event_id) AS last_numbers
        WHERE sequences.event_id = last_numbers.event_id
      )
      UPDATE entries SET chest_number = assignments.chest_number FROM assignments WHERE entries.id = assignments.id`,
  );
}
