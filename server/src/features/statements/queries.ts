import sql from 'sql-template-tag';

import { type Queryable, queryRows } from '../../database/query.js';
import type { ReportedTransfer } from './matching.js';

export function listReportedTransfers(database: Queryable, eventId: string): Promise<ReportedTransfer[]> {
  return queryRows<ReportedTransfer>(
    database,
    sql`
      SELECT id, reference, amount_paise AS "amountPaise" FROM transfers
      WHERE event_id = ${eventId} AND status = 'reported' ORDER BY created_at, id`,
  );
}

/** Returns those of `references` that belong to a received transfer of any event. */
export async function listReceivedReferences(database: Queryable, references: string[]): Promise<string[]> {
  const rows = await queryRows<{ reference: string }>(
    database,
    sql`SELECT reference FROM transfers WHERE status = 'received' AND reference = ANY(${references})`,
  );
  return rows.map((row) => row.reference);
}
