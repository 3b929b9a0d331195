import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createCodeSender } from '../../src/integrations/codeSender.js';
import { createGateway } from '../../src/integrations/gateway.js';
import { createPaymentProvider } from '../../src/integrations/paymentProvider.js';
import { createPushSender } from '../../src/integrations/pushSender.js';
import { FAKE_GATEWAY_SECRET } from '../support/fakePaymentProvider.js';
import { startGateway, startSmtpServer } from '../support/localServers.js';

const SHORT_TIMEOUT_MS = 200;
const ORDER = { orderId: 'order_1', amountPaise: 75_000 };
const NEW_ORDER = { ...ORDER, returnUrl: 'rollbook://entries/1/payment' };
const TOKENS = [{ token: 'token-1', platform: 'android' }];
const PAYLOAD = {
  id: 'id-1',
  type: 'entry_confirmed',
  title: 'Title',
  body: 'Body',
  targetType: 'entry',
  targetId: 'id-2',
};

const GATEWAY_CALLS = [
  {
    name: 'SMS',
    sendRequest: (smsGateway) =>
      createCodeSender({ smtpUrl: 'smtp://127.0.0.1', mailFrom: '', smsGateway }).send({
        contact: '+918123456789',
        code: '123456',
        language: 'kn',
      }),
    expectedRequest: { path: '/', body: { phone: '+918123456789', code: '123456', language: 'kn' } },
    result: undefined,
  },
  {
    name: 'push',
    sendRequest: (gateway) => createPushSender(gateway).send(TOKENS, PAYLOAD),
    expectedRequest: { path: '/', body: { tokens: TOKENS, payload: PAYLOAD } },
    result: { invalidTokens: ['token-1'] },
  },
  {
    name: 'order',
    sendRequest: (gateway) => createPaymentProvider(gateway).submitOrder(NEW_ORDER),
    expectedRequest: { path: '/orders', body: NEW_ORDER },
    result: { status: 'created', checkoutUrl: 'https://example.org/checkout' },
  },
  {
    name: 'refund',
    sendRequest: (gateway) => createPaymentProvider(gateway).refundOrder(ORDER),
    expectedRequest: { path: '/refunds', body: ORDER },
    result: { providerRefundId: 'refund_1' },
  },
];

async function connectGateway(respond, timeoutMs?: number) {
  const { url, requests } = await startGateway(respond);
  return { gateway: createGateway(url, FAKE_GATEWAY_SECRET, timeoutMs), requests };
}

it('returns the payment gateway’s refusal of a refund', async () => {
  const { gateway } = await connectGateway((res) => res.json({ status: 'failed' }));

  expect(await createPaymentProvider(gateway).refundOrder(ORDER)).toEqual({ status: 'failed' });
});

describe.each(GATEWAY_CALLS)('the $name adapter', ({ sendRequest, expectedRequest, result }) => {
  it('posts a signed request and returns the reply', async () => {
    const { gateway, requests } = await connectGateway((res) => res.json(result));

    expect(await sendRequest(gateway)).toEqual(result);
    expect(requests).toEqual([expectedRequest]);
  });

  it('rejects an error status', async () => {
    const { gateway } = await connectGateway((res) => res.status(500).json(result));

    await expect(sendRequest(gateway)).rejects.toThrow('status=500');
  });

  it('rejects when no reply arrives before the timeout', async () => {
    const { gateway } = await connectGateway(() => {}, SHORT_TIMEOUT_MS);

    await expect(sendRequest(gateway)).rejects.toThrow('timeout');
  });
});

describe.each(GATEWAY_CALLS.filter(({ result }) => result))(
  'the reply to the $name adapter',
  ({ sendRequest }) => {
    it.each([
      ['is not JSON', (res) => res.send('<html>')],
      ['has other fields', (res) => res.json({ status: 'ok' })],
      ['stops before its end', (res) => res.write('{')],
    ])('is rejected when it %s', async (_description, respond) => {
      const { gateway } = await connectGateway(respond, SHORT_TIMEOUT_MS);

      await expect(sendRequest(gateway)).rejects.toThrow();
    });
  },
);

it('accepts an order result whose absent values are empty strings', async () => {
  const { gateway } = await connectGateway((res) =>
    res.json({ status: 'failed', providerTxnId: '', checkoutUrl: '' }),
  );

  expect((await createPaymentProvider(gateway).submitOrder(NEW_ORDER)).status).toBe('failed');
});

describe('the SMTP adapter', () => {
  function sendEmail(smtpUrl, smtpTimeoutMs?: number) {
    const codeSender = createCodeSender({
      smtpUrl,
      smtpTimeoutMs,
      mailFrom: 'no-reply@example.org',
      smsGateway: null,
    });
    return codeSender.send({ contact: 'parent@example.org', code: '123456', language: 'en' });
  }

  it('mails the code to the contact alone', async () => {
    const { url, messages } = await startSmtpServer();

    await sendEmail(url);

    expect(messages).toEqual([
      {
        recipients: ['parent@example.org'],
        source: expect.stringContaining('Subject: 123456 is your Rollbook code'),
      },
    ]);
  });

  it('rejects when the server refuses the recipient', async () => {
    const { url } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Refused')),
    });

    await expect(sendEmail(url)).rejects.toMatchObject({ code: 'EENVELOPE' });
  });

  it('rejects when the server does not answer before the timeout', async () => {
    const { url } = await startSmtpServer({ onMailFrom: () => {} });

    await expect(sendEmail(url, SHORT_TIMEOUT_MS)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });

  it('rejects when the server does not speak SMTP', async () => {
    const netServer = createServer((socket) => socket.end('HTTP/1.1 400 Bad Request\r\n')).listen(
      0,
      '127.0.0.1',
    );
    await once(netServer, 'listening');
    onTestFinished(() => void netServer.close());

    await expect(sendEmail(`smtp://127.0.0.1:${netServer.address().port}`)).rejects.toMatchObject({
      code: 'EPROTOCOL',
    });
  });
});
