import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  createClub,
  createClubAdmin,
  createConfirmedEntryFixture,
  createMembershipFixture,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';
import { fetchSkater } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

describe('leaving', () => {
  function leaveClub(user, skater) {
    return createClient(user).delete(`/skaters/${skater.id}/membership`);
  }

  it('clears the club and keeps the registration number', async () => {
    const { owner, skater } = await createMembershipFixture();

    await leaveClub(owner, skater);

    expect(await fetchSkater(owner, skater)).toMatchObject({
      clubId: null,
      membershipStatus: 'none',
      registrationNo: 'RB-000001',
    });
  });

  it('cancels a pending request', async () => {
    const { owner, skater } = await createMembershipFixture({ membershipStatus: 'pending' });

    await leaveClub(owner, skater);

    expect((await pool.query('SELECT status FROM membership_requests')).rows).toEqual([
      { status: 'cancelled' },
    ]);
  });

  it.each([
    ['pending_club', 0],
    ['pending_payment', 50_000],
  ])('is refused while an entry is %s', async (_status, feeInr) => {
    const { owner, skater } = await createSubmittedEntryFixture({ event: { feeInr } });

    expect((await leaveClub(owner, skater)).body.code).toBe('membership_has_pending_entries');
  });

  it.each([
    ['payment window', 50_000, '2027-02-02T04:30:00Z'],
    ['event', 0, '2027-02-15T04:00:00Z'],
  ])(
    'is accepted after a pending entry’s %s has ended, before the job has run',
    async (_period, feeInr, time) => {
      const { owner, skater } = await createSubmittedEntryFixture({ event: { feeInr } });
      clock.setCurrentTime(time);

      expect((await leaveClub(owner, skater)).status).toBe(204);
    },
  );

  it('keeps a confirmed entry with its club', async () => {
    const { owner, skater, club, entry } = await createConfirmedEntryFixture();

    await leaveClub(owner, skater).expect(204);

    expect((await createClient(owner).get(`/entries/${entry.id}`)).body).toMatchObject({
      status: 'confirmed',
      clubId: club.id,
    });
  });

  it('is refused to the club admin', async () => {
    const { clubAdmin, skater } = await createMembershipFixture();

    expect((await leaveClub(clubAdmin, skater)).status).toBe(403);
  });
});

describe('removal', () => {
  function removeMember(user, skater, reason = 'Moved to another city') {
    return createClient(user).post(`/skaters/${skater.id}/membership/removal`).send({ reason });
  }

  it('clears the club and tells the owner the reason', async () => {
    const { owner, clubAdmin, skater } = await createMembershipFixture();

    await removeMember(clubAdmin, skater);

    expect(await fetchSkater(owner, skater)).toMatchObject({
      membershipStatus: 'none',
      membershipReason: 'Moved to another city',
    });
    expect(await listNotificationTypes(owner)).toEqual(['membership_removed']);
  });

  it('writes an audit record without the reason', async () => {
    const { club, clubAdmin, skater } = await createMembershipFixture();

    await removeMember(clubAdmin, skater);

    expect((await pool.query('SELECT action, details FROM audit_records')).rows).toEqual([
      { action: 'membership_removed', details: { clubId: club.id } },
    ]);
  });

  it('needs a reason', async () => {
    const { clubAdmin, skater } = await createMembershipFixture();

    expect(Object.keys((await removeMember(clubAdmin, skater, '')).body.fieldErrors)).toEqual(['reason']);
  });

  it('is refused to the admin of another club', async () => {
    const { skater } = await createMembershipFixture();

    expect((await removeMember(await createClubAdmin(await createClub()), skater)).status).toBe(403);
  });

  it('answers a repeat with not_found, not with forbidden', async () => {
    const { clubAdmin, skater } = await createMembershipFixture();
    await removeMember(clubAdmin, skater);

    expect((await removeMember(clubAdmin, skater)).body.code).toBe('not_found');
  });

  it('does not apply to a pending request', async () => {
    const { clubAdmin, skater } = await createMembershipFixture({ membershipStatus: 'pending' });

    expect((await removeMember(clubAdmin, skater)).status).toBe(404);
  });

  it('lets the skater ask another club while an entry is pending with the former one', async () => {
    const { owner, clubAdmin, skater } = await createSubmittedEntryFixture();
    await removeMember(clubAdmin, skater);

    const response = await createClient(owner)
      .post('/membership-requests')
      .send({ skaterId: skater.id, clubId: (await createClub()).id });

    expect(response.status).toBe(201);
  });
});
