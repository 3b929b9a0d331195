import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

let clockOffsetMs = 0;

/** Aligns the app's time with the server's, so that a wrong phone clock cannot move a deadline. */
export function setServerTime(serverTime: Date): void {
  clockOffsetMs = serverTime.getTime() - Date.now();
}

export function getServerTime(): Date {
  return new Date(Date.now() + clockOffsetMs);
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
