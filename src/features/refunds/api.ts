import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ApiClient, type ApiResult, callApi } from '@/core/api/apiClient';
import { listAllItems } from '@/core/api/pageRequests';
import { shareCsv } from '@/core/api/shareCsv';
import type { Refund, RefundQueue, RequestBody } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';
import { i18n } from '@/core/i18n/i18n';
import { getAssociationDate } from '@/shared/formatting/dates';

export type RefundListStatus = 'due' | 'refunded';

/** Without `eventId`, the refunds of every event. */
export type RefundFilters = { eventId?: string; status: RefundListStatus; search?: string };

function requestRefunds(
  apiClient: ApiClient,
  { eventId, ...query }: RefundFilters & { cursor?: string; limit?: number },
): Promise<ApiResult<RefundQueue>> {
  return eventId
    ? apiClient.GET('/events/{eventId}/refunds', { params: { path: { eventId }, query } })
    : apiClient.GET('/refunds', { params: { query } });
}

export function useRefundListQuery(filters: RefundFilters): PagedQuery<Refund> {
  return usePagedQuery({
    queryKey: ['refunds', filters],
    requestPage: (apiClient, page) => requestRefunds(apiClient, { ...filters, ...page }),
  });
}

export function useRefundTotalQuery({
  eventId,
  status,
}: RefundFilters): UseQueryResult<Pick<RefundQueue, 'refundCount' | 'totalPaise'>> {
  return useScreenQuery({
    queryKey: ['refundTotal', eventId, status],
    queryFn: () => callApi((apiClient) => requestRefunds(apiClient, { eventId, status, limit: 1 })),
  });
}

export function canSendToProvider(refund: Refund): boolean {
  return refund.allowedMethods.includes('provider');
}

/** The matches of `search` that the provider can refund. They load once, so that the list cannot grow after its confirmation. */
export function usePendingRefundsQuery(search: string | undefined): UseQueryResult<Refund[]> {
  return useQuery({
    queryKey: ['pendingRefunds', search],
    queryFn: () =>
      listAllItems((apiClient, page) => requestRefunds(apiClient, { status: 'due', search, ...page })),
    select: (refunds) => refunds.filter(canSendToProvider),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Records a bank transfer or cash, or with an empty `body` requests a refund from the provider. */
export function processRefund(refundId: string, body: RequestBody<'processRefund'> = {}): Promise<Refund> {
  return callApi((apiClient) =>
    apiClient.POST('/refunds/{refundId}/process', { params: { path: { refundId } }, body }),
  );
}

export function stopRefund(refundId: string, body: RequestBody<'stopRefund'>): Promise<Refund> {
  return callApi((apiClient) =>
    apiClient.POST('/refunds/{refundId}/stop', { params: { path: { refundId } }, body }),
  );
}

export async function isReferenceUsed(refundId: string, bankReference: string): Promise<boolean> {
  const { refundCount } = await callApi((apiClient) =>
    apiClient.GET('/refunds/{refundId}/reference-usage', {
      params: { path: { refundId }, query: { bankReference } },
    }),
  );
  return refundCount > 0;
}

export function shareRefundCsv(): Promise<void> {
  return shareCsv(`${i18n.t('refunds.title')} ${getAssociationDate()}`, (apiClient, binaryResponse) =>
    apiClient.GET('/refunds.csv', binaryResponse),
  );
}
