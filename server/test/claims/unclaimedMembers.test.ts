import { describe, expect, it } from 'vitest';

import { insertUnclaimedMembers, listDuplicateStatuses } from '../../src/features/claims/memberQueries.js';
import { clock, pool } from '../support/context.js';
import {
  buildUnclaimedMember,
  createClub,
  createSkater,
  createUnclaimedSkater,
  createUser,
} from '../support/factories/index.js';

describe('insertUnclaimedMembers', () => {
  it('stores approved members with consecutive registration numbers, and consent for minors only', async () => {
    const club = await createClub();
    const members = ['2015-06-15', '1990-01-01'].map((dob) => buildUnclaimedMember(club, { dob }));

    await insertUnclaimedMembers(pool, members, { importId: null, createdAt: clock.getCurrentTime() });

    const { rows } = await pool.query(
      `SELECT id, membership_status, guardian_consent_at IS NOT NULL AS has_consent FROM skaters
      WHERE club_id = $1 AND registration_no ~ '^RB-[0-9]{6}$' ORDER BY registration_no`,
      [club.id],
    );
    expect(rows).toEqual([
      { id: members[0]?.id, membership_status: 'approved', has_consent: true },
      { id: members[1]?.id, membership_status: 'approved', has_consent: false },
    ]);
  });
});

describe('listDuplicateStatuses', () => {
  it('compares each member with the stored skaters', async () => {
    const [club, otherClub] = [await createClub(), await createClub()];
    await createUnclaimedSkater(club, { fullName: 'Ananya K' });
    await createSkater(await createUser(), { fullName: 'José Lobo' });

    const statuses = await listDuplicateStatuses(pool, [
      buildUnclaimedMember(otherClub, { fullName: 'Ananya K' }),
      buildUnclaimedMember(club, { fullName: 'K. Ananya' }),
      buildUnclaimedMember(club, { fullName: 'Ananya K', dob: '2015-06-16' }),
      buildUnclaimedMember(club, { fullName: 'Jose Lobo' }),
    ]);

    expect(statuses).toEqual(['elsewhere', 'same_club', 'none', 'elsewhere']);
  });

  it('compares each member with the earlier ones', async () => {
    const [club, otherClub] = [await createClub(), await createClub()];

    const statuses = await listDuplicateStatuses(pool, [
      buildUnclaimedMember(club, { fullName: 'Sai Kumar' }),
      buildUnclaimedMember(club, { fullName: 'Saikumar' }),
      buildUnclaimedMember(otherClub, { fullName: 'Kumar Sai' }),
      buildUnclaimedMember(club, { fullName: 'Sai Kiran' }),
    ]);

    expect(statuses).toEqual(['none', 'same_club', 'elsewhere', 'none']);
  });
});
