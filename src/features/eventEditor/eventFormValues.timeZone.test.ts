import '@/core/i18n/i18n';

import { adjustEndDate, buildEventBody, buildFormValues, EMPTY_EVENT_VALUES } from './eventFormValues';

const EVENT = {
  ...EMPTY_EVENT_VALUES,
  feeInr: 0,
  maxCategoriesPerEntry: null,
  startDate: '2027-02-12',
  endDate: '2027-02-13',
  regDeadline: '2027-01-31T18:29:00.000Z',
  // 05:00 IST on the second day.
  schedule: [{ startsAt: '2027-02-12T23:30:00.000Z', title: 'Road race' }],
};

it('shows the deadline in IST', () => {
  expect(buildFormValues(EVENT)).toMatchObject({ regDeadline: '2027-01-31', deadlineTime: '23:59' });
});

it('sends the instants of an unchanged form unchanged', () => {
  const { regDeadline, schedule } = EVENT;

  expect(buildEventBody(buildFormValues(EVENT))).toMatchObject({ regDeadline, schedule });
});

it('moves the schedule with the first day, across a daylight saving change of the phone', () => {
  const body = buildEventBody({ ...buildFormValues(EVENT), startDate: '2027-03-14' });

  expect(body.schedule).toEqual([{ startsAt: '2027-03-14T23:30:00.000Z', title: 'Road race' }]);
});

describe('adjustEndDate', () => {
  it('keeps a last day that is not before the new first day', () => {
    expect(adjustEndDate(buildFormValues(EVENT), '2027-02-11')).toBe('2027-02-13');
  });

  it('keeps the duration of a postponed event', () => {
    expect(adjustEndDate({ ...buildFormValues(EVENT), schedule: [] }, '2027-03-14')).toBe('2027-03-15');
  });

  it('ends an event without dates on the last day of its schedule', () => {
    expect(adjustEndDate({ ...buildFormValues(EVENT), startDate: '', endDate: '' }, '2028-02-29')).toBe(
      '2028-03-01',
    );
  });
});
