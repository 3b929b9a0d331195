import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

const TICK_INTERVAL_MS = 1000;

/** The time of the latest response, and its distance from the phone's clock. It is saved with the offline cache. */
export type ServerClock = { responseTimeMs: number; offsetMs: number };

export const useServerClockStore = create<ServerClock>(() => ({ responseTimeMs: 0, offsetMs: 0 }));

/** Aligns the app's time with the server's, so that a wrong phone clock cannot move a deadline. */
export function setServerTime(serverTime: Date): void {
  const responseTimeMs = serverTime.getTime();
  useServerClockStore.setState({ responseTimeMs, offsetMs: responseTimeMs - Date.now() });
}

export function getServerTime(): Date {
  return new Date(Date.now() + useServerClockStore.getState().offsetMs);
}

/** A time that has certainly passed, even if the phone's clock was changed since the latest response. */
export function getLastResponseTime(): Date {
  return new Date(useServerClockStore.getState().responseTimeMs);
}

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns a value derived from the server's time, and renders again only when that value changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(getServerTime()));
}
