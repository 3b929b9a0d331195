import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  buildCategory,
  buildEntryBody,
  createConfirmedEntryFixture,
  createEntryFixture,
  createSkater,
  createSubmittedEntryFixture,
  createUser,
  submitEntry,
} from '../support/factories/index.js';
import { patchEventAsStateAdmin } from '../support/requests.js';

const OTHER_CATEGORY = buildCategory({ code: 'Open', minAge: 0, maxAge: 80 });

describe('an active entry', () => {
  it.each([
    ['removes its category', { categories: [OTHER_CATEGORY] }],
    ['narrows the ages of its category', { categories: [buildCategory({ minAge: 12 })] }],
    ['changes the gender of its category', { categories: [buildCategory({ gender: 'male' })] }],
    [
      'moves the event to a year in which the skater is too old',
      { startDate: '2030-02-12', endDate: '2030-02-14' },
    ],
  ])('blocks an edit that %s, and is named', async (_name, changes) => {
    const { event, skater } = await createSubmittedEntryFixture();

    const response = await patchEventAsStateAdmin(event, changes);

    expect(response.body).toMatchObject({
      code: 'event_edit_breaks_entries',
      message: expect.stringContaining(skater.fullName),
    });
  });

  it('blocks the removal of its category after the event has ended', async () => {
    const { event } = await createConfirmedEntryFixture();
    clock.setCurrentTime('2027-03-01T00:00:00Z');

    expect((await patchEventAsStateAdmin(event, { categories: [OTHER_CATEGORY] })).body.code).toBe(
      'event_edit_breaks_entries',
    );
  });

  it('allows a change of its category that the skater still fits', async () => {
    const { event, entry, owner } = await createSubmittedEntryFixture();
    const category = buildCategory({ name: 'Girls 11', minAge: 11, maxAge: 11, gender: 'female' });

    await patchEventAsStateAdmin(event, { categories: [category] });

    expect((await createClient(owner).get(`/entries/${entry.id}`)).body.categories).toMatchObject([category]);
  });

  it('keeps the fee that it was created with', async () => {
    const { event, entry, owner } = await createSubmittedEntryFixture({ event: { feeInr: 50_000 } });

    await patchEventAsStateAdmin(event, { feeInr: 75_000 });

    expect((await createClient(owner).get(`/entries/${entry.id}`)).body.feePaise).toBe(50_000);
  });
});

it('names ten affected skaters and counts the others', async () => {
  const { event, club } = await createEntryFixture();
  for (const letter of 'ABCDEFGHIJKL') {
    const owner = await createUser();
    await submitEntry(
      owner,
      event,
      await createSkater(owner, { fullName: `Skater ${letter}`, clubId: club.id }),
    );
  }

  const response = await patchEventAsStateAdmin(event, { categories: [OTHER_CATEGORY] });

  expect(response.body.message).toMatch(/: Skater A, .*, Skater J \(\+2\)$/);
});

describe('maxCategoriesPerEntry', () => {
  async function createTwoCategoryEntryFixture() {
    const fixture = await createEntryFixture({ event: { categories: [buildCategory(), OTHER_CATEGORY] } });
    await submitEntry(fixture.owner, fixture.event, fixture.skater, ['U14', 'Open']);
    return fixture;
  }

  it('cannot go below the category count of an active entry', async () => {
    const { event, skater } = await createTwoCategoryEntryFixture();

    const response = await patchEventAsStateAdmin(event, { maxCategoriesPerEntry: 1 });

    expect(response.body.fieldErrors).toEqual({
      maxCategoriesPerEntry: expect.stringContaining(skater.fullName),
    });
  });

  it('can equal the category count of an active entry', async () => {
    const { event } = await createTwoCategoryEntryFixture();

    expect((await patchEventAsStateAdmin(event, { maxCategoriesPerEntry: 2 })).status).toBe(200);
  });
});

describe('a removed category that a withdrawn entry holds', () => {
  async function createRemovedCategoryFixture() {
    const categories = [buildCategory({ name: 'U14 Rink 500 m' }), OTHER_CATEGORY];
    const fixture = await createSubmittedEntryFixture({ event: { categories } });
    const ownerClient = createClient(fixture.owner);
    await ownerClient.post(`/entries/${fixture.entry.id}/withdraw`);
    await patchEventAsStateAdmin(fixture.event, { categories: [OTHER_CATEGORY] });
    return { ...fixture, ownerClient };
  }

  it('still describes the entry', async () => {
    const { entry, ownerClient } = await createRemovedCategoryFixture();

    const response = await ownerClient.get(`/entries/${entry.id}`);

    expect(response.body.categories).toMatchObject([{ code: 'U14', name: 'U14 Rink 500 m' }]);
  });

  it('leaves the event and its age groups', async () => {
    const { event, ownerClient } = await createRemovedCategoryFixture();

    const response = await ownerClient.get(`/events/${event.id}`);

    expect(response.body).toMatchObject({
      categories: [OTHER_CATEGORY],
      ageGroups: [{ minAge: 0, maxAge: 80 }],
    });
  });

  it('takes no new entry', async () => {
    const { event, skater, ownerClient } = await createRemovedCategoryFixture();

    const response = await ownerClient.post('/entries').send(buildEntryBody(event, skater, ['U14']));

    expect(response.body.code).toBe('category_not_eligible');
  });

  it('can be offered again', async () => {
    const { event } = await createRemovedCategoryFixture();

    const response = await patchEventAsStateAdmin(event, { categories: event.categories });

    expect(response.body.categories).toMatchObject(event.categories);
  });
});
