import { createParser, type EventSourceMessage } from 'eventsource-parser';

import type { ChangeEvent, Notification } from '@/core/api/types';

import { openEventStream } from './api';
import { calculateBackoffMs, waitForDelay } from './backoff';
import { FULL_REFRESH } from './queryRefresher';

// The server sends a heartbeat every 20 s; a connection that misses two is treated as half-open.
const IDLE_TIMEOUT_MS = 45_000;

type StreamHandlers = {
  /** The server's data changed, or may have while no connection was open. */
  onChange: (event: ChangeEvent) => void;
  onNotification: (notification: Notification) => void;
  onDisconnect: () => void;
};

/** Keeps the session's event stream open until `signal` aborts. */
export async function maintainEventStream(handlers: StreamHandlers, signal: AbortSignal): Promise<void> {
  let failureCount = 0;
  const handleEvent = ({ event, data }: EventSourceMessage): void => {
    // A connection counts as stable at its first heartbeat, so a server that accepts and then closes connections still gets a backoff.
    if (event === 'heartbeat') failureCount = 0;
    if (event === 'ready') handlers.onChange(FULL_REFRESH);
    if (event === 'change') handlers.onChange(JSON.parse(data) as ChangeEvent);
    if (event === 'notification') handlers.onNotification(JSON.parse(data) as Notification);
  };

  while (!signal.aborted) {
    // A refused, broken or ended connection is handled alike.
    await readEventStream(handleEvent, signal).catch(() => undefined);
    if (signal.aborted) return;
    handlers.onDisconnect();
    await waitForDelay(calculateBackoffMs(failureCount), signal);
    failureCount += 1;
  }
}

async function readEventStream(
  onEvent: (message: EventSourceMessage) => void,
  signal: AbortSignal,
): Promise<void> {
  const controller = new AbortController();
  const closeConnection = (): void => controller.abort();
  signal.addEventListener('abort', closeConnection);
  let idleTimeoutId = setTimeout(closeConnection, IDLE_TIMEOUT_MS);

  try {
    const body = await openEventStream(controller.signal);
    if (!body) return;

    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimeoutId);
      idleTimeoutId = setTimeout(closeConnection, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimeoutId);
    signal.removeEventListener('abort', closeConnection);
    closeConnection();
  }
}
