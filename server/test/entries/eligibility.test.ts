import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  buildCategory,
  buildEntryBody,
  createDistrict,
  createEntryFixture,
  createSkater,
  createSubmittedEntryFixture,
  createUser,
  type EntryFixtureOptions,
} from '../support/factories/index.js';
import { suspendClubAsStateAdmin } from '../support/requests.js';

type Fixture = Awaited<ReturnType<typeof createEntryFixture>>;

async function getEligibility({ owner, event }: Fixture) {
  const response = await createClient(owner).get(`/events/${event.id}/eligibility`).expect(200);
  return response.body.items[0];
}

async function listCategoryCodes(options: EntryFixtureOptions) {
  const { categories } = await getEligibility(await createEntryFixture(options));
  return categories.map((category) => category.code);
}

it('offers an eligible skater the categories of their age, with the birth dates', async () => {
  const eligibility = await getEligibility(await createEntryFixture());

  expect(eligibility).toMatchObject({
    age: 11,
    categories: [{ code: 'U14', earliestDob: '2013-01-02', latestDob: '2017-01-01' }],
    refusal: null,
    activeEntry: null,
  });
});

it.each([
  { gender: 'female', expectedCodes: ['any', 'female'] },
  { gender: 'male', expectedCodes: ['any', 'male'] },
  { gender: 'other', expectedCodes: ['any'] },
] as const)('offers gender $gender the categories $expectedCodes', async ({ gender, expectedCodes }) => {
  const categories = (['any', 'female', 'male'] as const).map((code) =>
    buildCategory({ code, gender: code }),
  );

  expect(await listCategoryCodes({ event: { categories }, skater: { gender } })).toEqual(expectedCodes);
});

it('lists the categories of the skater’s disciplines first, and keeps the others', async () => {
  const categories = [
    buildCategory({ code: 'Figures', discipline: 'artistic' }),
    buildCategory({ code: 'Rink' }),
  ];

  const codes = await listCategoryCodes({ event: { categories }, skater: { disciplines: ['speed'] } });

  expect(codes).toEqual(['Rink', 'Figures']);
});

it('takes the age bounds from the category, not from its code', async () => {
  const categories = [buildCategory({ code: 'U10', minAge: 11, maxAge: 11 })];

  expect(await listCategoryCodes({ event: { categories } })).toEqual(['U10']);
});

it('accepts a skater in the event of another district', async () => {
  const fixture = await createEntryFixture({ event: { districtId: (await createDistrict()).id } });

  expect((await getEligibility(fixture)).refusal).toBeNull();
});

it('lists only the user’s own skaters', async () => {
  const { event } = await createEntryFixture();
  const otherOwner = await createUser();
  const otherSkater = await createSkater(otherOwner);

  const response = await createClient(otherOwner).get(`/events/${event.id}/eligibility`);

  expect(response.body.items).toMatchObject([{ skaterId: otherSkater.id }]);
});

it('names the active entry of an entered skater', async () => {
  const fixture = await createSubmittedEntryFixture();

  expect((await getEligibility(fixture)).activeEntry).toEqual({
    id: fixture.entry.id,
    status: 'pending_club',
    paymentState: 'none',
  });
});

it('hides a draft event from a user without scope', async () => {
  const { owner, event } = await createEntryFixture({ event: { status: 'draft' } });

  const response = await createClient(owner).get(`/events/${event.id}/eligibility`);

  expect(response.status).toBe(403);
});

it('refuses an entry in a draft event', async () => {
  const { owner, event, skater } = await createEntryFixture({ event: { status: 'draft' } });

  const response = await createClient(owner).post('/entries').send(buildEntryBody(event, skater));

  expect(response.body.code).toBe('registration_closed');
});

it('localizes the refusal to the language of the request', async () => {
  const { owner, event } = await createEntryFixture({ skater: { clubId: null } });

  const response = await createClient(owner)
    .get(`/events/${event.id}/eligibility`)
    .set('Accept-Language', 'kn');

  expect(response.body.items[0].refusal.message).toBe('ಮೊದಲು ಕ್ಲಬ್ ಸೇರಿ');
});

describe('the explanation and the write give the same refusal', () => {
  async function createRejectedMemberFixture() {
    const fixture = await createEntryFixture({ skater: { membershipStatus: 'pending' } });
    await createClient(fixture.clubAdmin)
      .post(`/membership-requests/${fixture.skater.membershipRequestId}/decision`)
      .send({ decision: 'reject', reason: 'The club is full' })
      .expect(200);
    return fixture;
  }

  async function createSuspendedClubFixture() {
    const fixture = await createEntryFixture();
    await suspendClubAsStateAdmin(fixture.club);
    return fixture;
  }

  it.each<[string, string, () => Promise<Fixture>]>([
    ['a skater without a club', 'club_required', () => createEntryFixture({ skater: { clubId: null } })],
    ['a rejected membership', 'club_required', createRejectedMemberFixture],
    [
      'a pending membership',
      'membership_pending',
      () => createEntryFixture({ skater: { membershipStatus: 'pending' } }),
    ],
    ['a suspended club', 'club_suspended', createSuspendedClubFixture],
    [
      'an age without a category',
      'no_eligible_category',
      () => createEntryFixture({ skater: { dob: '2013-01-01' } }),
    ],
    ['an active entry', 'already_entered', () => createSubmittedEntryFixture()],
    ['an unpaid entry', 'already_entered', () => createSubmittedEntryFixture({ event: { feeInr: 75_000 } })],
    ['a closed event', 'registration_closed', () => createEntryFixture({ event: { status: 'closed' } })],
    [
      'a cancelled event',
      'registration_closed',
      () => createEntryFixture({ event: { status: 'cancelled' } }),
    ],
    [
      'a past regDeadline',
      'registration_closed',
      () => createEntryFixture({ event: { regDeadline: '2027-02-01T00:00:00.000Z' } }),
    ],
  ])('for %s: %s', async (_description, expectedCode, createFixture) => {
    const fixture = await createFixture();

    const { refusal } = await getEligibility(fixture);
    const response = await createClient(fixture.owner)
      .post('/entries')
      .send(buildEntryBody(fixture.event, fixture.skater))
      .expect(409);

    expect(refusal.code).toBe(expectedCode);
    expect(response.body).toEqual(refusal);
  });
});
