const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter staggers the retries of clients that disconnected simultaneously. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const resolveDelay = (): void => {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', resolveDelay);
      resolve();
    };
    const timeoutId = setTimeout(resolveDelay, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', resolveDelay);
  });
}

/** Calls `runTask` until it resolves or `signal` aborts. */
export async function retryWithBackoff(runTask: () => Promise<unknown>, signal: AbortSignal): Promise<void> {
  for (let failureCount = 0; !signal.aborted; failureCount += 1) {
    try {
      await runTask();
      return;
    } catch {
      await waitForDelay(calculateBackoffMs(failureCount), signal);
    }
  }
}
