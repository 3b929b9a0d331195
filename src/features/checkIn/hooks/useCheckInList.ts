import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@/core/api/apiClient';
import { hasErrorCode } from '@/core/api/ApiError';
import type { CheckInCounts } from '@/core/api/types';
import type { QueryState } from '@/core/components/QueryContent';

import { type CheckInTotals, countCheckIns } from '../checkInTotals';
import { deleteList, saveCheckIns, type SavedList, saveList, useSavedListsQuery } from '../savedLists';

const DOWNLOAD_INTERVAL_MS = 60_000;
const REFUSAL_CODES = ['check_in_closed', 'forbidden', 'not_found'];

type CheckInListState = {
  /** The saved list, and the status of its download. */
  listQuery: QueryState<SavedList>;
  /** Absent until the server has answered. */
  liveTotals: CheckInTotals | undefined;
};

/**
 * Keeps the event's saved list current. A live update refetches only the counts, which name the latest check-ins.
 * The whole list is downloaded when those do not explain the counts, as after an undo or a late confirmation.
 */
export function useCheckInList(eventId: string): CheckInListState {
  const savedListsQuery = useSavedListsQuery();
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['checkInListDownload', eventId],
    queryFn: () => downloadList(eventId),
    // 'static' ignores invalidation, and so live updates.
    staleTime: 'static',
    refetchInterval: DOWNLOAD_INTERVAL_MS,
    gcTime: 0,
  });
  const { data: counts } = useQuery({
    queryKey: ['checkInCounts', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/check-in-counts', { params: { path: { eventId } } }),
      ),
    gcTime: 0,
  });

  useEffect(() => {
    if (!counts) return;
    void saveCheckIns(eventId, counts.recentCheckInIds).then((list) => {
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

async function downloadList(eventId: string): Promise<null> {
  try {
    await saveList(
      await callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/check-in-list', { params: { path: { eventId } } }),
      ),
    );
    return null;
  } catch (error) {
    if (REFUSAL_CODES.some((code) => hasErrorCode(error, code))) await deleteList(eventId);
    throw error;
  }
}
