import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  buildCategory,
  createClub,
  createEntryListFixture,
  createEvent,
  createLargeEventFixture,
  createListedEntry,
  createMemberEntry,
  createStateAdmin,
  markEntriesCheckedIn,
  payEntry,
} from '../support/factories/index.js';

/** Ananya is confirmed in U14. Dhruv is confirmed in U10 and Esha waits in U14, both for Udupi Rollers. */
async function createTwoClubFixture() {
  const fixture = await createEntryListFixture();
  const { club, event } = fixture;
  const otherClub = await createClub({ name: 'Udupi Rollers' });
  const entry = await createListedEntry(club, event, { fullName: 'Ananya Rao' });
  await createListedEntry(otherClub, event, {
    fullName: 'Dhruv Shetty',
    dob: '2019-06-15',
    categoryCodes: ['U10'],
  });
  await createListedEntry(otherClub, event, { fullName: 'Esha Murthy', isUndecided: true });
  return { ...fixture, otherClub, entry };
}

async function listNames(user, event, query = {}) {
  const { body } = await createClient(user).get(`/events/${event.id}/entries`).query(query).expect(200);
  return body.items.map((entry) => entry.skaterName);
}

async function getSummary(user, event) {
  return (await createClient(user).get(`/events/${event.id}/entry-summary`).expect(200)).body;
}

describe('entry list', () => {
  it('lists by name before chest numbers are assigned', async () => {
    const { official, event } = await createTwoClubFixture();

    expect(await listNames(official, event)).toEqual(['Ananya Rao', 'Dhruv Shetty', 'Esha Murthy']);
  });

  it('lists by chest number after they are assigned', async () => {
    const { official, event } = await createTwoClubFixture();

    await createClient(official).post(`/events/${event.id}/chest-numbers`).send({ startNumber: 9 });

    expect(await listNames(official, event)).toEqual(['Dhruv Shetty', 'Ananya Rao', 'Esha Murthy']);
  });

  it('lists a club admin’s own club only, whatever the clubId', async () => {
    const { clubAdmin, event, otherClub } = await createTwoClubFixture();

    expect(await listNames(clubAdmin, event)).toEqual(['Ananya Rao']);
    expect(await listNames(clubAdmin, event, { clubId: otherClub.id })).toEqual([]);
  });

  it.each([
    [{ search: 'ananya' }, ['Ananya Rao']],
    [{ search: 'udupi' }, ['Dhruv Shetty', 'Esha Murthy']],
    [{ search: '215' }, ['Ananya Rao']],
    [{ search: '೨೧೫' }, ['Ananya Rao']],
    [{ search: '%' }, []],
    [{ categoryCode: 'U14' }, ['Ananya Rao', 'Esha Murthy']],
    [{ status: 'pending_club' }, ['Esha Murthy']],
    [{ status: 'checked_in' }, ['Dhruv Shetty']],
    [{ status: 'not_checked_in' }, ['Ananya Rao']],
  ])('selects by %j', async (query, expectedNames) => {
    const { official, event } = await createTwoClubFixture();
    await createClient(official).post(`/events/${event.id}/chest-numbers`).send({ startNumber: 214 });
    await markEntriesCheckedIn(event, 1);

    expect(await listNames(official, event, query)).toEqual(expectedNames);
  });

  it('lists an anonymized entry without a name', async () => {
    const { official, event, club } = await createEntryListFixture();
    const { owner } = await createListedEntry(club, event);
    await createClient(owner).delete('/me').expect(204);

    expect(await listNames(official, event)).toEqual([null]);
  });

  it('pages through 1,500 entries with repeated names, returning each once', async () => {
    const { official, event } = await createLargeEventFixture(1500);
    const entryIds = [];
    let cursor;

    do {
      const { body } = await createClient(official)
        .get(`/events/${event.id}/entries`)
        .query({ limit: 100, cursor });
      entryIds.push(...body.items.map((entry) => entry.id));
      cursor = body.nextCursor;
    } while (cursor);

    expect([entryIds.length, new Set(entryIds).size]).toEqual([1500, 1500]);
  });
});

