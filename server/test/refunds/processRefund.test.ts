import { describe, expect, it } from 'vitest';

import { reconcileProcessingRefunds } from '../../src/features/refunds/providerRefunds.js';
import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  createRefundFixture,
  createStateAdmin,
  disablePayments,
  setNextRefundResult,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const BANK_TRANSFER = { bankReference: 'UTR123456789012' };
const METHODS = [
  ['provider', {}],
  ['bank_transfer', BANK_TRANSFER],
];

async function postRefund(refund, body = {}, user?) {
  return createClient(user ?? (await createStateAdmin()))
    .post(`/refunds/${refund.id}/process`)
    .send(body);
}

async function createProcessingRefundFixture() {
  const fixture = await createRefundFixture();
  setNextRefundResult('timeout');
  await postRefund(fixture.refund);
  return fixture;
}

it('returns the order’s amount through the provider', async () => {
  const { payment, refund } = await createRefundFixture();

  const response = await postRefund(refund);

  expect(response.body).toMatchObject({ status: 'refunded', providerRefundId: expect.any(String) });
  expect(dependencies.paymentProvider.refundedOrders).toEqual([
    { orderId: payment.orderId, amountPaise: 75_000 },
  ]);
});

it('records a bank transfer without calling the provider', async () => {
  const { refund } = await createRefundFixture();

  const response = await postRefund(refund, BANK_TRANSFER);

  expect(response.body).toMatchObject({ status: 'refunded', ...BANK_TRANSFER });
  expect(dependencies.paymentProvider.refundedOrders).toEqual([]);
});

describe.each(METHODS)('with method=%s', (method, body) => {
  it('shows the refund on the entry and notifies the owner', async () => {
    const { owner, entry, refund } = await createRefundFixture();

    await postRefund(refund, body);

    expect((await createClient(owner).get(`/entries/${entry.id}`)).body.refundStatus).toBe('refunded');
    expect(await listNotificationTypes(owner)).toContain('refund_completed');
  });

  it('writes an audit record', async () => {
    const { refund } = await createRefundFixture();
    const stateAdmin = await createStateAdmin();

    await postRefund(refund, body, stateAdmin);

    const { rows } = await pool.query(
      'SELECT actor_id, action, details FROM audit_records WHERE target_id = $1',
      [refund.id],
    );
    expect(rows).toEqual([
      { actor_id: stateAdmin.id, action: 'refund_processed', details: { method, amountPaise: 75_000 } },
    ]);
  });

  it('refuses a refund that is processing', async () => {
    const { refund } = await createProcessingRefundFixture();

    expect((await postRefund(refund, body)).body.code).toBe('refund_in_progress');
  });

  it('names the user who has finished the refund', async () => {
    const { refund } = await createRefundFixture();
    const stateAdmin = await createStateAdmin();
    await postRefund(refund, body, stateAdmin);

    expect((await postRefund(refund, body)).body).toEqual({
      code: 'refund_already_processed',
      message: `${stateAdmin.name} has already refunded this payment`,
    });
  });

  it('answers the same user’s repeat with the refund, and notifies once', async () => {
    const { owner, refund } = await createRefundFixture();
    const stateAdmin = await createStateAdmin();
    const firstResponse = await postRefund(refund, body, stateAdmin);

    const response = await postRefund(refund, body, stateAdmin);

    expect(response.body).toEqual(firstResponse.body);
    expect((await listNotificationTypes(owner)).filter((type) => type === 'refund_completed')).toHaveLength(
      1,
    );
  });
});

it('makes no second provider call for the same user’s repeat while the refund is processing', async () => {
  const { refund } = await createRefundFixture();
  const stateAdmin = await createStateAdmin();
  setNextRefundResult('timeout');
  await postRefund(refund, {}, stateAdmin);

  const response = await postRefund(refund, {}, stateAdmin);

  expect(response.body.status).toBe('processing');
  expect(dependencies.paymentProvider.refundedOrders).toHaveLength(1);
});

