import { once } from 'node:events';

import supertest from 'supertest';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createHttpServer } from '../../src/app/createHttpServer.js';
import { createCodeSender } from '../../src/integrations/codeSender.js';
import { createGateway } from '../../src/integrations/gateway.js';
import '../support/api.js';
import { clock, dependencies, pool } from '../support/context.js';
import { FAKE_GATEWAY_SECRET } from '../support/fakePaymentProvider.js';
import { startGateway } from '../support/localServers.js';

const CONTACT = '+918123456789';
const OWNER_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

const { smsDailyLimit } = dependencies.settings;
dependencies.settings.trustedProxyCount = 1;
const proxiedServer = createHttpServer(dependencies).listen(0, '127.0.0.1');
await once(proxiedServer, 'listening');

beforeEach(() => void Object.assign(dependencies.settings, { smsDailyLimit }));
afterAll(() => void proxiedServer.close());

function requestCode(address: string, contact = CONTACT) {
  return supertest(proxiedServer).post('/auth/code').set('X-Forwarded-For', address).send({ contact });
}

function submitCode(address: string, code: string, contact = CONTACT) {
  return supertest(proxiedServer)
    .post('/auth/verify')
    .set('X-Forwarded-For', address)
    .send({ contact, code });
}

async function signIn(address: string, contact = CONTACT) {
  await requestCode(address, contact).expect(200);
  const { code } = dependencies.codeSender.sentMessages.findLast((message) => message.contact === contact);
  return submitCode(address, code, contact);
}

function buildPhone(index: number) {
  return `+91${8_200_000_000 + index}`;
}

/** Submits 5 wrong codes from each address every 10 minutes, and returns how many were checked. */
async function guessCodes(addresses: string[], roundCount: number) {
  let checkedCount = 0;
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    clock.advanceMinutes(10);
    const responses = await Promise.all(
      addresses.flatMap((address) => Array.from({ length: 5 }, () => submitCode(address, '0'))),
    );
    checkedCount += responses.filter((response) => response.status === 400).length;
  }
  return checkedCount;
}

/** Copies the one stored hit of `limitName` until there are `hitCount`. */
function multiplyHit(limitName: string, hitCount: number) {
  return pool.query(
    `INSERT INTO rate_limit_hits (limit_name, subject_hash, expires_at)
     SELECT limit_name, subject_hash, expires_at FROM rate_limit_hits, generate_series(2, $2) WHERE limit_name = $1`,
    [limitName, hitCount],
  );
}

describe('wrong codes', () => {
  it('from one address, for hours, do not block the owner at another', async () => {
    expect(await guessCodes([OTHER_ADDRESS], 21)).toBe(20);

    expect((await signIn(OWNER_ADDRESS)).status).toBe(200);
  });

  it('are checked 100 times a day for one contact, from any number of addresses', async () => {
    const addresses = Array.from({ length: 11 }, (_, index) => `198.51.100.${index}`);

    expect(await guessCodes(addresses, 2)).toBe(100);
    expect((await submitCode(OWNER_ADDRESS, '0')).body.message).toBe(
      'Too many attempts. Try again in 24 hours.',
    );
  });

  it('are checked 600 times an hour from one address, for any number of contacts', async () => {
    await submitCode(OTHER_ADDRESS, '0', buildPhone(0));
    await multiplyHit('wrongCodePerAddress', 599);

    await submitCode(OTHER_ADDRESS, '0', buildPhone(1)).expect(400);
    await submitCode(OTHER_ADDRESS, '0', buildPhone(2)).expect(429);
    await submitCode(OWNER_ADDRESS, '0', buildPhone(2)).expect(400);
  });
});

