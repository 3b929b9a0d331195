import { randomUUID } from 'node:crypto';

import { insertClub, updateClubStatus } from '../../../src/features/clubs/queries.js';
import type { ClubStatus } from '../../../src/features/clubs/schemas.js';
import { insertDistrict } from '../../../src/features/districts/queries.js';
import { clock, pool } from '../context.js';
import { createUser } from './users.js';

let recordCount = 0;

export async function createDistrict(options: { name?: string; kannadaName?: string } = {}) {
  const district = { id: randomUUID(), name: `District ${++recordCount}`, ...options };
  await insertDistrict(pool, district);
  return district;
}

/** Returns an approved club without an admin. */
export async function createClub(
  options: { name?: string; districtId?: string; status?: ClubStatus; applicantId?: string } = {},
) {
  const { name = `Club ${++recordCount}`, status = 'approved' } = options;
  const club = { id: randomUUID(), name, districtId: options.districtId ?? (await createDistrict()).id };
  await insertClub(pool, club, options.applicantId ?? (await createUser()).id, clock.getCurrentTime());
  await updateClubStatus(pool, club.id, status, null);
  return club;
}
