import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { Refund, RefundQueue } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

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
