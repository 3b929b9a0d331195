import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '@/shared/state/connectionStore';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Starts `runTask` each time the app is in the foreground and online, and aborts its signal when that ends. */
export function useConnectedTask(runTask: (signal: AbortSignal) => Promise<void>): void {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isInBackground || isOffline) return;
    const controller = new AbortController();
    void runTask(controller.signal);
    return () => controller.abort();
  }, [isInBackground, isOffline, runTask]);
}
