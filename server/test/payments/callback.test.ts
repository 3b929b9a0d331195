import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createOpenOrderFixture,
  createRefundFixture,
  createStateAdmin,
  createUnpaidEntryFixture,
  disablePayments,
  payEntry,
} from '../support/factories/index.js';
import {
  buildCallbackBody,
  buildSignatureHeaders,
  postCallback,
  sendCallback,
} from '../support/paymentCallbacks.js';
import { fetchEntry } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const OPEN_ORDER_STATUSES = { entry: 'pending_payment', payments: ['created'], refunds: [] };
const FUNDED_STATUSES = { entry: 'pending_club', payments: ['success'], refunds: [] };

describe('a result within the payment window', () => {
  it('funds the entry on success', async () => {
    const { entry, payment } = await createOpenOrderFixture();

    const response = await sendCallback(payment, 'success');

    expect(response.status).toBe(204);
    expect(await getStoredStatuses(entry)).toEqual(FUNDED_STATUSES);
  });

  it.each([undefined, null, ''])(
    'closes the order on a failure with providerTxnId=%j',
    async (providerTxnId) => {
      const { entry, payment } = await createOpenOrderFixture();

      await postCallback(buildCallbackBody(payment, 'failed', { providerTxnId }));

      expect(await getStoredStatuses(entry)).toEqual({ ...OPEN_ORDER_STATUSES, payments: ['failed'] });
    },
  );

  it('uses the order ID as the reference of a success with an empty providerTxnId', async () => {
    const { owner, entry, payment } = await createOpenOrderFixture();

    await postCallback(buildCallbackBody(payment, 'success', { providerTxnId: '' }));

    expect((await fetchEntry(owner, entry)).payments).toMatchObject([{ reference: payment.orderId }]);
  });

  it('makes one transition and one notification for a success that is replayed concurrently', async () => {
    const { owner, entry, payment } = await createOpenOrderFixture();
    const body = buildCallbackBody(payment, 'success');
    const headers = buildSignatureHeaders(body);

    const responses = await Promise.all(Array.from({ length: 6 }, () => postCallback(body, headers)));

    expect(responses.map((response) => response.status)).toEqual(Array(6).fill(204));
    expect(await getStoredStatuses(entry)).toEqual(FUNDED_STATUSES);
    expect(await listNotificationTypes(owner)).toEqual(['entry_pending_club', 'entry_pending_payment']);
  });

  it.each(['failed', 'created'])('keeps a success when status=%s arrives after it', async (status) => {
    const { entry, payment } = await createOpenOrderFixture();
    await sendCallback(payment, 'success');

    await sendCallback(payment, status);

    expect(await getStoredStatuses(entry)).toEqual(FUNDED_STATUSES);
  });

  it('funds the entry when a success follows a failure of the same order', async () => {
    const { entry, payment } = await createOpenOrderFixture();
    await sendCallback(payment, 'failed');

    await sendCallback(payment, 'success');

    expect(await getStoredStatuses(entry)).toEqual(FUNDED_STATUSES);
  });
});

