import { RequestError } from '../../http/RequestError.js';
import { matchesCategory } from '../events/categoryRules.js';
import { isBeforeDeadline } from '../events/deadline.js';
import type { EventRow } from '../events/queries.js';
import type { EntryCategory, EventSummary } from '../events/schemas.js';
import type { Skater } from '../skaters/schemas.js';
import type { RefusalCode } from './schemas.js';

type EligibilityInput = {
  event: Pick<EventSummary, 'startDate' | 'status' | 'regDeadline'> & { categories: EntryCategory[] };
  skater: Pick<Skater, 'dob' | 'gender' | 'disciplines' | 'membershipStatus' | 'isClubSuspended'>;
  hasActiveEntry: boolean;
  now: Date;
};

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

export function assertValidCategories(
  categoryCodes: string[],
  { maxCategoriesPerEntry }: EventRow,
  eligibleCategories: EntryCategory[],
): void {
  if (!categoryCodes.every((code) => eligibleCategories.some((category) => category.code === code))) {
    throw new RequestError('category_not_eligible', { field: 'categoryCodes' });
  }
  if (maxCategoriesPerEntry && categoryCodes.length > maxCategoriesPerEntry) {
    throw new RequestError('too_many_categories', {
      field: 'categoryCodes',
      parameters: { limit: maxCategoriesPerEntry },
    });
  }
}
