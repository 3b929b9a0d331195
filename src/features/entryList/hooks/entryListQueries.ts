import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { EnteredEvent, EntrySummary, ListedEntry } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

import type { EntryFilters } from '../entryFilters';

export function useEventEntriesQuery(
  eventId: string,
  selection: EntryFilters & { search?: string },
): PagedQuery<ListedEntry> {
  return usePagedQuery({
    queryKey: ['eventEntries', eventId, selection],
    requestPage: (apiClient, page) =>
      apiClient.GET('/events/{eventId}/entries', {
        params: { path: { eventId }, query: { ...selection, ...page } },
      }),
  });
}

export function useEntrySummaryQuery(eventId: string): UseQueryResult<EntrySummary> {
  return useQuery({
    queryKey: ['entrySummary', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/entry-summary', { params: { path: { eventId } } }),
      ),
  });
}

export function useEnteredEventsQuery(clubId: string): PagedQuery<EnteredEvent> {
  return usePagedQuery({
    queryKey: ['enteredEvents', clubId],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/entered-events', { params: { path: { clubId }, query: page } }),
  });
}
