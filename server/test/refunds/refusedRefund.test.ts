import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies, runJobs } from '../support/context.js';
import { createRefundFixture, createStateAdmin, setNextRefundResult } from '../support/factories/index.js';

const BANK_TRANSFER = { bankReference: 'UTR123456789012' };

/** The provider answered the first call with `firstResult`. */
async function createSubmittedRefundFixture(firstResult: 'failed' | 'timeout') {
  const { owner, refund } = await createRefundFixture();
  const client = createClient(await createStateAdmin());
  const processRefund = (body = {}) => client.post(`/refunds/${refund.id}/process`).send(body);
  setNextRefundResult(firstResult);
  return { owner, client, processRefund, firstResponse: await processRefund() };
}

it('tells the state admin of the provider’s refusal', async () => {
  const { firstResponse } = await createSubmittedRefundFixture('failed');

  expect(firstResponse.body.code).toBe('refund_refused');
});

it('returns the refund to the queue when the refusal answers a repeated call', async () => {
  const { client } = await createSubmittedRefundFixture('timeout');
  setNextRefundResult('failed');
  clock.advanceSeconds(15);

  await runJobs();

  expect((await client.get('/refunds')).body.items).toMatchObject([
    { status: 'pending', isRefusedByProvider: true },
  ]);
});

it('does not repeat a refused call in a job', async () => {
  await createSubmittedRefundFixture('failed');
  clock.advanceMinutes(60);

  await runJobs();

  expect(dependencies.paymentProvider.refundedOrders).toHaveLength(1);
});

it('refuses a second attempt through the provider', async () => {
  const { processRefund } = await createSubmittedRefundFixture('failed');

  expect((await processRefund()).body.code).toBe('refund_refused');
  expect(dependencies.paymentProvider.refundedOrders).toHaveLength(1);
});

it('records a bank transfer after a refusal', async () => {
  const { processRefund } = await createSubmittedRefundFixture('failed');

  expect((await processRefund(BANK_TRANSFER)).body).toMatchObject({ status: 'refunded', ...BANK_TRANSFER });
});

it('records a bank transfer for a deleted account after a refusal', async () => {
  const { owner, processRefund } = await createSubmittedRefundFixture('failed');
  await createClient(owner).delete('/me').expect(204);

  expect((await processRefund(BANK_TRANSFER)).body.status).toBe('refunded');
});
