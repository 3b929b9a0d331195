import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  createClub,
  createClubAdmin,
  createDistrictOfficial,
  createMembershipFixture,
  createStateAdmin,
} from '../support/factories/index.js';
import { APPROVAL, fetchSkater, REJECTION } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

function createPendingFixture() {
  return createMembershipFixture({ membershipStatus: 'pending' });
}

function decideRequest(user, requestId, decision) {
  return createClient(user).post(`/membership-requests/${requestId}/decision`).send(decision);
}

it('approves the membership and notifies the owner', async () => {
  const { owner, skater, clubAdmin } = await createPendingFixture();

  await decideRequest(clubAdmin, skater.membershipRequestId, APPROVAL);

  expect((await fetchSkater(owner, skater)).membershipStatus).toBe('approved');
  expect(await listNotificationTypes(owner)).toEqual(['membership_approved']);
});

it('rejects the membership with its reason and notifies the owner', async () => {
  const { owner, skater, clubAdmin } = await createPendingFixture();

  await decideRequest(clubAdmin, skater.membershipRequestId, REJECTION);

  expect(await fetchSkater(owner, skater)).toMatchObject({
    membershipStatus: 'rejected',
    membershipReason: REJECTION.reason,
    registrationNo: null,
  });
  expect(await listNotificationTypes(owner)).toEqual(['membership_rejected']);
});

it.each([undefined, '     ', 'Full', 'x'.repeat(301)])(
  'refuses a rejection with reason=%j',
  async (reason) => {
    const { skater, clubAdmin } = await createPendingFixture();

    const response = await decideRequest(clubAdmin, skater.membershipRequestId, {
      decision: 'reject',
      reason,
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['reason']);
  },
);

it('answers a repeated decision with 200 and no second notification or audit record', async () => {
  const { owner, skater, clubAdmin } = await createPendingFixture();
  await decideRequest(clubAdmin, skater.membershipRequestId, APPROVAL);

  const response = await decideRequest(clubAdmin, skater.membershipRequestId, APPROVAL);

  expect(response.status).toBe(200);
  expect(await listNotificationTypes(owner)).toEqual(['membership_approved']);
  expect((await pool.query('SELECT action FROM audit_records')).rows).toEqual([
    { action: 'membership_approved' },
  ]);
});

it('accepts one of two concurrent opposite decisions', async () => {
  const { skater, clubAdmin } = await createPendingFixture();

  const responses = await Promise.all(
    [APPROVAL, REJECTION].map((decision) => decideRequest(clubAdmin, skater.membershipRequestId, decision)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('does not apply the approval of a replaced request to the new club', async () => {
  const { owner, skater, clubAdmin } = await createPendingFixture();
  await createClient(owner)
    .patch(`/skaters/${skater.id}`)
    .send({ clubId: (await createClub()).id });

  const response = await decideRequest(clubAdmin, skater.membershipRequestId, APPROVAL);

  expect(response.body.code).toBe('already_decided');
  expect((await fetchSkater(owner, skater)).membershipStatus).toBe('pending');
});

it.each([
  ['the owner', 403, ({ owner }) => owner],
  ['the admin of another club', 403, async () => createClubAdmin(await createClub())],
  ['the district official', 403, ({ district }) => createDistrictOfficial(district)],
  ['a state admin', 200, createStateAdmin],
])('answers a decision by %s with %i', async (_user, expectedStatus, getUser) => {
  const fixture = await createPendingFixture();

  const response = await decideRequest(await getUser(fixture), fixture.skater.membershipRequestId, APPROVAL);

  expect(response.status).toBe(expectedStatus);
});

describe('registrationNo', () => {
  it.each([
    [4217, 'RB-004217'],
    [1_234_567, 'RB-1234567'],
  ])(
    'formats sequence value %i as %s at the first approval',
    async (sequenceValue, expectedRegistrationNo) => {
      const { owner, skater, clubAdmin } = await createPendingFixture();
      await pool.query(`SELECT setval('registration_numbers', $1, false)`, [sequenceValue]);

      await decideRequest(clubAdmin, skater.membershipRequestId, APPROVAL);

      expect((await fetchSkater(owner, skater)).registrationNo).toBe(expectedRegistrationNo);
    },
  );

  it('is unchanged by an approval at another club', async () => {
    const { owner, skater } = await createMembershipFixture();
    const newClub = await createClub();
    const request = await createClient(owner)
      .post('/membership-requests')
      .send({ skaterId: skater.id, clubId: newClub.id });

    await decideRequest(await createClubAdmin(newClub), request.body.id, APPROVAL);

    expect(await fetchSkater(owner, skater)).toMatchObject({
      membershipStatus: 'approved',
      registrationNo: 'RB-000001',
    });
  });
});
