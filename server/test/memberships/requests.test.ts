import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  createClub,
  createMembershipFixture,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';
import { fetchSkater } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

function requestMembership(user, skater, club, id = randomUUID()) {
  return createClient(user).post('/membership-requests').send({ id, skaterId: skater.id, clubId: club.id });
}

it('makes the skater pending and notifies the club admin', async () => {
  const { owner, skater, club, clubAdmin } = await createMembershipFixture({ clubId: null });

  await requestMembership(owner, skater, club);

  expect(await fetchSkater(owner, skater)).toMatchObject({ clubId: club.id, membershipStatus: 'pending' });
  expect(await listNotificationTypes(clubAdmin)).toEqual(['membership_requested']);
});

it('notifies the state admin when the club has no admin', async () => {
  const { owner, skater } = await createMembershipFixture({ clubId: null });
  const stateAdmin = await createStateAdmin();

  await requestMembership(owner, skater, await createClub());

  expect(await listNotificationTypes(stateAdmin)).toEqual(['membership_requested']);
});

it('keeps one pending request after concurrent requests to several clubs', async () => {
  const { owner, skater } = await createMembershipFixture({ membershipStatus: 'pending' });
  const clubs = [await createClub(), await createClub(), await createClub()];

  const responses = await Promise.all(clubs.map((club) => requestMembership(owner, skater, club)));

  const { rows } = await pool.query(`SELECT club_id FROM membership_requests WHERE status = 'pending'`);
  expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
  expect(rows).toEqual([{ club_id: (await fetchSkater(owner, skater)).clubId }]);
});

it.each(['pending', 'approved'] as const)(
  'refuses a request to the club where the skater is %s',
  async (membershipStatus) => {
    const { owner, skater, club } = await createMembershipFixture({ membershipStatus });

    expect((await requestMembership(owner, skater, club)).body.code).toBe('membership_exists');
  },
);

it('answers a repeated request ID with already_created', async () => {
  const { owner, skater, club } = await createMembershipFixture({ membershipStatus: 'pending' });

  expect((await requestMembership(owner, skater, club, skater.membershipRequestId)).body.code).toBe(
    'already_created',
  );
});

it('accepts a new request to a club that rejected the skater, and clears the reason', async () => {
  const { owner, skater, club, clubAdmin } = await createMembershipFixture({ membershipStatus: 'pending' });
  await createClient(clubAdmin)
    .post(`/membership-requests/${skater.membershipRequestId}/decision`)
    .send({ decision: 'reject', reason: 'No places left' });

  await requestMembership(owner, skater, club);

  expect(await fetchSkater(owner, skater)).toMatchObject({
    membershipStatus: 'pending',
    membershipReason: null,
  });
});

it('keeps the current membership when the new club is suspended', async () => {
  const { owner, skater, club } = await createMembershipFixture();

  const response = await requestMembership(owner, skater, await createClub({ status: 'suspended' }));

  expect(response.body.code).toBe('club_unavailable');
  expect(await fetchSkater(owner, skater)).toMatchObject({ clubId: club.id, membershipStatus: 'approved' });
});

it('refuses a request for the skater of another owner', async () => {
  const { skater, club } = await createMembershipFixture({ clubId: null });

  expect((await requestMembership(await createUser(), skater, club)).status).toBe(403);
});
