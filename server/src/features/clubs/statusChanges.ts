import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Decision } from '../../http/fields.js';
import { RequestError } from '../../http/RequestError.js';
import { findLatestActorId, insertAuditRecords } from '../audit/queries.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { deleteOutOfScopeNotifications } from '../notifications/queries.js';
import { getClub, lockClub, updateClubStatus } from './queries.js';
import { reportReassignedRequests } from './reassignment.js';
import type { ClubDetail, ClubStatus } from './schemas.js';

type StatusChange = {
  from: ClubStatus;
  to: ClubStatus;
  /** The audit action and the notification type. */
  action: 'club_approved' | 'club_rejected' | 'club_suspended' | 'club_reinstated';
  reason?: string;
};

export function decideClub(
  dependencies: Dependencies,
  user: SessionUser,
  clubId: string,
  decision: Decision,
): Promise<ClubDetail> {
  const change: StatusChange =
    decision.decision === 'approve'
      ? { from: 'pending', to: 'approved', action: 'club_approved' }
      : { from: 'pending', to: 'rejected', action: 'club_rejected', reason: decision.reason };
  return changeClubStatus(dependencies, user, clubId, change);
}

export function suspendClub(
  dependencies: Dependencies,
  user: SessionUser,
  clubId: string,
  reason: string,
): Promise<ClubDetail> {
  return changeClubStatus(dependencies, user, clubId, {
    from: 'approved',
    to: 'suspended',
    action: 'club_suspended',
    reason,
  });
}

export function reinstateClub(
  dependencies: Dependencies,
  user: SessionUser,
  clubId: string,
): Promise<ClubDetail> {
  return changeClubStatus(dependencies, user, clubId, {
    from: 'suspended',
    to: 'approved',
    action: 'club_reinstated',
  });
}

function changeClubStatus(
  { pool, clock }: Dependencies,
  user: SessionUser,
  clubId: string,
  { from, to, action, reason }: StatusChange,
): Promise<ClubDetail> {
  return runInTransaction(pool, async (client) => {
    const club = await lockClub(client, clubId);
    assertDistrictScope(user, club.districtId);
    if (club.status === to) {
      // Only the user's own decision or suspension can be repeated: another user's has its own reason.
      if (from === 'suspended' || (await findLatestActorId(client, action, clubId)) === user.id) return club;
      if (to === 'suspended') throw new RequestError('club_already_suspended');
    }
    if (club.status !== from) {
      throw new RequestError(from === 'pending' ? 'already_decided' : 'club_not_approved');
    }

    const createdAt = clock.getCurrentTime();
    await updateClubStatus(client, clubId, to, reason ?? null);
    await insertAuditRecords(client, { actorId: user.id, action, targetIds: [clubId], reason, createdAt });
    if (to === 'suspended' && club.adminUserIds.length > 0) {
      for (const userId of club.adminUserIds) await deleteOutOfScopeNotifications(client, userId);
      await reportReassignedRequests(client, [clubId], createdAt);
    }

    const recipientIds = from === 'pending' && club.applicant ? [club.applicant.id] : club.adminUserIds;
    await insertNotifications(
      client,
      recipientIds.map((userId) => ({
        recipient: { userId },
        type: action,
        targetId: clubId,
        parameters: { clubName: club.name, reason: reason ?? '' },
      })),
      createdAt,
    );
    return getClub(client, clubId);
  });
}
