import { callApi, uploadBytes } from '@/core/api/apiClient';
import { shareCsv } from '@/core/api/shareCsv';
import type { ImportField, ImportResult, ImportType, SkaterImport } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

const UNDO_TIMEOUT_MS = 60_000;

export type ImportTarget = { type: ImportType; clubId?: string };

/** The importer's corrections of the recognized columns, by column index. */
export type ColumnChoices = Record<number, ImportField | 'ignored'>;

export type ImportFile = { bytes: Uint8Array; columnChoices: ColumnChoices };

/** Saving skaters declares that the association holds each guardian's consent. */
export function sendImport(
  { type, clubId }: ImportTarget,
  { bytes, columnChoices }: ImportFile,
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportResult> {
  const columns = Object.entries(columnChoices).map(([index, field]) => `${index}:${field}`);
  const query = {
    dryRun: String(isDryRun),
    allowMissingColumns: 'true',
    columns: columns.join() || undefined,
  };
  return uploadBytes(bytes, (apiClient, rawBody) =>
    type === 'clubs'
      ? apiClient.POST('/imports/clubs', { params: { query }, ...rawBody })
      : apiClient.POST('/imports/skaters', {
          params: { query: { ...query, clubId, hasGuardianConsent: String(!isDryRun) } },
          ...rawBody,
        }),
  );
}

export function shareTemplate(type: ImportType, title: string): Promise<void> {
  return shareCsv(title, (apiClient, binaryResponse) =>
    apiClient.GET('/imports/template.csv', { params: { query: { type } }, ...binaryResponse }),
  );
}

export function useSkaterImportsQuery(): PagedQuery<SkaterImport> {
  return usePagedQuery({
    queryKey: ['skaterImports'],
    requestPage: (apiClient, page) => apiClient.GET('/imports', { params: { query: page } }),
    meta: { subjects: ['skaters', 'entries'] },
  });
}

export function undoImport(importId: string): Promise<{ deletedCount: number }> {
  return callApi(
    (apiClient) => apiClient.POST('/imports/{importId}/undo', { params: { path: { importId } } }),
    {
      timeoutMs: UNDO_TIMEOUT_MS,
    },
  );
}