describe('code requests', () => {
  it('from one address do not block the owner at another', async () => {
    for (let index = 0; index < 25; index++) {
      clock.advanceSeconds(30);
      await requestCode(OTHER_ADDRESS);
    }

    expect((await signIn(OWNER_ADDRESS)).status).toBe(200);
  });

  it('reach one contact 20 times an hour, from any number of addresses', async () => {
    await Promise.all(Array.from({ length: 25 }, (_, index) => requestCode(`198.51.100.${index}`)));

    expect(dependencies.codeSender.sentMessages).toHaveLength(20);
  });

  it.each([
    ['2001:db8:1:2::1', '2001:db8:1:2:ffff::2', 429],
    ['2001:db8:1:2::1', '2001:db8:1:3::1', 200],
    ['::ffff:203.0.113.1', '203.0.113.1', 429],
    ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
    ['203.0.113.1:5001', '203.0.113.1:5002', 429],
    ['[2001:db8::1]:5001', '2001:db8::2', 429],
  ])('from %s and at once from %s get %i', async (firstAddress, secondAddress, expectedStatus) => {
    await requestCode(firstAddress).expect(200);

    expect((await requestCode(secondAddress)).status).toBe(expectedStatus);
  });
});

it('signs in 300 parents at one address, each after a wrong code', { timeout: 60_000 }, async () => {
  for (let index = 0; index < 300; index++) {
    await submitCode(OWNER_ADDRESS, '0', buildPhone(index)).expect(400);

    expect((await signIn(OWNER_ADDRESS, buildPhone(index))).status).toBe(200);
  }
});

describe('SMS', () => {
  it('stop at smsDailyLimit, also when requested in parallel', async () => {
    dependencies.settings.smsDailyLimit = 3;

    await Promise.all(
      Array.from({ length: 12 }, (_, index) => requestCode(`198.51.100.${index}`, buildPhone(index))),
    );

    expect(dependencies.codeSender.sentMessages).toHaveLength(3);
  });

  it('leave e-mail sign-in working at the limit, and resume after a day', async () => {
    dependencies.settings.smsDailyLimit = 1;
    await requestCode(OTHER_ADDRESS, buildPhone(0));

    expect((await requestCode(OWNER_ADDRESS)).body.code).toBe('sms_limit_reached');
    expect((await signIn(OWNER_ADDRESS, 'parent@example.org')).status).toBe(200);
    clock.advanceDays(1);
    expect((await signIn(OWNER_ADDRESS)).status).toBe(200);
  });

  it('stop at 600 a day for one address only', async () => {
    await requestCode(OTHER_ADDRESS, buildPhone(0));
    await multiplyHit('smsPerAddress', 600);

    await requestCode(OTHER_ADDRESS).expect(429);
    await requestCode(OWNER_ADDRESS).expect(200);
  });
});

describe('failed sends', () => {
  async function failSixSends(respond, timeoutMs?: number) {
    const gateway = await startGateway(respond);
    const smsGateway = createGateway(gateway.url, FAKE_GATEWAY_SECRET, timeoutMs);
    const { send } = createCodeSender({ smtpUrl: 'smtp://127.0.0.1', mailFrom: '', smsGateway });
    const sendSpy = vi.spyOn(dependencies.codeSender, 'send').mockImplementation(send);
    for (let index = 0; index < 6; index++) await requestCode(OWNER_ADDRESS).expect(503);
    sendSpy.mockRestore();
    return gateway.requests.at(-1)?.body.code;
  }

  it('do not count when the gateway refused them', async () => {
    dependencies.settings.smsDailyLimit = 1;

    await failSixSends((res) => res.sendStatus(503));

    expect((await signIn(OWNER_ADDRESS)).status).toBe(200);
  });

  it('leave no valid code when the gateway refused them', async () => {
    const code = await failSixSends((res) => res.sendStatus(503));

    expect((await submitCode(OWNER_ADDRESS, code)).body.code).toBe('code_incorrect');
  });

  it.each([
    ['a timeout', () => undefined, 20],
    ['a closed connection', (res) => res.destroy(), undefined],
    ['status 504', (res) => res.sendStatus(504), undefined],
  ])('count after %s, because they can have arrived', async (_cause, respond, timeoutMs) => {
    await failSixSends(respond, timeoutMs);

    expect((await requestCode(OWNER_ADDRESS)).status).toBe(429);
  });
});
