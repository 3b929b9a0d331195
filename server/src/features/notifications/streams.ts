import { finished } from 'node:stream';

import { createSession } from 'better-sse';
import type { Request, Response } from 'express';

// Below the idle timeout of common proxies. The app reconnects when heartbeats stop.
const HEARTBEAT_INTERVAL_MS = 20_000;
// The app holds one. The others allow for connections that broke without notice.
const MAX_STREAMS_PER_SESSION = 3;

type StreamEventName = 'ready' | 'heartbeat' | 'change' | 'notification';

export type Stream = {
  userId: string;
  sessionId: string;
  sendEvent: (eventName: StreamEventName, data?: object) => void;
  close: () => void;
};

/** The event streams whose connections this process holds. */
const openStreams = new Set<Stream>();

export async function openStream(req: Request, res: Response): Promise<void> {
  // better-sse never clears its keep-alive timer for a client that disconnects before the session starts.
  const sseSession = await createSession(req, res, { keepAlive: null, retry: null });
  const stream: Stream = {
    userId: req.user.id,
    sessionId: req.user.sessionId,
    sendEvent: (eventName, data = {}) => {
      if (sseSession.isConnected && !res.writableEnded) sseSession.push(data, eventName);
    },
    close: () => res.end(),
  };

  openStreams.add(stream);
  const sessionStreams = listOpenStreams().filter(({ sessionId }) => sessionId === stream.sessionId);
  for (const oldStream of sessionStreams.slice(0, -MAX_STREAMS_PER_SESSION)) oldStream.close();

  const heartbeatTimer = setInterval(() => stream.sendEvent('heartbeat'), HEARTBEAT_INTERVAL_MS);
  finished(res, () => {
    clearInterval(heartbeatTimer);
    openStreams.delete(stream);
  });
  stream.sendEvent('ready');
}

export function listOpenStreams(): Stream[] {
  return [...openStreams];
}

export function closeAllStreams(): void {
  for (const stream of openStreams) stream.close();
}
