import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  buildSkaterBody,
  createClub,
  createClubAdmin,
  createDistrict,
  createSkater,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function postSkater(fields = {}, owner?) {
  const body = buildSkaterBody({ districtId: (await createDistrict()).id, ...fields });
  return createClient(owner ?? (await createUser()))
    .post('/skaters')
    .send(body);
}

it('creates a skater without a club or a registration number', async () => {
  const owner = await createUser();

  const response = await postSkater({ fullName: 'Ananya Rao' }, owner);

  expect(response.body).toMatchObject({
    fullName: 'Ananya Rao',
    ownerUserId: owner.id,
    clubId: null,
    membershipStatus: 'none',
    registrationNo: null,
  });
});

it('asks the chosen club for membership and notifies its admin', async () => {
  const club = await createClub();
  const clubAdmin = await createClubAdmin(club);

  const response = await postSkater({ clubId: club.id });

  expect(response.body).toMatchObject({ clubId: club.id, membershipStatus: 'pending' });
  expect(await listNotificationTypes(clubAdmin)).toEqual(['membership_requested']);
});

it.each(['pending', 'rejected', 'suspended'] as const)(
  'saves nothing when the chosen club is %s',
  async (status) => {
    const owner = await createUser();

    const response = await postSkater({ clubId: (await createClub({ status })).id }, owner);

    expect(response.body).toMatchObject({
      code: 'club_unavailable',
      fieldErrors: { clubId: expect.any(String) },
    });
    expect((await createClient(owner).get('/skaters')).body.items).toEqual([]);
  },
);

it('ignores server-owned fields', async () => {
  const owner = await createUser();

  const response = await postSkater(
    { membershipStatus: 'approved', registrationNo: 'RB-000001', ownerUserId: (await createUser()).id },
    owner,
  );

  expect(response.body).toMatchObject({
    membershipStatus: 'none',
    registrationNo: null,
    ownerUserId: owner.id,
  });
});

describe('validation', () => {
  it.each(['ಪರೀಕ್ಷಾ ಹೆಸರು', 'A. B. Test', "D'Test", 'Om', 'ರಾಜ್\u200cಕುಮಾರ್', 'ಅ'.repeat(80)])(
    'stores the name %s intact',
    async (fullName) => {
      expect((await postSkater({ fullName })).body.fullName).toBe(fullName);
    },
  );

  it('trims and NFC-normalizes the name', async () => {
    expect((await postSkater({ fullName: '  Rene\u0301e   Rao ' })).body.fullName).toBe('Ren\u00e9e Rao');
  });

  it('removes the direction marks and zero-width spaces of a pasted name', async () => {
    const response = await postSkater({ fullName: '\u202a Ananya \u200b Rao\u202c' });

    expect(response.body.fullName).toBe('Ananya Rao');
  });

  it('stores a repeated discipline once', async () => {
    expect((await postSkater({ disciplines: ['speed', 'speed'] })).body.disciplines).toEqual(['speed']);
  });

  it.each([
    ['fullName', 'A'],
    ['fullName', 'A'.repeat(81)],
    ['fullName', '12345'],
    ['fullName', 'An\0anya'],
    ['fullName', undefined],
    ['dob', '2015-02-30'],
    ['dob', '0000-01-01'],
    ['dob', '2015-01-02T00:00:00Z'],
    ['dob', '2030-01-01'],
    ['gender', 'any'],
    ['disciplines', []],
    ['districtId', randomUUID()],
    ['clubId', 'wheelers'],
    ['idNumber', '123'],
  ])('refuses %s=%j with an error for that field', async (field, value) => {
    const response = await postSkater({ [field]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe('guardian consent', () => {
  it.each([false, undefined])('refuses a minor with hasGuardianConsent=%s', async (hasGuardianConsent) => {
    const response = await postSkater({ hasGuardianConsent });

    expect(response.body).toMatchObject({
      code: 'guardian_consent_required',
      fieldErrors: { hasGuardianConsent: expect.any(String) },
    });
  });

  it('stores the time of the consent', async () => {
    await postSkater();

    const { rows } = await pool.query('SELECT guardian_consent_at FROM skaters');
    expect(new Date(rows[0].guardian_consent_at)).toEqual(clock.getCurrentTime());
  });

  it('is not needed for an adult', async () => {
    expect((await postSkater({ dob: '1990-01-01', hasGuardianConsent: undefined })).status).toBe(201);
  });
});

describe('limit of 10 skaters', () => {
  async function createOwnerWithSkaters(skaterCount) {
    const owner = await createUser();
    const skaters = await Promise.all(Array.from({ length: skaterCount }, () => createSkater(owner)));
    return { owner, skaters };
  }

  it('refuses the 11th skater and names the limit', async () => {
    const { owner } = await createOwnerWithSkaters(10);

    expect((await postSkater({}, owner)).body).toEqual({
      code: 'skater_limit_reached',
      message: 'An account can have up to 10 skaters',
    });
  });

  it('does not count a deleted skater', async () => {
    const { owner, skaters } = await createOwnerWithSkaters(10);
    await createClient(owner).delete(`/skaters/${skaters[0].id}`);

    expect((await postSkater({}, owner)).status).toBe(201);
  });

  it('accepts one of several concurrent 10th skaters', async () => {
    const { owner } = await createOwnerWithSkaters(9);

    const responses = await Promise.all(Array.from({ length: 5 }, () => postSkater({}, owner)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  it('answers the repeat of the 10th skater with already_created', async () => {
    const { owner, skaters } = await createOwnerWithSkaters(10);

    expect((await postSkater({ id: skaters[9].id }, owner)).body.code).toBe('already_created');
  });
});
