import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { replaceDatabaseName } from '../../dev/database.js';
import '../support/api.js';
import { clock, databaseUrl, pool } from '../support/context.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { countBlockedSessions, createEmptyDatabase, holdLocks } from '../support/databases.js';
import { createSkater, createSubmittedEntryFixture, createUser } from '../support/factories/index.js';
import { startGateway, startSmtpServer } from '../support/localServers.js';
import { buildOpenEventOptions, createEntriesUnderFault, WAIT_OPTIONS } from './faults.js';
import { PRODUCTION_ENVIRONMENT, runScript, startProductionServer } from './productionProcess.js';

const WRONG_KEY = 'cd'.repeat(32);

async function listEntryIds() {
  const { rows } = await pool.query('SELECT id FROM entries ORDER BY id');
  return rows.map((row) => row.id);
}

describe('configuration', () => {
  it('names every missing variable and exits', async () => {
    const { code, stderr } = await runScript('dist/main.js', { DATABASE_URL: databaseUrl, MAIL_FROM: '' });

    expect(code).toBe(1);
    expect(stderr.match(/\w+(?=: is not set)/g)).toEqual([
      'PUBLIC_URL',
      'SECRET_KEY',
      'SMTP_URL',
      'MAIL_FROM',
      'ASSOCIATION_NAME',
      'SUPPORT_CONTACT',
      'TRUSTED_PROXY_COUNT',
    ]);
  });

  it('needs GATEWAY_SECRET with a gateway URL', async () => {
    const env = { ...PRODUCTION_ENVIRONMENT, GATEWAY_SECRET: '', SMS_GATEWAY_URL: 'https://example.org/sms' };

    const { stderr } = await runScript('dist/main.js', env);

    expect(stderr).toContain('GATEWAY_SECRET: is required when a gateway URL is set');
  });

  it('finds the migrations in the deployment directory', async () => {
    const { stdout } = await runScript('dist/cli/migrate.js', { DATABASE_URL: databaseUrl });

    expect(stdout).toBe('The database is up to date.\n');
  });

  it('reports a failed migration command in one line', async () => {
    const env = { DATABASE_URL: replaceDatabaseName(databaseUrl, 'rollbook_test_missing') };

    expect(await runScript('dist/cli/migrate.js', env)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot migrate the database .*rollbook_test_missing.*\n$/),
    });
  });

  it('refuses to start before the migrations are applied', async () => {
    const result = await runScript('dist/main.js', {
      ...PRODUCTION_ENVIRONMENT,
      DATABASE_URL: await createEmptyDatabase(),
    });

    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('Run "npm run migrate" first') });
  });

  it('refuses to start with another SECRET_KEY than the database’s', async () => {
    await startProductionServer();

    const result = await runScript('dist/main.js', { ...PRODUCTION_ENVIRONMENT, SECRET_KEY: WRONG_KEY });

    expect(result).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining('SECRET_KEY') });
  });

  it('exits with another SECRET_KEY when an unreachable database comes up', async () => {
    await startProductionServer();
    const proxy = await startDatabaseProxy();
    proxy.setAvailable(false);
    const { isRunning } = await startProductionServer({
      DATABASE_URL: proxy.databaseUrl,
      SECRET_KEY: WRONG_KEY,
    });

    proxy.setAvailable(true);

    await expect.poll(isRunning, WAIT_OPTIONS).toBe(false);
  });

  it('turns off the features whose gateway URL is unset', async () => {
    const { url } = await startProductionServer();

    const response = await supertest(url).get('/config');

    expect(response.body).toMatchObject({
      isSmsEnabled: false,
      isPushEnabled: false,
      isPaymentEnabled: false,
    });
  });

  it('has no development route', async () => {
    const { url } = await startProductionServer({ NODE_ENV: 'development' });

    const response = await supertest(url).get('/dev/last-code');

    expect(response.status).toBe(401);
  });
});

