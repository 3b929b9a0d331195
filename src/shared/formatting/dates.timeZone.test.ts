import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import {
  buildInstant,
  calculateAge,
  formatDateRange,
  formatDeadline,
  formatFullDate,
  formatTime,
  getAssociationDate,
} from './dates';
import { setServerTime } from '../state/serverTime';

const i18n = createInstance().use(initReactI18next);

beforeEach(async () => {
  setServerTime(new Date('2027-01-10T06:00:00Z'));
  await i18n.init({ lng: 'en' });
});

it('shows a calendar date unshifted', () => {
  expect(formatFullDate('2015-01-02')).toBe('2 Jan 2015');
});

it('shows a deadline in IST', () => {
  expect(formatDeadline('2027-01-31T18:29:00.000Z')).toBe('Sun 31 Jan, 11:59\u00A0pm\u00A0IST');
});

it('builds an instant from a date and a time in IST', () => {
  expect(buildInstant('2027-01-31', '23:59')).toBe('2027-01-31T18:29:00.000Z');
});

it.each([
  ['2027-01-31T18:29:59Z', '2027-01-31'],
  ['2027-01-31T18:30:00Z', '2027-02-01'],
])('gives the instant %s the date %s', (instant, expectedDate) => {
  expect(getAssociationDate(instant)).toBe(expectedDate);
});

it.each([
  ['2015-01-01', 10],
  ['2015-01-02', 9],
])('counts a skater born on %s as %i on 1 January 2025', (dob, expectedAge) => {
  expect(calculateAge(dob, '2025-01-01')).toBe(expectedAge);
});

it.each([
  ['2027-02-12', '2027-02-12', '12 Feb'],
  ['2027-02-12', '2027-02-14', '12–14 Feb'],
  ['2027-02-27', '2027-03-01', '27 Feb – 1 Mar'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan'],
])('formats the range %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});

it.each([
  ['2027-02-12', '12 ಫೆಬ್ರ 2027'],
  ['2027-01-30', '30 ಜನವರಿ 2027'],
])('formats %s in Kannada as %s', async (date, expectedText) => {
  await i18n.changeLanguage('kn');

  expect(formatFullDate(date)).toBe(expectedText);
});

it.each([
  ['03:59', 'ರಾತ್ರಿ 3:59'],
  ['04:00', 'ಬೆಳಿಗ್ಗೆ 4:00'],
  ['12:00', 'ಮಧ್ಯಾಹ್ನ 12:00'],
  ['16:00', 'ಸಂಜೆ 4:00'],
  ['20:00', 'ರಾತ್ರಿ 8:00'],
  ['23:59', 'ರಾತ್ರಿ 11:59'],
])('formats the time %s in Kannada as %s', async (time, expectedText) => {
  await i18n.changeLanguage('kn');

  expect(formatTime(buildInstant('2027-02-05', time))).toBe(expectedText);
});
