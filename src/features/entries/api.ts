import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { findListedItem } from '@/core/api/findListedItem';
import { MAX_PAGE_SIZE } from '@/core/api/pagedData';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { Entry, EntryDetail, RequestBody } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export function useOwnEntriesQuery(period: 'upcoming' | 'past'): PagedQuery<Entry> {
  // Upcoming entries are grouped and sorted on the phone, so their first page has the maximum size too.
  const limit = period === 'upcoming' ? MAX_PAGE_SIZE : undefined;

  return usePagedQuery({
    queryKey: ['entries', period],
    requestPage: (apiClient, page) =>
      apiClient.GET('/entries', { params: { query: { period, limit, ...page } } }),
    meta: { ...OFFLINE_CACHE, subjects: ['entries', 'skaters'], sharesRecords: true },
  });
}

/** Staff read other families' skaters too; only the entries of the user's own are kept on the phone. */
export function useSkaterEntriesQuery(skaterId: string, isOwnSkater: boolean): PagedQuery<Entry> {
  return usePagedQuery({
    queryKey: ['entries', { skaterId }],
    requestPage: (apiClient, page) => apiClient.GET('/entries', { params: { query: { skaterId, ...page } } }),
    meta: { ...(isOwnSkater && OFFLINE_CACHE), subjects: ['entries', 'skaters'], sharesRecords: true },
  });
}

/** Starts from the entry's row in a loaded list, which is what opens offline. */
export function useEntryQuery(entryId: string): UseQueryResult<EntryDetail> {
  return useScreenQuery({
    queryKey: ['entry', entryId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/entries/{entryId}', { params: { path: { entryId } } })),
    initialData: () => findListedEntry(entryId),
    initialDataUpdatedAt: () => findListedItem(['entries'], entryId)?.updatedAt,
    select: completeHistory,
    staleTime: 0,
    meta: { subjects: ['entries', 'skaters'], sharesRecords: true },
  });
}

function findListedEntry(entryId: string): EntryDetail | undefined {
  const entry = findListedItem<Entry>(['entries'], entryId)?.item;
  return entry && { ...entry, history: [], hasIdentityChange: false };
}

/** A list row has no history, so a status that came from a list is missing in it. */
function completeHistory(entry: EntryDetail): EntryDetail {
  const { status, statusCause, updatedAt, history } = entry;
  if (history.at(-1)?.status === status) return entry;
  return {
    ...entry,
    history: [
      ...history,
      { status, statusCause, actorName: null, previousCategoryCodes: null, createdAt: updatedAt },
    ],
  };
}

export function createEntry(body: RequestBody<'createEntry'>): Promise<Entry> {
  return callApi((apiClient) => apiClient.POST('/entries', { body }));
}

export function withdrawEntry(entryId: string): Promise<Entry> {
  return callApi((apiClient) =>
    apiClient.POST('/entries/{entryId}/withdraw', { params: { path: { entryId } } }),
  );
}

export function useRefundUpiIdQuery(refundId: string): UseQueryResult<{ upiId: string | null }> {
  return useScreenQuery({
    queryKey: ['refundUpiId', refundId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/refunds/{refundId}/upi-id', { params: { path: { refundId } } })),
    meta: { subjects: ['entries'] },
  });
}

export function setRefundUpiId(refundId: string, body: RequestBody<'setRefundUpiId'>): Promise<unknown> {
  return callApi((apiClient) =>
    apiClient.PUT('/refunds/{refundId}/upi-id', { params: { path: { refundId } }, body }),
  );
}
