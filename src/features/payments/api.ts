import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { queryClient } from '@/core/api/queryClient';
import type { Checkout, Payment, RequestBody, Transfer } from '@/core/api/types';
import { useScreenQuery } from '@/core/api/useScreenQuery';

const POLL_INTERVAL_MS = 3000;

/** Polls while a result can still arrive. Never fresh, so that a return from the browser refetches at once. */
export function useCheckoutQuery(entryId: string): UseQueryResult<Checkout> {
  return useScreenQuery({
    queryKey: ['checkout', entryId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/entries/{entryId}/checkout', { params: { path: { entryId } } })),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      (data?.entry.paymentState === 'due' || data?.payment?.status === 'created') && POLL_INTERVAL_MS,
  });
}

export function createPayment(body: RequestBody<'createPayment'>): Promise<Payment> {
  return callApi((apiClient) => apiClient.POST('/payments', { body }));
}

export function reportTransfer(body: RequestBody<'reportTransfer'>): Promise<Transfer> {
  return callApi((apiClient) => apiClient.POST('/transfers', { body }));
}

export function correctReference(
  transferId: string,
  body: RequestBody<'correctTransferReference'>,
): Promise<Transfer> {
  return callApi((apiClient) =>
    apiClient.PATCH('/transfers/{transferId}', { params: { path: { transferId } }, body }),
  );
}

export function refetchCheckout(entryId: string): Promise<void> {
  return queryClient.refetchQueries({ queryKey: ['checkout', entryId] });
}
