import { assertAllowed, assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { mapPage } from '../../http/pagination.js';
import { readManagedEvent } from '../events/managedEvents.js';
import { getReferenceUsage, getRefund, getRefundQueueSummary, listRefunds } from './queries.js';
import { canProcessRefund, convertRefundRow } from './rules.js';
import type { RefundListQuery, RefundQueue } from './schemas.js';

/** Without `eventId`, reads the refunds of every event. */
export async function readRefundQueue(
  dependencies: Dependencies,
  user: SessionUser,
  query: RefundListQuery & { eventId?: string },
): Promise<RefundQueue> {
  const { pool } = dependencies;
  if (query.eventId) await readManagedEvent(pool, user, query.eventId);
  else assertStateAdmin(user);

  const [page, summary] = await Promise.all([listRefunds(pool, query), getRefundQueueSummary(pool, query)]);
  return { ...mapPage(page, (row) => convertRefundRow(dependencies, user, row)), ...summary };
}

export async function readReferenceUsage(
  { pool }: Dependencies,
  user: SessionUser,
  refundId: string,
  bankReference: string,
): Promise<{ refundCount: number }> {
  assertAllowed(canProcessRefund(user, await getRefund(pool, refundId)));
  return getReferenceUsage(pool, refundId, bankReference);
}
