import type { Queryable } from '../../database/query.js';
import type { Language } from '../../locales/language.js';
import { sendChangeEvents } from './changeEvents.js';
import { listNotificationsByKey, type NotificationKey } from './queries.js';
import { isMuted, renderNotification } from './rendering.js';
import { getActiveSessionLanguages, type Signal } from './signalQueries.js';
import { listOpenStreams, type Stream } from './streams.js';

/** Sends each addressed stream its new notifications, then one `change` event if anything changed for it. */
export async function dispatchSignals(database: Queryable, signals: Signal[], now: Date): Promise<void> {
  const signaledUserIds = new Set(signals.map((signal) => signal.userId));
  const signaledStreams = listOpenStreams().filter(
    (stream) => signaledUserIds.has(null) || signaledUserIds.has(stream.userId),
  );
  if (signaledStreams.length === 0) return;

  const sessionIds = signaledStreams.map((stream) => stream.sessionId);
  const languagesBySessionId = await getActiveSessionLanguages(database, sessionIds, now);
  const streams = closeStreamsOfEndedSessions(signaledStreams, languagesBySessionId);
  const streamsByUserId = new Map<string, Stream[]>();
  for (const stream of streams) {
    streamsByUserId.set(stream.userId, [...(streamsByUserId.get(stream.userId) ?? []), stream]);
  }

  const rows = await listNotificationsByKey(database, buildKeys(signals, new Set(streamsByUserId.keys())));
  for (const row of rows.filter((candidate) => !isMuted(candidate))) {
    for (const stream of streamsByUserId.get(row.userId) ?? []) {
      stream.sendEvent('notification', renderNotification(row, languagesBySessionId.get(stream.sessionId)));
    }
  }

  sendChangeEvents(streams, signals, rows);
}

/** Returns the streams that stay open. */
function closeStreamsOfEndedSessions(streams: Stream[], activeSessions: Map<string, Language>): Stream[] {
  for (const stream of streams) {
    if (!activeSessions.has(stream.sessionId)) stream.close();
  }
  return streams.filter((stream) => activeSessions.has(stream.sessionId));
}

function buildKeys(signals: Signal[], connectedUserIds: Set<string>): NotificationKey[] {
  return signals.flatMap(({ notificationId: id, userId }) => {
    if (!id) return [];
    if (!userId) return [...connectedUserIds].map((connectedUserId) => ({ id, userId: connectedUserId }));
    return connectedUserIds.has(userId) ? [{ id, userId }] : [];
  });
}
