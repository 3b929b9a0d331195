import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createCheckInFixture,
  createMembershipFixture,
  createPaidEntryFixture,
  createSkater,
  createStateAdmin,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const REASON = 'As on the birth certificate';
const YOUNGER_DOB = '2018-06-15';

function editSkater(user, skater, changes) {
  return createClient(user).patch(`/skaters/${skater.id}`).send(changes);
}

function verifyAge(user, skater, body = undefined) {
  return createClient(user).post(`/skaters/${skater.id}/age-verification`).send(body);
}

async function readBody(user, path) {
  return (await createClient(user).get(path).expect(200)).body;
}

describe('history', () => {
  it('keeps each changed field with its old value, actor and time, newest first', async () => {
    const { owner, clubAdmin, skater } = await createMembershipFixture({ fullName: 'Ananya Rao' });
    await editSkater(owner, skater, { fullName: 'Meera Rao', gender: 'female', rsfiId: 'KA/17' });
    await editSkater(owner, skater, { dob: YOUNGER_DOB });

    const path = `/skaters/${skater.id}/history?limit=1`;
    const firstPage = await readBody(clubAdmin, path);
    const lastPage = await readBody(clubAdmin, `${path}&cursor=${firstPage.nextCursor}`);

    const action = { actorName: owner.name, createdAt: clock.getCurrentTime().toISOString() };
    expect(firstPage.items).toMatchObject([
      { field: 'dob', oldValue: skater.dob, newValue: YOUNGER_DOB, ...action },
    ]);
    expect(lastPage).toMatchObject({
      items: [{ field: 'fullName', oldValue: 'Ananya Rao' }],
      nextCursor: null,
    });
  });

  it.each([
    ['approved', ['member_identity_changed']],
    ['pending', []],
  ])('notifies the club of a skater who is %s with %j', async (membershipStatus, expectedTypes) => {
    const { owner, clubAdmin, skater } = await createMembershipFixture({ membershipStatus });

    await editSkater(owner, skater, { fullName: 'Meera Rao', dob: YOUNGER_DOB });

    expect(await listNotificationTypes(clubAdmin)).toEqual(expectedTypes);
  });

  it('refuses the owner’s eleventh change in a day', async () => {
    const { owner, skater } = await createMembershipFixture();
    for (const letter of 'ABCDEFGHIJ')
      await editSkater(owner, skater, { fullName: `Meera ${letter}` }).expect(200);

    expect((await editSkater(owner, skater, { fullName: 'Meera Rao' })).status).toBe(429);
  });

  it('marks the entry, its list row and its check-in', async () => {
    const { owner, official, skater, event, entry, checkInPath } = await createCheckInFixture();

    await editSkater(owner, skater, { dob: '2016-06-15' });

    expect((await readBody(official, `/entries/${entry.id}`)).hasIdentityChange).toBe(true);
    expect((await readBody(official, `/events/${event.id}/entries`)).items).toMatchObject([
      { hasIdentityChange: true },
    ]);
    expect((await readBody(official, checkInPath)).identityChanges).toMatchObject([{ oldValue: skater.dob }]);
  });
});

