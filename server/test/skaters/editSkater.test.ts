import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  buildCategory,
  createClub,
  createConfirmedEntryFixture,
  createMembershipFixture,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

function patchSkater(user, skater, changes) {
  return createClient(user).patch(`/skaters/${skater.id}`).send(changes);
}

it('changes only the fields in the request', async () => {
  const { owner, skater, club } = await createMembershipFixture({ idNumber: 'AB123456' });

  const response = await patchSkater(owner, skater, { fullName: 'Ananya Rao' });

  expect(response.body).toMatchObject({
    fullName: 'Ananya Rao',
    dob: skater.dob,
    clubId: club.id,
    idNumber: 'AB123456',
  });
});

it('refuses an edit by the skater’s club admin', async () => {
  const { clubAdmin, skater } = await createMembershipFixture();

  expect((await patchSkater(clubAdmin, skater, { fullName: 'Ananya Rao' })).status).toBe(403);
});

it('keeps the time of the first consent', async () => {
  const { owner, skater } = await createMembershipFixture();
  const consentTime = clock.getCurrentTime();
  clock.advanceMinutes(60);

  await patchSkater(owner, skater, { hasGuardianConsent: true });

  const { rows } = await pool.query('SELECT guardian_consent_at FROM skaters');
  expect(new Date(rows[0].guardian_consent_at)).toEqual(consentTime);
});

it('drops the consent when the dob is corrected to an adult’s', async () => {
  const { owner, skater } = await createMembershipFixture();

  expect((await patchSkater(owner, skater, { dob: '1990-01-01' })).body.hasGuardianConsent).toBe(false);
});

it('keeps the consent of a skater who has come of age', async () => {
  const { owner, skater } = await createMembershipFixture({ dob: '2009-02-03' });
  clock.advanceMinutes(48 * 60);

  expect((await patchSkater(owner, skater, { fullName: 'Ananya Rao' })).body.hasGuardianConsent).toBe(true);
});

it('needs consent when the new dob makes an adult a minor', async () => {
  const { owner, skater } = await createMembershipFixture({ dob: '1990-01-01', hasGuardianConsent: false });

  expect((await patchSkater(owner, skater, { dob: '2015-01-01' })).body.code).toBe(
    'guardian_consent_required',
  );
});

it('refuses a new dob outside the age range', async () => {
  const { owner, skater } = await createMembershipFixture();

  expect((await patchSkater(owner, skater, { dob: '2026-01-01' })).body.code).toBe('age_out_of_range');
});

it('accepts an edit of a skater who has since turned 81', async () => {
  const { owner, skater } = await createMembershipFixture({ dob: '1945-01-01', hasGuardianConsent: false });

  expect((await patchSkater(owner, skater, { ...skater, fullName: 'Ranga Rao' })).status).toBe(200);
});

describe('club', () => {
  it('creates no request when the club is unchanged', async () => {
    const { owner, skater, club, clubAdmin } = await createMembershipFixture();

    const response = await patchSkater(owner, skater, { clubId: club.id });

    expect(response.body.membershipStatus).toBe('approved');
    expect(await listNotificationTypes(clubAdmin)).toEqual([]);
  });

  it('asks the new club and keeps the registration number', async () => {
    const { owner, skater } = await createMembershipFixture();
    const newClub = await createClub();

    const response = await patchSkater(owner, skater, { clubId: newClub.id });

    expect(response.body).toMatchObject({
      clubId: newClub.id,
      membershipStatus: 'pending',
      registrationNo: 'RB-000001',
    });
  });

  it('leaves the club for clubId=null', async () => {
    const { owner, skater } = await createMembershipFixture();

    expect((await patchSkater(owner, skater, { clubId: null })).body.membershipStatus).toBe('none');
  });

  it('names the event and the current club when a pending entry blocks the change of club', async () => {
    const { owner, skater, club, event } = await createSubmittedEntryFixture();

    const response = await patchSkater(owner, skater, { clubId: (await createClub()).id });

    expect(response.body.message).toContain(
      `The entry for ${event.title} is still pending with ${club.name}.`,
    );
  });

  it('saves no field when a pending entry blocks the change of club', async () => {
    const { owner, skater } = await createSubmittedEntryFixture();

    const response = await patchSkater(owner, skater, {
      fullName: 'Ananya Rao',
      clubId: (await createClub()).id,
    });

    expect(response.body.code).toBe('membership_has_pending_entries');
    expect((await createClient(owner).get(`/skaters/${skater.id}`)).body.fullName).toBe(skater.fullName);
  });
});

describe('with an active entry', () => {
  it('refuses a dob outside the entry’s category and names the event', async () => {
    const { owner, skater } = await createSubmittedEntryFixture({ event: { title: 'State Speed' } });

    const response = await patchSkater(owner, skater, { dob: '2019-06-15' });

    expect(response.body).toEqual({
      code: 'skater_edit_breaks_entries',
      message: expect.stringContaining('State Speed'),
    });
  });

  it('refuses a gender outside the entry’s category', async () => {
    const { owner, skater } = await createSubmittedEntryFixture({
      event: { categories: [buildCategory({ gender: 'female' })] },
    });

    expect((await patchSkater(owner, skater, { gender: 'other' })).body.code).toBe(
      'skater_edit_breaks_entries',
    );
  });

  it('accepts a dob inside the entry’s category', async () => {
    const { owner, skater } = await createSubmittedEntryFixture();

    expect((await patchSkater(owner, skater, { dob: '2014-06-15' })).status).toBe(200);
  });

  it('accepts any dob once the entry’s payment window has ended, before the job has run', async () => {
    const { owner, skater } = await createSubmittedEntryFixture({ event: { feeInr: 50_000 } });
    clock.advanceMinutes(30);

    expect((await patchSkater(owner, skater, { dob: '2019-06-15' })).status).toBe(200);
  });

  it('accepts any dob once the event has ended', async () => {
    const { owner, skater } = await createConfirmedEntryFixture();
    clock.setCurrentTime('2027-02-15T04:00:00Z');

    expect((await patchSkater(owner, skater, { dob: '2019-06-15' })).status).toBe(200);
  });
});
