/**
 * The check-in lists are the only staff data on the phone. They are stored apart from the query cache, so that
 * `purgeCheckInLists` can delete them. Sign-out clears them with the rest of the cache store.
 */
// eslint-disable-next-line no-restricted-imports -- this query reads the phone's storage, not the API
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/core/api/queryClient';
import type { CheckInEntry, CheckInList, CheckInListRow, User } from '@/core/api/types';
import { getServices } from '@/core/device/services';
import { hasDistrictScope } from '@/core/session/sessionStore';

type ListContent = Omit<CheckInList, 'snapshot'>;

/** `savedAt` is read from the phone's clock, like a query's `dataUpdatedAt`. */
export type SavedList = ListContent & { savedAt: number };

const STORAGE_KEY = 'checkInLists';
const QUERY_KEY = ['savedCheckInLists'];

let lastUpdate = Promise.resolve();

export function useSavedListsQuery(): UseQueryResult<SavedList[]> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: readLists, staleTime: 'static', networkMode: 'always' });
}

export function findSavedList(eventId: string): SavedList | undefined {
  return queryClient.getQueryData<SavedList[]>(QUERY_KEY)?.find(({ event }) => event.id === eventId);
}

export function storeCheckInList(list: ListContent): Promise<void> {
  return updateLists((lists) => [
    ...lists.filter(({ event }) => event.id !== list.event.id),
    { ...list, entries: mergeRows([], list.entries), savedAt: Date.now() },
  ]);
}

/** `changes` holds only the rows that changed since the last download. */
export function storeListChanges(changes: ListContent): Promise<void> {
  return updateList(changes.event.id, ({ entries }) => ({
    ...changes,
    entries: mergeRows(entries, changes.entries),
    savedAt: Date.now(),
  }));
}

/** Updates the entry's row between two downloads of its list. */
export function storeCheckInEntry(eventId: string, entry: CheckInEntry): Promise<void> {
  return updateList(eventId, (list) => ({
    ...list,
    entries: mergeRows(list.entries, [convertToListRow(entry)]),
  }));
}

export function deleteCheckInList(eventId: string): Promise<void> {
  return updateLists((lists) => lists.filter(({ event }) => event.id !== eventId));
}

/** Deletes the lists of the events that ended before `today`, and of those that `user` does not organize. */
export function purgeCheckInLists(user: User | null, today: string): Promise<void> {
  return updateLists((lists) =>
    lists.filter(({ event }) => event.endDate >= today && hasDistrictScope(user, event.districtId)),
  );
}

/** Selects the fields that may be stored: no date of birth, photo or official's name. */
export function convertToListRow(entry: CheckInEntry): CheckInListRow {
  const { id, skaterName, clubName, chestNumber, categoryCodes, status, checkedInAt } = entry;
  return { id, skaterName, clubName, chestNumber, categoryCodes, status, isCheckedIn: checkedInAt !== null };
}

/** Orders the rows by name, and a skater's confirmed entry first. */
function mergeRows(rows: CheckInListRow[], changedRows: CheckInListRow[]): CheckInListRow[] {
  const rowsById = new Map([...rows, ...changedRows].map((row) => [row.id, row]));
  // localeCompare is slow on Hermes, and this runs after each check-in at any desk.
  const getSortKey = ({ skaterName, status }: CheckInListRow): string =>
    `${skaterName?.toLowerCase() ?? '\uffff'}\t${status === 'confirmed' ? 0 : 1}`;
  return [...rowsById.values()]
    .map((row) => ({ row, sortKey: getSortKey(row) }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .map(({ row }) => row);
}

function updateList(eventId: string, applyUpdate: (list: SavedList) => SavedList): Promise<void> {
  return updateLists((lists) => lists.map((list) => (list.event.id === eventId ? applyUpdate(list) : list)));
}

async function readLists(): Promise<SavedList[]> {
  const json = await getServices().cacheStore.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as SavedList[]) : [];
}

/** Updates run in order, so that an earlier write cannot restore a purged list. */
function updateLists(applyUpdate: (lists: SavedList[]) => SavedList[]): Promise<void> {
  const { cacheStore, crashReporter } = getServices();
  lastUpdate = lastUpdate
    .then(async () => {
      const previousLists = queryClient.getQueryData<SavedList[]>(QUERY_KEY) ?? (await readLists());
      const lists = applyUpdate(previousLists);
      const isUnchanged =
        lists.length === previousLists.length && lists.every((list, index) => list === previousLists[index]);
      if (isUnchanged) return;
      queryClient.setQueryData(QUERY_KEY, lists);
      await cacheStore.setItem(STORAGE_KEY, JSON.stringify(lists));
    })
    .catch(crashReporter.recordError);
  return lastUpdate;
}
