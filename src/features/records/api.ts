import { shareCsv } from '@/core/api/shareCsv';
import type { EntryRecord, PaymentRecord } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

export function useEntryRecordsQuery(search: string | undefined): PagedQuery<EntryRecord> {
  return usePagedQuery({
    queryKey: ['entryRecords', search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/entries', { params: { query: { search, ...page } } }),
  });
}

export function usePaymentRecordsQuery(filters: {
  search?: string;
  entryId?: string;
}): PagedQuery<PaymentRecord> {
  return usePagedQuery({
    queryKey: ['paymentRecords', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/payments', { params: { query: { ...filters, ...page } } }),
  });
}

/** Without `districtId`, shares the whole state's. */
export function shareRegister(title: string, districtId: string | undefined): Promise<void> {
  return shareCsv(title, (apiClient, binaryResponse) =>
    apiClient.GET('/register.csv', { params: { query: { districtId } }, ...binaryResponse }),
  );
}
