import { describe, expect, it } from 'vitest';

import { OPERATIONS, sendRequest } from '../permissions/operations.js';
import { createClient } from '../support/api.js';
import { pool, runJobs } from '../support/context.js';
import {
  clearSkaterOwner,
  createCheckInFixture,
  createCircular,
  createClaimFixture,
  createPushToken,
  createSkater,
  createUnclaimedSkater,
  createUser,
  listSentPushes,
} from '../support/factories/index.js';
import { fetchSkater } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const WRONG_DOB = '2014-01-01';

function sendClaim(user, skater, body = {}) {
  return createClient(user)
    .post(`/me/claims/${skater.id}`)
    .send({ dob: skater.dob, hasGuardianConsent: true, ...body });
}

async function listClaims(user) {
  return (await createClient(user).get('/me/claims').expect(200)).body.items;
}

describe('the offer', () => {
  it.each([
    ['Ananya Suresh Rao', 'A. R.'],
    ['K.S. tejas', 'K. T.'],
    ['Meera', 'M.'],
    ['ರಾಧಾ ಗೌಡ', 'ರಾ. ಗೌ.'],
  ])('shows %s as %s, with the club', async (fullName, initials) => {
    const { parent, skater, club } = await createClaimFixture({ fullName });

    expect(await listClaims(parent)).toEqual([{ id: skater.id, initials, clubName: club.name }]);
  });

  it('lists siblings oldest first, for a contact that signs in later', async () => {
    const contact = 'lakshmi@example.org';
    const { club, skater } = await createClaimFixture({ contact });
    const olderSkater = await createUnclaimedSkater(club, { contact, dob: '2012-03-01' });

    expect(await listClaims(await createUser({ contact }))).toMatchObject([
      { id: olderSkater.id },
      { id: skater.id },
    ]);
  });
});

describe('claiming', () => {
  it('makes the user the owner of the approved member', async () => {
    const { parent, skater } = await createClaimFixture({ parentName: 'Typed Name' });

    const { body } = await sendClaim(parent, skater).expect(200);

    expect(body).toMatchObject({
      ownerUserId: parent.id,
      membershipStatus: 'approved',
      registrationNo: expect.stringMatching(/^RB-/),
      hasGuardianConsent: true,
      owner: { name: parent.name },
    });
    expect(await listClaims(parent)).toEqual([]);
  });

  it('returns the skater again for a repeated request', async () => {
    const { parent, skater } = await createClaimFixture();

    const responses = await Promise.all([sendClaim(parent, skater), sendClaim(parent, skater)]);

    expect(responses.map(({ body }) => body.id)).toEqual([skater.id, skater.id]);
  });

  it('needs no consent for an adult', async () => {
    const { parent, skater } = await createClaimFixture({ dob: '1990-01-01' });

    const { body } = await sendClaim(parent, skater, { hasGuardianConsent: false }).expect(200);

    expect(body.hasGuardianConsent).toBe(false);
  });

  it('refuses a missing consent alike for the right and a wrong date', async () => {
    const { parent, skater } = await createClaimFixture();

    for (const dob of [skater.dob, WRONG_DOB]) {
      const { body } = await sendClaim(parent, skater, { dob, hasGuardianConsent: false });
      expect(body.code).toBe('guardian_consent_required');
    }
  });

  it('stops concurrent claims at 10 skaters, and then refuses any date alike', async () => {
    const { parent, skater, club } = await createClaimFixture();
    const skaters = [skater, await createUnclaimedSkater(club, { contact: parent.contact })];
    for (let index = 0; index < 9; index++) await createSkater(parent, { districtId: club.districtId });

    const responses = await Promise.all(skaters.map((offeredSkater) => sendClaim(parent, offeredSkater)));

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['skater_limit_reached', undefined]);
    const [claim] = await listClaims(parent);
    expect((await sendClaim(parent, claim, { dob: WRONG_DOB })).body.code).toBe('skater_limit_reached');
  });

  it('accepts the right date after four wrong ones', async () => {
    const { parent, skater } = await createClaimFixture();
    for (const remainingCount of [4, 3, 2, 1]) {
      const { body } = await sendClaim(parent, skater, { dob: WRONG_DOB }).expect(400);
      expect(body.fieldErrors.dob).toContain(`Tries left: ${remainingCount}`);
    }

    await sendClaim(parent, skater).expect(200);
  });
});

