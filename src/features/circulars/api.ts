import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { findListedItem } from '@/core/api/findListedItem';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { Circular, EventSummary, operations, RequestBody } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

import type { AudienceSelection } from './circularForm';

const LIST_QUERY_KEY = ['circulars'];
const UPCOMING_EVENT_COUNT = 100;
const PAST_EVENT_COUNT = 20;

export type CircularFilters = Pick<
  NonNullable<operations['listCirculars']['parameters']['query']>,
  'scope' | 'level' | 'circularType' | 'search'
>;

export function useCircularListQuery(filters: CircularFilters): PagedQuery<Circular> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/circulars', { params: { query: { ...filters, ...page } } }),
    meta: {
      ...(!filters.search && filters.scope !== 'managed' && OFFLINE_CACHE),
      subjects: ['circulars', 'skaters'],
      sharesRecords: true,
    },
  });
}

export function fetchCircular(circularId: string): Promise<Circular> {
  return callApi((apiClient) =>
    apiClient.GET('/circulars/{circularId}', { params: { path: { circularId } } }),
  );
}

/** Starts from the circular's row in a cached list, so that it opens at once, also offline. */
export function useCircularQuery(circularId: string): UseQueryResult<Circular> {
  return useScreenQuery({
    queryKey: ['circular', circularId],
    queryFn: () => fetchCircular(circularId),
    initialData: () => findListedItem<Circular>(LIST_QUERY_KEY, circularId)?.item,
    initialDataUpdatedAt: () => findListedItem(LIST_QUERY_KEY, circularId)?.updatedAt,
    meta: { ...OFFLINE_CACHE, subjects: [], sharesRecords: true },
  });
}

export function useAudienceEventsQuery(): UseQueryResult<EventSummary[][]> {
  return useScreenQuery({
    queryKey: ['audienceEvents'],
    queryFn: () =>
      Promise.all([
        fetchManagedEvents('upcoming', UPCOMING_EVENT_COUNT),
        fetchManagedEvents('past', PAST_EVENT_COUNT),
      ]),
    meta: { subjects: ['events'] },
  });
}

async function fetchManagedEvents(period: 'upcoming' | 'past', limit: number): Promise<EventSummary[]> {
  const query = { scope: 'managed', period, limit } as const;
  return (await callApi((apiClient) => apiClient.GET('/events', { params: { query } }))).items;
}

export function useRecipientCountQuery(
  selection: AudienceSelection,
): UseQueryResult<{ recipientCount: number }> {
  return useQuery({
    queryKey: ['circularRecipientCount', selection],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/circulars/recipient-count', { params: { query: selection } })),
    gcTime: 0,
  });
}

export function publishCircular(body: RequestBody<'publishCircular'>): Promise<Circular> {
  return callApi((apiClient) => apiClient.POST('/circulars', { body }));
}

export function correctCircular(circularId: string, body: RequestBody<'correctCircular'>): Promise<Circular> {
  return callApi((apiClient) =>
    apiClient.PATCH('/circulars/{circularId}', { params: { path: { circularId } }, body }),
  );
}

export function retractCircular(circularId: string): Promise<Circular> {
  return callApi((apiClient) =>
    apiClient.POST('/circulars/{circularId}/retract', { params: { path: { circularId } } }),
  );
}
