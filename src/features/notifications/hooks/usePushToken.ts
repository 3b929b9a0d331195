import { useEffect } from 'react';

import { getServices } from '@/core/device/services';
import { useSessionStore } from '@/core/session/sessionStore';
import { useIsOffline } from '@/shared/state/connectionStore';

import { useConnectedTask } from './useConnectedTask';
import { savePushToken } from '../api';
import { retryWithBackoff } from '../backoff';

/** Registers again at each return to the foreground, because the system can replace the token at any time. */
export function usePushTokenRegistration(): void {
  useConnectedTask(registerPushToken);
}

/**
 * A session that ended offline stays valid on the server, so the phone invalidates its own token. That is local on
 * iOS; on Android it is a request to FCM, which is retried.
 */
export function usePushTokenRemoval(): void {
  const isSignedOut = useSessionStore((state) => state.token === null);
  const isOffline = useIsOffline();

  // A change of `isOffline` restarts the retries without their delay.
  useEffect(() => {
    if (!isSignedOut) return;
    const controller = new AbortController();
    void retryWithBackoff(() => getServices().pushGateway.unregisterToken(), controller.signal);
    return () => controller.abort();
  }, [isSignedOut, isOffline]);
}

function registerPushToken(signal: AbortSignal): Promise<void> {
  return retryWithBackoff(async () => {
    const body = await getServices().pushGateway.registerToken();
    if (!signal.aborted) await savePushToken(body);
  }, signal);
}
