import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import type { Language } from '../../locales/language.js';
import { buildCsv, type CsvColumns, formatIdentifier, getLabel } from '../../spreadsheets/csv.js';
import type { EntryCategory } from '../events/schemas.js';
import { MAX_SKATER_AGE } from '../skaters/ageRules.js';
import type { ExportedEntry } from './queries.js';
import { readCategorySections } from './reads.js';
import type { EntryFilters } from './schemas.js';

function formatAgeRange({ minAge, maxAge }: EntryCategory): string {
  return maxAge >= MAX_SKATER_AGE ? `${minAge}+` : `${minAge}–${maxAge}`;
}

// Organizers' spreadsheets refer to these columns by position, so a new one goes last.
const CSV_COLUMNS: CsvColumns<{ entry: ExportedEntry; category: EntryCategory }> = {
  chestNumber: ({ entry }) => entry.chestNumber,
  skater: ({ entry }, language) => entry.skaterName ?? REMOVED_SKATER_LABEL[language],
  registrationNo: ({ entry }) => entry.registrationNo,
  dob: ({ entry }) => entry.dob,
  gender: ({ entry }, language) => entry.gender && getLabel(entry.gender, language),
  club: ({ entry }) => entry.clubName,
  district: ({ entry }, language) => (language === 'kn' && entry.districtKannadaName) || entry.districtName,
  // Distinguishes categories with the same name, and stays the same when a category is renamed.
  categoryCode: ({ category }) => formatIdentifier(category.code),
  category: ({ category }) => formatIdentifier(category.name ?? category.code),
  discipline: ({ category }, language) => getLabel(category.discipline, language),
  status: ({ entry }, language) => getLabel(entry.status, language),
  checkedIn: ({ entry }, language) => getLabel(entry.isCheckedIn ? 'yes' : 'no', language),
  // Without the unit, Excel would read a range such as 10–12 as a date.
  ageGroup: ({ category }, language) => `${formatAgeRange(category)} ${getLabel('years', language)}`,
};

export async function exportEntries(
  dependencies: Dependencies,
  user: SessionUser,
  { eventId, ...filters }: EntryFilters & { eventId: string },
  language: Language,
): Promise<string> {
  const sections = await readCategorySections(dependencies, user, eventId, filters);
  const rows = sections.flatMap(({ category, entries }) => entries.map((entry) => ({ entry, category })));
  return buildCsv(rows, CSV_COLUMNS, language);
}
