/**
 * A calendar date is a `YYYY-MM-DD` string and an instant is ISO 8601. Instants are shown in the association's
 * time zone, whatever the phone's.
 */
import { utc } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { kn } from 'date-fns/locale/kn';
import { getI18n } from 'react-i18next';

import { preventLineBreaks } from './text';
import { getServerTime } from '../state/serverTime';

// Asia/Kolkata has no daylight saving time, so a fixed offset is exact and needs no Intl time zone data.
const ASSOCIATION_UTC_OFFSET = '+05:30';
const ASSOCIATION_UTC_OFFSET_MINUTES = 330;

// The Kannada abbreviations of January and August are also the words for "people" and "then".
const UNABBREVIATED_MONTH_INDEXES = [0, 7];
const kannadaLocale: typeof kn = {
  ...kn,
  localize: {
    ...kn.localize,
    month: (monthIndex, options) =>
      kn.localize.month(
        monthIndex,
        UNABBREVIATED_MONTH_INDEXES.includes(monthIndex) ? { width: 'wide' } : options,
      ),
  },
};

// date-fns' Kannada `pm` means "afternoon", and its flexible day period is "evening" until midnight.
const KANNADA_DAY_PERIODS = [
  { startHour: 4, endHour: 12, name: 'ಬೆಳಿಗ್ಗೆ' },
  { startHour: 12, endHour: 16, name: 'ಮಧ್ಯಾಹ್ನ' },
  { startHour: 16, endHour: 20, name: 'ಸಂಜೆ' },
];
const KANNADA_NIGHT = 'ರಾತ್ರಿ';

type Instant = string | number | Date;

/** Formats a calendar date with a date-fns `pattern`, in the current language. */
export function formatDatePattern(date: string | Date, pattern: string): string {
  return format(date, pattern, { in: utc, locale: getI18n().language === 'kn' ? kannadaLocale : enIN });
}

function formatInstantPattern(instant: Instant, pattern: string): string {
  return formatDatePattern(addMinutes(instant, ASSOCIATION_UTC_OFFSET_MINUTES), pattern);
}

/** Returns the calendar date of `instant`; today's by default. */
export function getAssociationDate(instant: Instant = getServerTime()): string {
  return formatInstantPattern(instant, 'yyyy-MM-dd');
}

/** Returns `HH:mm`. */
export function getAssociationTime(instant: Instant): string {
  return formatInstantPattern(instant, 'HH:mm');
}

/** Combines a calendar date and an `HH:mm` time, both in the association's time zone. */
export function buildInstant(date: string, time: string): string {
  return new Date(`${date}T${time}:00${ASSOCIATION_UTC_OFFSET}`).toISOString();
}

export function calculateAge(dob: string, date: string = getAssociationDate()): number {
  return differenceInYears(date, dob, { in: utc });
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(laterDate, earlierDate, { in: utc });
}

/** `2 Jan 2015` */
export function formatFullDate(date: string): string {
  return formatDatePattern(date, 'd MMM yyyy');
}

/** `12 Feb 2027 – 14 Feb 2027`, or one date for a single day. */
export function formatFullDateRange({ startDate, endDate }: { startDate: string; endDate: string }): string {
  return [...new Set([startDate, endDate])].map(formatFullDate).join(' – ');
}

/** `12 Feb`, with the year when it is not the current one. */
export function formatShortDate(date: string): string {
  return isInCurrentYear(date) ? formatDatePattern(date, 'd MMM') : formatFullDate(date);
}

/** `Fri 12 Feb` */
export function formatWeekdayDate(date: string): string {
  return `${formatDatePattern(date, 'EEE')} ${formatShortDate(date)}`;
}

/** `12–14 Feb`, or `Fri 12 – Sun 14 Feb` with `hasWeekdays`. */
export function formatDateRange(
  { startDate, endDate }: { startDate: string; endDate: string },
  { hasWeekdays = false } = {},
): string {
  const formatDate = hasWeekdays ? formatWeekdayDate : formatShortDate;
  if (startDate === endDate) return formatDate(endDate);
  if (startDate.slice(0, 7) !== endDate.slice(0, 7))
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  return `${formatDatePattern(startDate, hasWeekdays ? 'EEE d – ' : 'd–')}${formatDate(endDate)}`;
}

/** `11:59 pm`, or `ರಾತ್ರಿ 11:59` in Kannada. */
export function formatTime(instant: Instant): string {
  if (getI18n().language !== 'kn') return formatInstantPattern(instant, 'h:mm aaa');

  const hour = Number(formatInstantPattern(instant, 'H'));
  const dayPeriod = KANNADA_DAY_PERIODS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return `${dayPeriod?.name ?? KANNADA_NIGHT} ${formatInstantPattern(instant, 'h:mm')}`;
}

/** `2 Feb, 9:12 am` */
export function formatDateTime(instant: Instant): string {
  return `${formatShortDate(getAssociationDate(instant))}, ${formatTime(instant)}`;
}

/** `Fri 5 Feb, 11:59 pm IST`. It names the zone, because the phone may be abroad. */
export function formatDeadline(instant: Instant): string {
  const unbreakableTime = preventLineBreaks(`${formatTime(instant)} IST`);
  return `${formatWeekdayDate(getAssociationDate(instant))}, ${unbreakableTime}`;
}

function isInCurrentYear(date: string): boolean {
  return date.slice(0, 4) === getAssociationDate().slice(0, 4);
}
