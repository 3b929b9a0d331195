import type { PoolClient } from 'pg';

import { assertSkaterOwner } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { insertAuditRecords } from '../audit/queries.js';
import { lockEntries } from '../entries/lockQueries.js';
import { listActiveEntriesOfSkaters } from '../entries/queries.js';
import { transitionEntries } from '../entries/transitions.js';
import { findWithdrawalRefusal } from '../entries/withdrawalRules.js';
import { leaveClubs } from '../memberships/service.js';
import { assertMemberManager } from '../skaters/memberScope.js';
import { deletePhotoFiles, lockSkater, lockSkaters, markSkatersDeleted } from '../skaters/queries.js';

/** The club's staff delete a skater only while it is unclaimed. */
export function deleteSkater(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const skater = await lockSkater(client, skaterId);
    const deletedAt = clock.getCurrentTime();
    if (skater.ownerUserId) {
      assertSkaterOwner(user, skater.ownerUserId);
    } else {
      const clubId = await assertMemberManager(client, user, skater);
      await insertAuditRecords(client, {
        actorId: user.id,
        action: 'membership_deleted',
        targetIds: [skaterId],
        details: { clubId },
        createdAt: deletedAt,
      });
    }
    await softDeleteSkaters(client, [skaterId], { actorId: user.id, deletedAt });
  });
}

/**
 * Locks the skaters, ends their memberships, and withdraws their unconfirmed entries and those that the owner could
 * withdraw.
 * The rows stay for the entry history, without the photo, ID number and claim contact.
 * `skaterIds` may hold deleted skaters.
 */
export async function softDeleteSkaters(
  client: PoolClient,
  skaterIds: string[],
  { actorId, deletedAt }: { actorId: string; deletedAt: Date },
): Promise<void> {
  await lockSkaters(client, skaterIds);
  const entryIds = (await listActiveEntriesOfSkaters(client, skaterIds)).map((entry) => entry.id);
  const withdrawableEntries = (await lockEntries(client, entryIds)).filter(
    (entry) =>
      entry.status === 'pending_payment' ||
      entry.status === 'pending_club' ||
      !findWithdrawalRefusal(entry, deletedAt),
  );

  await transitionEntries(client, withdrawableEntries, {
    status: 'withdrawn',
    actorId,
    changedAt: deletedAt,
  });
  await leaveClubs(client, skaterIds, deletedAt);
  await deletePhotoFiles(client, skaterIds);
  await markSkatersDeleted(client, skaterIds, deletedAt);
}
