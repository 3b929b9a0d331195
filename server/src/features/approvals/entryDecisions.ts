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
import { rejectUndecidedEntries } from '../entries/expiry.js';
import { lockEntries } from '../entries/lockQueries.js';
import { getEntry } from '../entries/queries.js';
import type { Entry } from '../entries/schemas.js';
import { transitionEntries } from '../entries/transitions.js';

export function decideEntries(
  { pool, clock }: Dependencies,
  user: SessionUser,
  entryIds: string[],
  decision: Decision,
): Promise<DecisionResult[]> {
  const status = decision.decision === 'approve' ? 'confirmed' : 'rejected';
  const reason = decision.decision === 'reject' ? decision.reason : undefined;

  return runInTransaction(pool, async (client) => {
    const lockedEntries = await lockEntries(client, entryIds);
    const changedAt = clock.getCurrentTime();
    const entries = await rejectUndecidedEntries(client, lockedEntries, changedAt);
    const { results, decidableRequests } = classifyDecision(user, entryIds, entries, {
      pendingStatus: 'pending_club',
      decidedStatus: status,
      decisionStatuses: ['confirmed', 'rejected'],
    });

    await transitionEntries(client, decidableRequests, { status, actorId: user.id, reason, changedAt });
    await insertAuditRecords(client, {
      actorId: user.id,
      action: `entry_${status}`,
      targetIds: decidableRequests.map((entry) => entry.id),
      reason,
      createdAt: changedAt,
    });
    return results;
  });
}

export async function decideEntry(
  dependencies: Dependencies,
  user: SessionUser,
  entryId: string,
  decision: Decision,
): Promise<Entry> {
  assertDecisionsAccepted(await decideEntries(dependencies, user, [entryId], decision));
  return getEntry(dependencies.pool, entryId);
}
