import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { listAllItems } from '@/core/api/pageRequests';
import { shareCsv } from '@/core/api/shareCsv';
import type { Refund, RefundQueue } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';
import { i18n } from '@/core/i18n/i18n';
import { getAssociationDate } from '@/shared/formatting/dates';

import { canSendToProvider } from './refundMethods';

export function useRefundListQuery(search: string | undefined): PagedQuery<Refund> {
  return usePagedQuery({
    queryKey: ['refunds', search],
    requestPage: (apiClient, page) => apiClient.GET('/refunds', { params: { query: { search, ...page } } }),
  });
}

export function useRefundTotalQuery(): UseQueryResult<Pick<RefundQueue, 'refundCount' | 'totalPaise'>> {
  return useScreenQuery({
    queryKey: ['refundTotal'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/refunds', { params: { query: { limit: 1 } } })),
  });
}

/** The matches of `search` that the provider can refund. They load once, so that the list cannot grow after its confirmation. */
export function usePendingRefundsQuery(search: string | undefined): UseQueryResult<Refund[]> {
  return useQuery({
    queryKey: ['pendingRefunds', search],
    queryFn: () =>
      listAllItems((apiClient, page) =>
        apiClient.GET('/refunds', { params: { query: { search, ...page } } }),
      ),
    select: (refunds) => refunds.filter(canSendToProvider),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Records a bank transfer, or without `bankReference` requests a refund from the provider. */
export function processRefund(refundId: string, bankReference?: string): Promise<Refund> {
  return callApi((apiClient) =>
    apiClient.POST('/refunds/{refundId}/process', {
      params: { path: { refundId } },
      body: { bankReference },
    }),
  );
}

export function shareRefundCsv(): Promise<void> {
  return shareCsv(`${i18n.t('refunds.title')} ${getAssociationDate()}`, (apiClient, binaryResponse) =>
    apiClient.GET('/refunds.csv', binaryResponse),
  );
}
