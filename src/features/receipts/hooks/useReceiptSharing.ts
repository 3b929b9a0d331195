import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { Entry } from '@/core/api/types';
import { getServices } from '@/core/device/services';

import { buildReceiptHtml } from '../receiptHtml';

export type ReceiptSharing = {
  shareReceipt: (entry: Entry) => void;
  isReceiptBusy: (entry: Entry) => boolean;
};

export function hasReceipt({ status, payments }: Entry): boolean {
  return status === 'confirmed' || payments.length > 0;
}

/** Prints an entry's receipt and opens the share sheet, also offline. Call it once per screen, not per row. */
export function useReceiptSharing(): ReceiptSharing {
  const configQuery = useConfigQuery();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (entry: Entry) =>
      getServices().fileService.sharePdf({
        html: buildReceiptHtml(entry, configQuery.data),
        // The server generates both parts, so the name is valid on every file system.
        fileName: `Receipt-${entry.registrationNo ?? 'Rollbook'}-${entry.event.startDate}.pdf`,
      }),
  });
  const isConfigLoading = configQuery.isLoading;
  const printingEntryId = isPending ? variables.id : undefined;

  return useMemo(
    () => ({ shareReceipt: mutate, isReceiptBusy: ({ id }) => isConfigLoading || id === printingEntryId }),
    [mutate, isConfigLoading, printingEntryId],
  );
}
