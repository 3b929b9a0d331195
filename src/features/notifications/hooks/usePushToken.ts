import { useEffect } from 'react';

import { callApi } from '@/core/api/apiClient';
import { getServices } from '@/core/device/services';
import { useSessionStore } from '@/core/session/sessionStore';
import { useIsOffline } from '@/shared/state/connectionStore';

import { useConnectedTask } from './useConnectedTask';
import { calculateBackoffMs, waitForDelay } from '../backoff';

/** Registers again at each return to the foreground, because the system can replace the token at any time. */
export function usePushTokenRegistration(): void {
  useConnectedTask(registerPushToken);
}

/** A session that ended offline lives on at the server, so the phone gives up its token, again once it is online. */
export function usePushTokenRemoval(): void {
  const isSignedOut = useSessionStore((state) => state.token === null);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isSignedOut)
      getServices()
        .pushGateway.unregisterToken()
        .catch(() => undefined);
  }, [isSignedOut, isOffline]);
}

async function registerPushToken(signal: AbortSignal): Promise<void> {
  for (let failureCount = 0; !signal.aborted; failureCount += 1) {
    try {
      const body = await getServices().pushGateway.registerToken();
      if (!signal.aborted) await callApi((apiClient) => apiClient.PUT('/me/push-token', { body }));
      return;
    } catch {
      await waitForDelay(calculateBackoffMs(failureCount), signal);
    }
  }
}
