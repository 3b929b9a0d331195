import { callApi } from '@/core/api/apiClient';
import { EXPORT_TIMEOUT_MS, shareCsv } from '@/core/api/shareCsv';
import type { EntrySummary } from '@/core/api/types';
import { getServices } from '@/core/device/services';
import { i18n } from '@/core/i18n/i18n';
import { buildFileName } from '@/shared/formatting/text';
import { getServerTime } from '@/shared/state/serverTime';

import type { EntryFilters } from './entryFilters';
import { buildStartListHtml } from './startListHtml';
import { PAGE_MARGIN_POINTS } from './startListStyles';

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
