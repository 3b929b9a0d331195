import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { INLINE_ERROR, queryClient } from '@/core/api/queryClient';
import type { CheckInEntry } from '@/core/api/types';

import type { Pass } from '../passCode';
import { saveEntry } from '../savedLists';

const ENTRY_PATH = '/events/{eventId}/check-ins/{entryId}';

export function useCheckInEntryQuery(pass: Pass): UseQueryResult<CheckInEntry> {
  return useQuery({
    queryKey: ['checkInEntry', pass],
    queryFn: async () => {
      const entry = await callApi((apiClient) => apiClient.GET(ENTRY_PATH, { params: { path: pass } }));
      void saveEntry(pass.eventId, entry);
      return entry;
    },
    // A second scan must not show the result of the first.
    gcTime: 0,
  });
}

export function useCheckInMutation(
  pass: Pass,
  action: 'check_in' | 'undo',
): UseMutationResult<CheckInEntry, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi((apiClient) =>
        action === 'undo'
          ? apiClient.DELETE(ENTRY_PATH, { params: { path: pass } })
          : apiClient.POST(ENTRY_PATH, { params: { path: pass } }),
      ),
    onSuccess: (entry) => {
      queryClient.setQueryData(['checkInEntry', pass], entry);
      void saveEntry(pass.eventId, entry);
    },
    meta: INLINE_ERROR,
  });
}
