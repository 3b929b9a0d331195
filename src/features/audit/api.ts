import type { AuditRecord, operations } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

type AuditFilters = Pick<
  NonNullable<operations['listAuditRecords']['parameters']['query']>,
  'subject' | 'fromDate' | 'toDate' | 'search'
>;

export function useAuditRecordsQuery(filters: AuditFilters): PagedQuery<AuditRecord> {
  return usePagedQuery({
    queryKey: ['auditRecords', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/audit-records', { params: { query: { ...filters, ...page } } }),
  });
}

export function useRecordHistoryQuery(recordId: string): PagedQuery<AuditRecord> {
  return usePagedQuery({
    queryKey: ['recordHistory', recordId],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/{recordId}/history', { params: { path: { recordId }, query: page } }),
  });
}
