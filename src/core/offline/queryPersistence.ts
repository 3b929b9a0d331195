import { dehydrate, type DehydratedState, hydrate } from '@tanstack/react-query';

import { type ServerClock, useServerClockStore } from '@/shared/state/serverTime';

import { CACHE_FORMAT } from './cacheFormat';
import { dropLaterPages } from '../api/pagedData';
import { queryClient } from '../api/queryClient';
import { getServices } from '../device/services';
import { useSessionStore } from '../session/sessionStore';

const CACHE_KEY = 'queries';
const SAVE_DELAY_MS = 500;
const MAX_CACHE_LENGTH = 2_000_000;
// `setState` is the action of `updateRecordCopies`.
const SAVED_ACTION_TYPES = ['success', 'error', 'setState'];

type CachedQuery = DehydratedState['queries'][number];
type StoredCache = { format: number; userId: string; serverClock: ServerClock; queries: CachedQuery[] };

/** A cache is read only by the user who wrote it, in any app version of the same format. */
export async function restoreQueries(): Promise<void> {
  const json = await getServices().cacheStore.getItem(CACHE_KEY);
  if (!json) return;
  const { format, userId, serverClock, queries } = JSON.parse(json) as StoredCache;
  if (format !== CACHE_FORMAT || userId !== useSessionStore.getState().user?.id) return;
  useServerClockStore.setState(serverClock);
  hydrate(queryClient, { queries, mutations: [] });
}

/** Saves the `OFFLINE_CACHE` queries shortly after each change. Returns a function that stops doing so. */
export function persistQueryChanges(): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !event.query.meta?.isCachedOffline || timeoutId) return;
    if (!SAVED_ACTION_TYPES.includes(event.action.type)) return;
    timeoutId = setTimeout(() => {
      timeoutId = undefined;
      saveQueries().catch(getServices().crashReporter.recordError);
    }, SAVE_DELAY_MS);
  });

  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

async function saveQueries(): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;

  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) =>
      Boolean(meta?.isCachedOffline) && state.data !== undefined && !isRefusal(state.error),
  });
  const storedCache: StoredCache = {
    format: CACHE_FORMAT,
    userId: user.id,
    serverClock: useServerClockStore.getState(),
    queries: selectRecentQueries(queries.map(simplifyQuery)),
  };
  await getServices().cacheStore.setItem(CACHE_KEY, JSON.stringify(storedCache));
}

/** A record that the server no longer shows to the user must not reappear offline. */
function isRefusal(error: Error | null): boolean {
  return error !== null && 'status' in error && (error.status === 403 || error.status === 404);
}

/** Keeps the first pages of the last good data, and marks it for a refetch. */
function simplifyQuery(query: CachedQuery): CachedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: dropLaterPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function selectRecentQueries(queries: CachedQuery[]): CachedQuery[] {
  let totalLength = 0;
  return queries
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter((query) => (totalLength += JSON.stringify(query).length) <= MAX_CACHE_LENGTH);
}
