import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { findListedItem } from '@/core/api/findListedItem';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { Eligibility, Event, EventSummary, operations } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export type EventFilters = Pick<
  NonNullable<operations['listEvents']['parameters']['query']>,
  'period' | 'level' | 'districtId' | 'discipline' | 'month' | 'search'
>;

export function useEventListQuery(filters: EventFilters): PagedQuery<EventSummary> {
  return usePagedQuery({
    queryKey: ['events', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/events', { params: { query: { ...filters, ...page } } }),
    meta: { ...(!filters.search && OFFLINE_CACHE), subjects: ['events'], sharesRecords: true },
  });
}

export function findListedEvent(eventId: string): { item: EventSummary; updatedAt: number } | undefined {
  return findListedItem<EventSummary>(['events'], eventId);
}

export function fetchEvent(eventId: string): Promise<Event> {
  return callApi((apiClient) => apiClient.GET('/events/{eventId}', { params: { path: { eventId } } }));
}

export function useEventQuery(eventId: string): UseQueryResult<Event> {
  return useScreenQuery({
    queryKey: ['event', eventId],
    queryFn: () => fetchEvent(eventId),
    meta: { ...OFFLINE_CACHE, subjects: [], sharesRecords: true },
  });
}

/** For each of the user's skaters, the categories open to them or the reason there is none.  */
export function useEligibilityQuery(eventId: string): UseQueryResult<Eligibility[]> {
  return useScreenQuery({
    queryKey: ['eligibility', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/eligibility', { params: { path: { eventId } } }),
      ),
    select: (page) => page.items,
    meta: { ...OFFLINE_CACHE, subjects: ['entries', 'skaters', 'clubs'], sharesRecords: true },
  });
}
