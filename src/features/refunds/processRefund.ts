import { callApi } from '@/core/api/apiClient';
import type { Refund } from '@/core/api/types';

/** Records a bank transfer, or without `bankReference` asks the provider to return the money. */
export function processRefund(refundId: string, bankReference?: string): Promise<Refund> {
  return callApi((apiClient) =>
    apiClient.POST('/refunds/{refundId}/process', {
      params: { path: { refundId } },
      body: { bankReference },
    }),
  );
}
