import type { PoolClient } from 'pg';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies, Settings } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { encryptText } from '../../security/encryption.js';
import { buildRateLimit, consumeRateLimits } from '../auth/rateLimits.js';
import { assertDistrictActive } from '../districts/service.js';
import { changeClub } from '../memberships/service.js';
import { assertAgeInRange, assertGuardianConsent, isMinor } from '../skaters/ageRules.js';
import { listChangedFields, recordIdentityChanges } from '../skaters/identity.js';
import {
  insertSkater,
  listSkatersByOwner,
  lockSkater,
  updateEncryptedIdNumber,
  updateSkater,
} from '../skaters/queries.js';
import { readSkater } from '../skaters/reads.js';
import type { NewSkater, SkaterChanges, SkaterDetail } from '../skaters/schemas.js';
import { lockActiveUser } from '../users/queries.js';
import { assertNoIneligibleEntries, correctSkater, lockIneligibleEntries } from './corrections.js';

const MAX_SKATERS_PER_OWNER = 10;

export async function createSkater(
  dependencies: Dependencies,
  user: SessionUser,
  newSkater: NewSkater,
): Promise<SkaterDetail> {
  await runInTransaction(dependencies.pool, async (client) => {
    await lockActiveUser(client, user.id);
    await assertNotCreated(client, 'skaters', newSkater.id);
    const now = dependencies.clock.getCurrentTime();
    assertAgeInRange(newSkater.dob, now);
    assertGuardianConsent(newSkater, now);
    await assertDistrictActive(client, newSkater.districtId);
    await assertBelowSkaterLimit(client, user.id);

    await insertSkater(
      client,
      { ...newSkater, hasGuardianConsent: isMinor(newSkater.dob, now) },
      user.id,
      now,
    );
    if (newSkater.idNumber)
      await storeIdNumber(client, dependencies.settings, newSkater.id, newSkater.idNumber);
    if (newSkater.clubId)
      await changeClub(
        client,
        { id: newSkater.id, clubId: null, ownerUserId: user.id },
        newSkater.clubId,
        now,
      );
  });
  return readSkater(dependencies, user, newSkater.id);
}

export async function editSkater(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
  changes: SkaterChanges,
): Promise<SkaterDetail> {
  await runInTransaction(dependencies.pool, async (client) => {
    const storedSkater = await lockSkater(client, skaterId);
    const now = dependencies.clock.getCurrentTime();
    if (storedSkater.ownerUserId !== user.id) return correctSkater(client, user, storedSkater, changes, now);

    const skater = { ...storedSkater, ...changes };
    const [field] = listChangedFields(storedSkater, changes);
    if (field && storedSkater.ageVerifiedAt) throw new RequestError('identity_locked', { field });
    // A skater who has since passed MAX_SKATER_AGE can still change the other fields.
    if (skater.dob !== storedSkater.dob) assertAgeInRange(skater.dob, now);
    assertGuardianConsent(skater, now);
    if (skater.districtId !== storedSkater.districtId) await assertDistrictActive(client, skater.districtId);
    if (skater.dob !== storedSkater.dob || skater.gender !== storedSkater.gender) {
      assertNoIneligibleEntries(await lockIneligibleEntries(client, skater, now));
    }

    // A skater who has come of age keeps the consent; one whose dob is corrected to an adult's never needed it.
    const hasGuardianConsent =
      isMinor(skater.dob, now) || (storedSkater.hasGuardianConsent && skater.dob === storedSkater.dob);
    await updateSkater(client, { ...skater, hasGuardianConsent }, now);
    await recordIdentityChanges(client, storedSkater, skater, {
      actorId: user.id,
      reason: null,
      createdAt: now,
    });
    if (changes.idNumber !== undefined)
      await storeIdNumber(client, dependencies.settings, skaterId, changes.idNumber);
    if (skater.clubId !== storedSkater.clubId)
      await changeClub(client, { ...storedSkater, ownerUserId: user.id }, skater.clubId, now);
    if (field) await consumeRateLimits(client, [buildRateLimit('identityChangePerSkater', skaterId)], now);
  });
  return readSkater(dependencies, user, skaterId);
}

/** The caller holds the owner's lock. */
export async function assertBelowSkaterLimit(client: PoolClient, ownerUserId: string): Promise<void> {
  if ((await listSkatersByOwner(client, ownerUserId)).length >= MAX_SKATERS_PER_OWNER) {
    throw new RequestError('skater_limit_reached', { parameters: { limit: MAX_SKATERS_PER_OWNER } });
  }
}

function storeIdNumber(
  client: PoolClient,
  { secretKeys }: Settings,
  skaterId: string,
  idNumber: string | null,
): Promise<void> {
  return updateEncryptedIdNumber(
    client,
    skaterId,
    idNumber === null ? null : encryptText(secretKeys.idNumber, idNumber),
  );
}
