import type { PoolClient } from 'pg';

import { insertAuditRecords } from '../audit/queries.js';
import type { NewClub } from '../clubs/schemas.js';
import { applyGrant } from '../roles/service.js';
import { findOrInsertUser, updateMissingName } from '../users/queries.js';
import { insertApprovedClubs } from './queries.js';

export type ApprovedClub = NewClub & {
  /** `contact` is a result of `contactSchema`. `name` applies only to a user who has none yet. */
  admin?: { contact: string; name?: string | null } | null;
};

/** The caller has checked the actor's scope, that the districts are active, and `canSignIn` for each admin. */
export async function createApprovedClubs(
  client: PoolClient,
  clubs: ApprovedClub[],
  { actorId, createdAt }: { actorId: string; createdAt: Date },
): Promise<void> {
  await insertApprovedClubs(client, clubs, createdAt);
  const targetIds = clubs.map((club) => club.id);
  await insertAuditRecords(client, { actorId, action: 'club_approved', targetIds, createdAt });

  for (const { id: clubId, admin } of clubs) {
    if (!admin) continue;
    const userId = await findOrInsertUser(client, { contact: admin.contact, language: 'en', createdAt });
    if (admin.name) await updateMissingName(client, userId, admin.name);
    await applyGrant(client, { actorId, userId, staffRole: { role: 'club_admin', clubId }, createdAt });
  }
}