it('does not count a refund’s own reference as used', async () => {
  const { refund } = await createRefundFixture();
  await postRefund(refund, BANK_TRANSFER);

  const response = await createClient(await createStateAdmin())
    .get(`/refunds/${refund.id}/reference-usage`)
    .query(BANK_TRANSFER);

  expect(response.body).toEqual({ refundCount: 0 });
});

it('refuses the same user’s second request with another reference', async () => {
  const { refund } = await createRefundFixture();
  const stateAdmin = await createStateAdmin();
  await postRefund(refund, BANK_TRANSFER, stateAdmin);

  const response = await postRefund(refund, { bankReference: '612345678901' }, stateAdmin);

  expect(response.body.code).toBe('refund_already_processed');
});

it('makes one provider call when two state admins process a refund at once', async () => {
  const { refund } = await createRefundFixture();
  const stateAdmins = [await createStateAdmin(), await createStateAdmin()];

  const responses = await Promise.all(stateAdmins.map((stateAdmin) => postRefund(refund, {}, stateAdmin)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(dependencies.paymentProvider.refundedOrders).toHaveLength(1);
});

it('commits the refund as processing before it calls the provider', async () => {
  const { entry, refund } = await createRefundFixture();
  let statusesDuringCall;
  dependencies.paymentProvider.refundOrder = async () => {
    statusesDuringCall = await getStoredStatuses(entry);
    return { providerRefundId: 'refund_1' };
  };

  await postRefund(refund);

  expect(statusesDuringCall.refunds).toEqual(['processing']);
});

describe('after a provider timeout', () => {
  it('does not repeat the call during the lease', async () => {
    const { entry } = await createProcessingRefundFixture();
    clock.advanceSeconds(14);

    await runJobs();

    expect(await getStoredStatuses(entry)).toMatchObject({ payments: ['success'], refunds: ['processing'] });
  });

  it('finishes the refund with one more call when several instances reconcile at once', async () => {
    const { entry } = await createProcessingRefundFixture();
    clock.advanceSeconds(15);

    await Promise.all(Array.from({ length: 4 }, () => reconcileProcessingRefunds(dependencies)));

    expect(await getStoredStatuses(entry)).toMatchObject({ payments: ['refunded'], refunds: ['refunded'] });
    expect(dependencies.paymentProvider.refundedOrders).toHaveLength(2);
  });
});

describe('while payments are off', () => {
  it('leaves the refund pending when the provider is chosen', async () => {
    const { entry, refund } = await createRefundFixture();
    disablePayments();

    expect((await postRefund(refund)).body.code).toBe('payments_unavailable');
    expect((await getStoredStatuses(entry)).refunds).toEqual(['pending']);
  });

  it('records a bank transfer', async () => {
    const { refund } = await createRefundFixture();
    disablePayments();

    expect((await postRefund(refund, BANK_TRANSFER)).body.status).toBe('refunded');
  });
});

it.each([
  ['a blank bankReference', { bankReference: '  ' }],
  ['a misspelled bankReference', { reference: 'UTR123456789012' }],
])('refuses %s instead of using the provider', async (_description, body) => {
  const { refund } = await createRefundFixture();

  expect((await postRefund(refund, body)).status).toBe(400);
  expect(dependencies.paymentProvider.refundedOrders).toEqual([]);
});

it('refuses the owner of the entry', async () => {
  const { owner, refund } = await createRefundFixture();

  expect((await postRefund(refund, {}, owner)).status).toBe(403);
});

describe('after the owner deleted their account', () => {
  it('lists the refund without personal fields', async () => {
    const { owner } = await createRefundFixture();
    await createClient(owner).delete('/me');

    const response = await createClient(await createStateAdmin()).get('/refunds');

    expect(response.body.items).toMatchObject([{ skaterName: null, ownerName: null, ownerContact: null }]);
  });

  it('returns the money to the original payment method', async () => {
    const { owner, refund } = await createRefundFixture();
    await createClient(owner).delete('/me');

    expect((await postRefund(refund)).body.status).toBe('refunded');
  });

  it('refuses a bank transfer', async () => {
    const { owner, refund } = await createRefundFixture();
    await createClient(owner).delete('/me');

    expect((await postRefund(refund, BANK_TRANSFER)).body.code).toBe('refund_needs_provider');
  });
});
