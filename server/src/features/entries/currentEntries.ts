import type { Queryable } from '../../database/query.js';
import { getAssociationDate } from '../../time/calendar.js';
import { isPaymentOverdue } from '../entries/expiry.js';
import { listActiveEntriesOfSkaters } from '../entries/queries.js';
import type { Entry } from '../entries/schemas.js';

/**
 * Lists the entries that can block a change to the skater: the active ones, except those whose event or payment
 * window has ended. The result thus does not depend on whether the expiry jobs have run.
 */
export async function listCurrentEntries(database: Queryable, skaterId: string, now: Date): Promise<Entry[]> {
  const today = getAssociationDate(now);
  const entries = await listActiveEntriesOfSkaters(database, [skaterId]);
  return entries.filter((entry) => entry.event.endDate >= today && !isPaymentOverdue(entry, now));
}
