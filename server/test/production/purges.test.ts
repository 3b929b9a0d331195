import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool, runJobs } from '../support/context.js';
import {
  addSkaterPhoto,
  createAttachment,
  createCircular,
  createEvent,
  createNotification,
  createSkater,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

async function countRows(tableName) {
  const { rows } = await pool.query(`SELECT count(*) FROM ${tableName}`);
  return rows[0].count;
}

async function runJobsAfterDays(dayCount) {
  clock.advanceDays(dayCount);
  await runJobs();
}

it.each(['verification_codes', 'rate_limit_hits'])('purges the expired rows of %s', async (tableName) => {
  await createClient().post('/auth/code').send({ contact: '8123456789' });

  await runJobsAfterDays(1);

  expect(await countRows(tableName)).toBe(0);
});

it.each([
  [89, 1],
  [90, 0],
])('after %i idle days keeps %i sessions', async (dayCount, expectedCount) => {
  await createUser();

  await runJobsAfterDays(dayCount);

  expect(await countRows('sessions')).toBe(expectedCount);
});

it.each([
  [6, 1],
  [7, 0],
])('after %i days keeps %i unreferenced attachments', async (dayCount, expectedCount) => {
  await createAttachment(await createStateAdmin());

  await runJobsAfterDays(dayCount);

  expect(await countRows('files')).toBe(expectedCount);
});

it.each([
  { isRead: true, dayCount: 364, expectedCount: 1 },
  { isRead: true, dayCount: 366, expectedCount: 0 },
  { isRead: false, dayCount: 366, expectedCount: 1 },
])(
  'after $dayCount days keeps $expectedCount notifications with isRead=$isRead',
  async ({ isRead, dayCount, expectedCount }) => {
    const user = await createUser();
    await createNotification(user);
    if (isRead) await createClient(user).post('/notifications/read');

    await runJobsAfterDays(dayCount);

    expect(await countRows('notifications')).toBe(expectedCount);
  },
);

it('keeps the files of skaters, events and circulars', async () => {
  const author = await createStateAdmin();
  await addSkaterPhoto(author, await createSkater(author));
  await createEvent({ documents: [(await createAttachment(author)).source] });
  await createCircular({ author, attachments: [(await createAttachment(author)).source] });

  await runJobsAfterDays(7);

  expect(await countRows('files')).toBe(3);
});
