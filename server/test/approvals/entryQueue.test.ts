import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClubFixture,
  createConfirmedEntryFixture,
  createEvent,
  createMemberEntries,
  createMemberEntry,
  createPaidEntryFixture,
  createSkater,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';

async function listQueue(user, query = {}) {
  return (await createClient(user).get('/entry-requests').query(query).expect(200)).body;
}

it('describes an entry with its event, categories and competition age', async () => {
  const { clubAdmin, entry, event, skater } = await createSubmittedEntryFixture({
    skater: { dob: '2015-01-20' },
  });

  expect((await listQueue(clubAdmin)).items).toMatchObject([
    {
      id: entry.id,
      eventTitle: event.title,
      skaterName: skater.fullName,
      age: 11,
      categories: [{ code: 'U14' }],
      isPaid: false,
      isProfileVisible: true,
    },
  ]);
});

it('marks a paid entry', async () => {
  const { clubAdmin } = await createPaidEntryFixture();

  expect((await listQueue(clubAdmin)).items).toMatchObject([{ isPaid: true }]);
});

it('leaves out an entry that awaits payment', async () => {
  const { clubAdmin } = await createSubmittedEntryFixture({ event: { feeInr: 75_000 } });

  expect((await listQueue(clubAdmin)).items).toEqual([]);
});

it('leaves out a decided entry', async () => {
  const { clubAdmin } = await createConfirmedEntryFixture();

  expect((await listQueue(clubAdmin)).items).toEqual([]);
});

it('orders the pages by event date and then by name', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const laterEvent = await createEvent({ startDate: '2027-02-13' });
  const earlierEvent = await createEvent({ startDate: '2027-02-12' });
  await createMemberEntry(club, laterEvent, { fullName: 'Ananya' });
  await createMemberEntry(club, earlierEvent, { fullName: 'ಕಿರಣ್' });
  await createMemberEntry(club, earlierEvent, { fullName: 'Dhruv' });
  await createMemberEntry(club, earlierEvent, { fullName: 'charvi' });

  const firstPage = await listQueue(clubAdmin, { limit: 2 });
  const secondPage = await listQueue(clubAdmin, { limit: 2, cursor: firstPage.nextCursor });

  const names = [...firstPage.items, ...secondPage.items].map((entry) => entry.skaterName);
  expect(names).toEqual(['charvi', 'Dhruv', 'ಕಿರಣ್', 'Ananya']);
});

it('groups by event the entries of two events on one date', async () => {
  const { club, clubAdmin } = await createClubFixture();
  for (const event of [await createEvent(), await createEvent()]) {
    await createMemberEntry(club, event, { fullName: 'Ananya' });
    await createMemberEntry(club, event, { fullName: 'Bhavana' });
  }

  const { items } = await listQueue(clubAdmin);

  expect(items.map((entry) => entry.skaterName)).toEqual(['Ananya', 'Bhavana', 'Ananya', 'Bhavana']);
});

it('counts an event’s entries on all pages', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createMemberEntries(club, await createEvent({ startDate: '2027-02-12' }), 3);
  await createMemberEntries(club, await createEvent({ startDate: '2027-02-13' }), 1);

  const { nextCursor } = await listQueue(clubAdmin, { limit: 2 });
  const { items } = await listQueue(clubAdmin, { limit: 2, cursor: nextCursor });

  expect(items).toMatchObject([{ eventEntryCount: 3 }, { eventEntryCount: 1 }]);
});

it('counts only the entries that match the search', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const event = await createEvent();
  await createMemberEntry(club, event, { fullName: 'Ananya Rao' });
  await createMemberEntry(club, event, { fullName: 'Dhruv Shetty' });

  const { items } = await listQueue(clubAdmin, { search: 'rao' });

  expect(items).toMatchObject([{ skaterName: 'Ananya Rao', eventEntryCount: 1 }]);
});

it('filters by event', async () => {
  const { club, clubAdmin, entry, event } = await createSubmittedEntryFixture();
  await createMemberEntry(club, await createEvent());

  expect((await listQueue(clubAdmin, { eventId: event.id })).items).toMatchObject([{ id: entry.id }]);
});

it('warns of a duplicate skater', async () => {
  const { clubAdmin, skater } = await createSubmittedEntryFixture();
  await createSkater(await createUser(), { fullName: skater.fullName, dob: skater.dob });

  expect((await listQueue(clubAdmin)).items).toMatchObject([{ hasDuplicate: true }]);
});

it('keeps a removed member’s entry without the profile fields', async () => {
  const { clubAdmin, skater } = await createSubmittedEntryFixture();
  await createClient(clubAdmin)
    .post(`/skaters/${skater.id}/membership/removal`)
    .send({ reason: 'Moved away' })
    .expect(204);

  expect((await listQueue(clubAdmin)).items).toMatchObject([
    { skaterName: skater.fullName, isProfileVisible: false, age: null, thumbnailUrl: null },
  ]);
});
