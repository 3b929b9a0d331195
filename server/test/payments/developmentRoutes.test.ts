import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createFakePaymentRouter } from '../../dev/paymentRoutes.js';
import '../support/api.js';
import { dependencies } from '../support/context.js';
import { createOpenOrderFixture, createUnpaidEntryFixture, payEntry } from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const client = supertest(express().use(createFakePaymentRouter(dependencies)));

it('gives the next order the chosen result', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();

  await client.post('/dev/payments/next-result').send('result=checkout');

  expect(await payEntry(owner, entry)).toMatchObject({
    status: 'created',
    checkoutUrl: 'http://localhost/dev/payments',
  });
});

it('settles an open order through the form that the page shows for it', async () => {
  const { entry } = await createOpenOrderFixture();
  const [formPath] = (await client.get('/dev/payments')).text.match(/\/dev\/payments\/orders\/\w+/);

  await client.post(formPath).send('result=success');

  expect((await getStoredStatuses(entry)).entry).toBe('pending_club');
});
