import { useMutation } from '@tanstack/react-query';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { Entry } from '@/core/api/types';
import { getServices } from '@/core/device/services';

import { buildReceiptHtml } from '../receiptHtml';

export function hasReceipt({ status, payments }: Entry): boolean {
  return status === 'confirmed' || payments.length > 0;
}

/** Prints the entry's receipt and opens the share sheet. It needs no request, so it works offline. */
export function useReceiptSharing(entry: Entry): { shareReceipt: () => void; isBusy: boolean } {
  const configQuery = useConfigQuery();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      getServices().fileService.sharePdf({
        html: buildReceiptHtml(entry, configQuery.data),
        // The server generates both parts, so the name is valid on every file system.
        fileName: `Receipt-${entry.registrationNo ?? 'Rollbook'}-${entry.event.startDate}.pdf`,
      }),
  });
  return { shareReceipt: () => mutate(), isBusy: isPending || configQuery.isLoading };
}
