import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../../../src/database/transaction.js';
import {
  insertMembershipRequest,
  updateMembershipDecisions,
} from '../../../src/features/memberships/queries.js';
import { insertSkater } from '../../../src/features/skaters/queries.js';
import type { NewSkater } from '../../../src/features/skaters/schemas.js';
import { clock, pool } from '../context.js';
import { createDistrict } from './association.js';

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
