import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Decision } from '../../http/fields.js';
import {
  assertDecisionsAccepted,
  classifyDecision,
  type DecisionResult,
} from '../approvals/decisionOutcomes.js';
import { insertAuditRecords } from '../audit/queries.js';
import {
  getMembershipRequest,
  lockMembershipRequests,
  updateMembershipDecisions,
} from '../memberships/queries.js';
import type { MembershipRequest } from '../memberships/schemas.js';
import { insertNotifications } from '../notifications/outboxQueries.js';

export function decideMembershipRequests(
  { pool, clock }: Dependencies,
  user: SessionUser,
  requestIds: string[],
  decision: Decision,
): Promise<DecisionResult[]> {
  const status = decision.decision === 'approve' ? 'approved' : 'rejected';
  const reason = decision.decision === 'reject' ? decision.reason : null;

  return runInTransaction(pool, async (client) => {
    const requests = await lockMembershipRequests(client, requestIds);
    const { results, decidableRequests } = classifyDecision(user, requestIds, requests, {
      pendingStatus: 'pending',
      decidedStatus: status,
      decisionStatuses: ['approved', 'rejected'],
    });

    const createdAt = clock.getCurrentTime();
    await updateMembershipDecisions(
      client,
      decidableRequests.map((request) => request.id),
      { status, reason, decidedBy: user.id },
    );
    for (const clubId of new Set(decidableRequests.map((request) => request.clubId))) {
      await insertAuditRecords(client, {
        actorId: user.id,
        action: `membership_${status}`,
        targetIds: decidableRequests
          .filter((request) => request.clubId === clubId)
          .map((request) => request.skaterId),
        details: { clubId },
        reason,
        createdAt,
      });
    }
    await insertNotifications(
      client,
      decidableRequests.map(({ ownerUserId, skaterId, clubName }) => ({
        recipient: { userId: ownerUserId },
        type: `membership_${status}`,
        targetId: skaterId,
        skaterId,
        parameters: { clubName, reason: reason ?? '' },
      })),
      createdAt,
    );
    return results;
  });
}

export async function decideMembershipRequest(
  dependencies: Dependencies,
  user: SessionUser,
  requestId: string,
  decision: Decision,
): Promise<MembershipRequest> {
  assertDecisionsAccepted(await decideMembershipRequests(dependencies, user, [requestId], decision));
  return getMembershipRequest(dependencies.pool, requestId);
}
