import { fork } from 'node:child_process';
import { once } from 'node:events';

import express from 'express';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';

import '../support/api.js';
import { clock, databaseUrl, dependencies, pool, runJobs } from '../support/context.js';
import {
  createCircular,
  createStateAdmin,
  createSubmittedEntryFixture,
  createPushToken,
  createUsersWithPushTokens,
} from '../support/factories/index.js';
import { openEventStream, WAIT_OPTIONS } from './eventStream.js';
import { countOutboxRows } from './outboxRows.js';

async function startInstance(pushGatewayUrl = '') {
  const childProcess = fork(new URL('instanceProcess.ts', import.meta.url), [databaseUrl, pushGatewayUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exitEvent = once(childProcess, 'exit');
  const killProcess = async () => {
    childProcess.kill('SIGKILL');
    await exitEvent;
  };
  onTestFinished(killProcess);
  const [port] = await once(childProcess, 'message');
  return { port, killProcess };
}

/** Accepts the request that holds `tokenCount` tokens, and never answers another. */
async function startPartiallyUnresponsiveGateway(tokenCount) {
  const acceptedTokens = [];
  const server = express()
    .post('/', express.json(), (req, res) => {
      if (req.body.tokens.length !== tokenCount) return;
      acceptedTokens.push(...req.body.tokens.map(({ token }) => token));
      res.json({ invalidTokens: [] });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, acceptedTokens };
}

it('delivers a decision made on one process to the streams of both processes', async () => {
  const { owner, clubAdmin, entry } = await createSubmittedEntryFixture();
  const instances = await Promise.all([startInstance(), startInstance()]);
  const streams = await Promise.all(instances.map(({ port }) => openEventStream(port, owner)));

  await supertest(`http://127.0.0.1:${instances[0].port}`)
    .post(`/entries/${entry.id}/decision`)
    .auth(clubAdmin.token, { type: 'bearer' })
    .send({ decision: 'approve' })
    .expect(200);

  for (const stream of streams) {
    await expect
      .poll(() => stream.listEvents('notification'), WAIT_OPTIONS)
      .toContainEqual(expect.objectContaining({ type: 'entry_confirmed', targetId: entry.id }));
  }
});

it('completes a circular to 250 users after the sending process is killed at 100 pushes', async () => {
  const author = await createStateAdmin();
  const englishTokens = [await createPushToken(author), ...(await createUsersWithPushTokens(99, 'en'))];
  const [invalidToken, ...kannadaTokens] = await createUsersWithPushTokens(150, 'kn');
  dependencies.pushSender.invalidTokens.add(invalidToken);
  const gateway = await startPartiallyUnresponsiveGateway(100);
  const instance = await startInstance(gateway.url);
  await createCircular({ author });
  await vi.waitUntil(async () => (await countOutboxRows()) === 150, WAIT_OPTIONS);

  await instance.killProcess();
  clock.advanceSeconds(30);
  await runJobs();

  const { rows } = await pool.query(`
    SELECT (SELECT count(*) FROM notifications) AS "inboxRowCount", count(push_token) AS "tokenCount" FROM sessions`);
  expect(rows).toEqual([{ inboxRowCount: 250, tokenCount: 249 }]);
  expect(gateway.acceptedTokens.sort()).toEqual(englishTokens.sort());
  expect(dependencies.pushSender.sentPushes.map((push) => push.token).sort()).toEqual(kannadaTokens.sort());
  expect(await countOutboxRows()).toBe(0);
});
