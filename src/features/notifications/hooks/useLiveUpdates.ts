import { useCallback } from 'react';

import { ACCOUNT_QUERY_KEY, queryClient } from '@/core/api/queryClient';
import { getServices } from '@/core/device/services';
import type { PushHandler } from '@/core/push/pushGateway';

import { useConnectedTask } from './useConnectedTask';
import { maintainEventStream } from '../eventStream';
import { createQueryRefresher } from '../queryRefresher';

/** Keeps the queries current. `onNotification` must be stable, and gets a notification from both stream and push. */
export function useLiveUpdates(onNotification: PushHandler): void {
  useConnectedTask(useCallback((signal) => receiveUpdates(onNotification, signal), [onNotification]));
}

function receiveUpdates(onNotification: PushHandler, signal: AbortSignal): Promise<void> {
  const refreshQueries = createQueryRefresher(signal);
  const removePushHandler = getServices().pushGateway.onReceive((payload) => {
    onNotification(payload);
    refreshQueries();
  });
  signal.addEventListener('abort', removePushHandler);

  return maintainEventStream(
    { onChange: refreshQueries, onNotification, onDisconnect: refetchAccount },
    signal,
  );
}

/** The response distinguishes an ended session, which signs out, from an unreachable server, which counts as offline. */
function refetchAccount(): void {
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}
