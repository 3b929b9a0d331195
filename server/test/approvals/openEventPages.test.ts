import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClubFixture,
  createDistrict,
  createEvent,
  createMemberEntry,
} from '../support/factories/index.js';

async function listOpenEvents({ club, clubAdmin }, query) {
  return (await createClient(clubAdmin).get(`/clubs/${club.id}/open-events`).query(query)).body;
}

it('continues with another district’s earlier deadline on the next page', async () => {
  const fixture = await createClubFixture();
  const otherDistrict = await createDistrict();
  await createEvent({ title: 'Other', districtId: otherDistrict.id, regDeadline: '2027-02-03T00:00:00Z' });
  await createEvent({ title: 'State', regDeadline: '2027-02-05T00:00:00Z' });

  const { nextCursor } = await listOpenEvents(fixture, { limit: 1 });

  expect(await listOpenEvents(fixture, { cursor: nextCursor })).toMatchObject({
    items: [{ title: 'Other' }],
    nextCursor: null,
  });
});

it('searches by title', async () => {
  const fixture = await createClubFixture();
  await createEvent({ title: 'Selection Trials' });
  await createEvent({ title: 'State Championship' });

  expect((await listOpenEvents(fixture, { search: 'trials' })).items).toMatchObject([
    { title: 'Selection Trials' },
  ]);
});

it('lists an event in the club’s entry queue first', async () => {
  const fixture = await createClubFixture();
  await createEvent({ title: 'Earlier', regDeadline: '2027-02-03T00:00:00Z' });
  await createMemberEntry(
    fixture.club,
    await createEvent({ title: 'Queued', regDeadline: '2027-02-05T00:00:00Z' }),
  );

  expect((await listOpenEvents(fixture, {})).items).toMatchObject([
    { title: 'Queued' },
    { title: 'Earlier' },
  ]);
});

it('selects one event by eventId', async () => {
  const fixture = await createClubFixture();
  const event = await createEvent();
  await createEvent();

  expect((await listOpenEvents(fixture, { eventId: event.id })).items).toMatchObject([{ id: event.id }]);
});
