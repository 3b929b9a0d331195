import { expect, it, vi } from 'vitest';

import { runInTransaction } from '../../src/database/transaction.js';
import { expandBroadcasts } from '../../src/features/broadcasts/expansion.js';
import { cancelBroadcast } from '../../src/features/broadcasts/queries.js';
import { insertNotifications } from '../../src/features/notifications/outboxQueries.js';
import { deliverDirectPushes } from '../../src/features/notifications/pushDelivery.js';
import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  createCircular,
  createNotification,
  createPushToken,
  createSubmittedEntryFixture,
  createUser,
  createUsersWithPushTokens,
  listSentPushes,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { countOutboxRows } from './outboxRows.js';

async function createUserWithQueuedPush() {
  const user = await createUser();
  const pushToken = await createPushToken(user);
  await createNotification(user);
  return { user, pushToken };
}

function spyOnGateway() {
  return vi.spyOn(dependencies.pushSender, 'send');
}

async function runJobsAfterSeconds(secondCount) {
  clock.advanceSeconds(secondCount);
  await runJobs();
}

it('pushes the inbox row’s ID, title and target once', async () => {
  const { owner } = await createSubmittedEntryFixture();
  const pushToken = await createPushToken(owner);

  await runJobs();
  await runJobsAfterSeconds(3600);

  const { body: inbox } = await createClient(owner).get('/notifications');
  const { read, createdAt, ...expectedPayload } = inbox.items[0];
  expect(listSentPushes(pushToken)).toEqual([{ ...expectedPayload, body: expect.any(String) }]);
});

it('sends nothing before the transaction commits', async () => {
  const user = await createUser();
  const pushToken = await createPushToken(user);
  const draft = { recipient: { userId: user.id }, type: 'role_granted', targetId: user.id, parameters: {} };

  const pushesBeforeCommit = await runInTransaction(pool, async (client) => {
    await insertNotifications(client, [draft], clock.getCurrentTime());
    await runJobs();
    return listSentPushes(pushToken);
  });
  await runJobs();

  expect(pushesBeforeCommit).toEqual([]);
  expect(listSentPushes(pushToken)).toHaveLength(1);
});

it('sends one request per language for a circular', async () => {
  await createUsersWithPushTokens(3, 'en');
  await createUsersWithPushTokens(2, 'kn');
  await createCircular();
  const send = spyOnGateway();

  await runJobs();

  const requests = send.mock.calls.map(([tokens, { title, body }]) => ({
    tokenCount: tokens.length,
    isKannada: /\p{Script=Kannada}/u.test(title + body),
  }));
  expect(requests).toHaveLength(2);
  expect(requests).toContainEqual({ tokenCount: 3, isKannada: false });
  expect(requests).toContainEqual({ tokenCount: 2, isKannada: true });
});

it('sends at most 500 tokens per request when 500 users have more', async () => {
  await createUsersWithPushTokens(498);
  const author = await createUser({ roles: [{ role: 'state_admin' }] });
  await createPushToken(author);
  for (let index = 0; index < 3; index += 1)
    await createPushToken(await createUser({ contact: author.contact }));
  await createCircular({ author });
  const send = spyOnGateway();

  await runJobs();

  expect(send.mock.calls.map(([tokens]) => tokens.length)).toEqual([500, 2]);
});

it('sends each push once when several instances deliver concurrently', async () => {
  const pushTokens = await createUsersWithPushTokens(1200);
  await createCircular();
  await expandBroadcasts(dependencies);

  await Promise.all([runJobs(), runJobs(), runJobs()]);

  expect(dependencies.pushSender.sentPushes.map((push) => push.token).sort()).toEqual(pushTokens.sort());
});

