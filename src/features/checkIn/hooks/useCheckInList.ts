import { useEffect } from 'react';

import type { CheckInCounts } from '@/core/api/types';
import type { QueryState } from '@/core/components/QueryContent';

import { useCheckInCountsQuery, useListDownloadQuery } from '../api';
import { type CheckInTotals, countCheckIns } from '../checkInTotals';
import { storeCheckIns, type SavedList, useSavedListsQuery } from '../savedLists';

type CheckInListState = {
  /** The saved list, and the status of its download. */
  listQuery: QueryState<SavedList>;
  /** Undefined until the first response. */
  liveTotals: CheckInTotals | undefined;
};

/**
 * Keeps the event's saved list current. A live update refetches only the counts, which include the latest check-in IDs.
 * The whole list is downloaded when the saved rows do not match the counts, as after an undo or a late confirmation.
 */
export function useCheckInList(eventId: string): CheckInListState {
  const savedListsQuery = useSavedListsQuery();
  const { error, isPaused, isFetching, refetch } = useListDownloadQuery(eventId);
  const { data: counts } = useCheckInCountsQuery(eventId);

  useEffect(() => {
    if (!counts) return;
    void storeCheckIns(eventId, counts.recentCheckInIds).then((list) => {
      if (list && !matchesCounts(list, counts)) void refetch({ cancelRefetch: false });
    });
  }, [eventId, counts, refetch]);

  const data = savedListsQuery.data?.find(({ event }) => event.id === eventId);
  return {
    listQuery: { data, error, isPaused: isPaused && !savedListsQuery.isPending, isFetching, refetch },
    liveTotals: counts,
  };
}

function matchesCounts(list: SavedList, counts: CheckInCounts): boolean {
  const { confirmedCount, checkedInCount } = countCheckIns(list.entries);
  return confirmedCount === counts.confirmedCount && checkedInCount === counts.checkedInCount;
}
