import { getEntryListScope } from '../../authorization/entryListScope.js';
import { assertClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { hasChestNumberSequence } from '../entries/chestNumberQueries.js';
import { listAllCategories } from '../events/categoryQueries.js';
import { readManagedEvent } from '../events/managedEvents.js';
import { readVisibleEvent } from '../events/reads.js';
import type { EntryCategory } from '../events/schemas.js';
import { type ExportedEntry, listEventEntries, listExportedEntries } from './queries.js';
import type {
  EnteredEvent,
  EntryFilters,
  EntrySummary,
  EventEntriesQuery,
  EventEntryCounts,
  ListedEntry,
  Starter,
  StartList,
  StartListFilters,
} from './schemas.js';
import {
  countEntries,
  countEntriesByCategory,
  countEntriesByClub,
  listEnteredEvents,
  sumPayments,
  sumRefundablePayments,
} from './summaryQueries.js';

type CategorySection = { category: EntryCategory; entries: ExportedEntry[] };

export async function readEventEntries(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  query: EventEntriesQuery,
): Promise<Page<ListedEntry>> {
  const scope = getEntryListScope(user, await readVisibleEvent(pool, user, eventId));
  return listEventEntries(pool, scope, query);
}

export async function readEntrySummary(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<EntrySummary> {
  const event = await readVisibleEvent(pool, user, eventId);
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

/** Returns a section for each category that has an entry, in the organizer's order. */
export async function readCategorySections(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  filters: EntryFilters,
): Promise<CategorySection[]> {
  const event = await readVisibleEvent(pool, user, eventId);
  // A cancelled event has no active entry, and its organizer still needs the list.
  const status = filters.status ?? (event.status === 'cancelled' ? 'cancelled' : undefined);
  const entries = await listExportedEntries(pool, user, getEntryListScope(user, event), {
    ...filters,
    status,
  });
  // Read after the entries, so that no entry refers to a category that was added in between.
  const categories = await listAllCategories(pool, eventId);

  return categories
    .filter(({ code }) => !filters.categoryCode || code === filters.categoryCode)
    .map((category) => ({
      category,
      entries: entries.filter((entry) => entry.categoryCodes.includes(category.code)),
    }))
    .filter((section) => section.entries.length > 0);
}

export async function readStartList(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  filters: StartListFilters,
): Promise<StartList> {
  const sections = await readCategorySections(dependencies, user, eventId, {
    ...filters,
    status: 'confirmed',
  });
  return {
    sections: sections.map(({ category, entries }) => ({ category, starters: entries.map(buildStarter) })),
  };
}

function buildStarter({ chestNumber, skaterName, clubName, registrationNo, dob }: ExportedEntry): Starter {
  return { chestNumber, skaterName, clubName, registrationNo, dob };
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

export async function readEventEntryCounts(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<EventEntryCounts> {
  const scope = getEntryListScope(user, await readManagedEvent(pool, user, eventId));
  const [{ checkedInCount, ...countsByStatus }, refundablePaise] = await Promise.all([
    countEntries(pool, scope),
    sumRefundablePayments(pool, eventId),
  ]);
  return { countsByStatus, checkedInCount, refundablePaise };
}