it('sends a status change while a circular is still being sent', async () => {
  const user = await createUser();
  const pushToken = await createPushToken(user);
  await createCircular();
  let completeCircularRequest;
  const send = spyOnGateway().mockReturnValueOnce(
    new Promise((resolve) => (completeCircularRequest = resolve)),
  );
  const circularDelivery = runJobs();
  await vi.waitUntil(() => send.mock.calls.length === 1, { timeout: 10_000 });

  await createNotification(user);
  await deliverDirectPushes(dependencies);

  expect(listSentPushes(pushToken)).toMatchObject([{ type: 'role_granted' }]);
  completeCircularRequest({ invalidTokens: [] });
  await circularDelivery;
});

it('retries a failed push after 30 seconds, then after 60', async () => {
  const { pushToken } = await createUserWithQueuedPush();
  const send = spyOnGateway().mockRejectedValueOnce(new Error('503')).mockRejectedValueOnce(new Error('503'));

  const attemptCounts = [];
  for (const secondCount of [0, 29, 1, 59, 1]) {
    await runJobsAfterSeconds(secondCount);
    attemptCounts.push(send.mock.calls.length);
  }

  expect(attemptCounts).toEqual([1, 1, 2, 2, 3]);
  expect(listSentPushes(pushToken)).toHaveLength(1);
});

it('retries only the push that failed', async () => {
  const recipients = [await createUserWithQueuedPush(), await createUserWithQueuedPush()];
  spyOnGateway().mockRejectedValueOnce(new Error('503'));

  await runJobs();
  await runJobsAfterSeconds(30);

  expect(recipients.map(({ pushToken }) => listSentPushes(pushToken).length)).toEqual([1, 1]);
});

it('discards a push after 10 failed attempts', async () => {
  await createUserWithQueuedPush();
  const send = spyOnGateway().mockRejectedValue(new Error('503'));

  for (let dayIndex = 0; dayIndex < 11; dayIndex += 1) await runJobsAfterSeconds(24 * 3600);

  expect(send).toHaveBeenCalledTimes(10);
  expect(await countOutboxRows()).toBe(0);
});

it('stops using a token that the gateway reports as invalid', async () => {
  const { user, pushToken } = await createUserWithQueuedPush();
  dependencies.pushSender.invalidTokens.add(pushToken);
  await runJobs();
  const send = spyOnGateway();

  await createNotification(user);
  await runJobs();

  expect(send).not.toHaveBeenCalled();
});

it('suppresses the push of a muted topic but keeps its inbox row', async () => {
  const { user, pushToken } = await createUserWithQueuedPush();
  await createClient(user)
    .patch('/me')
    .send({ mutedTopics: ['circulars'] });
  await createCircular();

  await runJobs();

  expect(listSentPushes(pushToken)).toMatchObject([{ type: 'role_granted' }]);
  expect(await listNotificationTypes(user)).toEqual(['circular_published', 'role_granted']);
  expect(await countOutboxRows()).toBe(0);
});

it('drains the outbox when push is turned off', async () => {
  const { user } = await createUserWithQueuedPush();

  await deliverDirectPushes({ ...dependencies, pushSender: null });

  expect(await countOutboxRows()).toBe(0);
  expect(await listNotificationTypes(user)).toEqual(['role_granted']);
});

it('sends the remaining pushes of other broadcasts only, after one is cancelled', async () => {
  const pushToken = await createPushToken(await createUser());
  const [cancelledCircular, otherCircular] = [await createCircular(), await createCircular()];
  await expandBroadcasts(dependencies);

  await runInTransaction(pool, (client) => cancelBroadcast(client, cancelledCircular.id));
  await runJobs();

  expect(listSentPushes(pushToken)).toMatchObject([{ targetId: otherCircular.id }]);
});

it('discards the queued push of a deleted account', async () => {
  const { user } = await createUserWithQueuedPush();
  const send = spyOnGateway();

  await createClient(user).delete('/me').expect(204);
  await runJobs();

  expect(send).not.toHaveBeenCalled();
  expect(await countOutboxRows()).toBe(0);
});
