import type { NotificationRow } from './queries.js';
import type { Change, ChangeEvent, Notification } from './schemas.js';
import type { Signal } from './signalQueries.js';
import type { Stream } from './streams.js';

// 2,000 apps refetch within 30 s, which is about 200 requests a second.
const DELAY_PER_STREAM_MS = 15;
const MAX_DELAY_MS = 60_000;

/** What a notification reports as changed, besides the inbox. Any other target type has the subject `all`. */
const TARGET_SUBJECTS: Partial<Record<Notification['targetType'], Change['subject']>> = {
  entry: 'entries',
  club_entries: 'entries',
  skater: 'skaters',
  club_memberships: 'skaters',
  club: 'clubs',
  club_application: 'clubs',
  circular: 'circulars',
  // The triggers on events signal the event itself.
  event: 'inbox',
};

/** Sends one `change` event to each stream that a signal or a new notification concerns. */
export function sendChangeEvents(
  streams: Stream[],
  signals: Signal[],
  notifications: NotificationRow[],
): void {
  const changesByUserId = groupChanges(signals, notifications);
  const sharedChanges = changesByUserId.get(null) ?? [];
  const changedStreams = streams.filter(
    ({ userId }) => sharedChanges.length > 0 || changesByUserId.has(userId),
  );
  const sharedDelayMs = Math.min(changedStreams.length * DELAY_PER_STREAM_MS, MAX_DELAY_MS);
  const addressedUserIds = new Set(signals.map((signal) => signal.userId));

  for (const { userId, sendEvent } of changedStreams) {
    const changeEvent: ChangeEvent = {
      changes: removeDuplicateChanges([...sharedChanges, ...(changesByUserId.get(userId) ?? [])]),
      // A signal that names the user is about their own records or queues, which must show at once.
      maxDelayMs: addressedUserIds.has(userId) ? 0 : sharedDelayMs,
    };
    sendEvent('change', changeEvent);
  }
}

/** The key `null` holds the changes for every user. */
function groupChanges(signals: Signal[], notifications: NotificationRow[]): Map<string | null, Change[]> {
  const changesByUserId = new Map<string | null, Change[]>();
  const addChange = (userId: string | null, change: Change): void => {
    const changes = changesByUserId.get(userId) ?? [];
    changes.push(change);
    changesByUserId.set(userId, changes);
  };

  // A broadcast signals every user, but changes something only for those who got a notification.
  for (const { userId, notificationId, subject, recordId } of signals) {
    if (!notificationId) addChange(userId, { subject, recordId });
  }
  for (const { userId, targetType } of notifications) {
    addChange(userId, { subject: 'inbox', recordId: null });
    addChange(userId, { subject: TARGET_SUBJECTS[targetType] ?? 'all', recordId: null });
  }
  return changesByUserId;
}

function removeDuplicateChanges(changes: Change[]): Change[] {
  return [...new Map(changes.map((change) => [`${change.subject} ${change.recordId}`, change])).values()];
}
