import { assertAllowed, isStaff } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { listClubQueues } from '../approvals/countQueries.js';
import { countUnfinishedRefunds, getRefundQueueSummary, listEventRefundQueues } from '../refunds/queries.js';
import { listTransferQueues } from '../transfers/queries.js';
import { getAssociationQueues, getStatistics } from './queries.js';
import type { Overview, WaitingCount } from './schemas.js';

const EMPTY_REFUND_QUEUE = { refundCount: 0, totalPaise: 0 };

export async function readWaitingCount({ pool }: Dependencies, user: SessionUser): Promise<WaitingCount> {
  if (!isStaff(user)) return { waitingCount: 0 };

  const [{ clubApplicationCount, clubWithoutAdminCount }, clubQueues, transferQueues, refundCount] =
    await Promise.all([
      getAssociationQueues(pool, user),
      listClubQueues(pool, user),
      listTransferQueues(pool, user),
      countWaitingRefunds(pool, user),
    ]);
  const requestCount = clubQueues.reduce((sum, queue) => sum + queue.membershipCount + queue.entryCount, 0);
  const transferCount = transferQueues.reduce((sum, queue) => sum + queue.transferCount, 0);
  return {
    waitingCount: requestCount + transferCount + clubApplicationCount + clubWithoutAdminCount + refundCount,
  };
}

async function countWaitingRefunds(database: Queryable, user: SessionUser): Promise<number> {
  if (user.isStateAdmin) return countUnfinishedRefunds(database);
  const queues = await listEventRefundQueues(database, user);
  return queues.reduce((sum, queue) => sum + queue.refundCount, 0);
}

export async function readOverview({ pool, clock }: Dependencies, user: SessionUser): Promise<Overview> {
  assertAllowed(isStaff(user));

  const [
    associationQueues,
    clubQueues,
    transferQueues,
    { refundCount, totalPaise },
    eventRefundQueues,
    statistics,
  ] = await Promise.all([
    getAssociationQueues(pool, user),
    listClubQueues(pool, user),
    listTransferQueues(pool, user),
    user.isStateAdmin ? getRefundQueueSummary(pool) : EMPTY_REFUND_QUEUE,
    listEventRefundQueues(pool, user),
    getStatistics(pool, user, clock.getCurrentTime()),
  ]);
  return {
    queues: {
      ...associationQueues,
      clubQueues,
      transferQueues,
      refundCount,
      refundTotalPaise: totalPaise,
      eventRefundQueues,
    },
    statistics,
  };
}
