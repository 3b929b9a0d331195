import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  buildCategory,
  buildEventBody,
  createDistrict,
  createStateAdmin,
} from '../support/factories/index.js';

async function postEvent(fields = {}) {
  return createClient(await createStateAdmin())
    .post('/events')
    .send({ ...buildEventBody(), ...fields });
}

function buildCategories(categoryCount, options = {}) {
  return Array.from({ length: categoryCount }, (_, index) =>
    buildCategory({ code: `C${index}`, ...options }),
  );
}

it('creates a fee-free draft from the required fields', async () => {
  const { title, level, venue, startDate, endDate, regDeadline } = buildEventBody();

  const response = await createClient(await createStateAdmin())
    .post('/events')
    .send({ title, level, venue, startDate, endDate, regDeadline });

  expect(response.body).toMatchObject({ title, status: 'draft', feeInr: 0, categories: [], version: 1 });
});

it('ignores the fields that the server owns', async () => {
  const createdBy = randomUUID();

  const response = await postEvent({ status: 'published', version: 7, createdBy });

  expect(response.body).toMatchObject({ status: 'draft', version: 1 });
  expect(response.body.createdBy).not.toBe(createdBy);
});

it('refuses a repeated create request with already_created', async () => {
  const id = randomUUID();
  await postEvent({ id });

  expect((await postEvent({ id })).body.code).toBe('already_created');
});

it('stores a deadline with a UTC offset as the same instant', async () => {
  const response = await postEvent({ regDeadline: '2027-01-31T23:59:00+05:30' });

  expect(response.body.regDeadline).toBe('2027-01-31T18:29:00.000Z');
});

it('accepts a deadline in the last minute of the last day in IST', async () => {
  expect((await postEvent({ endDate: '2027-02-14', regDeadline: '2027-02-14T18:29:00Z' })).status).toBe(201);
});

it('returns the range of birth dates of a category for the year of startDate', async () => {
  const response = await postEvent({ categories: [buildCategory({ minAge: 10, maxAge: 13 })] });

  expect(response.body.categories).toMatchObject([{ earliestDob: '2013-01-02', latestDob: '2017-01-01' }]);
});

it('summarizes the distinct disciplines and age groups of the categories', async () => {
  const categories = [
    buildCategory({ code: 'A', discipline: 'freestyle', minAge: 12, maxAge: 14 }),
    buildCategory({ code: 'B', discipline: 'artistic', minAge: 6, maxAge: 7 }),
    buildCategory({ code: 'C', discipline: 'freestyle', minAge: 6, maxAge: 7 }),
  ];

  expect((await postEvent({ categories })).body).toMatchObject({
    disciplines: ['freestyle', 'artistic'],
    ageGroups: [
      { minAge: 6, maxAge: 7 },
      { minAge: 12, maxAge: 14 },
    ],
  });
});

it('keeps the vertical tabs and form feeds of a pasted description as line breaks', async () => {
  const response = await postEvent({ description: 'Rules\vHelmets\fWheels' });

  expect(response.body.description).toBe('Rules\nHelmets\nWheels');
});

it('sorts the schedule by instant', async () => {
  const schedule = [
    { startsAt: '2027-02-12T02:00:00Z', title: 'Heats' },
    { startsAt: '2027-02-12T06:30:00+05:30', title: 'Reporting' },
  ];

  expect((await postEvent({ schedule })).body.schedule).toMatchObject([
    { title: 'Reporting' },
    { title: 'Heats' },
  ]);
});

it('keeps 300 categories with the longest Kannada names, in their order', async () => {
  const categories = buildCategories(300, { name: 'ಕ'.repeat(100) });

  expect((await postEvent({ categories })).body.categories).toMatchObject(categories);
});

it('stores no district for a state event', async () => {
  const response = await postEvent({ level: 'state', districtId: (await createDistrict()).id });

  expect(response.body.districtId).toBeNull();
});

it('refuses a deactivated district', async () => {
  const district = await createDistrict();
  await createClient(await createStateAdmin())
    .patch(`/districts/${district.id}`)
    .send({ active: false });

  const response = await postEvent({ level: 'district', districtId: district.id });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['districtId']);
});

it.each([
  ['a blank title', 'title', { title: '  ' }],
  ['a NUL character', 'venue', { venue: 'Rink\u0000' }],
  ['a district event without a district', 'districtId', { level: 'district' }],
  ['an unknown district', 'districtId', { level: 'district', districtId: randomUUID() }],
  ['an impossible date', 'startDate', { startDate: '2027-02-30' }],
  ['a last day before the first', 'endDate', { endDate: '2027-02-11' }],
  ['a deadline after the last day in IST', 'regDeadline', { regDeadline: '2027-02-14T18:30:00Z' }],
  ['a deadline without a UTC offset', 'regDeadline', { regDeadline: '2027-02-05T23:59:00' }],
  ['a negative fee', 'feeInr', { feeInr: -1 }],
  ['a fraction of a paisa', 'feeInr', { feeInr: 99.5 }],
  ['a fee beyond the integer column', 'feeInr', { feeInr: 2 ** 31 }],
  ['a category limit of zero', 'maxCategoriesPerEntry', { maxCategoriesPerEntry: 0 }],
  ['a reversed age range', 'categories.0.maxAge', { categories: [buildCategory({ minAge: 9, maxAge: 8 })] }],
  ['a repeated category code', 'categories', { categories: [buildCategory(), buildCategory()] }],
  ['301 categories', 'categories', { categories: buildCategories(301) }],
  ['a schedule row without a time', 'schedule.0.startsAt', { schedule: [{ title: 'Heats' }] }],
])('refuses %s with a 400 that names %s', async (_name, field, fields) => {
  const response = await postEvent(fields);

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});
