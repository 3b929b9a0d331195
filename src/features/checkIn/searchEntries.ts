import type { CheckInListRow } from '@/core/api/types';
import { convertKannadaDigits } from '@/shared/formatting/numbers';
import { filterBySearch, normalizeText } from '@/shared/formatting/search';

// A list has up to several thousand rows, and is searched on every keystroke.
const normalizedTextsByEntry = new WeakMap<CheckInListRow, string>();

function getNormalizedText(entry: CheckInListRow): string {
  const text =
    normalizedTextsByEntry.get(entry) ?? normalizeText(`${entry.skaterName ?? ''} ${entry.clubName}`);
  normalizedTextsByEntry.set(entry, text);
  return text;
}

/** Digits match the start of a chest number, lowest first. Other text matches the skater's name and club. */
export function searchEntries(entries: CheckInListRow[], search: string): CheckInListRow[] {
  const text = convertKannadaDigits(search).trim();
  if (/^\d+$/.test(text)) {
    const prefix = String(Number(text));
    return entries
      .filter(({ chestNumber }) => String(chestNumber).startsWith(prefix))
      .sort((left, right) => Number(left.chestNumber) - Number(right.chestNumber));
  }

  return filterBySearch(entries, search, getNormalizedText);
}
