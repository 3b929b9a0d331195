import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createClub,
  createClubAdmin,
  createConfirmedEntryFixture,
  createDistrict,
  createDistrictOfficial,
  createEntryFixture,
  createEvent,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
  submitEntry,
} from '../support/factories/index.js';

async function listEntryIds(user, query = {}) {
  const response = await createClient(user).get('/entries').query(query).expect(200);
  return response.body.items.map((entry) => entry.id);
}

describe('who may read an entry', () => {
  async function createDistrictEventFixture() {
    const hostDistrict = await createDistrict();
    return {
      hostDistrict,
      ...(await createSubmittedEntryFixture({ event: { districtId: hostDistrict.id } })),
    };
  }

  it.each([
    ['the owner', ({ owner }) => owner],
    ['the admin of its club', ({ clubAdmin }) => clubAdmin],
    ['the official of its club’s district', ({ district }) => createDistrictOfficial(district)],
    ['the official of its event’s district', ({ hostDistrict }) => createDistrictOfficial(hostDistrict)],
    ['a state admin', () => createStateAdmin()],
  ])('shows it to %s', async (_description, getReader) => {
    const fixture = await createDistrictEventFixture();
    const reader = await getReader(fixture);

    await createClient(reader).get(`/entries/${fixture.entry.id}`).expect(200);

    expect(await listEntryIds(reader, { skaterId: fixture.skater.id })).toEqual([fixture.entry.id]);
  });

  it.each([
    ['another parent', () => createUser()],
    ['the admin of another club', async () => createClubAdmin(await createClub())],
    ['the official of another district', async () => createDistrictOfficial(await createDistrict())],
  ])('hides it from %s', async (_description, getReader) => {
    const { entry, skater } = await createDistrictEventFixture();
    const reader = await getReader();

    await createClient(reader).get(`/entries/${entry.id}`).expect(403);

    expect(await listEntryIds(reader, { skaterId: skater.id })).toEqual([]);
  });

  it('shows each club only its own entries after the skater changes club', async () => {
    const { owner, skater, entry, clubAdmin } = await createConfirmedEntryFixture();
    const newClub = await createClub();
    const newClubAdmin = await createClubAdmin(newClub);
    await createClient(owner).patch(`/skaters/${skater.id}`).send({ clubId: newClub.id }).expect(200);

    expect(await listEntryIds(clubAdmin, { skaterId: skater.id })).toEqual([entry.id]);
    expect(await listEntryIds(newClubAdmin, { skaterId: skater.id })).toEqual([]);
  });
});

describe('the entry list', () => {
  it('holds only the user’s own entries, for staff too', async () => {
    const { clubAdmin } = await createSubmittedEntryFixture();

    expect(await listEntryIds(clubAdmin)).toEqual([]);
  });

  it('puts the newest entry first', async () => {
    const { owner, skater, entry } = await createSubmittedEntryFixture();
    clock.advanceMinutes(1);
    const newerEntry = await submitEntry(owner, await createEvent(), skater);

    expect(await listEntryIds(owner)).toEqual([newerEntry.id, entry.id]);
  });

  it('pages through entries with one createdAt without a gap or a repeat', async () => {
    const { owner, skater } = await createEntryFixture();
    const entries = await Promise.all(
      [1, 2, 3].map(async () => submitEntry(owner, await createEvent(), skater)),
    );

    const { body: firstPage } = await createClient(owner).get('/entries').query({ limit: 2 });
    const { body: lastPage } = await createClient(owner)
      .get('/entries')
      .query({ limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map((entry) => entry.id);
    expect(listedIds.sort()).toEqual(entries.map((entry) => entry.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor and names the field', async () => {
    const response = await createClient(await createUser())
      .get('/entries')
      .query({ cursor: 'abc' })
      .expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['cursor']);
  });

  it('filters by skater', async () => {
    const { owner, club, event, skater, entry } = await createSubmittedEntryFixture();
    await submitEntry(owner, event, await createSkater(owner, { clubId: club.id }));

    expect(await listEntryIds(owner, { skaterId: skater.id })).toEqual([entry.id]);
  });

  it('searches by event title', async () => {
    const { owner, skater, entry } = await createSubmittedEntryFixture({
      event: { title: 'Dasara Road Race' },
    });
    await submitEntry(owner, await createEvent(), skater);

    expect(await listEntryIds(owner, { search: 'dasara' })).toEqual([entry.id]);
  });

  it('reports the cancellation of the event with its reason', async () => {
    const { owner, event } = await createSubmittedEntryFixture();
    await createClient(await createStateAdmin())
      .post(`/events/${event.id}/cancel`)
      .send({ reason: 'Rink flooded' });

    const response = await createClient(owner).get('/entries');

    expect(response.body.items).toMatchObject([
      { status: 'cancelled', event: { status: 'cancelled', cancelReason: 'Rink flooded' } },
    ]);
  });
});
