import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool, runJobs } from '../support/context.js';
import {
  createAttachment,
  createCircular,
  createDistrict,
  createDistrictOfficial,
  createPushToken,
  createStateAdmin,
  createUser,
  listSentPushes,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { INITIAL_TIME } from '../support/testClock.js';

async function createCircularFixture() {
  const [author, parent] = [await createStateAdmin(), await createUser()];
  const circular = await createCircular({ author, attachments: [(await createAttachment(author)).source] });
  return { parent, circular, authorClient: createClient(author), path: `/circulars/${circular.id}` };
}

describe('version', () => {
  it('refuses a correction based on a stale version, and keeps the earlier one', async () => {
    const { authorClient, path } = await createCircularFixture();
    await authorClient.patch(path).send({ body: 'First body', version: 1 });

    const response = await authorClient.patch(path).send({ body: 'Second body', version: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'circular_version_stale' } });
    expect((await authorClient.get(path)).body).toMatchObject({ body: 'First body', version: 2 });
  });

  it('accepts the repeat of a stored correction', async () => {
    const { authorClient, path } = await createCircularFixture();
    await authorClient.patch(path).send({ body: 'First body', version: 1 });

    const response = await authorClient.patch(path).send({ body: 'First body', version: 1 });

    expect(response).toMatchObject({ status: 200, body: { version: 2 } });
  });
});

describe('correction', () => {
  it('changes only the given fields and records the time', async () => {
    const { parent, circular, authorClient, path } = await createCircularFixture();

    await authorClient.patch(path).send({ body: 'Corrected body' });

    expect((await createClient(parent).get(path)).body).toEqual({
      ...circular,
      body: 'Corrected body',
      version: 2,
      correctedAt: INITIAL_TIME,
      isManageable: false,
    });
  });

  it('does not mark an unchanged circular as corrected', async () => {
    const { circular, authorClient, path } = await createCircularFixture();

    const response = await authorClient.patch(path).send({ title: circular.title });

    expect(response.body.correctedAt).toBeNull();
  });

  it('lets another state admin keep the file of the author', async () => {
    const { circular, path } = await createCircularFixture();
    const attachments = [circular.attachments[0].source, 'https://example.org/'];

    const response = await createClient(await createStateAdmin())
      .patch(path)
      .send({ attachments });

    expect(response.body.attachments).toHaveLength(2);
  });

  it('refuses a retracted circular', async () => {
    const { authorClient, path } = await createCircularFixture();
    await authorClient.post(`${path}/retract`);

    const response = await authorClient.patch(path).send({ body: 'Corrected body' });

    expect(response.body.code).toBe('circular_retracted');
  });
});

describe('retraction', () => {
  it('hides the circular from its audience', async () => {
    const { parent, authorClient, path } = await createCircularFixture();

    await authorClient.post(`${path}/retract`);

    expect((await createClient(parent).get(path)).status).toBe(404);
    expect((await createClient(parent).get('/circulars')).body.items).toEqual([]);
  });

  it('cancels the notifications that are still queued', async () => {
    const { parent, authorClient, path } = await createCircularFixture();

    await authorClient.post(`${path}/retract`);
    await runJobs();

    expect(await listNotificationTypes(parent)).toEqual([]);
  });

  it('keeps the circular in the managed list', async () => {
    const { circular, authorClient, path } = await createCircularFixture();

    await authorClient.post(`${path}/retract`);

    const response = await authorClient.get('/circulars').query({ scope: 'managed' });
    expect(response.body.items).toMatchObject([{ id: circular.id, retractedAt: INITIAL_TIME }]);
  });
});

it('notifies nobody again of a correction or a retraction', async () => {
  const { parent, authorClient, path } = await createCircularFixture();
  await runJobs();

  await authorClient.patch(path).send({ title: 'Corrected title' }).expect(200);
  await runJobs();
  await authorClient.post(`${path}/retract`).expect(200);
  await runJobs();

  expect(await listNotificationTypes(parent)).toEqual(['circular_published']);
});

it('audits each change once', async () => {
  const { circular, authorClient, path } = await createCircularFixture();

  await authorClient.patch(path).send({ title: 'Corrected title' });
  await authorClient.post(`${path}/retract`);
  await authorClient.post(`${path}/retract`).expect(200);

  const { rows } = await pool.query('SELECT action FROM audit_records WHERE target_id = $1 ORDER BY action', [
    circular.id,
  ]);
  expect(rows.map((row) => row.action)).toEqual([
    'circular_corrected',
    'circular_published',
    'circular_retracted',
  ]);
});

it('refuses a district official who changes a state circular', async () => {
  const { path } = await createCircularFixture();
  const officialClient = createClient(await createDistrictOfficial(await createDistrict()));

  expect((await officialClient.patch(path).send({ title: 'Corrected title' })).status).toBe(403);
  expect((await officialClient.post(`${path}/retract`)).status).toBe(403);
});

describe('inbox', () => {
  it('shows the corrected title', async () => {
    const { parent, authorClient, path } = await createCircularFixture();
    await runJobs();

    await authorClient.patch(path).send({ title: 'Corrected title' });

    expect((await createClient(parent).get('/notifications')).body.items).toMatchObject([
      { body: 'Corrected title' },
    ]);
  });

  it('pushes the corrected title while the notification is still queued', async () => {
    const { parent, authorClient, path } = await createCircularFixture();
    const pushToken = await createPushToken(parent);

    await authorClient.patch(path).send({ title: 'Corrected title' });
    await runJobs();

    expect(listSentPushes(pushToken)).toMatchObject([{ body: 'Corrected title' }]);
  });

  it('neither lists nor counts a retracted circular', async () => {
    const { parent, authorClient, path } = await createCircularFixture();
    await createCircular({ title: 'Other circular' });
    await runJobs();

    await authorClient.post(`${path}/retract`);

    const client = createClient(parent);
    expect((await client.get('/notifications')).body.items).toMatchObject([{ body: 'Other circular' }]);
    expect((await client.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
  });
});
