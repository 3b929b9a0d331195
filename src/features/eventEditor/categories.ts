import { randomUUID } from 'expo-crypto';

import type { AgeGroup, Discipline, EntryCategory } from '@/core/api/types';
import { formatAgeGroup, getCategoryName, MAX_SKATER_AGE } from '@/core/formatting/categories';
import { i18n } from '@/core/i18n/i18n';
import type { Option } from '@/shared/components/OptionSheet';
import { filterBySearch, normalizeText } from '@/shared/formatting/search';
import { joinDetails } from '@/shared/formatting/text';

type CategoryGender = EntryCategory['gender'];
export type CategoryFields = Omit<EntryCategory, 'code'>;
export type CategoryMatrix = {
  discipline: Discipline;
  ageGroups: AgeGroup[];
  genders: CategoryGender[];
  /** One race per line. Without any, each age group and gender gives one category, named after the discipline. */
  races: string;
};

export const MAX_CATEGORY_COUNT = 300;

/** The age groups in current use. Both bounds are inclusive. */
export const AGE_GROUP_PRESET: AgeGroup[] = [
  { minAge: 3, maxAge: 5 },
  { minAge: 6, maxAge: 7 },
  { minAge: 8, maxAge: 9 },
  { minAge: 10, maxAge: 11 },
  { minAge: 12, maxAge: 14 },
  { minAge: 15, maxAge: 17 },
  { minAge: 18, maxAge: MAX_SKATER_AGE },
];

export const DEFAULT_MATRIX: CategoryMatrix = {
  discipline: 'speed',
  ageGroups: AGE_GROUP_PRESET,
  genders: ['female', 'male'],
  races: '',
};

const ADULT_AGE = 18;
const GENDERS: CategoryGender[] = ['female', 'male', 'any'];

export function getGenderOptions(): Option<CategoryGender>[] {
  return GENDERS.map((value) => ({ value, label: i18n.t(`events.detail.categoryGender.${value}`) }));
}

/**
 * Entries refer to a category by its code. A code derived from the position or the ages could be given to a
 * different race later, and would move those entries to it.
 */
export function addCategoryCode(fields: CategoryFields): EntryCategory {
  return { code: randomUUID().slice(0, 8), ...fields };
}

export function parseRaces(text: string): string[] {
  const races = text.split('\n').map((line) => line.trim().replace(/\s+/g, ' '));
  return [...new Set(races.filter(Boolean))];
}

/** Returns every age group × gender × race, except those that `existingCategories` already has. */
export function generateCategories(
  { discipline, ageGroups, genders, races }: CategoryMatrix,
  existingCategories: CategoryFields[],
): CategoryFields[] {
  const raceNames = races.trim() ? parseRaces(races) : [i18n.t(`common.discipline.${discipline}`)];
  const existingKeys = new Set(existingCategories.map(getCategoryKey));

  return ageGroups
    .flatMap((ageGroup) =>
      GENDERS.filter((gender) => genders.includes(gender)).flatMap((gender) => {
        const groupName = formatGroupName(ageGroup, gender);
        return raceNames.map((raceName) => ({
          name: joinDetails([groupName, raceName]),
          discipline,
          ...ageGroup,
          gender,
        }));
      }),
    )
    .filter((category) => !existingKeys.has(getCategoryKey(category)));
}

export function searchCategories(categories: EntryCategory[], search = ''): EntryCategory[] {
  return filterBySearch(categories, search, (category) => normalizeText(getCategoryName(category)));
}

/** `12–14 Girls` or `18+ Men` */
function formatGroupName(ageGroup: AgeGroup, gender: CategoryGender): string {
  const ageClass = ageGroup.minAge >= ADULT_AGE ? 'adult' : 'child';
  return `${formatAgeGroup(ageGroup)} ${i18n.t(`eventEditor.generator.groupName.${ageClass}.${gender}`)}`;
}

function getCategoryKey({ name, discipline, minAge, maxAge, gender }: CategoryFields): string {
  return [discipline, minAge, maxAge, gender, name].join('|');
}
