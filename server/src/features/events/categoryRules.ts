import { calculateAge } from '../../time/calendar.js';
import type { Skater } from '../skaters/schemas.js';
import type { Category, EntryCategory, EventSummary } from './schemas.js';

type EventStart = Pick<EventSummary, 'startDate'>;

function getEventYear({ startDate }: EventStart): number {
  return Number(startDate.slice(0, 4));
}

/** Returns the completed years on 1 January of the event's year. */
export function calculateCompetitionAge(dob: string, event: EventStart): number {
  return calculateAge(dob, `${getEventYear(event)}-01-01`);
}

/** Returns the inclusive range of birth dates whose competition age is within the category's bounds. */
function getDobRange(
  { minAge, maxAge }: EntryCategory,
  event: EventStart,
): Pick<Category, 'earliestDob' | 'latestDob'> {
  const year = getEventYear(event);
  return { earliestDob: `${year - maxAge - 1}-01-02`, latestDob: `${year - minAge}-01-01` };
}

export function addDobRange(category: EntryCategory, event: EventStart): Category {
  return { ...category, ...getDobRange(category, event) };
}

export function matchesCategory(
  { dob, gender }: Pick<Skater, 'dob' | 'gender'>,
  category: EntryCategory,
  event: EventStart,
): boolean {
  if (category.gender !== 'any' && category.gender !== gender) return false;
  const { earliestDob, latestDob } = getDobRange(category, event);
  return earliestDob <= dob && dob <= latestDob;
}