describe('entry summary', () => {
  it('totals the entries by status, category and club', async () => {
    const { official, event } = await createTwoClubFixture();
    await markEntriesCheckedIn(event, 1);

    expect(await getSummary(official, event)).toMatchObject({
      isOrganizer: true,
      countsByStatus: { confirmed: 2, pending_club: 1, withdrawn: 0 },
      checkedInCount: 1,
      categories: [
        { code: 'U10', confirmedCount: 1, undecidedCount: 0 },
        { code: 'U14', confirmedCount: 1, undecidedCount: 1 },
      ],
      clubs: [
        { name: 'Mysuru Wheelers', undecidedCount: 0 },
        { name: 'Udupi Rollers', undecidedCount: 1 },
      ],
    });
  });

  it('totals a club admin’s own club only', async () => {
    const { clubAdmin, event } = await createTwoClubFixture();

    expect(await getSummary(clubAdmin, event)).toMatchObject({
      isOrganizer: false,
      countsByStatus: { confirmed: 1, pending_club: 0 },
      categories: [{ confirmedCount: 0 }, { confirmedCount: 1, undecidedCount: 0 }],
      clubs: [{ name: 'Mysuru Wheelers' }],
    });
  });

  it('divides the payments into collected, due for refund and refunded', async () => {
    const { official, event, club } = await createEntryListFixture({ feeInr: 50_000 });
    const entries = [];
    for (let index = 0; index < 6; index++) entries.push(await createMemberEntry(club, event));
    for (const entry of entries) await payEntry(entry.owner, entry);
    for (const { id, owner } of entries.slice(3)) await createClient(owner).post(`/entries/${id}/withdraw`);
    const adminClient = createClient(await createStateAdmin());
    const { body: queue } = await adminClient.get('/refunds');
    await adminClient.post(`/refunds/${queue.items[0].id}/process`).expect(200);

    expect(await getSummary(official, event)).toMatchObject({
      collectedPaise: 150_000,
      refundDuePaise: 100_000,
      refundedPaise: 50_000,
    });
  });
});

describe('start list', () => {
  it('has a section per entered category, with the confirmed skaters only', async () => {
    const categories = ['Sprint', 'Relay', 'Road'].map((code) => buildCategory({ code }));
    const { official, event, club } = await createEntryListFixture({ categories });
    await createListedEntry(club, event, { fullName: 'Ananya Rao', categoryCodes: ['Road', 'Sprint'] });
    await createListedEntry(club, event, { fullName: 'Diya Naik', categoryCodes: ['Road'] });
    await createListedEntry(club, event, { categoryCodes: ['Relay'], isUndecided: true });

    const { body } = await createClient(official).get(`/events/${event.id}/start-list`);

    expect(body.sections).toMatchObject([
      { category: { code: 'Sprint' }, starters: [{ skaterName: 'Ananya Rao' }] },
      { category: { code: 'Road' }, starters: [{ skaterName: 'Ananya Rao' }, { skaterName: 'Diya Naik' }] },
    ]);
  });
});

describe('entered events', () => {
  it('lists the events in which the club has entries, latest first', async () => {
    const { clubAdmin, club, event, otherClub } = await createTwoClubFixture();
    const laterEvent = await createEvent({ startDate: '2027-03-01', endDate: '2027-03-01' });
    await createListedEntry(club, laterEvent, { isUndecided: true });
    await createListedEntry(otherClub, await createEvent());

    const { body } = await createClient(clubAdmin).get(`/clubs/${club.id}/entered-events`);

    expect(body.items).toMatchObject([
      { id: laterEvent.id, confirmedCount: 0, undecidedCount: 1 },
      { id: event.id, confirmedCount: 1, undecidedCount: 0 },
    ]);
  });
});
