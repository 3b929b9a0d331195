import { expect, it } from 'vitest';

import { createMailSender } from '../../src/integrations/mailSender.js';
import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  createEntryFixture,
  createSkater,
  createStateAdmin,
  createUser,
  submitEntry,
} from '../support/factories/index.js';
import { startSmtpServer } from '../support/localServers.js';

const EMAIL = 'lakshmi@example.org';

async function connectSmtpServer(options = {}, smtpTimeoutMs = undefined) {
  const { url, messages } = await startSmtpServer(options);
  dependencies.mailSender = createMailSender({
    smtpUrl: url,
    smtpTimeoutMs,
    mailFrom: 'rollbook@example.org',
  });
  return messages;
}

/** Queues one status change for a parent who signs in by e-mail. */
async function createNotifiedParent(language = 'en') {
  const { club, event } = await createEntryFixture();
  const owner = await createUser({ contact: EMAIL, language });
  const entry = await submitEntry(
    owner,
    event,
    await createSkater(owner, { fullName: 'Ananya Rao', clubId: club.id }),
  );
  return { owner, event, entry };
}

function buildRecipientRefusal(responseCode) {
  return {
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('Refused'), { responseCode })),
  };
}

it('sends a status change once through SMTP', async () => {
  const messages = await connectSmtpServer();
  await createNotifiedParent();

  await runJobs();
  clock.advanceMinutes(60);
  await runJobs();

  expect(messages).toEqual([
    { recipients: [EMAIL], source: expect.stringContaining('Subject: Entry sent to the club') },
  ]);
});

it('writes in the user’s language', async () => {
  await createNotifiedParent('kn');

  await runJobs();

  expect(dependencies.mailSender.sentMessages).toMatchObject([
    { text: expect.stringMatching(/Ananya Rao ಅವರ ನೋಂದಣಿ.*ವಿವರಗಳಿಗೆ/s) },
  ]);
});

it('sends the change of an entered event', async () => {
  const { event } = await createNotifiedParent();
  await createClient(await createStateAdmin())
    .patch(`/events/${event.id}`)
    .send({ venue: 'Chamundi Rink' })
    .expect(200);

  await runJobs();
  await runJobs();

  expect(dependencies.mailSender.sentMessages).toHaveLength(2);
});

it('sends nothing of a muted topic', async () => {
  const { owner } = await createNotifiedParent();
  await createClient(owner)
    .patch('/me')
    .send({ mutedTopics: ['skaters'] });

  await runJobs();

  expect(dependencies.mailSender.sentMessages).toEqual([]);
});

it.each([
  ['on', 0],
  ['off', 1],
])('with push %s, sends %i to a user with a push token', async (pushState, expectedCount) => {
  const { owner } = await createNotifiedParent();
  await pool.query(`UPDATE sessions SET push_token = 'token', push_platform = 'android' WHERE user_id = $1`, [
    owner.id,
  ]);
  if (pushState === 'off') dependencies.pushSender = null;

  await runJobs();

  expect(dependencies.mailSender.sentMessages).toHaveLength(expectedCount);
});

it.each([
  ['fails', buildRecipientRefusal(451), 12],
  ['hangs', { onData: () => {} }, 1],
])('keeps a message while the mail server %s', async (_name, options, attemptCount) => {
  await connectSmtpServer(options, 500);
  await createNotifiedParent();
  for (let index = 0; index < attemptCount; index += 1) {
    await runJobs();
    clock.advanceMinutes(65);
  }

  const messages = await connectSmtpServer();
  await runJobs();

  expect(messages).toHaveLength(1);
});

it('answers a request while a message waits for the mail server', async () => {
  let resolveCallback;
  const callbackPromise = new Promise((resolve) => (resolveCallback = resolve));
  await connectSmtpServer({ onConnect: (_session, callback) => resolveCallback(callback) });
  const { owner, entry } = await createNotifiedParent();
  const jobsPromise = runJobs();
  const acceptConnection = await callbackPromise;

  const response = await createClient(owner).post(`/entries/${entry.id}/withdraw`);

  acceptConnection();
  await jobsPromise;
  expect(response.status).toBe(200);
});

it('discards a message whose recipient does not exist', async () => {
  await connectSmtpServer(buildRecipientRefusal(550));
  await createNotifiedParent();

  await runJobs();

  expect((await pool.query('SELECT FROM notification_outbox')).rowCount).toBe(0);
});
