import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { readSpreadsheet } from '../../spreadsheets/reader.js';
import { readManagedEvent } from '../events/managedEvents.js';
import { parseCredits } from './credits.js';
import { matchTransfers } from './matching.js';
import { listReceivedReferences, listReportedTransfers } from './queries.js';
import type { StatementMatches } from './schemas.js';

/** Changes nothing, and stores nothing of the file. */
export async function matchStatement(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  content: Buffer,
): Promise<StatementMatches> {
  await readManagedEvent(pool, user, eventId);
  const credits = await parseCredits(await readSpreadsheet(content));

  const transfers = await listReportedTransfers(pool, eventId);
  const ambiguousReferences = credits.flatMap(({ references }) => (references.length > 1 ? references : []));
  const receivedReferences = await listReceivedReferences(pool, ambiguousReferences);
  return {
    items: matchTransfers(transfers, credits, new Set(receivedReferences)),
    creditCount: credits.filter((credit) => credit.amountPaise !== null).length,
  };
}
