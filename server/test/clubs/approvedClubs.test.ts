import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { runInTransaction } from '../../src/database/transaction.js';
import { createApprovedClubs } from '../../src/features/clubRegistration/approvedClubs.js';
import { getClub } from '../../src/features/clubs/queries.js';
import { clock, pool } from '../support/context.js';
import { createDistrict, createStateAdmin, createUser } from '../support/factories/index.js';

it('creates approved clubs with their admins, and keeps the name of an existing user', async () => {
  const [actor, district, coach] = [await createStateAdmin(), await createDistrict(), await createUser()];
  const admins = [
    null,
    { contact: 'deepa@example.org', name: 'Deepa Nayak' },
    { contact: coach.contact, name: 'Other' },
  ];
  const clubs = admins.map((admin, index) => ({
    id: randomUUID(),
    name: `Rollers ${index}`,
    districtId: district.id,
    admin,
  }));

  await runInTransaction(pool, (client) =>
    createApprovedClubs(client, clubs, { actorId: actor.id, createdAt: clock.getCurrentTime() }),
  );

  expect(await Promise.all(clubs.map((club) => getClub(pool, club.id)))).toMatchObject([
    { status: 'approved', applicant: null, adminNames: [] },
    { status: 'approved', adminNames: ['Deepa Nayak'] },
    { status: 'approved', adminNames: [coach.name] },
  ]);
});
