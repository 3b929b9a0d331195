import { useCallback } from 'react';

import { ACCOUNT_QUERY_KEY, queryClient } from '@/core/api/queryClient';
import { getServices } from '@/core/device/services';
import type { PushHandler } from '@/core/push/pushGateway';

import { useConnectedTask } from './useConnectedTask';
import { waitForDelay } from '../backoff';
import { maintainEventStream } from '../eventStream';
import { createQueryRefresher, FULL_REFRESH } from '../queryRefresher';

// How long after a push a working stream has delivered the same notification.
const STREAM_LAG_MS = 2000;

/** Keeps the queries current. `onNotification` must be stable, and gets a notification from both stream and push. */
export function useLiveUpdates(onNotification: PushHandler): void {
  useConnectedTask(useCallback((signal) => receiveUpdates(onNotification, signal), [onNotification]));
}

function receiveUpdates(onNotification: PushHandler, signal: AbortSignal): Promise<void> {
  const refreshQueries = createQueryRefresher(signal);
  const streamedIds = new Set<string>();
  const removePushHandler = getServices().pushGateway.onReceive(async (payload) => {
    onNotification(payload);
    await waitForDelay(STREAM_LAG_MS, signal);
    if (!streamedIds.has(payload.id)) await refreshQueries(FULL_REFRESH);
  });
  signal.addEventListener('abort', removePushHandler);

  return maintainEventStream(
    {
      onChange: refreshQueries,
      onNotification: (notification) => {
        streamedIds.add(notification.id);
        onNotification(notification);
      },
      onDisconnect: refetchAccount,
    },
    signal,
  );
}

/** The response distinguishes an ended session, which signs out, from an unreachable server, which counts as offline. */
function refetchAccount(): void {
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}
