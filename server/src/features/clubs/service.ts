import {
  assertAllowed,
  assertClubOrDistrictScope,
  assertDistrictScope,
  hasDistrictScope,
} from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import type { Queryable } from '../../database/query.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { insertAuditRecords } from '../audit/queries.js';
import { buildRateLimit, consumeRateLimits } from '../auth/rateLimits.js';
import { assertDistrictActive } from '../districts/service.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { lockActiveUser } from '../users/queries.js';
import { listRoleHolderIds } from '../users/roleQueries.js';
import { getClub, insertClub, isClubVisible, listClubs, lockClub, updateClub } from './queries.js';
import type { Club, ClubChanges, ClubDetail, ClubListQuery, NewClub } from './schemas.js';

export function readClubs(
  { pool }: Dependencies,
  user: SessionUser,
  query: ClubListQuery,
): Promise<Page<Club>> {
  return listClubs(pool, user, query);
}

export function readClub({ pool }: Dependencies, user: SessionUser, clubId: string): Promise<ClubDetail> {
  return readVisibleClub(pool, user, clubId);
}

async function readVisibleClub(database: Queryable, user: SessionUser, clubId: string): Promise<ClubDetail> {
  const club = await getClub(database, clubId);
  assertAllowed(await isClubVisible(database, user, clubId));

  if (hasDistrictScope(user, club.districtId) || club.applicant?.id === user.id) return club;
  return {
    ...club,
    applicant: null,
    statusReason: club.adminUserIds.includes(user.id) ? club.statusReason : null,
  };
}

export function applyForClub(
  { pool, clock }: Dependencies,
  user: SessionUser,
  newClub: NewClub,
): Promise<ClubDetail> {
  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, user.id);
    await assertNotCreated(client, 'clubs', newClub.id);
    await assertDistrictActive(client, newClub.districtId);
    const now = clock.getCurrentTime();
    await consumeRateLimits(client, [buildRateLimit('clubApplicationPerUser', user.id)], now);
    await insertClub(client, newClub, user.id, now);

    const approverIds = await listApplicationApproverIds(client, newClub.districtId);
    await insertNotifications(
      client,
      approverIds.map((userId) => ({
        recipient: { userId },
        type: 'club_applied',
        targetId: newClub.id,
        parameters: { clubName: newClub.name },
      })),
      now,
    );
    return getClub(client, newClub.id);
  });
}

/** A club admin may change the contact details; the approved name needs a district official. */
export function editClub(
  { pool, clock }: Dependencies,
  user: SessionUser,
  clubId: string,
  changes: ClubChanges,
): Promise<ClubDetail> {
  return runInTransaction(pool, async (client) => {
    const storedClub = await lockClub(client, clubId);
    const club = { ...storedClub, ...changes };
    assertClubOrDistrictScope(user, club);
    if (club.name !== storedClub.name) assertDistrictScope(user, club.districtId);

    await updateClub(client, club);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'club_updated',
      targetIds: [clubId],
      names: { old: storedClub.name, new: club.name },
      createdAt: clock.getCurrentTime(),
    });
    return readVisibleClub(client, user, clubId);
  });
}

async function listApplicationApproverIds(database: Queryable, districtId: string): Promise<string[]> {
  const officialIds = await listRoleHolderIds(database, { role: 'district_official', districtId });
  return officialIds.length > 0 ? officialIds : listRoleHolderIds(database, { role: 'state_admin' });
}
