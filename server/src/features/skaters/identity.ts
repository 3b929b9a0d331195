/** A skater's identity is the name, date of birth and gender. */
import type { PoolClient } from 'pg';

import { assertAllowed } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { insertIdentityChange, listIdentityChanges, updateAgeVerification } from './identityQueries.js';
import { getSkaterDetail, lockSkater, type SkaterRow } from './queries.js';
import { type Identity, type IdentityChange, identitySchema } from './schemas.js';

export function listChangedFields(identity: Identity, changes: Partial<Identity>): (keyof Identity)[] {
  return identitySchema
    .keyof()
    .options.filter((field) => (changes[field] ?? identity[field]) !== identity[field]);
}

export async function assertAgeVerifier(
  database: Queryable,
  user: SessionUser,
  skaterId: string,
): Promise<void> {
  assertAllowed((await getSkaterDetail(database, user, skaterId)).canVerifyAge);
}

export async function readIdentityHistory(
  { pool }: Dependencies,
  user: SessionUser,
  skaterId: string,
  query: PageQuery,
): Promise<Page<IdentityChange>> {
  assertAllowed((await getSkaterDetail(pool, user, skaterId)).isVisible);
  return listIdentityChanges(pool, skaterId, query);
}

/** Writes the history of the fields in which `identity` differs, and tells the club after the first approval. */
export async function recordIdentityChanges(
  client: PoolClient,
  storedSkater: SkaterRow,
  identity: Identity,
  action: { actorId: string; reason: string | null; createdAt: Date },
): Promise<void> {
  const { id: skaterId, clubId, membershipStatus, registrationNo } = storedSkater;
  const fields = listChangedFields(storedSkater, identity);
  // The first approval assigns the registration number.
  const isAfterApproval = registrationNo !== null;
  for (const field of fields) {
    const values = { oldValue: storedSkater[field], newValue: identity[field] };
    await insertIdentityChange(client, { ...action, ...values, skaterId, field, isAfterApproval });
  }

  if (fields.length === 0 || !isAfterApproval || !clubId || membershipStatus === 'rejected') return;
  await insertNotifications(
    client,
    [
      {
        recipient: { approversOfClubId: clubId },
        type: 'member_identity_changed',
        targetId: clubId,
        skaterId,
        parameters: {},
      },
    ],
    action.createdAt,
  );
}

export function verifyAge(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
  expectedIdentity: Partial<Identity>,
): Promise<void> {
  return changeAgeVerification(dependencies, user, skaterId, { isVerified: true, expectedIdentity });
}

export function removeAgeVerification(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
): Promise<void> {
  return changeAgeVerification(dependencies, user, skaterId, { isVerified: false, expectedIdentity: {} });
}

/** A repeated request changes nothing. */
function changeAgeVerification(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
  { isVerified, expectedIdentity }: { isVerified: boolean; expectedIdentity: Partial<Identity> },
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const skater = await lockSkater(client, skaterId);
    await assertAgeVerifier(client, user, skaterId);
    if (listChangedFields(skater, expectedIdentity).length > 0) throw new RequestError('identity_changed');
    if (isVerified === (skater.ageVerifiedAt !== null)) return;

    const now = clock.getCurrentTime();
    await updateAgeVerification(client, skaterId, isVerified ? now : null);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: isVerified ? 'skater_age_verified' : 'skater_age_verification_removed',
      targetIds: [skaterId],
      createdAt: now,
    });
  });
}
