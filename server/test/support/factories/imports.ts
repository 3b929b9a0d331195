import { insertUnclaimedMembers } from '../../../src/features/claims/memberQueries.js';
import { insertSkaterImport } from '../../../src/features/imports/queries.js';
import { clock, pool } from '../context.js';

/** An import of one unclaimed skater, without the time that reading a file takes. */
export async function createSkaterImport(importer: { id: string }, club: { id: string; districtId: string }) {
  const createdAt = clock.getCurrentTime();
  const importId = await insertSkaterImport(pool, importer.id, createdAt);
  await insertUnclaimedMembers(
    pool,
    [
      {
        fullName: 'Imported Skater',
        dob: '2015-05-02',
        gender: 'female',
        disciplines: ['speed'],
        contact: '+919845012345',
        clubId: club.id,
        districtId: club.districtId,
      },
    ],
    { importId, createdAt },
  );
  return { id: importId };
}
