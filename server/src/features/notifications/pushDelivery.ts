import type { Dependencies } from '../../dependencies.js';
import {
  MAX_TOKENS_PER_PUSH,
  type PushPayload,
  type PushSender,
  type PushToken,
} from '../../integrations/pushSender.js';
import { queueEmails } from './emailDelivery.js';
import {
  claimOutboxRows,
  clearPushTokens,
  deleteOutboxRows,
  getPushTokensByUserId,
  type OutboxPartition,
  type OutboxRow,
} from './pushQueries.js';
import { listNotificationsByKey } from './queries.js';
import { isMuted, renderPush } from './rendering.js';

// Each direct notification has its own payload, so this is also the number of concurrent gateway requests.
const DIRECT_BATCH_SIZE = 100;
// Bounds the time for which a shutdown waits; the next run continues.
const MAX_BATCHES_PER_RUN = 10;
const MAX_ATTEMPT_COUNT = 10;

/** The phones that receive one notification and share a language, and thus a payload. */
type PushGroup = { payload: PushPayload; tokens: PushToken[]; outboxRows: Set<OutboxRow> };

export function deliverDirectPushes(dependencies: Dependencies): Promise<void> {
  return deliverPushes(dependencies, { queue: 'direct', batchSize: DIRECT_BATCH_SIZE });
}

/** A job of its own, so that a status change never waits for a large circular. */
export function deliverBroadcastPushes(dependencies: Dependencies): Promise<void> {
  return deliverPushes(dependencies, { queue: 'broadcast', batchSize: MAX_TOKENS_PER_PUSH });
}

async function deliverPushes(dependencies: Dependencies, partition: OutboxPartition): Promise<void> {
  const { pool, clock } = dependencies;
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex += 1) {
    const outboxRows = await claimOutboxRows(pool, partition, clock.getCurrentTime());
    if (outboxRows.length === 0) return;
    const isDelivered = await deliverBatch(dependencies, await queueEmails(dependencies, outboxRows));
    if (!isDelivered) return;
  }
}

/** Returns false when a gateway request failed. */
async function deliverBatch(dependencies: Dependencies, outboxRows: OutboxRow[]): Promise<boolean> {
  const { pool, pushSender } = dependencies;
  if (!pushSender) {
    await deleteOutboxRows(pool, outboxRows);
    return true;
  }

  const groups = await buildPushGroups(dependencies, outboxRows);
  const rowsToSend = new Set(groups.flatMap((group) => [...group.outboxRows]));
  await deleteOutboxRows(
    pool,
    outboxRows.filter((row) => !rowsToSend.has(row)),
  );
  const undeliveredGroups = new Set(groups);
  const results = await Promise.all(
    groups.map(async (group) => {
      if (!(await deliverGroup(dependencies, pushSender, group))) return false;
      undeliveredGroups.delete(group);
      // The row of a user with phones in both languages is in two groups, and stays until both are delivered.
      const isDelivered = (row: OutboxRow): boolean =>
        ![...undeliveredGroups].some(({ outboxRows }) => outboxRows.has(row));
      await deleteOutboxRows(pool, [...group.outboxRows].filter(isDelivered));
      return true;
    }),
  );
  return results.every(Boolean);
}

/** Omits the recipients who muted the topic or have no push token. */
async function buildPushGroups({ pool, clock }: Dependencies, outboxRows: OutboxRow[]): Promise<PushGroup[]> {
  const userIds = outboxRows.map((row) => row.userId);
  const tokensByUserId = await getPushTokensByUserId(pool, userIds, clock.getCurrentTime());
  const reachableRows = outboxRows.filter((row) => tokensByUserId.has(row.userId));
  const notifications = await listNotificationsByKey(pool, reachableRows);
  const notificationsByKey = new Map(notifications.map((row) => [`${row.id}:${row.userId}`, row]));

  const groups = new Map<string, PushGroup>();
  for (const outboxRow of reachableRows) {
    const notification = notificationsByKey.get(`${outboxRow.id}:${outboxRow.userId}`);
    if (!notification || isMuted(notification)) continue;

    for (const { language, ...pushToken } of tokensByUserId.get(outboxRow.userId) ?? []) {
      const payload = renderPush(notification, language);
      const groupKey = `${notification.id}:${language}`;
      const group: PushGroup = groups.get(groupKey) ?? { payload, tokens: [], outboxRows: new Set() };
      group.tokens.push(pushToken);
      group.outboxRows.add(outboxRow);
      groups.set(groupKey, group);
    }
  }
  return [...groups.values()];
}

/** Returns false when a gateway request failed. The group is then sent again, unless its attempts are exhausted. */
async function deliverGroup(
  { pool, logger }: Dependencies,
  pushSender: PushSender,
  { payload, tokens, outboxRows }: PushGroup,
): Promise<boolean> {
  try {
    for (let startIndex = 0; startIndex < tokens.length; startIndex += MAX_TOKENS_PER_PUSH) {
      const tokenBatch = tokens.slice(startIndex, startIndex + MAX_TOKENS_PER_PUSH);
      const { invalidTokens } = await pushSender.send(tokenBatch, payload);
      if (invalidTokens.length > 0) await clearPushTokens(pool, invalidTokens);
    }
  } catch (error) {
    const exhaustedRows = [...outboxRows].filter((row) => row.attemptCount >= MAX_ATTEMPT_COUNT);
    logger.warn(
      { err: error, tokenCount: tokens.length, discardedCount: exhaustedRows.length },
      'Push failed',
    );
    await deleteOutboxRows(pool, exhaustedRows);
    return false;
  }
  return true;
}
