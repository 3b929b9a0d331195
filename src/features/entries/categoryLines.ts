import type { EntryCategory } from '@/core/api/types';
import { getCategoryName } from '@/core/formatting/categories';
import { joinDetails } from '@/shared/formatting/text';

const NAME_SEPARATOR = ' · ';
const DISTANCE_PATTERN = /(\d) (k?m)\b/g;

/** Groups names of the form `<age group> · <race>` by age group. Any other name is a group without races. */
function groupRaceNames(categories: EntryCategory[]): [groupName: string, raceNames: string[]][] {
  const raceNamesByGroup = new Map<string, string[]>();
  for (const category of categories) {
    const [groupName = '', ...raceParts] = getCategoryName(category).split(NAME_SEPARATOR);
    const raceName = raceParts.join(NAME_SEPARATOR);
    raceNamesByGroup.set(groupName, [...(raceNamesByGroup.get(groupName) ?? []), raceName].filter(Boolean));
  }
  return [...raceNamesByGroup];
}

/** `12–14 Girls · 200 m, 500 m`, with a line for each age group. A distance does not wrap before its unit. */
export function formatCategoryLines(categories: EntryCategory[]): string {
  return groupRaceNames(categories)
    .map(([groupName, raceNames]) => joinDetails([groupName, raceNames.join(', ')]))
    .join('\n')
    .replace(DISTANCE_PATTERN, '$1\u00A0$2');
}

/** Each age group and each of its races on a line of its own, for a narrow column. */
export function formatCategoryColumn(categories: EntryCategory[]): string {
  return groupRaceNames(categories).flat(2).join('\n');
}
