import { getEntryListScope } from '../../authorization/entryListScope.js';
import { assertClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { convertKannadaDigits } from '../../http/contactFields.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { getVisibleEvent } from '../events/reads.js';
import { hasChestNumberSequence } from './chestNumberQueries.js';
import { type CategoryEntry, listCategoryEntries, listEventEntries } from './queries.js';
import type {
  EnteredEvent,
  EntryFilters,
  EntrySummary,
  EventEntriesQuery,
  ListedEntry,
  StartList,
  StartListFilters,
} from './schemas.js';
import {
  countEntries,
  countEntriesByCategory,
  countEntriesByClub,
  listEnteredEvents,
  sumPayments,
} from './summaryQueries.js';

export async function readEventEntries(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  query: EventEntriesQuery,
): Promise<Page<ListedEntry>> {
  const scope = getEntryListScope(user, await getVisibleEvent(pool, user, eventId));
  return listEventEntries(pool, scope, {
    ...query,
    search: query.search && convertKannadaDigits(query.search),
  });
}

export async function readEntrySummary(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<EntrySummary> {
  const event = await getVisibleEvent(pool, user, eventId);
  const scope = getEntryListScope(user, event);
  const [{ checkedInCount, ...countsByStatus }, paymentSums, categories, clubs, hasChestNumbers] =
    await Promise.all([
      countEntries(pool, scope),
      sumPayments(pool, scope),
      countEntriesByCategory(pool, scope, eventId),
      countEntriesByClub(pool, scope),
      hasChestNumberSequence(pool, eventId),
    ]);

  const { title, venue, startDate, endDate, status } = event;
  return {
    event: { title, venue, startDate, endDate, status },
    isOrganizer: scope.isOrganizer,
    hasChestNumbers,
    countsByStatus,
    checkedInCount,
    ...paymentSums,
    categories,
    clubs,
  };
}

export async function readCategoryEntries(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  filters: EntryFilters,
): Promise<CategoryEntry[]> {
  const event = await getVisibleEvent(pool, user, eventId);
  // A cancelled event has no active entry, and its organizer still needs the list.
  const status = filters.status ?? (event.status === 'cancelled' ? 'cancelled' : undefined);
  return listCategoryEntries(pool, user, getEntryListScope(user, event), { ...filters, status });
}

export async function readStartList(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  filters: StartListFilters,
): Promise<StartList> {
  const entries = await readCategoryEntries(dependencies, user, eventId, { ...filters, status: 'confirmed' });
  const sectionsByCode = new Map<string, StartList['sections'][number]>();
  for (const { category, chestNumber, skaterName, clubName, registrationNo, dob } of entries) {
    const section = sectionsByCode.get(category.code) ?? { category, starters: [] };
    section.starters.push({ chestNumber, skaterName, clubName, registrationNo, dob });
    sectionsByCode.set(category.code, section);
  }
  return { sections: [...sectionsByCode.values()] };
}

export function readEnteredEvents(
  { pool }: Dependencies,
  user: SessionUser,
  clubId: string,
  query: PageQuery,
): Promise<Page<EnteredEvent>> {
  assertClubScope(user, clubId);
  return listEnteredEvents(pool, clubId, query);
}
