import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../../../src/database/transaction.js';
import {
  insertMembershipRequest,
  updateMembershipDecisions,
} from '../../../src/features/memberships/queries.js';
import { replacePhoto } from '../../../src/features/skaters/photos.js';
import { insertSkater, updateEncryptedIdNumber } from '../../../src/features/skaters/queries.js';
import type { NewSkater } from '../../../src/features/skaters/schemas.js';
import { encryptText } from '../../../src/security/encryption.js';
import { clock, dependencies, pool } from '../context.js';
import { createImage } from '../images.js';
import { createClub, createDistrict } from './association.js';
import { createClubAdmin, createUser, getSessionUser } from './users.js';

export type SkaterOptions = Partial<NewSkater> & { membershipStatus?: 'pending' | 'approved' };

let skaterCount = 0;

/** A girl whose competition age in 2027 is 11. */
export function buildSkaterBody(options: Partial<NewSkater> & { districtId: string }): NewSkater {
  return {
    id: randomUUID(),
    fullName: `Skater ${++skaterCount}`,
    dob: '2015-06-15',
    gender: 'female',
    disciplines: ['speed'],
    hasGuardianConsent: true,
    ...options,
  };
}

/** With a `clubId`, the skater is an approved member unless `membershipStatus` says otherwise. */
export async function createSkater(
  owner: { id: string },
  { membershipStatus = 'approved', ...options }: SkaterOptions = {},
) {
  const skater = buildSkaterBody({
    ...options,
    districtId: options.districtId ?? (await createDistrict()).id,
  });
  const membershipRequestId = randomUUID();

  await runInTransaction(pool, async (client) => {
    await insertSkater(client, skater, owner.id, clock.getCurrentTime());
    if (skater.idNumber) {
      const encryptedIdNumber = encryptText(dependencies.settings.secretKeys.idNumber, skater.idNumber);
      await updateEncryptedIdNumber(client, skater.id, encryptedIdNumber);
    }
    if (!skater.clubId) return;
    await insertMembershipRequest(
      client,
      { id: membershipRequestId, skaterId: skater.id, clubId: skater.clubId },
      clock.getCurrentTime(),
    );
    if (membershipStatus === 'pending') return;
    await updateMembershipDecisions(client, [membershipRequestId], {
      status: 'approved',
      reason: null,
      decidedBy: owner.id,
    });
  });
  return { ...skater, membershipRequestId };
}

/** A skater in a club that has an admin. */
export async function createMembershipFixture(options: SkaterOptions = {}) {
  const district = await createDistrict();
  const club = await createClub({ districtId: district.id });
  const clubAdmin = await createClubAdmin(club);
  const owner = await createUser();
  const skater = await createSkater(owner, { districtId: district.id, clubId: club.id, ...options });
  return { district, club, clubAdmin, owner, skater };
}

export async function addSkaterPhoto(owner: { token: string }, skater: { id: string }) {
  const image = await createImage(400, 400).jpeg().toBuffer();
  return replacePhoto(dependencies, await getSessionUser(owner), skater.id, image);
}
