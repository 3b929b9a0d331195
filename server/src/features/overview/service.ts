import { assertAllowed, isStaff } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { listClubQueues } from '../approvals/countQueries.js';
import { getRefundQueueSummary } from '../refunds/queries.js';
import { getAssociationQueues, getStatistics } from './queries.js';
import type { Overview, Queues, WaitingCount } from './schemas.js';

export async function readWaitingCount({ pool }: Dependencies, user: SessionUser): Promise<WaitingCount> {
  if (!isStaff(user)) return { waitingCount: 0 };

  const { clubQueues, clubApplicationCount, clubWithoutAdminCount, refundCount } = await getQueues(
    pool,
    user,
  );
  const requestCount = clubQueues.reduce((sum, queue) => sum + queue.membershipCount + queue.entryCount, 0);
  return { waitingCount: requestCount + clubApplicationCount + clubWithoutAdminCount + refundCount };
}

export async function readOverview({ pool, clock }: Dependencies, user: SessionUser): Promise<Overview> {
  assertAllowed(isStaff(user));

  const [queues, statistics] = await Promise.all([
    getQueues(pool, user),
    getStatistics(pool, user, clock.getCurrentTime()),
  ]);
  return { queues, statistics };
}

async function getQueues(database: Queryable, user: SessionUser): Promise<Queues> {
  const [associationQueues, clubQueues, { refundCount, totalPaise }] = await Promise.all([
    getAssociationQueues(database, user),
    listClubQueues(database, user.id),
    user.isStateAdmin ? getRefundQueueSummary(database) : { refundCount: 0, totalPaise: 0 },
  ]);
  return { ...associationQueues, clubQueues, refundCount, refundTotalPaise: totalPaise };
}
