import { formatFullDate } from '@/shared/formatting/dates';
import { preventLineBreaks } from '@/shared/formatting/text';

import type { AgeGroup, Category, EntryCategory } from '../api/types';
import { i18n } from '../i18n/i18n';

/** No skater is older, so a category that reaches this age has no upper bound. */
export const MAX_SKATER_AGE = 80;

export function getCategoryName({ name, code }: Pick<EntryCategory, 'name' | 'code'>): string {
  return name ?? code;
}

/** `12–14`, `18+` or `9` */
export function formatAgeGroup({ minAge, maxAge }: AgeGroup): string {
  if (maxAge >= MAX_SKATER_AGE) return `${minAge}+`;
  return minAge === maxAge ? String(minAge) : `${minAge}–${maxAge}`;
}

/** `Born 2 Jan 2013 – 1 Jan 2015` */
export function formatDobRange({ maxAge, earliestDob, latestDob }: Category): string {
  const latestDate = preventLineBreaks(formatFullDate(latestDob));
  if (maxAge >= MAX_SKATER_AGE) return i18n.t('common.category.bornBy', { latestDate });
  const earliestDate = preventLineBreaks(formatFullDate(earliestDob));
  return i18n.t('common.category.bornBetween', { earliestDate, latestDate });
}
