import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { createUnpaidEntryFixture, payEntry } from '../support/factories/index.js';
import { sendCallback } from '../support/paymentCallbacks.js';

function getCheckout(user, entry) {
  return createClient(user).get(`/entries/${entry.id}/checkout`);
}

it('returns the entry without a payment before the first attempt', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();

  expect((await getCheckout(owner, entry)).body).toEqual({
    entry,
    payment: null,
    siblingEntries: [],
    coveredEntries: [],
  });
});

it('returns the latest attempt while the entry is unpaid', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  await payEntry(owner, entry, { status: 'failed' });
  const latestPayment = await payEntry(owner, entry, { status: 'created' });

  expect((await getCheckout(owner, entry)).body.payment).toEqual(latestPayment);
});

it('returns the payment that funded the entry rather than a later attempt', async () => {
  const { owner, entry } = await createUnpaidEntryFixture();
  const firstPayment = await payEntry(owner, entry, { status: 'failed' });
  await payEntry(owner, entry, { status: 'created' });
  await sendCallback(firstPayment, 'success');

  expect((await getCheckout(owner, entry)).body.payment).toMatchObject({
    id: firstPayment.id,
    status: 'success',
  });
});

it('refuses the admin of the entry’s club', async () => {
  const { clubAdmin, entry } = await createUnpaidEntryFixture();

  expect((await getCheckout(clubAdmin, entry)).status).toBe(403);
});
