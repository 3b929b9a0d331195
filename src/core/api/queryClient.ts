import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { showToast } from '@/shared/state/toastStore';

import { ApiError, hasErrorCode, isOutcomeUnknown } from './ApiError';
import { updateRecordCopies } from './recordCopies';
import type { ChangeSubject } from './types';
import { getServices } from '../device/services';
import { i18n } from '../i18n/i18n';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The live changes that can alter the response, besides `all`. Without a list, every change can. */
      subjects?: Exclude<ChangeSubject, 'all'>[];
      /** Its records are copies of those with the same `id` in the other queries that set this. */
      sharesRecords?: boolean;
      isCachedOffline?: boolean;
    };
    mutationMeta: { hasInlineError?: boolean };
  }
}

/** Part of the `meta` of a query whose data is kept on the phone. It must hold no ID number and no staff data. */
export const OFFLINE_CACHE = { isCachedOffline: true };

/** The `meta` of a mutation whose screen shows the error itself, instead of a toast. */
export const INLINE_ERROR = { hasInlineError: true };

/**
 * The options of an idempotent mutation that deletes the record of its screen. After a lost response, the refetch
 * unmounts the sheet before the user can retry, so the mutation repeats the request once.
 */
export const RETRY_UNKNOWN_OUTCOME = {
  retry: (failureCount: number, error: Error): boolean => failureCount < 1 && isOutcomeUnknown(error),
  retryDelay: 0,
};

export const ACCOUNT_QUERY_KEY = ['account'];

const STALE_TIME_MS = 10_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  // The retry after a failed connection or a timeout waits until the connection is back.
  if (hasErrorCode(error, 'offline')) return failureCount < 5;
  const isTransient = hasErrorCode(error, 'timeout') || (error instanceof ApiError && error.status >= 500);
  return isTransient && failureCount < 1;
}

function reportUnexpectedError(error: Error): void {
  if (!(error instanceof ApiError)) getServices().crashReporter.recordError(error);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.errors.unknown');
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // A garbage-collected query would also be removed from the offline cache.
    queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetry },
    // A write is never queued for later: it is sent now, or fails visibly.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onSuccess: (_data, query) => updateRecordCopies(queryClient.getQueryCache(), query),
    onError: (error) => {
      reportUnexpectedError(error);
      // A 403 can mean that a role was revoked; the route guards follow the account's roles.
      if (hasErrorCode(error, 'forbidden'))
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  }),
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      reportUnexpectedError(error);
      if (!mutation.meta?.hasInlineError && !hasErrorCode(error, 'session_changed'))
        showToast(getErrorMessage(error), 'danger');
    },
    // One write changes lists, details and badges alike, and a refusal shows that the screen was out of date.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
