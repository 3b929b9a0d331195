import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { ApiError, ignoreRefusal } from '@/core/api/ApiError';
import type { Event, EventEntryCounts, EventSummary, Payee, RequestBody } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

import type { EventFieldName } from './eventFormValues';

const TAB_FILTERS = {
  upcoming: { scope: 'managed', period: 'upcoming' },
  drafts: { scope: 'drafts' },
  past: { scope: 'managed', period: 'past' },
} as const;

const FORM_FIELD_NAMES: Partial<Record<string, EventFieldName>> = {
  feeInr: 'feeRupees',
  'payee.upiId': 'payeeUpiId',
  'payee.name': 'payeeName',
};

export type ManagedEventTab = keyof typeof TAB_FILTERS;

export function useManagedEventListQuery(
  tab: ManagedEventTab,
  search: string | undefined,
): PagedQuery<EventSummary> {
  return usePagedQuery({
    queryKey: ['managedEvents', tab, search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/events', { params: { query: { ...TAB_FILTERS[tab], search, ...page } } }),
    meta: { subjects: ['events'], sharesRecords: true },
  });
}

export function useEntryCountsQuery(eventId: string): UseQueryResult<EventEntryCounts> {
  return useScreenQuery({
    queryKey: ['eventEntryCounts', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/entry-counts', { params: { path: { eventId } } }),
      ),
    // The cancellation sheet refetches when it opens, to state the current consequences.
    staleTime: 0,
    meta: { subjects: ['entries'] },
  });
}

/** `districtId` is `null` for a state event, and empty until a district is chosen. */
export function useLastPayeeQuery(districtId: string | null): UseQueryResult<{ payee: Payee | null }> {
  return useScreenQuery({
    queryKey: ['lastPayee', districtId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/last-payee', { params: { query: { districtId: districtId ?? undefined } } }),
      ),
    enabled: districtId !== '',
    meta: { subjects: ['events'] },
  });
}

export function createEvent(body: RequestBody<'createEvent'>): Promise<Event> {
  return callApi((apiClient) => apiClient.POST('/events', { body })).catch(renameFieldErrors);
}

export function updateEvent(eventId: string, body: RequestBody<'updateEvent'>): Promise<Event> {
  return callApi((apiClient) =>
    apiClient.PATCH('/events/{eventId}', { params: { path: { eventId } }, body }),
  ).catch(renameFieldErrors);
}

export function deleteDraftEvent(eventId: string): Promise<void> {
  return ignoreRefusal(
    callApi((apiClient) => apiClient.DELETE('/events/{eventId}', { params: { path: { eventId } } })),
    'not_found',
  );
}

export function closeEvent(eventId: string): Promise<Event> {
  return callApi((apiClient) => apiClient.POST('/events/{eventId}/close', { params: { path: { eventId } } }));
}

export function publishEvent(eventId: string): Promise<Event> {
  return callApi((apiClient) =>
    apiClient.POST('/events/{eventId}/publish', { params: { path: { eventId } } }),
  );
}

export function cancelEvent(eventId: string, body: RequestBody<'cancelEvent'>): Promise<Event> {
  return callApi((apiClient) =>
    apiClient.POST('/events/{eventId}/cancel', { params: { path: { eventId } }, body }),
  );
}

/** Rethrows `error` with each API field under the name of its form field, so that its message appears beside it. */
function renameFieldErrors(error: unknown): never {
  if (!(error instanceof ApiError) || Object.keys(error.fieldErrors).length === 0) throw error;
  const fieldErrors = Object.entries(error.fieldErrors).map(([path, text]) => [
    FORM_FIELD_NAMES[path] ?? path,
    text,
  ]);
  throw new ApiError(error.status, {
    code: error.code,
    message: error.message,
    fieldErrors: Object.fromEntries(fieldErrors),
  });
}
