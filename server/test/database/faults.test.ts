import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startServer } from '../../src/app/startServer.js';
import { createPool } from '../../src/database/pool.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { createLogger } from '../../src/logger.js';
import { openEventStream, WAIT_OPTIONS } from '../notifications/eventStream.js';
import '../support/api.js';
import { clock, databaseUrl, dependencies, pool } from '../support/context.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { countBlockedSessions, holdLocks } from '../support/databases.js';
import { createNotification, createSkater, createUser } from '../support/factories/index.js';

/** Starts a server on a pool of its own, and creates a parent with a skater. */
async function startFixture(url = databaseUrl, poolOptions = {}) {
  const logRecords = [];
  const logger = createLogger({ write: (line) => logRecords.push(JSON.parse(line)) });
  const serverPool = createPool(url, logger, poolOptions);
  const { port, stop } = await startServer({ ...dependencies, pool: serverPool, logger }, { port: 0 });
  onTestFinished(() => stop().then(() => serverPool.end()));

  const owner = await createUser();
  const skater = await createSkater(owner);
  const client = supertest.agent(`http://127.0.0.1:${port}`).auth(owner.token, { type: 'bearer' });
  const getStatus = ({ status }) => status;
  return {
    port,
    serverPool,
    owner,
    client,
    listLoggedErrors: () =>
      logRecords.filter((record) => record.requestId && record.err).map(({ err }) => err),
    readSkater: () => client.get(`/skaters/${skater.id}`).then(getStatus),
    renameSkater: () => client.patch(`/skaters/${skater.id}`).send({ fullName: 'Diya Rao' }).then(getStatus),
  };
}

describe('a locked row', () => {
  it('fails only the requests that wait for it', async () => {
    const { client, readSkater, renameSkater } = await startFixture();
    await holdLocks('SELECT FROM skaters FOR UPDATE');
    const waitingRequests = Array.from({ length: 40 }, renameSkater);
    await vi.waitUntil(countBlockedSessions, WAIT_OPTIONS);

    const otherStatuses = await Promise.all([
      readSkater(),
      client.get('/health').then(({ status }) => status),
      client
        .post('/auth/code')
        .send({ contact: 'parent@example.org' })
        .then(({ status }) => status),
    ]);

    expect(otherStatuses).toEqual([200, 200, 200]);
    expect(new Set(await Promise.all(waitingRequests))).toEqual(new Set([503]));
  });

  it.each([
    ['transaction', 'SELECT FROM skaters FOR UPDATE', 'renameSkater'],
    ['single statement', 'LOCK TABLE skaters', 'readSkater'],
  ])('repeats a %s after a lock timeout', async (_type, lockStatement, requestName) => {
    const fixture = await startFixture();
    const releaseLocks = await holdLocks(lockStatement);
    const statusPromise = fixture[requestName]();
    await vi.waitUntil(countBlockedSessions, { ...WAIT_OPTIONS, interval: 10 });
    await vi.waitUntil(async () => (await countBlockedSessions()) === 0, { ...WAIT_OPTIONS, interval: 10 });

    await releaseLocks();

    expect(await statusPromise).toBe(200);
  });
});

describe('silent connections', () => {
  const POOL_OPTIONS = { silenceTimeoutMs: 2000 };

  it('fails the requests that wait on them, and serves later ones', async () => {
    const proxy = await startDatabaseProxy();
    const { readSkater, renameSkater } = await startFixture(proxy.databaseUrl, POOL_OPTIONS);
    await Promise.all(Array.from({ length: 20 }, renameSkater));

    proxy.silenceConnections();

    expect(await renameSkater()).toBe(503);
    await expect.poll(readSkater, WAIT_OPTIONS).toBe(200);
  });

  it('resumes live updates', async () => {
    const proxy = await startDatabaseProxy();
    const { port, owner } = await startFixture(proxy.databaseUrl, POOL_OPTIONS);
    const stream = await openEventStream(port, owner);
    await createNotification(owner);
    await stream.waitForEvent('notification');

    proxy.silenceConnections();
    await createNotification(owner);

    await expect.poll(() => stream.listEvents('notification'), WAIT_OPTIONS).toHaveLength(2);
  });

  it('does not interrupt a statement that takes longer than silenceTimeoutMs', async () => {
    const { serverPool } = await startFixture(databaseUrl, POOL_OPTIONS);

    expect(await serverPool.query('SELECT pg_sleep(2.5)')).toMatchObject({ rowCount: 1 });
  });
});

describe('a database that refuses writes', () => {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const makeWritable = () => pool.query(`ALTER DATABASE ${databaseName} RESET default_transaction_read_only`);

  async function makeReadOnly() {
    // The setting applies to new connections, so the factories keep one that was opened before it.
    await pool.query(`ALTER DATABASE ${databaseName} SET default_transaction_read_only = on`);
    onTestFinished(makeWritable);
  }

  async function startReadOnlyFixture() {
    await makeReadOnly();
    return startFixture();
  }

  async function startFullDiskFixture() {
    const fixture = await startFixture();
    await pool.query(`
      CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE disk_full USING MESSAGE = 'No space left on device'; END $$;
      CREATE TRIGGER disk_full BEFORE UPDATE ON sessions EXECUTE FUNCTION raise_disk_full();
      CREATE TRIGGER disk_full BEFORE UPDATE ON skaters EXECUTE FUNCTION raise_disk_full()`);
    onTestFinished(() => pool.query('DROP FUNCTION raise_disk_full CASCADE'));
    return fixture;
  }

  describe.each([
    ['read-only', startReadOnlyFixture, 'read-only transaction'],
    ['full', startFullDiskFixture, 'No space left on device'],
  ])('when %s', (_state, startFaultyFixture, expectedMessage) => {
    it('answers a write with 503 and logs the database’s error', async () => {
      const { renameSkater, listLoggedErrors } = await startFaultyFixture();

      expect(await renameSkater()).toBe(503);
      expect(listLoggedErrors()).toMatchObject([{ message: expect.stringContaining(expectedMessage) }]);
    });

    it('answers a read whose session use cannot be recorded', async () => {
      const { readSkater } = await startFaultyFixture();
      clock.advanceMinutes(120);

      expect(await readSkater()).toBe(200);
    });
  });

  it('discards a read-only connection, so that the next transaction can write', async () => {
    await makeReadOnly();
    const singlePool = createPool(databaseUrl, dependencies.logger);
    onTestFinished(() => singlePool.end());
    const deleteFiles = () => runInTransaction(singlePool, (client) => client.query('DELETE FROM files'));
    await expect(deleteFiles()).rejects.toThrow('read-only transaction');

    await makeWritable();

    expect(await deleteFiles()).toMatchObject({ command: 'DELETE' });
  });
});

it('sends only startup parameters that PgBouncer accepts', async () => {
  const proxy = await startDatabaseProxy();
  const { readSkater } = await startFixture(proxy.databaseUrl);

  await readSkater();

  expect(new Set(proxy.startupParameterNames)).toEqual(new Set(['user', 'database', 'client_encoding']));
});
