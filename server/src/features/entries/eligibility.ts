import { calculateAge } from '../../time/calendar.js';
import type { Category, EntryCategory, EventSummary } from '../events/schemas.js';
import type { Skater } from '../skaters/schemas.js';
import type { RefusalCode } from './schemas.js';

type EventStart = Pick<EventSummary, 'startDate'>;

type EligibilityInput = {
  event: Pick<EventSummary, 'startDate' | 'status' | 'regDeadline'> & { categories: EntryCategory[] };
  skater: Pick<Skater, 'dob' | 'gender' | 'disciplines' | 'membershipStatus' | 'isClubSuspended'>;
  hasActiveEntry: boolean;
  now: Date;
};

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

// regDeadline is exclusive: a request at exactly regDeadline is refused.
export function isBeforeDeadline({ regDeadline }: Pick<EventSummary, 'regDeadline'>, now: Date): boolean {
  return now < new Date(regDeadline);
}

/** The one rule behind both the explanation that the app shows and the write that creates an entry. */
export function evaluateEligibility(input: EligibilityInput): {
  categories: EntryCategory[];
  refusalCode: RefusalCode | null;
} {
  const { event, skater } = input;
  const isOwnDiscipline = (category: EntryCategory): boolean =>
    skater.disciplines.includes(category.discipline);
  const categories = event.categories
    .filter((category) => matchesCategory(skater, category, event))
    .sort((left, right) => Number(isOwnDiscipline(right)) - Number(isOwnDiscipline(left)));
  return { categories, refusalCode: findRefusalCode(input) };
}

export function findRefusalCode({
  event,
  skater,
  hasActiveEntry,
  now,
}: EligibilityInput): RefusalCode | null {
  if (hasActiveEntry) return 'already_entered';
  if (event.status !== 'published' || !isBeforeDeadline(event, now)) return 'registration_closed';
  if (skater.membershipStatus === 'pending') return 'membership_pending';
  if (skater.membershipStatus !== 'approved') return 'club_required';
  if (skater.isClubSuspended) return 'club_suspended';
  const hasMatchingCategory = event.categories.some((category) => matchesCategory(skater, category, event));
  return hasMatchingCategory ? null : 'no_eligible_category';
}
