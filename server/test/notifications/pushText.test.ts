import { expect, it, onTestFinished } from 'vitest';

import { NOTIFICATION_CATALOG } from '../../src/locales/notifications/index.js';
import { createClient } from '../support/api.js';
import { runJobs } from '../support/context.js';
import {
  createNotification,
  createPushToken,
  createSkater,
  createSubmittedEntryFixture,
  createUser,
  listSentPushes,
} from '../support/factories/index.js';

it.each(['en', 'kn'] as const)(
  'puts no name, reason or amount in a push of any type in %s',
  async (language) => {
    const user = await createUser({ language });
    const pushToken = await createPushToken(user);
    const skater = await createSkater(user, { fullName: 'Private Name' });
    const parameters = { reason: 'Private reason', amount: 'Private amount', eventTitle: 'Winter Cup' };
    const types = Object.keys(NOTIFICATION_CATALOG);
    for (const type of types) await createNotification(user, { type, skaterId: skater.id, parameters });

    await runJobs();

    expect(listSentPushes(pushToken)).toHaveLength(types.length);
    expect(JSON.stringify(listSentPushes(pushToken))).not.toContain('Private');
  },
);

it('keeps the unknown parameters of a new type out of its push', async () => {
  const text = { title: 'Call {coachName}', body: 'The number is {phone}.' };
  Object.assign(NOTIFICATION_CATALOG, { coach_called: { topic: 'skaters', targetType: 'user', en: text } });
  onTestFinished(() => void Reflect.deleteProperty(NOTIFICATION_CATALOG, 'coach_called'));
  const user = await createUser();
  const pushToken = await createPushToken(user);
  await createNotification(user, {
    type: 'coach_called',
    parameters: { coachName: 'Suresh', phone: '9000000003' },
  });

  await runJobs();

  expect(listSentPushes(pushToken)).toMatchObject([
    { title: 'New notification', body: 'Open Rollbook for the details.' },
  ]);
});

it('names the event in the push, and the skater only in the inbox', async () => {
  const { owner } = await createSubmittedEntryFixture({
    event: { title: 'Winter Cup' },
    skater: { fullName: 'Ananya Rao' },
  });
  const pushToken = await createPushToken(owner);

  await runJobs();

  expect(listSentPushes(pushToken)).toMatchObject([
    { title: 'Entry sent to the club', body: 'Winter Cup. Open Rollbook for the details.' },
  ]);
  expect((await createClient(owner).get('/notifications')).body.items).toMatchObject([
    { body: 'Ananya Rao’s entry for Winter Cup is waiting for approval.' },
  ]);
});
