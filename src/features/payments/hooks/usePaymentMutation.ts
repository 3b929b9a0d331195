import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRecordCreation } from '@/core/api/useRecordCreation';
import { openExternalUrl } from '@/core/device/openExternalUrl';

import { createPayment, refetchCheckout } from '../api';

/** Starts a payment, and opens the provider's page when it has one. */
export function usePaymentMutation(entryId: string): UseMutationResult<unknown, Error, void> {
  const createRecord = useRecordCreation();
  return useMutation({
    mutationFn: () =>
      createRecord(async (id) => {
        const { checkoutUrl } = await createPayment({ id, entryId });
        if (checkoutUrl) await openExternalUrl(checkoutUrl);
      }),
    // The mutation stays pending until the result is on screen, so that the button cannot be pressed again.
    onSuccess: () => refetchCheckout(entryId),
  });
}
