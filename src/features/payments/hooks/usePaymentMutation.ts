import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRecordCreation } from '@/core/api/useRecordCreation';
import { openExternalUrl } from '@/core/device/openExternalUrl';

import { createPayment, refetchCheckout } from '../api';

/** Starts a payment, and opens the provider's page when it has one. */
export function usePaymentMutation(entryId: string): UseMutationResult<unknown, Error, void> {
  const startPayment = useRecordCreation<{ entryId: string }>({
    createRecord: async (body) => {
      const { checkoutUrl } = await createPayment(body);
      if (checkoutUrl) await openExternalUrl(checkoutUrl);
    },
  });
  return useMutation({
    mutationFn: () => startPayment({ entryId }),
    // The mutation stays pending until the result is on screen, so that the button cannot be pressed again.
    onSuccess: () => refetchCheckout(entryId),
  });
}
