import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { dependencies, pool, runJobs } from '../support/context.js';
import { listSentPushes } from '../support/factories/index.js';
import { sendCallback } from '../support/paymentCallbacks.js';
import { APPROVAL } from '../support/requests.js';
import {
  clubAdminClient,
  getBody,
  listItems,
  parentClient,
  PENDING_REQUEST_ID,
  UNDECIDED_ENTRY_ID,
  UNPAID_ENTRY_ID,
} from './releasedDatabase.js';

it('accepts a sign-in code that was already sent', async () => {
  const response = await createClient().post('/auth/verify').send({ contact: '9000000001', code: '396300' });

  expect(response.body.user.name).toBe('Lakshmi Rao');
});

it('settles an open order', async () => {
  await sendCallback({ orderId: 'order_c05b5badacc0381e4fc3030d', amountPaise: 75_000 }, 'success');

  expect((await getBody(parentClient, `/entries/${UNPAID_ENTRY_ID}`)).status).toBe('pending_club');
});

it('repeats the provider call of a processing refund', async () => {
  await runJobs();

  expect(dependencies.paymentProvider.refundedOrders).toEqual([
    { orderId: 'order_da52780c1eba67cd133ae4a5', amountPaise: 75_000 },
  ]);
});

it('pushes a queued broadcast to a registered device', async () => {
  await runJobs();

  expect(listSentPushes('parent-device')).toContainEqual(
    expect.objectContaining({ body: 'ಸೋಮವಾರ ಕಚೇರಿಗೆ ರಜೆ' }),
  );
});

it('continues the registration numbers', async () => {
  await clubAdminClient.post(`/membership-requests/${PENDING_REQUEST_ID}/decision`).send(APPROVAL);

  expect((await listItems(parentClient, '/skaters')).at(-1).registrationNo).toBe('RB-000030');
});

it('numbers the stored receipts in the order of payment, and continues them', async () => {
  await sendCallback({ orderId: 'order_c05b5badacc0381e4fc3030d', amountPaise: 75_000 }, 'success');

  const { rows } = await pool.query(
    'SELECT method, receipt_number AS number FROM payments WHERE paid_at IS NOT NULL ORDER BY paid_at',
  );
  expect(rows).toEqual([1, 2, 3, 4, 5, 6].map((number) => ({ method: 'gateway', number })));
});

it('continues the chest numbers', async () => {
  const response = await clubAdminClient.post(`/entries/${UNDECIDED_ENTRY_ID}/decision`).send(APPROVAL);

  expect(response.body.chestNumber).toBe(209);
});
