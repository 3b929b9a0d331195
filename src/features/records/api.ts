import type { EntryRecord, PaymentRecord, Skater } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

export function useSkaterRecordsQuery(search: string | undefined): PagedQuery<Skater> {
  return usePagedQuery({
    queryKey: ['skaterRecords', search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/skaters', { params: { query: { search, ...page } } }),
  });
}

export function useEntryRecordsQuery(search: string | undefined): PagedQuery<EntryRecord> {
  return usePagedQuery({
    queryKey: ['entryRecords', search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/entries', { params: { query: { search, ...page } } }),
  });
}

export function usePaymentRecordsQuery(search: string | undefined): PagedQuery<PaymentRecord> {
  return usePagedQuery({
    queryKey: ['paymentRecords', search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/payments', { params: { query: { search, ...page } } }),
  });
}