describe('detaching the contact', () => {
  it('compares only five of many concurrent guesses, and tells the club once', async () => {
    const { parent, skater, clubAdmin } = await createClaimFixture();

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) => sendClaim(parent, skater, { dob: `2014-01-${10 + index}` })),
    );

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'claim_detached',
      ...Array(4).fill('claim_dob_incorrect'),
      ...Array(7).fill('not_found'),
    ]);
    await sendClaim(parent, skater).expect(404);
    expect(await listNotificationTypes(clubAdmin)).toEqual(['claim_failed']);
  });

  it('follows "Not my child", and tells the club', async () => {
    const { parent, skater, clubAdmin } = await createClaimFixture();

    await createClient(parent).delete(`/me/claims/${skater.id}`).expect(204);

    expect(await listClaims(parent)).toEqual([]);
    expect((await fetchSkater(clubAdmin, skater)).owner.phone).toBeNull();
    expect(await listNotificationTypes(clubAdmin)).toEqual(['claim_declined']);
  });

  it('follows the deletion of the account, which erases the parent’s name and a claimed skater’s old number', async () => {
    const { parent, skater, club, clubAdmin } = await createClaimFixture({ oldRegistrationNo: 'KA/412' });
    await sendClaim(parent, skater).expect(200);
    await createUnclaimedSkater(club, { contact: parent.contact, parentName: 'Lakshmi Rao' });

    await createClient(parent).delete('/me').expect(204);

    const { rows } = await pool.query('SELECT json_agg(skaters)::text AS json FROM skaters');
    expect(rows[0].json).not.toMatch(new RegExp(`KA/412|Lakshmi|${parent.contact.slice(1)}`));
    expect(await listNotificationTypes(clubAdmin)).toContain('claim_account_deleted');
  });
});

it('discloses no name or date of birth to the holder of a mistyped number, through any call or notification', async () => {
  const { skater, club, district, event, entry } = await createCheckInFixture({
    skater: { fullName: 'Zenobia Quadros' },
  });
  const stranger = await createUser();
  const pushToken = await createPushToken(stranger);
  await clearSkaterOwner(skater, stranger.contact);
  await createCircular({ districtId: district.id });
  await runJobs();
  const params = {
    skaterId: skater.id,
    recordId: skater.id,
    entryId: entry.id,
    eventId: event.id,
    clubId: club.id,
  };
  const query = { skaterId: skater.id, eventId: event.id, clubId: club.id };
  const body = { ...params, dob: WRONG_DOB, hasGuardianConsent: true, categoryCodes: ['U14'] };
  // These would end the offer or the session before the other calls.
  const excludedOperationIds = ['declineClaim', 'deleteAccount', 'signOut', 'signOutEverywhere'];
  const operations = OPERATIONS.filter(
    ({ operationId, path, pathParameterNames }) =>
      !excludedOperationIds.includes(operationId) &&
      path !== '/notifications/stream' &&
      pathParameterNames.every((name) => name in params),
  );

  const texts = [];
  for (const operation of operations) {
    const request = { params, query, body: operation.contentType === 'application/json' ? body : undefined };
    texts.push(await (await sendRequest(operation, stranger.token, request)).text());
  }

  expect(await listClaims(stranger)).toMatchObject([{ initials: 'Z. Q.' }]);
  expect(texts.join()).not.toMatch(/zenobia|quadros|2015-06-15|lakshmi/i);
  expect(await listNotificationTypes(stranger)).toEqual([]);
  expect(listSentPushes(pushToken)).toEqual([]);
});
