import { randomUUID } from 'node:crypto';

import type { PoolClient } from 'pg';

import { assertApprover, assertClubScope, assertSkaterOwner } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { findLatestActorId, insertAuditRecords } from '../audit/queries.js';
import { buildRateLimit, consumeRateLimits } from '../auth/rateLimits.js';
import { findApprovedClub } from '../clubs/queries.js';
import { listCurrentEntries } from '../entries/currentEntries.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { lockSkater } from '../skaters/queries.js';
import type { Skater } from '../skaters/schemas.js';
import {
  clearMemberships,
  getMembershipRequest,
  insertMembershipRequest,
  listApprovedMemberships,
} from './queries.js';
import type { MembershipRequest, NewMembershipRequest } from './schemas.js';

type Member = Pick<Skater, 'id' | 'clubId'> & { ownerUserId: string };

export function requestMembership(
  { pool, clock }: Dependencies,
  user: SessionUser,
  request: NewMembershipRequest,
): Promise<MembershipRequest> {
  return runInTransaction(pool, async (client) => {
    const skater = await lockSkater(client, request.skaterId);
    assertSkaterOwner(user, skater.ownerUserId);
    await assertNotCreated(client, 'membership_requests', request.id);
    if (skater.clubId === request.clubId && skater.membershipStatus !== 'rejected') {
      throw new RequestError('membership_exists');
    }

    const now = clock.getCurrentTime();
    await endMembership(client, skater, now);
    await openMembershipRequest(client, user.id, request, now);
    return getMembershipRequest(client, request.id);
  });
}

export function leaveClub({ pool, clock }: Dependencies, user: SessionUser, skaterId: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const skater = await lockSkater(client, skaterId);
    assertSkaterOwner(user, skater.ownerUserId);
    await endMembership(client, skater, clock.getCurrentTime());
  });
}

/** The skater's entries keep their club, which can still decide them. */
export function removeMember(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const { clubId, clubName, membershipStatus, ownerUserId } = await lockSkater(client, skaterId);
    if (clubId) assertClubScope(user, clubId);
    else assertApprover(user);
    if (membershipStatus !== 'approved') {
      // A client reads not_found as the success of its retry, which another user's removal is not.
      const removerId = await findLatestActorId(client, 'membership_removed', skaterId);
      throw new RequestError(removerId && removerId !== user.id ? 'member_already_removed' : 'not_found');
    }
    if (!ownerUserId) throw new RequestError('member_unclaimed');

    const createdAt = clock.getCurrentTime();
    await clearMemberships(client, [skaterId], reason);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'membership_removed',
      targetIds: [skaterId],
      details: { clubId },
      reason,
      createdAt,
    });
    await insertNotifications(
      client,
      [
        {
          recipient: { userId: ownerUserId },
          type: 'membership_removed',
          targetId: skaterId,
          skaterId,
          parameters: { clubName: clubName ?? '', reason },
        },
      ],
      createdAt,
    );
  });
}

/** Leaves the current club and, unless `clubId` is `null`, asks to join that one. The skater must be locked. */
export async function changeClub(
  client: PoolClient,
  skater: Member,
  clubId: string | null,
  now: Date,
): Promise<void> {
  await endMembership(client, skater, now);
  if (clubId)
    await openMembershipRequest(
      client,
      skater.ownerUserId,
      { id: randomUUID(), skaterId: skater.id, clubId },
      now,
    );
}

/** A pending entry of a club that has removed the skater does not block the change. */
async function endMembership(
  client: PoolClient,
  skater: Pick<Skater, 'id' | 'clubId'>,
  now: Date,
): Promise<void> {
  const pendingEntries = (await listCurrentEntries(client, skater.id, now)).filter(
    (entry) => entry.clubId === skater.clubId && entry.status !== 'confirmed',
  );
  if (pendingEntries[0]) {
    const eventTitles = pendingEntries.map((entry) => entry.event.title).join(', ');
    throw new RequestError('membership_has_pending_entries', {
      field: 'clubId',
      parameters: { clubName: pendingEntries[0].clubName, eventTitles },
    });
  }
  await leaveClubs(client, [skater.id], now);
}

/** Ends the memberships and requests of the locked skaters, and tells each club that loses a member. */
export async function leaveClubs(client: PoolClient, skaterIds: string[], now: Date): Promise<void> {
  const memberships = await listApprovedMemberships(client, skaterIds);
  await clearMemberships(client, skaterIds, null);
  await insertNotifications(
    client,
    memberships.map(({ skaterId, clubId, clubName }) => ({
      recipient: { approversOfClubId: clubId },
      type: 'membership_left',
      targetId: clubId,
      skaterId,
      parameters: { clubName },
    })),
    now,
  );
}

async function openMembershipRequest(
  client: PoolClient,
  ownerUserId: string,
  request: NewMembershipRequest,
  now: Date,
): Promise<void> {
  const { skaterId, clubId } = request;
  const club = await findApprovedClub(client, clubId);
  if (!club) throw new RequestError('club_unavailable', { field: 'clubId' });
  await consumeRateLimits(client, [buildRateLimit('membershipRequestPerUser', ownerUserId)], now);

  await insertMembershipRequest(client, request, now);
  await insertNotifications(
    client,
    [
      {
        recipient: { approversOfClubId: clubId },
        type: 'membership_requested',
        targetId: clubId,
        skaterId,
        parameters: { clubName: club.name },
      },
    ],
    now,
  );
}
