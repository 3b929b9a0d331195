import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import { createClient } from './api.js';
import { FAKE_GATEWAY_SECRET } from './fakePaymentProvider.js';

/** The signature's timestamp is checked against the system time, not the injected clock. */
export function buildSignatureHeaders(
  body: string,
  { secret = FAKE_GATEWAY_SECRET, signedAt = new Date() } = {},
) {
  const messageId = randomUUID();
  return {
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, signedAt, body),
  };
}

export function buildCallbackBody({ orderId, amountPaise }, status: string, overrides = {}) {
  return JSON.stringify({ orderId, status, amountPaise, providerTxnId: 'TXN1', ...overrides });
}

export function postCallback(body: string, headers: object = buildSignatureHeaders(body)) {
  return createClient()
    .post('/payments/callback')
    .type('json')
    .set({ ...headers })
    .send(body);
}

export function sendCallback(order: { orderId: string; amountPaise: number }, status: string) {
  return postCallback(buildCallbackBody(order, status));
}
