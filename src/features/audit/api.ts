import type { AuditRecord, AuditSubject } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

export function useAuditRecordsQuery(
  subject: AuditSubject | undefined,
  search: string | undefined,
): PagedQuery<AuditRecord> {
  return usePagedQuery({
    queryKey: ['auditRecords', { subject, search }],
    requestPage: (apiClient, page) =>
      apiClient.GET('/audit-records', { params: { query: { subject, search, ...page } } }),
  });
}