describe('operation', () => {
  it('logs each request under its ID, without the code, token, contact or searched text', async () => {
    const smtpServer = await startSmtpServer();
    const { url, logRecords, sendSignal } = await startProductionServer({ SMTP_URL: smtpServer.url });
    const contact = 'parent@example.org';
    await supertest(url).post('/auth/code').send({ contact }).expect(200);
    const [, code] = smtpServer.messages[0].source.match(/Subject: (\d{6})/);
    const { token } = (await supertest(url).post('/auth/verify').send({ contact, code }).expect(200)).body;

    const response = await supertest(url).get('/clubs?search=Ananya').auth(token, { type: 'bearer' });
    await sendSignal('SIGTERM');

    expect(logRecords).toContainEqual(
      expect.objectContaining({ requestId: response.get('X-Request-Id'), path: '/clubs', status: 200 }),
    );
    expect(JSON.stringify(logRecords)).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${contact}|Ananya`));
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const heldResponses = [];
    const gateway = await startGateway((res) => heldResponses.push(res));
    const { url, sendSignal } = await startProductionServer({ SMS_GATEWAY_URL: gateway.url });
    const responsePromise = supertest(url)
      .post('/auth/code')
      .send({ contact: '8123456789' })
      .then(({ status }) => status);
    await vi.waitUntil(() => heldResponses.length > 0, WAIT_OPTIONS);

    const exitPromise = sendSignal('SIGTERM');
    await vi.waitUntil(
      () =>
        supertest(url)
          .get('/health')
          .then(
            () => false,
            () => true,
          ),
      WAIT_OPTIONS,
    );
    heldResponses[0].end();

    expect({ status: await responsePromise, exitCode: await exitPromise }).toEqual({
      status: 200,
      exitCode: 0,
    });
  });

  it('exits on SIGTERM while requests wait for a locked row', async () => {
    const { url, sendSignal } = await startProductionServer();
    clock.setCurrentTime(new Date());
    const owner = await createUser();
    const skater = await createSkater(owner);
    await holdLocks('SELECT FROM skaters FOR UPDATE');
    const request = supertest(url).delete(`/skaters/${skater.id}`).auth(owner.token, { type: 'bearer' });
    const statusPromise = request.then(({ status }) => status);
    await vi.waitUntil(countBlockedSessions, WAIT_OPTIONS);

    expect(await sendSignal('SIGTERM')).toBe(0);
    expect(await statusPromise).toBe(503);
  });

  it.each([
    ['0', 1],
    ['1', 2],
  ])(
    'with TRUSTED_PROXY_COUNT=%s counts two forwarded addresses as %i',
    async (proxyCount, expectedAddressCount) => {
      const gateway = await startGateway((res) => res.end());
      const { url } = await startProductionServer({
        SMS_GATEWAY_URL: gateway.url,
        TRUSTED_PROXY_COUNT: proxyCount,
      });

      for (const digit of [1, 2]) {
        await supertest(url)
          .post('/auth/code')
          .set('X-Forwarded-For', `203.0.113.${digit}`)
          .send({ contact: `812345678${digit}` });
      }

      const { rows } = await pool.query(
        `SELECT DISTINCT subject_hash FROM rate_limit_hits WHERE limit_name = 'sendPerAddress'`,
      );
      expect(rows).toHaveLength(expectedAddressCount);
    },
  );

  it('starts while the database is unreachable, and connects afterwards', async () => {
    const proxy = await startDatabaseProxy();
    proxy.setAvailable(false);
    const { url } = await startProductionServer({ DATABASE_URL: proxy.databaseUrl });

    proxy.setAvailable(true);

    await expect.poll(async () => (await supertest(url).get('/health')).status, WAIT_OPTIONS).toBe(200);
  });

  it('reports the database’s availability in /health', async () => {
    const proxy = await startDatabaseProxy();
    const { url } = await startProductionServer({ DATABASE_URL: proxy.databaseUrl });
    const getHealthStatus = async () => (await supertest(url).get('/health')).status;

    proxy.setAvailable(false);
    expect(await getHealthStatus()).toBe(503);

    proxy.setAvailable(true);
    await expect.poll(getHealthStatus, WAIT_OPTIONS).toBe(200);
  });
});

describe('faults under load, with two processes', () => {
  function startTwoServers(env = {}) {
    return Promise.all([startProductionServer(env), startProductionServer(env)]);
  }

  it('keeps exactly the acknowledged entries when one process is killed', async () => {
    const servers = await startTwoServers();

    const { acknowledgedIds } = await createEntriesUnderFault(
      servers.map(({ url }) => url),
      () => servers[0].sendSignal('SIGKILL'),
    );

    expect(await listEntryIds()).toEqual(acknowledgedIds.sort());
  });

  it('keeps exactly the acknowledged entries, and both processes, when all connections are terminated', async () => {
    const servers = await startTwoServers({ PGAPPNAME: 'production' });

    const { acknowledgedIds, statuses } = await createEntriesUnderFault(
      servers.map(({ url }) => url),
      () =>
        pool.query(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'production'`),
    );

    expect(await listEntryIds()).toEqual(acknowledgedIds.sort());
    expect(servers.map((server) => server.isRunning())).toEqual([true, true]);
    expect(statuses).not.toContain(500);
  });

  it('takes entries while the gateways hang, and settles the open order afterwards', async () => {
    let isHanging = true;
    const gateway = await startGateway(
      (res) => isHanging || res.json({ status: 'success', invalidTokens: [] }),
    );
    const servers = await startTwoServers({
      PAYMENT_GATEWAY_URL: gateway.url,
      PUSH_GATEWAY_URL: gateway.url,
    });
    const { owner, entry } = await createSubmittedEntryFixture({ event: buildOpenEventOptions(75_000) });
    const client = supertest.agent(servers[0].url).auth(owner.token, { type: 'bearer' });
    const paymentPromise = client
      .post('/payments')
      .send({ entryId: entry.id })
      .then(({ body }) => body);

    const { statuses } = await createEntriesUnderFault(
      servers.map(({ url }) => url),
      async () => {},
    );
    expect(statuses).toEqual(new Set([201]));
    expect(await paymentPromise).toMatchObject({ status: 'created' });

    isHanging = false;
    await expect
      .poll(async () => (await client.get(`/entries/${entry.id}`)).body.status, WAIT_OPTIONS)
      .toBe('pending_club');
  }, 120_000);
});
