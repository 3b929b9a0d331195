import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  buildCategory,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

async function listTitles(query = {}, user?) {
  const response = await createClient(user ?? (await createUser()))
    .get('/events')
    .query(query);
  return response.body.items.map((event) => event.title);
}

function createOneDayEvent(title, date, options = {}) {
  return createEvent({ title, startDate: date, endDate: date, ...options });
}

describe('period', () => {
  it('lists upcoming events soonest first', async () => {
    await createOneDayEvent('March', '2027-03-01');
    await createOneDayEvent('February', '2027-02-10');
    await createOneDayEvent('January', '2027-01-10');

    expect(await listTitles()).toEqual(['February', 'March']);
  });

  it('lists past events latest first', async () => {
    await createOneDayEvent('December', '2026-12-01');
    await createOneDayEvent('January', '2027-01-10');
    await createOneDayEvent('February', '2027-02-10');

    expect(await listTitles({ period: 'past' })).toEqual(['January', 'December']);
  });

  it.each([
    ['2027-02-14T18:29:59Z', 'upcoming'],
    ['2027-02-14T18:30:00Z', 'past'],
  ])('at %s lists an event that ends on 14 February as %s', async (time, period) => {
    const event = await createEvent({ endDate: '2027-02-14' });
    clock.setCurrentTime(time);

    expect(await listTitles({ period })).toEqual([event.title]);
  });
});

describe('filters', () => {
  it('filters by level', async () => {
    await createEvent({ title: 'State' });
    await createEvent({ title: 'District', districtId: (await createDistrict()).id });

    expect(await listTitles({ level: 'state' })).toEqual(['State']);
  });

  it('filters by district', async () => {
    const district = await createDistrict();
    await createEvent({ title: 'Expected', districtId: district.id });
    await createEvent({ districtId: (await createDistrict()).id });

    expect(await listTitles({ districtId: district.id })).toEqual(['Expected']);
  });

  it('filters by the discipline of any category', async () => {
    const categories = [buildCategory(), buildCategory({ code: 'A', discipline: 'artistic' })];
    await createEvent({ title: 'Mixed', categories });
    await createEvent();

    expect(await listTitles({ discipline: 'artistic' })).toEqual(['Mixed']);
  });

  it('lists every event that has a day in the month', async () => {
    await createOneDayEvent('Before', '2027-02-28');
    await createEvent({ title: 'Overlapping', startDate: '2027-02-27', endDate: '2027-03-01' });
    await createOneDayEvent('Last day', '2027-03-31');
    await createOneDayEvent('After', '2027-04-01');

    expect(await listTitles({ month: '2027-03' })).toEqual(['Overlapping', 'Last day']);
  });

  it.each(['dasara', 'palace', 'mysuru', 'ಮೈಸೂರು'])('finds an event by "%s"', async (search) => {
    const district = await createDistrict({ name: 'Mysuru', kannadaName: 'ಮೈಸೂರು' });
    await createEvent({ title: 'Dasara Race', venue: 'Palace Circuit', districtId: district.id });
    await createEvent();

    expect(await listTitles({ search })).toEqual(['Dasara Race']);
  });

  it('does not treat % in a search as a wildcard', async () => {
    await createEvent({ title: '100% Speed' });
    await createEvent();

    expect(await listTitles({ search: '100%' })).toEqual(['100% Speed']);
    expect(await listTitles({ search: '%' })).toEqual([]);
  });

  it.each([
    ['month', '2027-13'],
    ['level', 'national'],
    ['cursor', 'invalid'],
    ['limit', '101'],
  ])('refuses %s=%s and names the parameter', async (name, value) => {
    const response = await createClient(await createUser())
      .get('/events')
      .query({ [name]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([name]);
  });
});

it.each([
  ['upcoming', '2027-03-01'],
  ['past', '2027-01-01'],
])('pages through %s events of one date without a gap or a repeat', async (period, date) => {
  for (const title of ['A', 'B', 'C']) await createOneDayEvent(title, date);
  const user = await createUser();

  const { body: firstPage } = await createClient(user).get('/events').query({ period, limit: 2 });
  const remainingTitles = await listTitles({ period, limit: 2, cursor: firstPage.nextCursor }, user);

  expect([...firstPage.items.map((event) => event.title), ...remainingTitles].sort()).toEqual([
    'A',
    'B',
    'C',
  ]);
});

describe('scope', () => {
  async function createScopeFixture() {
    const district = await createDistrict();
    const districtIdsByName = { Own: district.id, Other: (await createDistrict()).id, State: null };
    for (const [name, districtId] of Object.entries(districtIdsByName)) {
      await createEvent({ title: `${name} event`, districtId });
      await createEvent({ title: `${name} draft`, districtId, status: 'draft' });
    }
    return { official: await createDistrictOfficial(district) };
  }

  it('leaves drafts out of the public list, for a state admin too', async () => {
    await createScopeFixture();

    const titles = await listTitles({}, await createStateAdmin());

    expect(titles.sort()).toEqual(['Other event', 'Own event', 'State event']);
  });

  it.each([
    ['managed', 'Own event'],
    ['drafts', 'Own draft'],
  ])("limits scope=%s to an official's district", async (scope, expectedTitle) => {
    const { official } = await createScopeFixture();

    expect(await listTitles({ scope }, official)).toEqual([expectedTitle]);
  });

  it.each(['managed', 'drafts'])('lists nothing in scope=%s for a parent', async (scope) => {
    await createScopeFixture();

    expect(await listTitles({ scope })).toEqual([]);
  });

  it('lists every draft for a state admin, whatever its date', async () => {
    await createScopeFixture();
    await createOneDayEvent('Past draft', '2026-05-01', { status: 'draft' });

    const titles = await listTitles({ scope: 'drafts' }, await createStateAdmin());

    expect(titles.sort()).toEqual(['Other draft', 'Own draft', 'Past draft', 'State draft']);
  });
});
