import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import { createNotification, createUser, listSentPushes } from '../support/factories/index.js';

function putPushToken(user, token = 'phone') {
  return createClient(user).put('/me/push-token').send({ token, platform: 'ios' });
}

async function notifyAndDeliver(...users) {
  for (const user of users) await createNotification(user);
  await runJobs();
}

it('pushes to each of the user’s sessions', async () => {
  const firstSession = await createUser();
  const secondSession = await createUser({ contact: firstSession.contact });
  await putPushToken(firstSession, 'phone').expect(204);
  await putPushToken(secondSession, 'tablet').expect(204);

  await notifyAndDeliver(firstSession);

  expect(listSentPushes('phone')).toHaveLength(1);
  expect(listSentPushes('tablet')).toHaveLength(1);
});

it('moves a token to the session that registers it last', async () => {
  const [previousUser, currentUser] = [await createUser(), await createUser()];
  await putPushToken(previousUser);
  await putPushToken(currentUser);

  await notifyAndDeliver(previousUser, currentUser);

  expect(listSentPushes('phone')).toMatchObject([{ targetId: currentUser.id }]);
});

it('gives a token to exactly one of several concurrent registrations', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => createUser()));
  await Promise.all(users.map((user) => putPushToken(user).expect(204)));

  await notifyAndDeliver(...users);

  expect(listSentPushes('phone')).toHaveLength(1);
});

it('replaces the session’s previous token', async () => {
  const user = await createUser();
  await putPushToken(user, 'previous');
  await putPushToken(user, 'current');

  await notifyAndDeliver(user);

  expect(listSentPushes('previous')).toEqual([]);
  expect(listSentPushes('current')).toHaveLength(1);
});

it('sends no queued push after sign-out', async () => {
  const user = await createUser();
  await putPushToken(user);
  await createNotification(user);

  await createClient(user).delete('/auth/session');
  await runJobs();

  expect(listSentPushes('phone')).toEqual([]);
});

it('sends no push to an expired session', async () => {
  const user = await createUser();
  await putPushToken(user);
  clock.advanceDays(90);

  await notifyAndDeliver(user);

  expect(listSentPushes('phone')).toEqual([]);
});

it.each([
  ['empty', ''],
  ['too long', 'a'.repeat(1025)],
  ['not printable ASCII', 'a\u0000b'],
])('refuses a token that is %s', async (_description, token) => {
  const response = await putPushToken(await createUser(), token).expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['token']);
});