describe('a success that cannot fund the entry', () => {
  it('leaves the entry withdrawn with one refund at minute 31', async () => {
    const { entry, payment } = await createOpenOrderFixture();
    clock.advanceMinutes(31);

    await sendCallback(payment, 'success');
    await sendCallback(payment, 'success');

    expect(await getStoredStatuses(entry)).toEqual({
      entry: 'withdrawn',
      payments: ['success'],
      refunds: ['pending'],
    });
  });

  it('flags a refund and notifies the owner after a withdrawal', async () => {
    const { owner, entry, payment } = await createOpenOrderFixture();
    await createClient(owner).post(`/entries/${entry.id}/withdraw`);

    await sendCallback(payment, 'success');

    expect(await getStoredStatuses(entry)).toEqual({
      entry: 'withdrawn',
      payments: ['success'],
      refunds: ['pending'],
    });
    expect(await listNotificationTypes(owner)).toContain('refund_due');
  });

  it('flags a refund after the event is cancelled', async () => {
    const { event, entry, payment } = await createOpenOrderFixture();
    await createClient(await createStateAdmin())
      .post(`/events/${event.id}/cancel`)
      .send({ reason: 'Heavy rain' });

    await sendCallback(payment, 'success');

    expect(await getStoredStatuses(entry)).toEqual({
      entry: 'cancelled',
      payments: ['success'],
      refunds: ['pending'],
    });
  });

  it('flags only the second success of an entry for refund', async () => {
    const { owner, entry } = await createUnpaidEntryFixture();
    const failedPayment = await payEntry(owner, entry, { status: 'failed' });
    await payEntry(owner, entry);

    await sendCallback(failedPayment, 'success');

    const response = await createClient(await createStateAdmin()).get('/refunds');
    expect(response.body.items).toMatchObject([{ paymentId: failedPayment.id, reason: 'duplicate_payment' }]);
    expect((await getStoredStatuses(entry)).entry).toBe('pending_club');
  });

  it('keeps a refunded payment refunded when its success is replayed', async () => {
    const { entry, payment, refund } = await createRefundFixture();
    await createClient(await createStateAdmin()).post(`/refunds/${refund.id}/process`);

    await sendCallback(payment, 'success');

    expect(await getStoredStatuses(entry)).toEqual({
      entry: 'withdrawn',
      payments: ['refunded'],
      refunds: ['refunded'],
    });
  });
});

describe('a refused callback', () => {
  it.each([
    ['no signature', () => ({})],
    [
      'another secret',
      (body) => buildSignatureHeaders(body, { secret: Buffer.alloc(32, 1).toString('base64') }),
    ],
    ['the signature of another body', (body) => buildSignatureHeaders(body.replace('success', 'failed'))],
    [
      'a signature that is 6 minutes old',
      (body) => buildSignatureHeaders(body, { signedAt: subMinutes(new Date(), 6) }),
    ],
  ])('changes nothing with %s', async (_description, buildHeaders) => {
    const { entry, payment } = await createOpenOrderFixture();
    const body = buildCallbackBody(payment, 'success');

    const response = await postCallback(body, buildHeaders(body));

    expect(response.body.code).toBe('signature_invalid');
    expect(await getStoredStatuses(entry)).toEqual(OPEN_ORDER_STATUSES);
  });

  it('changes nothing when amountPaise differs from the order', async () => {
    const { entry, payment } = await createOpenOrderFixture();

    const response = await sendCallback({ ...payment, amountPaise: 750 }, 'success');

    expect(response.body.code).toBe('payment_amount_mismatch');
    expect(await getStoredStatuses(entry)).toEqual(OPEN_ORDER_STATUSES);
  });

  it('answers 404 for an unknown orderId', async () => {
    expect((await sendCallback({ orderId: 'order_unknown', amountPaise: 1 }, 'success')).status).toBe(404);
  });

  it('answers 400 for a signed body that is not JSON', async () => {
    expect((await postCallback('{"orderId":')).body.code).toBe('malformed_request');
  });

  it('names an invalid field of a signed body', async () => {
    const response = await sendCallback({ orderId: 'order_\0', amountPaise: 1 }, 'success');

    expect(Object.keys(response.body.fieldErrors)).toEqual(['orderId']);
  });

  it('is refused while payments are off', async () => {
    const { payment } = await createOpenOrderFixture();
    disablePayments();

    expect((await sendCallback(payment, 'success')).body.code).toBe('payments_unavailable');
  });
});

it('verifies the signature over the bytes as sent', async () => {
  const { entry, payment } = await createOpenOrderFixture();

  await postCallback(JSON.stringify(JSON.parse(buildCallbackBody(payment, 'success')), null, 2));

  expect(await getStoredStatuses(entry)).toEqual(FUNDED_STATUSES);
});
