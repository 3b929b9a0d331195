import type { PoolClient } from 'pg';

import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockName } from '../../database/locks.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { isEmail } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { findApprovedClub, wasClubApproved } from '../clubs/queries.js';
import { reportReassignedRequests } from '../clubs/reassignment.js';
import { assertDistrictActive } from '../districts/service.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { deleteOutOfScopeNotifications } from '../notifications/queries.js';
import { findOrInsertUser, getUser, lockActiveUser } from '../users/queries.js';
import { deleteStaffRoleGrant, insertRoleGrant, listRoleHolderIds } from '../users/roleQueries.js';
import type { User } from '../users/schemas.js';
import type { ContactRole, StaffRole } from './schemas.js';

type Grant = { actorId: string; userId: string; staffRole: StaffRole; createdAt: Date };

export function grantRole(
  { pool, clock }: Dependencies,
  user: SessionUser,
  userId: string,
  staffRole: StaffRole,
): Promise<User> {
  assertStateAdmin(user);

  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, userId);
    return applyGrant(client, { actorId: user.id, userId, staffRole, createdAt: clock.getCurrentTime() });
  });
}

/** Creates the user if needed, who then holds the role from their first sign-in. */
export function grantRoleToContact(
  { pool, clock, codeSender }: Dependencies,
  user: SessionUser,
  { contact, staffRole }: ContactRole,
): Promise<User> {
  assertStateAdmin(user);
  if (!canSignIn(codeSender, contact)) throw new RequestError('sms_unavailable', { field: 'contact' });

  return runInTransaction(pool, async (client) => {
    const createdAt = clock.getCurrentTime();
    const userId = await findOrInsertUser(client, { contact, language: 'en', createdAt });
    return applyGrant(client, { actorId: user.id, userId, staffRole, createdAt });
  });
}

export function canSignIn({ isSmsEnabled }: Dependencies['codeSender'], contact: string): boolean {
  return isEmail(contact) || isSmsEnabled;
}

export function revokeRole(
  { pool, clock }: Dependencies,
  user: SessionUser,
  userId: string,
  grantId: string,
): Promise<User> {
  assertStateAdmin(user);

  return runInTransaction(pool, async (client) => {
    const stateAdminIds = await lockStateAdmins(client);
    const scopedRole = await deleteStaffRoleGrant(client, userId, grantId);
    if (scopedRole.role === 'state_admin') assertNotLastStateAdmin(stateAdminIds, userId);
    await deleteOutOfScopeNotifications(client, userId);
    const createdAt = clock.getCurrentTime();
    // A suspended club's requests have passed to the state admins already.
    if (scopedRole.clubId && (await findApprovedClub(client, scopedRole.clubId))) {
      await reportReassignedRequests(client, [scopedRole.clubId], createdAt);
    }

    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'role_revoked',
      targetIds: [userId],
      details: scopedRole,
      createdAt,
    });
    return getUser(client, userId);
  });
}

/** Creates the user if needed. This is how a new deployment gets its first state admin. */
export function grantStateAdminByContact(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  contact: string,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const userId = await findOrInsertUser(client, {
      contact,
      language: 'en',
      createdAt: clock.getCurrentTime(),
    });
    await insertRoleGrant(client, userId, { role: 'state_admin' });
  });
}

/** Serializes the transactions that can remove a state admin, and returns the state admins' user IDs. */
export async function lockStateAdmins(client: PoolClient): Promise<string[]> {
  await lockName(client, 'state_admins');
  return listRoleHolderIds(client, { role: 'state_admin' });
}

export function assertNotLastStateAdmin(stateAdminIds: string[], userId: string): void {
  if (stateAdminIds.length === 1 && stateAdminIds[0] === userId) throw new RequestError('last_state_admin');
}

/** The caller holds the lock on the user's row. Repeating a grant changes nothing. */
export async function applyGrant(
  client: PoolClient,
  { actorId, userId, staffRole, createdAt }: Grant,
): Promise<User> {
  if (staffRole.role === 'district_official') await assertDistrictActive(client, staffRole.districtId);
  if (staffRole.role === 'club_admin' && !(await wasClubApproved(client, staffRole.clubId))) {
    throw new RequestError('club_not_approved', { field: 'clubId' });
  }

  if (await insertRoleGrant(client, userId, staffRole)) {
    await insertAuditRecords(client, {
      actorId,
      action: 'role_granted',
      targetIds: [userId],
      details: staffRole,
      createdAt,
    });
    await insertNotifications(
      client,
      [{ recipient: { userId }, type: 'role_granted', targetId: userId, parameters: {} }],
      createdAt,
    );
  }
  return getUser(client, userId);
}
