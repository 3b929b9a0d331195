import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { queryClient } from '@/core/api/queryClient';
import type { Checkout } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { openExternalUrl } from '@/core/device/openExternalUrl';

const POLL_INTERVAL_MS = 3000;

/** Polls while a result can still arrive. Never fresh, so that a return from the browser refetches at once. */
export function useCheckoutQuery(entryId: string): UseQueryResult<Checkout> {
  return useQuery({
    queryKey: ['checkout', entryId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/entries/{entryId}/checkout', { params: { path: { entryId } } })),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      (data?.entry.status === 'pending_payment' || data?.payment?.status === 'created') && POLL_INTERVAL_MS,
  });
}

/** Starts a payment, and opens the provider's page when it has one. */
export function usePaymentMutation(entryId: string): UseMutationResult<unknown, Error, void> {
  const createRecord = useRecordCreation();
  return useMutation({
    mutationFn: () =>
      createRecord(async (id) => {
        const { checkoutUrl } = await callApi((apiClient) =>
          apiClient.POST('/payments', { body: { id, entryId } }),
        );
        if (checkoutUrl) await openExternalUrl(checkoutUrl);
      }),
    // The mutation stays pending until the result is on screen, so that the button cannot be pressed again.
    onSuccess: () => queryClient.refetchQueries({ queryKey: ['checkout', entryId] }),
  });
}
