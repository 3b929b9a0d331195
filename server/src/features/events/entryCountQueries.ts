import sql from 'sql-template-tag';

import { type Queryable, queryRow } from '../../database/query.js';
import type { EventEntryCounts } from './schemas.js';

export const STATUS_COUNT_COLUMNS = sql`
  count(*) FILTER (WHERE status = 'pending_payment') AS pending_payment,
  count(*) FILTER (WHERE status = 'pending_club') AS pending_club,
  count(*) FILTER (WHERE status = 'confirmed') AS confirmed,
  count(*) FILTER (WHERE status = 'rejected') AS rejected,
  count(*) FILTER (WHERE status = 'withdrawn') AS withdrawn,
  count(*) FILTER (WHERE status = 'cancelled') AS cancelled`;

export function countEntriesByStatus(
  database: Queryable,
  eventId: string,
): Promise<EventEntryCounts['countsByStatus']> {
  return queryRow(database, sql`SELECT ${STATUS_COUNT_COLUMNS} FROM entries WHERE event_id = ${eventId}`);
}

/** Returns the paise of the event's successful payments that have no refund row yet. */
export async function sumRefundablePayments(database: Queryable, eventId: string): Promise<number> {
  const { amountPaise } = await queryRow<{ amountPaise: number }>(
    database,
    sql`
      SELECT coalesce(sum(payments.amount_paise), 0) AS "amountPaise"
      FROM entries JOIN payments ON payments.entry_id = entries.id AND payments.status = 'success'
      WHERE entries.event_id = ${eventId} AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id)`,
  );
  return amountPaise;
}
