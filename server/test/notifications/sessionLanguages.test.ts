import { expect, it, vi } from 'vitest';

import { createClient } from '../support/api.js';
import { dependencies, runJobs } from '../support/context.js';
import {
  createNotification,
  createPushToken,
  createUser,
  listSentPushes,
} from '../support/factories/index.js';
import { countOutboxRows } from './outboxRows.js';

/** One user with two phones, which sign in with `languages` in that order. */
async function createPhones(languages) {
  const phones = [];
  for (const language of languages) {
    const session = await createUser({ contact: 'parent@example.org', language, roles: [] });
    phones.push({ session, pushToken: await createPushToken(session) });
  }
  return phones;
}

function isKannada({ title }) {
  return /\p{Script=Kannada}/u.test(title);
}

function listPushLanguages(phones) {
  return phones.map(({ pushToken }) =>
    listSentPushes(pushToken).map((push) => (isKannada(push) ? 'kn' : 'en')),
  );
}

it('pushes to each phone in its own language', async () => {
  const phones = await createPhones(['kn', 'en']);
  await createNotification(phones[0].session);

  await runJobs();

  expect(listPushLanguages(phones)).toEqual([['kn'], ['en']]);
});

it('applies a change of language to the phone that made it', async () => {
  const phones = await createPhones(['en', 'en']);
  await createClient(phones[0].session).patch('/me').send({ language: 'kn' });
  await createNotification(phones[0].session);

  await runJobs();

  expect(listPushLanguages(phones)).toEqual([['kn'], ['en']]);
});

it('keeps a push queued when the request for one of its languages fails', async () => {
  const phones = await createPhones(['kn', 'en']);
  await createNotification(phones[0].session);
  vi.spyOn(dependencies.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));

  await runJobs();

  expect(await countOutboxRows()).toBe(1);
});
