import type { PoolClient } from 'pg';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteUserSessions } from '../auth/sessionQueries.js';
import { listOfferedSkaterIds } from '../claims/queries.js';
import { eraseClaims } from '../claims/service.js';
import { reportReassignedRequests } from '../clubs/reassignment.js';
import { lockEntries } from '../entries/lockQueries.js';
import { clearPayerUpiIds } from '../refunds/writeQueries.js';
import { assertNotLastStateAdmin, lockStateAdmins } from '../roles/service.js';
import { softDeleteSkaters } from '../skaterManagement/deletion.js';
import { lockSkaters } from '../skaters/queries.js';
import { getUser, lockActiveUser } from '../users/queries.js';
import {
  anonymizeAuditRecords,
  anonymizeEntries,
  anonymizeSkaters,
  anonymizeTransfers,
  anonymizeUser,
  clearPublishedContacts,
  closeClubApplications,
  eraseReasonsWithNames,
  listAdministeredClubIds,
  listOwnedEntryIds,
  listOwnedSkaterIds,
} from './queries.js';

/** Removes every personal field of the user and their skaters. Entries, payments and refunds stay. */
export function deleteAccount({ pool, clock }: Dependencies, user: Pick<SessionUser, 'id'>): Promise<void> {
  return runInTransaction(pool, async (client) => {
    assertNotLastStateAdmin(await lockStateAdmins(client), user.id);
    await lockActiveUser(client, user.id);
    await eraseAccount(client, user, clock.getCurrentTime(), await listOfferedSkaterIds(client, user.id));
  });
}

/** The caller holds the user's lock. The user's contact is erased from the unclaimed `offeredSkaterIds`. */
export async function eraseAccount(
  client: PoolClient,
  user: Pick<SessionUser, 'id'>,
  deletedAt: Date,
  offeredSkaterIds: string[] = [],
): Promise<void> {
  await closeClubApplications(client, user.id);
  await clearPublishedContacts(client, await getUser(client, user.id));

  const skaterIds = await listOwnedSkaterIds(client, user.id);
  await lockSkaters(client, [...skaterIds, ...offeredSkaterIds]);
  // Inactive entries are written too, so all are locked in one call to keep the lock order.
  const entryIds = await listOwnedEntryIds(client, user.id);
  await lockEntries(client, entryIds);

  await softDeleteSkaters(client, skaterIds, { actorId: user.id, deletedAt });
  await anonymizeEntries(client, entryIds);
  await anonymizeTransfers(client, user.id);
  await clearPayerUpiIds(client, user.id);
  await anonymizeAuditRecords(client, user.id);
  await eraseReasonsWithNames(client, user.id);
  await anonymizeSkaters(client, skaterIds);
  await eraseClaims(client, user.id, offeredSkaterIds, deletedAt);
  await deleteUserSessions(client, user.id);
  const clubIds = await listAdministeredClubIds(client, user.id);
  await anonymizeUser(client, user.id, deletedAt);
  await reportReassignedRequests(client, clubIds, deletedAt);
}
