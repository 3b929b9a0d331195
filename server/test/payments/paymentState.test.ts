import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createSubmittedEntryFixture,
  createUnpaidEntryFixture,
  expirePaymentWindows,
  payEntry,
  settleOpenOrders,
} from '../support/factories/index.js';

const CHECKOUT_RESULT = { status: 'created', checkoutUrl: 'https://pay.example.org/1' } as const;

async function getPaymentState({ owner, entry }) {
  return (await createClient(owner).get(`/entries/${entry.id}`)).body.paymentState;
}

it('is none for a free entry', async () => {
  expect(await getPaymentState(await createSubmittedEntryFixture())).toBe('none');
});

it.each([
  [{ status: 'success' }, 'paid', 'paid'],
  [{ status: 'failed' }, 'due', 'expired'],
  ['timeout', 'checking', 'checking'],
  [CHECKOUT_RESULT, 'due', 'checking'],
] as const)(
  'after the gateway result %j is %s, and %s once the time is up',
  async (result, expectedState, expectedLaterState) => {
    const fixture = await createUnpaidEntryFixture();
    await payEntry(fixture.owner, fixture.entry, result);
    const state = await getPaymentState(fixture);

    await expirePaymentWindows();

    expect([state, await getPaymentState(fixture)]).toEqual([expectedState, expectedLaterState]);
  },
);

it.each([
  ['success', 'paid'],
  ['failed', 'expired'],
] as const)('of an expired entry follows its order’s late result %s', async (status, expectedState) => {
  const fixture = await createUnpaidEntryFixture();
  await payEntry(fixture.owner, fixture.entry, 'timeout');
  await expirePaymentWindows();

  await settleOpenOrders(status);

  expect(await getPaymentState(fixture)).toBe(expectedState);
});
