import type { UseQueryResult } from '@tanstack/react-query';

import { callApi, uploadBytes } from '@/core/api/apiClient';
import { listAllItems, type PageRequest } from '@/core/api/pageRequests';
import { queryClient } from '@/core/api/queryClient';
import { shareCsv } from '@/core/api/shareCsv';
import type {
  Decision,
  Entry,
  PaymentTotals,
  ReceivedPayment,
  StatementMatches,
  Transfer,
  TransferDecisionResult,
  TransferStatus,
} from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';
import { i18n } from '@/core/i18n/i18n';

export type DateRange = { startDate: string; endDate: string };
export type EntryAction = 'cash' | 'reinstate';

// One request decides every match of a statement.
const DECISION_TIMEOUT_MS = 60_000;

type TransferFilters = { eventId: string; status: TransferStatus; search?: string };

function createTransferRequest({ eventId, ...filters }: TransferFilters): PageRequest<Transfer> {
  return (apiClient, page) =>
    apiClient.GET('/events/{eventId}/transfers', {
      params: { path: { eventId }, query: { ...filters, ...page } },
    });
}

export function useTransfersQuery(filters: TransferFilters): PagedQuery<Transfer> {
  return usePagedQuery({
    queryKey: ['transfers', filters],
    requestPage: createTransferRequest(filters),
    meta: { subjects: ['entries'] },
  });
}

export function listReportedTransfers(eventId: string, search?: string): Promise<Transfer[]> {
  return listAllItems(createTransferRequest({ eventId, status: 'reported', search }));
}

/** Every page of the queue, which a statement sorts and counts on the phone. */
export function useAllReportedTransfersQuery(
  eventId: string,
  { enabled }: { enabled: boolean },
): UseQueryResult<Transfer[]> {
  return useScreenQuery({
    queryKey: ['allReportedTransfers', eventId],
    queryFn: () => listReportedTransfers(eventId),
    enabled,
    meta: { subjects: ['entries'] },
  });
}

export function useTransferCountQuery(eventId: string, status: TransferStatus): UseQueryResult<number> {
  return useScreenQuery({
    queryKey: ['transferCount', eventId, status],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/transfers', {
          params: { path: { eventId }, query: { status, limit: 1 } },
        }),
      ),
    select: (page) => page.transferCount,
    meta: { subjects: ['entries'] },
  });
}

/** Also returns the whole queue, and stores it for `useAllReportedTransfersQuery`. */
export async function matchStatement(
  eventId: string,
  bytes: Uint8Array,
): Promise<StatementMatches & { transfers: Transfer[] }> {
  const [matches, transfers] = await Promise.all([
    uploadBytes(bytes, (apiClient, rawBody) =>
      apiClient.POST('/events/{eventId}/statement-matches', { params: { path: { eventId } }, ...rawBody }),
    ),
    listReportedTransfers(eventId),
  ]);
  queryClient.setQueryData(['allReportedTransfers', eventId], transfers);
  return { ...matches, transfers };
}

/** The server leaves out a transfer whose payer has changed its reference since it was loaded. */
export async function sendTransferDecisions(
  eventId: string,
  transfers: Transfer[],
  decision: Decision,
): Promise<TransferDecisionResult[]> {
  const checkedTransfers = transfers.map(({ id, reference }) => ({ id, expectedReference: reference }));
  const { results } = await callApi(
    (apiClient) =>
      apiClient.POST('/events/{eventId}/transfer-decisions', {
        params: { path: { eventId } },
        body: { ...decision, transfers: checkedTransfers },
      }),
    { timeoutMs: DECISION_TIMEOUT_MS },
  );
  return results;
}

export function reverseTransfer(transferId: string, reason: string): Promise<Transfer> {
  return callApi((apiClient) =>
    apiClient.POST('/transfers/{transferId}/reverse', { params: { path: { transferId } }, body: { reason } }),
  );
}

export function useReceivedPaymentsQuery(
  eventId: string,
  search: string | undefined,
): PagedQuery<ReceivedPayment> {
  return usePagedQuery({
    queryKey: ['receivedPayments', eventId, search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/events/{eventId}/payments', {
        params: { path: { eventId }, query: { search, ...page } },
      }),
    meta: { subjects: ['entries'] },
  });
}

/** The entries to which `action` applies. */
export function useActionEntriesQuery(
  eventId: string,
  action: EntryAction,
  search?: string,
): PagedQuery<Entry> {
  const path =
    action === 'cash' ? '/events/{eventId}/unpaid-entries' : '/events/{eventId}/reinstatable-entries';
  return usePagedQuery({
    queryKey: ['actionEntries', eventId, action, search],
    requestPage: (apiClient, page) =>
      apiClient.GET(path, { params: { path: { eventId }, query: { search, ...page } } }),
    meta: { subjects: ['entries'] },
  });
}

export function recordCashPayment(entryId: string, id: string): Promise<Entry> {
  return callApi((apiClient) =>
    apiClient.POST('/entries/{entryId}/cash-payment', { params: { path: { entryId } }, body: { id } }),
  );
}

export function reinstateEntry(entryId: string): Promise<Entry> {
  return callApi((apiClient) =>
    apiClient.POST('/entries/{entryId}/reinstate', { params: { path: { entryId } } }),
  );
}

export function useEventTotalsQuery(eventId: string): UseQueryResult<PaymentTotals> {
  return useScreenQuery({
    queryKey: ['paymentTotals', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/payment-totals', { params: { path: { eventId } } }),
      ),
    meta: { subjects: ['entries'] },
  });
}

export function useDateRangeTotalsQuery(query: DateRange): UseQueryResult<PaymentTotals> {
  return useScreenQuery({
    queryKey: ['paymentTotals', query],
    queryFn: () => callApi((apiClient) => apiClient.GET('/payment-totals', { params: { query } })),
    meta: { subjects: ['entries'] },
  });
}

export function shareEventPaymentsCsv({ id: eventId, title }: { id: string; title: string }): Promise<void> {
  return shareCsv(`${i18n.t('ledger.title')} ${title}`, (apiClient, binaryResponse) =>
    apiClient.GET('/events/{eventId}/payments.csv', { params: { path: { eventId } }, ...binaryResponse }),
  );
}

export function shareDateRangePaymentsCsv(query: DateRange): Promise<void> {
  return shareCsv(
    `${i18n.t('ledger.title')} ${query.startDate} ${query.endDate}`,
    (apiClient, binaryResponse) => apiClient.GET('/payments.csv', { params: { query }, ...binaryResponse }),
  );
}
