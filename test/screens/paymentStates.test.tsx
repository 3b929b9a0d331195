/** Home, Entries, Entry and Payment tell one story about a payment. */
import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

const CHARGING_BUTTON_PATTERN = /Pay ₹|Enter again|I have paid/;

async function visitScreens({ owner, entry }, checkScreen) {
  for (const path of ['/', '/entries', `/entries/${entry.id}`, `/entries/${entry.id}/payment`]) {
    await renderApp({ user: owner, path });
    await checkScreen();
  }
}

async function createExpiredOrderFixture() {
  const fixture = await server.call('createOpenOrderFixture');
  await server.call('expirePaymentWindows');
  return fixture;
}

it.each([
  ['a gateway order is checked', () => server.call('createOpenOrderFixture'), /^Checking (your )?payment$/],
  ['a transfer is verified', () => server.call('createTransferFixture'), 'Verifying payment'],
  ['an expired entry’s order is open', createExpiredOrderFixture, 'Payment time ran out'],
  ['a late payment awaits its refund', () => server.call('createLatePaymentFixture'), 'Payment time ran out'],
])('asks for no money on any screen while %s', async (_description, createFixture, expectedText) => {
  await visitScreens(await createFixture(), async () => {
    await screen.findAllByText(expectedText);
    expect(screen.queryAllByRole('button', { name: CHARGING_BUTTON_PATTERN })).toEqual([]);
  });
});

it('tells the owner of an expired entry with an open order not to pay again', async () => {
  const { owner, entry } = await createExpiredOrderFixture();

  await renderApp({ user: owner, path: `/entries/${entry.id}` });

  expect(await screen.findByText(/If you paid, do not pay again/)).toBeOnTheScreen();
});

it('leads from Home to the reason of a transfer that was not received, with 24 hours left', async () => {
  const { owner, organizer, transfer } = await server.call('createTransferFixture');
  await server.call('rejectTransfer', organizer, transfer);
  await renderApp({ user: owner });

  await press(/Payment for .* not received/);

  expect(await screen.findByText(/Not in the statement/)).toBeOnTheScreen();
  expect(screen.getAllByText('24 hours left').at(-1)).toBeOnTheScreen();
});

it('offers "I already paid" for 24 hours after the expiry', async () => {
  const { owner, entry } = await server.call('createUpiEntryFixture');
  await server.call('expirePaymentWindows');
  await renderApp({ user: owner, path: `/entries/${entry.id}` });
  await screen.findByRole('button', { name: 'I already paid' });
  await server.call('advanceMinutes', 24 * 60);

  await renderApp({ user: owner, path: `/entries/${entry.id}` });

  await screen.findByRole('button', { name: 'Enter again' });
  expect(screen.queryByRole('button', { name: 'I already paid' })).toBeNull();
});

it('keeps "Verifying payment" in the offline copy', async () => {
  const { owner, entry } = await server.call('createUpiEntryFixture');
  const phone = await renderApp({ user: owner, path: '/entries' });
  await screen.findByText('Payment due');
  await server.call('submitTransfer', owner, [entry]);
  await waitForCache(phone, 'verifying');
  phone.network.isConnected = false;

  await renderApp({ phone, path: '/entries' });

  expect(await screen.findByText('Verifying payment')).toBeOnTheScreen();
});
