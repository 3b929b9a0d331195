import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { listAllItems } from '@/core/api/pageRequests';
import type { Refund, RefundQueue } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

import { canSendToProvider } from '../refundMethods';

export function useRefundListQuery(search: string | undefined): PagedQuery<Refund> {
  return usePagedQuery({
    queryKey: ['refunds', search],
    requestPage: (apiClient, page) => apiClient.GET('/refunds', { params: { query: { search, ...page } } }),
  });
}

export function useRefundTotalQuery(): UseQueryResult<Pick<RefundQueue, 'refundCount' | 'totalPaise'>> {
  return useQuery({
    queryKey: ['refundTotal'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/refunds', { params: { query: { limit: 1 } } })),
  });
}

/** The matches of `search` that the provider can return. They load once, so that no refund joins a list that was confirmed. */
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
