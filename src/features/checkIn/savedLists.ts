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

/** `savedAt` is read from the phone's clock, like a query's `dataUpdatedAt`. */
export type SavedList = CheckInList & { savedAt: number };

const STORAGE_KEY = 'checkInLists';
const QUERY_KEY = ['savedCheckInLists'];

let lastUpdate = Promise.resolve();

export function useSavedListsQuery(): UseQueryResult<SavedList[]> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: readLists, staleTime: 'static', networkMode: 'always' });
}

export function storeCheckInList(list: CheckInList): Promise<void> {
  return updateLists((lists) => [
    ...lists.filter(({ event }) => event.id !== list.event.id),
    { ...list, savedAt: Date.now() },
  ]);
}

/** Updates the entry's row between two downloads of its list. */
export function storeCheckInEntry(eventId: string, entry: CheckInEntry): Promise<void> {
  const savedRow = convertToListRow(entry);
  return updateLists((lists) =>
    lists.map((list) => {
      if (list.event.id !== eventId) return list;
      const isListed = list.entries.some(({ id }) => id === entry.id);
      const entries = isListed
        ? list.entries.map((row) => (row.id === entry.id ? savedRow : row))
        : [...list.entries, savedRow];
      return { ...list, entries };
    }),
  );
}

/** Marks the rows of `entryIds` as checked in, and returns the event's list if one is saved. */
export async function storeCheckIns(eventId: string, entryIds: string[]): Promise<SavedList | undefined> {
  const idSet = new Set(entryIds);
  const isOutdated = (row: CheckInListRow): boolean => !row.isCheckedIn && idSet.has(row.id);
  await updateLists((lists) =>
    lists.map((list) => {
      if (list.event.id !== eventId || !list.entries.some(isOutdated)) return list;
      return {
        ...list,
        entries: list.entries.map((row) => (isOutdated(row) ? { ...row, isCheckedIn: true } : row)),
      };
    }),
  );
  return queryClient.getQueryData<SavedList[]>(QUERY_KEY)?.find(({ event }) => event.id === eventId);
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