describe('age verification', () => {
  it.each([{ fullName: 'Meera Rao' }, { dob: '2016-06-15' }, { gender: 'male' }])(
    'refuses the owner’s change of %j, also with a reason',
    async (changes) => {
      const { owner, official, skater } = await createCheckInFixture();
      await verifyAge(official, skater).expect(204);

      const response = await editSkater(owner, skater, { ...changes, reason: REASON });

      expect([response.status, response.body.code]).toEqual([409, 'identity_locked']);
    },
  );

  it('refuses every call of an owner who is a state admin', async () => {
    const owner = await createStateAdmin();
    const skater = await createSkater(owner);
    await verifyAge(await createStateAdmin(), skater);

    await createClient(owner).delete(`/skaters/${skater.id}/age-verification`).expect(403);
    await editSkater(owner, skater, { dob: YOUNGER_DOB, reason: REASON, ageVerifiedAt: null }).expect(409);
    await createClient(owner)
      .post('/skaters')
      .send({ ...skater, dob: YOUNGER_DOB })
      .expect(409);

    expect((await readBody(owner, `/skaters/${skater.id}`)).dob).toBe(skater.dob);
  });

  it('lets the owner change the other fields', async () => {
    const { owner, official, skater } = await createCheckInFixture();
    await verifyAge(official, skater);

    const response = await editSkater(owner, skater, { dob: skater.dob, rsfiId: ' KA/0417 ' });

    expect(response.body.rsfiId).toBe('KA/0417');
  });

  it('unlocks the fields when it is removed', async () => {
    const { owner, official, skater } = await createCheckInFixture();
    await verifyAge(official, skater);

    await createClient(official).delete(`/skaters/${skater.id}/age-verification`);

    expect((await editSkater(owner, skater, { fullName: 'Meera Rao' })).status).toBe(200);
  });

  it('refuses a date of birth that changed after the official saw it', async () => {
    const { owner, official, skater } = await createCheckInFixture();
    await editSkater(owner, skater, { dob: '2016-06-15' });

    expect((await verifyAge(official, skater, { dob: skater.dob })).body.code).toBe('identity_changed');
  });
});

describe('staff correction', () => {
  function correctDob(user, { skater, entry }, categoryCodes) {
    return editSkater(user, skater, {
      dob: YOUNGER_DOB,
      reason: REASON,
      entryChanges: [{ entryId: entry.id, categoryCodes }],
    });
  }

  it.each([
    ['correction_reason_required', { fullName: 'Meera Rao' }],
    ['forbidden', { clubId: null, reason: REASON }],
    ['skater_edit_breaks_entries', { dob: YOUNGER_DOB, reason: REASON }],
  ])('answers %s to %j', async (expectedCode, changes) => {
    const { official, skater } = await createCheckInFixture();

    expect((await editSkater(official, skater, changes)).body.code).toBe(expectedCode);
  });

  it('changes a verified field with the entry’s categories, once when repeated', async () => {
    const fixture = await createCheckInFixture();
    const { owner, official, skater, entry } = fixture;
    await verifyAge(official, skater);

    await correctDob(official, fixture, ['U10']).expect(200);
    await correctDob(official, fixture, ['U10']).expect(200);

    const storedEntry = await readBody(owner, `/entries/${entry.id}`);
    expect(storedEntry).toMatchObject({ status: 'confirmed', categoryCodes: ['U10'], chestNumber: 214 });
    expect(storedEntry.history.map((row) => row.previousCategoryCodes)).toEqual([null, null, ['U14']]);
    expect(await listNotificationTypes(owner)).toEqual([
      'entry_categories_changed',
      'entry_confirmed',
      'entry_pending_club',
      'skater_corrected',
    ]);
  });

  it('saves nothing when a new category does not fit', async () => {
    const fixture = await createCheckInFixture();

    await correctDob(fixture.official, fixture, ['U14']).expect(/category_not_eligible/);

    expect((await readBody(fixture.owner, `/skaters/${fixture.skater.id}`)).dob).toBe(fixture.skater.dob);
  });

  it('cancels a paid entry with the reason, and flags its refund', async () => {
    const fixture = await createPaidEntryFixture();

    await correctDob(await createStateAdmin(), fixture, null);

    expect(await readBody(fixture.owner, `/entries/${fixture.entry.id}`)).toMatchObject({
      status: 'cancelled',
      cancelReason: REASON,
      refundStatus: 'due',
    });
  });

  it('leaves a cancelled entry out of the list of an event that is cancelled later', async () => {
    const fixture = await createCheckInFixture();
    const { official, event } = fixture;
    await correctDob(official, fixture, null);

    await createClient(official)
      .post(`/events/${event.id}/cancel`)
      .send({ reason: 'Heavy rain' })
      .expect(200);

    expect((await readBody(official, `/events/${event.id}/entries`)).items).toEqual([]);
  });
});
