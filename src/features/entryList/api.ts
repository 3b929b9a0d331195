import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { EXPORT_TIMEOUT_MS, shareCsv } from '@/core/api/shareCsv';
import type { ChestNumberRange, Club, EnteredEvent, EntrySummary, ListedEntry } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';
import { getServices } from '@/core/device/services';
import { i18n } from '@/core/i18n/i18n';
import { buildFileName } from '@/shared/formatting/text';
import { getServerTime } from '@/shared/state/serverTime';

import type { EntryFilters } from './entryFilters';
import { buildStartListHtml } from './startListHtml';
import { PAGE_MARGIN_POINTS } from './startListStyles';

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
    meta: { subjects: ['entries', 'skaters'] },
  });
}

export function useEntrySummaryQuery(eventId: string): UseQueryResult<EntrySummary> {
  return useScreenQuery({
    queryKey: ['entrySummary', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/entry-summary', { params: { path: { eventId } } }),
      ),
    meta: { subjects: ['entries'] },
  });
}

export function useEnteredEventsQuery(clubId: string): PagedQuery<EnteredEvent> {
  return usePagedQuery({
    queryKey: ['enteredEvents', clubId],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/entered-events', { params: { path: { clubId }, query: page } }),
    meta: { subjects: ['entries', 'events'] },
  });
}

export function assignChestNumbers(
  eventId: string,
  startNumber: number | undefined,
): Promise<ChestNumberRange> {
  return callApi((apiClient) =>
    apiClient.POST('/events/{eventId}/chest-numbers', {
      params: { path: { eventId } },
      body: { startNumber },
    }),
  );
}

type EntrySelection = { eventId: string; event: EntrySummary['event']; filters: EntryFilters };

export function shareEntryCsv({ eventId, event, filters }: EntrySelection): Promise<void> {
  return shareCsv(`${i18n.t('entryList.title')} ${event.title}`, (apiClient, binaryResponse) =>
    apiClient.GET('/events/{eventId}/entries.csv', {
      params: { path: { eventId }, query: filters },
      ...binaryResponse,
    }),
  );
}

/** The start list always holds the confirmed entries, so the status filter does not apply to it. */
export async function shareStartList({ eventId, event, filters }: EntrySelection): Promise<void> {
  const query = { categoryCode: filters.categoryCode, clubId: filters.clubId };
  const startList = await callApi(
    (apiClient) => apiClient.GET('/events/{eventId}/start-list', { params: { path: { eventId }, query } }),
    { timeoutMs: EXPORT_TIMEOUT_MS },
  );
  await getServices().fileService.sharePdf({
    html: buildStartListHtml(event, startList, getServerTime()),
    fileName: buildFileName(`${i18n.t('entryList.startList.title')} ${event.title}`, 'pdf'),
    marginPoints: PAGE_MARGIN_POINTS,
  });
}

export function shareRosterCsv(club: Pick<Club, 'id' | 'name'>): Promise<void> {
  return shareCsv(`${i18n.t('approvals.roster.tab')} ${club.name}`, (apiClient, binaryResponse) =>
    apiClient.GET('/clubs/{clubId}/members.csv', {
      params: { path: { clubId: club.id } },
      ...binaryResponse,
    }),
  );
}
