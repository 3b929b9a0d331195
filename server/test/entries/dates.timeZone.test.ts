import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDobRange, calculateCompetitionAge } from '../../src/features/events/categoryRules.js';
import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import {
  buildCategory,
  buildEntryBody,
  createEntryFixture,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';

describe('competition age', () => {
  it.each([
    { dob: '2015-01-01', startDate: '2025-06-01', expectedAge: 10, expectedCode: 'U14' },
    { dob: '2015-01-02', startDate: '2025-06-01', expectedAge: 9, expectedCode: 'U10' },
    { dob: '2015-12-31', startDate: '2025-01-01', expectedAge: 9, expectedCode: 'U10' },
    { dob: '2016-02-29', startDate: '2027-03-01', expectedAge: 10, expectedCode: 'U14' },
  ])(
    'offers only $expectedCode to a skater born on $dob for an event on $startDate',
    async ({ dob, startDate, expectedAge, expectedCode }) => {
      clock.setCurrentTime('2024-12-01T00:00:00Z');
      const { owner, event } = await createEntryFixture({
        skater: { dob },
        event: { startDate, endDate: startDate, regDeadline: '2024-12-25T00:00:00.000Z' },
      });

      const response = await createClient(owner).get(`/events/${event.id}/eligibility`);

      expect(response.body.items).toMatchObject([{ age: expectedAge, categories: [{ code: expectedCode }] }]);
    },
  );

  it('counts in the year of the event, not the year of the entry', async () => {
    clock.setCurrentTime('2026-12-20T06:00:00Z');
    const { owner, event } = await createEntryFixture({
      skater: { dob: '2016-06-15' },
      event: { startDate: '2027-01-10', endDate: '2027-01-10', regDeadline: '2027-01-05T00:00:00.000Z' },
    });

    const response = await createClient(owner).get(`/events/${event.id}/eligibility`);

    expect(response.body.items[0].age).toBe(10);
  });

  it('is within a category’s bounds exactly when the birth date is within its range', () => {
    const dayOffsetArbitrary = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: 0, max: 365 }));
    const inputArbitrary = fc.record({
      eventYear: fc.integer({ min: 2020, max: 2060 }),
      minAge: fc.integer({ min: 0, max: 12 }),
      ageSpan: fc.integer({ min: 0, max: 4 }),
      yearsBeforeEvent: fc.integer({ min: 1, max: 18 }),
      dayOffset: dayOffsetArbitrary,
    });

    fc.assert(
      fc.property(inputArbitrary, ({ eventYear, minAge, ageSpan, yearsBeforeEvent, dayOffset }) => {
        const event = { startDate: `${eventYear}-07-15` };
        const maxAge = minAge + ageSpan;
        const dob = new Date(Date.UTC(eventYear - yearsBeforeEvent, 0, 1 + dayOffset))
          .toISOString()
          .slice(0, 10);

        const age = calculateCompetitionAge(dob, event);
        const { earliestDob, latestDob } = addDobRange(buildCategory({ minAge, maxAge }), event);

        expect(earliestDob <= dob && dob <= latestDob).toBe(minAge <= age && age <= maxAge);
      }),
      { seed: 20_270_101, numRuns: 5000 },
    );
  });
});

describe('a regDeadline of 23:59 IST', () => {
  it.each([
    { time: '2027-01-31T18:28:59Z', expectedStatus: 201 },
    { time: '2027-01-31T18:29:00Z', expectedStatus: 409 },
  ])('answers an entry at $time with $expectedStatus', async ({ time, expectedStatus }) => {
    clock.setCurrentTime(time);
    const { owner, event, skater } = await createEntryFixture({
      event: { regDeadline: '2027-01-31T23:59:00+05:30' },
    });

    const response = await createClient(owner).post('/entries').send(buildEntryBody(event, skater));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the end of an event’s last day in IST', () => {
  const LAST_SECOND = '2027-02-14T18:29:59Z';
  const MIDNIGHT = '2027-02-14T18:30:00Z';

  it.each([
    { time: LAST_SECOND, expectedStatus: 'pending_club' },
    { time: MIDNIGHT, expectedStatus: 'rejected' },
  ])('leaves an undecided entry $expectedStatus at $time', async ({ time, expectedStatus }) => {
    const { owner, entry } = await createSubmittedEntryFixture({ event: { endDate: '2027-02-14' } });
    clock.setCurrentTime(time);

    await runJobs();

    expect((await createClient(owner).get(`/entries/${entry.id}`)).body.status).toBe(expectedStatus);
  });

  it.each([
    { time: LAST_SECOND, period: 'upcoming' },
    { time: MIDNIGHT, period: 'past' },
  ])('lists the entry as $period at $time', async ({ time, period }) => {
    const { owner, entry } = await createSubmittedEntryFixture({ event: { endDate: '2027-02-14' } });
    clock.setCurrentTime(time);

    const response = await createClient(owner).get('/entries').query({ period });

    expect(response.body.items).toMatchObject([{ id: entry.id, event: { endDate: '2027-02-14' } }]);
  });
});
