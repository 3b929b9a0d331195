import { convertKannadaDigits } from '../../http/contactFields.js';
import { calendarDateSchema } from '../../http/fields.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { assertAgeInRange } from '../skaters/ageRules.js';

type DateParts = { year: string; month: number; day: number };

const MONTH_NAMES = [
  ['january', 'ಜನವರಿ'],
  ['february', 'ಫೆಬ್ರವರಿ', 'ಫೆಬ್ರುವರಿ'],
  ['march', 'ಮಾರ್ಚ್'],
  ['april', 'ಏಪ್ರಿಲ್', 'ಎಪ್ರಿಲ್'],
  ['may', 'ಮೇ'],
  ['june', 'ಜೂನ್'],
  ['july', 'ಜುಲೈ'],
  ['august', 'ಆಗಸ್ಟ್'],
  ['september', 'ಸೆಪ್ಟೆಂಬರ್'],
  ['october', 'ಅಕ್ಟೋಬರ್'],
  ['november', 'ನವೆಂಬರ್'],
  ['december', 'ಡಿಸೆಂಬರ್'],
];

// A time in a named zone can fall on another day in India, so only midnight may have one.
const TIME_PATTERN = /[ t](00:00:00(\.0+)?(z|\+00:?00)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|\+05:?30)?)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const NUMERIC_PATTERN = /^(?<day>\d\d?) (?<month>\d\d?) (?<year>\d\d|\d{4})$/;
const DATE_PATTERNS = [
  NUMERIC_PATTERN,
  /^(?<year>\d{4}) (?<month>\d\d?|[^\d ]+) (?<day>\d\d?)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)? ?(?<month>[^\d ]+) ?(?<year>\d\d|\d{4})$/,
  /^(?<month>[^\d ]+) (?<day>\d\d?)(?:st|nd|rd|th)? (?<year>\d\d|\d{4})$/,
];
const SERIAL_PATTERN = /^(\d{5})([.,]\d+)?$/;
const SERIAL_OF_UNIX_EPOCH = 25_569;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date's parts with one space between them. */
function normalizeDateText(text: string): string {
  return convertKannadaDigits(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/[\s,./\\'’\p{Pd}]+/gu, ' ')
    .trim();
}

function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const isMatch = (name: string): boolean => name === text || (text.length >= 3 && name.startsWith(text));
  return MONTH_NAMES.findIndex((names) => names.some(isMatch)) + 1;
}

function matchDate(text: string, patterns: RegExp[]): DateParts | undefined {
  const normalizedText = normalizeDateText(text);
  const groups = patterns.find((pattern) => pattern.test(normalizedText))?.exec(normalizedText)?.groups;
  const { year = '', month = '', day = '' } = groups ?? {};
  return groups && { year, month: parseMonth(month), day: Number(day) };
}

/** A two-digit year is the latest one that is not after `currentYear`; no other can give a skater's age. */
function formatDate({ year, month, day }: DateParts, currentYear: number): string | undefined {
  const fullYear = year.length === 2 ? currentYear - ((currentYear - Number(year)) % 100) : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data;
}

/** Returns the orders in which a date of three numbers is valid. It is `undefined` for any other text. */
export function detectDateOrder(text: string): 'dayFirst' | 'monthFirst' | 'either' | undefined {
  const parts = matchDate(text, [NUMERIC_PATTERN]);
  if (!parts) return undefined;
  // The order does not depend on the year, so both are tested in a leap year.
  const isDayFirst = formatDate({ ...parts, year: '2000' }, 2000);
  const isMonthFirst = formatDate({ year: '2000', month: parts.day, day: parts.month }, 2000);
  if (isDayFirst) return isMonthFirst ? 'either' : 'dayFirst';
  return isMonthFirst ? 'monthFirst' : undefined;
}

function parseDate(text: string, now: Date): string | undefined {
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) {
    return new Date((Number(serial) - SERIAL_OF_UNIX_EPOCH) * MILLISECONDS_PER_DAY)
      .toISOString()
      .slice(0, 10);
  }
  const parts = matchDate(text, DATE_PATTERNS);
  return parts && formatDate(parts, Number(getAssociationDate(now).slice(0, 4)));
}

/** Returns `YYYY-MM-DD`. */
export function parseDateOfBirth(text: string, now: Date): string {
  const dob = parseDate(text, now);
  if (!dob) {
    throw new RequestError(detectDateOrder(text) === 'monthFirst' ? 'cell_month_first' : 'cell_date_invalid');
  }
  assertAgeInRange(dob, now);
  return dob;
}
