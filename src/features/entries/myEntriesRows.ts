import type { Entry, Skater } from '@/core/api/types';

import { getSkaterName, isEntryReplaceable, sortUpcomingEntries } from './entryState';

/** `skater` is undefined for a deleted skater, whose entries remain. */
type SkaterSection = { skaterId: string; name: string; skater: Skater | undefined };

export type MyEntriesRow = { id: string } & (
  | { type: 'upcoming'; section: SkaterSection; entry: Entry; isReplaceable: boolean }
  | { type: 'empty'; section: SkaterSection; hasPastEntries: boolean }
  | { type: 'past'; entry: Entry }
);

/** Returns a section for each of `skaters`, then one for each deleted skater with an entry, then the past entries. */
export function buildMyEntriesRows(
  skaters: Skater[],
  upcomingEntries: Entry[],
  pastEntries: Entry[],
): MyEntriesRow[] {
  const namesBySkaterId = new Map([
    ...skaters.map(({ id, fullName }) => [id, fullName] as const),
    ...upcomingEntries.map((entry) => [entry.skaterId, getSkaterName(entry)] as const),
  ]);

  const skaterRows = [...namesBySkaterId].flatMap(([skaterId, name]): MyEntriesRow[] => {
    const section = { skaterId, name, skater: skaters.find(({ id }) => id === skaterId) };
    const entries = upcomingEntries.filter((entry) => entry.skaterId === skaterId);
    if (entries.length === 0) {
      const hasPastEntries = pastEntries.some((entry) => entry.skaterId === skaterId);
      return [{ type: 'empty', id: skaterId, section, hasPastEntries }];
    }
    return sortUpcomingEntries(entries).map((entry) => ({
      type: 'upcoming',
      id: entry.id,
      section,
      entry,
      isReplaceable: isEntryReplaceable(entry, skaters, entries),
    }));
  });

  // The prefix keeps the IDs unique while an entry whose event has just ended is in both lists.
  return [
    ...skaterRows,
    ...pastEntries.map((entry): MyEntriesRow => ({ type: 'past', id: `past-${entry.id}`, entry })),
  ];
}
