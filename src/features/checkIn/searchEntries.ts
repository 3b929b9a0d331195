import type { CheckInListRow } from '@/core/api/types';
import { convertKannadaDigits } from '@/shared/formatting/numbers';

function normalizeText(text: string): string {
  return convertKannadaDigits(text).normalize().toLowerCase().replaceAll('’', "'");
}

/** Digits match the start of a chest number, lowest first. Other text matches the skater's name and club. */
export function searchEntries(entries: CheckInListRow[], search: string): CheckInListRow[] {
  const text = normalizeText(search).trim();
  if (!text) return entries;

  if (/^\d+$/.test(text)) {
    const prefix = String(Number(text));
    return entries
      .filter(({ chestNumber }) => String(chestNumber).startsWith(prefix))
      .sort((left, right) => Number(left.chestNumber) - Number(right.chestNumber));
  }

  const words = text.split(/\s+/);
  return entries.filter(({ skaterName, clubName }) => {
    const entryText = normalizeText(`${skaterName ?? ''} ${clubName}`);
    return words.every((word) => entryText.includes(word));
  });
}
