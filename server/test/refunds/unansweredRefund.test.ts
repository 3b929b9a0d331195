import { describe, expect, it } from 'vitest';

import { claimProcessingRefunds } from '../../src/features/refunds/writeQueries.js';
import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  createRefundFixture,
  createStalledRefundFixture,
  createStateAdmin,
  disablePayments,
  recordRefund,
  setNextRefundResult,
} from '../support/factories/index.js';

async function createSubmittedRefundFixture(result: 'failed' | 'timeout') {
  const fixture = { ...(await createRefundFixture()), stateAdmin: await createStateAdmin() };
  setNextRefundResult(result);
  await createClient(fixture.stateAdmin).post(`/refunds/${fixture.refund.id}/process`).send({});
  return fixture;
}

function postStop({ stateAdmin, refund }, body = {}) {
  return createClient(stateAdmin).post(`/refunds/${refund.id}/stop`).send(body);
}

async function listAuditRecords({ stateAdmin }) {
  return (await createClient(stateAdmin).get('/audit-records').query({ subject: 'refund' })).body.items;
}

describe('the audit log', () => {
  it('has no record before the provider answers', async () => {
    expect(await listAuditRecords(await createSubmittedRefundFixture('timeout'))).toEqual([]);
  });

  it('attributes a later confirmation to the state admin who sent the refund', async () => {
    const fixture = await createSubmittedRefundFixture('timeout');
    clock.advanceSeconds(15);

    await runJobs();

    expect(await listAuditRecords(fixture)).toMatchObject([
      {
        action: 'refund_processed',
        actorName: fixture.stateAdmin.name,
        amountPaise: 75_000,
        refundMethod: 'provider',
      },
    ]);
  });

  it('records a refusal as one, and the bank transfer after it as the refund', async () => {
    const fixture = await createSubmittedRefundFixture('failed');
    clock.advanceMinutes(1);

    await recordRefund(fixture.stateAdmin, fixture.refund, { bankReference: 'UTR1234' });

    expect(await listAuditRecords(fixture)).toMatchObject([
      { action: 'refund_processed', refundMethod: 'bank_transfer' },
      { action: 'refund_refused', refundMethod: 'provider' },
    ]);
  });
});

describe('a refund that the provider keeps answering with 400', () => {
  it('shows its last attempt and can be stopped', async () => {
    const { stateAdmin } = await createStalledRefundFixture();

    expect((await createClient(stateAdmin).get('/refunds')).body.items).toMatchObject([
      {
        status: 'processing',
        failedCallCount: 3,
        lastFailureAt: clock.getCurrentTime().toISOString(),
        lastFailureHttpStatus: 400,
        canStop: true,
      },
    ]);
  });

  it('is still retried after five minutes', async () => {
    await createStalledRefundFixture();
    clock.advanceMinutes(5);

    await runJobs();

    expect(dependencies.paymentProvider.refundedOrders).toHaveLength(4);
  });

  it('takes only a bank transfer, and no further provider call, once it is stopped', async () => {
    const response = await postStop(await createStalledRefundFixture());
    clock.advanceMinutes(60);
    await runJobs();

    expect(response.body).toMatchObject({ status: 'pending', allowedMethods: ['bank_transfer'] });
    expect(dependencies.paymentProvider.refundedOrders).toHaveLength(3);
  });

  it('has an audit record of its stop', async () => {
    const fixture = await createStalledRefundFixture();

    await postStop(fixture);

    expect(await listAuditRecords(fixture)).toMatchObject([{ action: 'refund_stopped' }]);
  });

  it('is finished with the refund that the provider’s records show', async () => {
    const response = await postStop(await createStalledRefundFixture(), { providerRefundId: 'rfnd_1' });

    expect(response.body).toMatchObject({
      status: 'refunded',
      method: 'provider',
      providerRefundId: 'rfnd_1',
    });
  });

  it('cannot be stopped during a provider call', async () => {
    const fixture = await createStalledRefundFixture();
    clock.advanceMinutes(5);
    await claimProcessingRefunds(pool, clock.getCurrentTime());

    expect((await postStop(fixture)).body.code).toBe('refund_awaiting_answer');
  });

  it('cannot be stopped twice', async () => {
    const fixture = await createStalledRefundFixture();
    await postStop(fixture);

    expect((await postStop(fixture)).body.code).toBe('refund_not_processing');
  });
});

describe('a refund after one unanswered call', () => {
  it('cannot be stopped', async () => {
    expect((await postStop(await createSubmittedRefundFixture('timeout'))).body.code).toBe(
      'refund_awaiting_answer',
    );
  });

  it('can be stopped once payments are off', async () => {
    const fixture = await createSubmittedRefundFixture('timeout');
    disablePayments();

    expect((await postStop(fixture)).body.status).toBe('pending');
  });
});
