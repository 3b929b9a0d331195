import type { PoolClient } from 'pg';

import { insertAuditRecords } from '../audit/queries.js';
import type { NewClub } from '../clubs/schemas.js';
import { applyGrant } from '../roles/service.js';
import { findOrInsertUser, updateMissingName } from '../users/queries.js';
import { insertApprovedClubs } from './queries.js';

/** `contact` is a result of `contactSchema`. `name` applies only to a user who has none yet. */
type ClubAdmin = { contact: string; name?: string | null };
type StaffAction = { actorId: string; createdAt: Date };

export type ApprovedClub = NewClub & { admin?: ClubAdmin | null };

/** The caller has checked the actor's scope, that the districts are active, and `canSignIn` for each admin. */
export async function createApprovedClubs(
  client: PoolClient,
  clubs: ApprovedClub[],
  action: StaffAction,
): Promise<void> {
  await insertApprovedClubs(client, clubs, action.createdAt);
  await insertAuditRecords(client, {
    ...action,
    action: 'club_approved',
    targetIds: clubs.map((club) => club.id),
  });
  for (const { id, admin } of clubs) {
    if (admin) await grantClubAdminRole(client, id, admin, action);
  }
}

export async function grantClubAdminRole(
  client: PoolClient,
  clubId: string,
  { contact, name }: ClubAdmin,
  { actorId, createdAt }: StaffAction,
): Promise<void> {
  const userId = await findOrInsertUser(client, { contact, language: 'en', createdAt });
  if (name) await updateMissingName(client, userId, name);
  await applyGrant(client, { actorId, userId, staffRole: { role: 'club_admin', clubId }, createdAt });
}
