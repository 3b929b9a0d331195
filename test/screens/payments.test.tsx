import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Linking } from 'react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const CHECKOUT_RESULT = { status: 'created', checkoutUrl: 'https://pay.example.org/1' };

function renderPayment({ owner, entry }) {
  return renderApp({ user: owner, path: `/entries/${entry.id}/payment` });
}

async function startPayment(result) {
  const fixture = await server.call('createUnpaidEntryFixture');
  await server.call('setNextPaymentResult', result);
  await renderPayment(fixture);
  await press('Pay ₹750');
  return fixture;
}

function openReturnLink(entry) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  return act(() => handleUrl({ url: `rollbook://entries/${entry.id}/payment` }));
}

describe('Payment', () => {
  it('shows the time left by the server’s clock', async () => {
    const fixture = await server.call('createUnpaidEntryFixture');
    await server.call('advanceMinutes', 6);

    await renderPayment(fixture);

    expect(await screen.findByText('24 minutes left')).toBeOnTheScreen();
  });

  it('opens a checkoutUrl in the browser and polls for the result', async () => {
    await startPayment(CHECKOUT_RESULT);
    await screen.findByText('Finish in your browser');

    await server.call('settleOpenOrders', 'success');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
    expect(openURL.mock.calls).toEqual([[CHECKOUT_RESULT.checkoutUrl]]);
  });

  it('opens from the gateway’s link back to the app', async () => {
    const { owner, entry } = await server.call('createUnpaidEntryFixture');
    await server.call('payEntry', owner, entry, { status: 'success' });
    await renderApp({ user: owner });

    await openReturnLink(entry);

    expect(await screen.findByRole('heading', { name: 'Payment received' })).toBeOnTheScreen();
  });

  it('opens no second payment screen for the gateway’s link back to the app', async () => {
    const { entry } = await startPayment(CHECKOUT_RESULT);
    await screen.findByText('Finish in your browser');
    await server.call('settleOpenOrders', 'success');

    await openReturnLink(entry);

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
    expect(screen.getAllByText('Payment received', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('opens the page of the open order again after a restart', async () => {
    const fixture = await server.call('createUnpaidEntryFixture');
    await server.call('payEntry', fixture.owner, fixture.entry, CHECKOUT_RESULT);
    await renderPayment(fixture);

    await press('Open payment page');

    expect(openURL).toHaveBeenCalledWith(CHECKOUT_RESULT.checkoutUrl);
  });

  it('shows an error when the browser cannot be opened', async () => {
    openURL.mockRejectedValueOnce(new Error('No activity found to handle the intent'));

    await startPayment(CHECKOUT_RESULT);

    expect(await screen.findByText('This phone has no app that can open it')).toBeOnTheScreen();
  });

  it('offers no retry after a provider timeout until the order has failed', async () => {
    await startPayment('timeout');
    await screen.findByText('Checking your payment');
    expect(screen.queryByRole('button', { name: /Pay ₹750|Try again/ })).toBeNull();

    await server.call('settleOpenOrders', 'failed');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('promises a refund for a success that arrives after the payment deadline', async () => {
    const fixture = await server.call('createOpenOrderFixture');
    await server.call('advanceMinutes', 31);
    await server.call('settleOpenOrders', 'success');

    await renderPayment(fixture);

    expect(await screen.findByText(/your ₹750 will be refunded/)).toBeOnTheScreen();
  });

  it('names the support contact and offers no payment while payments are off', async () => {
    const fixture = await server.call('createUnpaidEntryFixture');
    await server.call('disablePayments');

    await renderPayment(fixture);

    expect(await screen.findByText(/contact support@example.org/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay ₹750' })).toBeNull();
  });

  it('navigates from a received payment to the entry', async () => {
    await startPayment({ status: 'success' });
    await screen.findByText('Payment received');

    await press('View entry');

    expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
  });

  it('offers the next skater who can enter after a received payment', async () => {
    const { owner, club, event } = await server.call('createEntryFixture', { event: { feeInr: 75_000 } });
    await server.call('createSkater', owner, { fullName: 'Meera Rao', clubId: club.id });
    await renderApp({ user: owner, path: `/events/${event.id}/enter` });
    await press(/Skater/, 'radio');
    await press('Continue to pay ₹750');
    await press('Pay ₹750');

    await press('Enter Meera Rao too');

    expect(await screen.findByRole('radio', { name: /Meera/ })).toBeChecked();
  });

  it('disables paying while offline', async () => {
    const phone = await renderPayment(await server.call('createUnpaidEntryFixture'));
    await screen.findByRole('button', { name: 'Pay ₹750' });

    phone.setAirplaneMode(true);

    expect(screen.getByRole('button', { name: 'Pay ₹750' })).toBeDisabled();
    expect(screen.getByText('You can pay once you are back online.')).toBeOnTheScreen();
  });
});

describe('an expired payment', () => {
  async function renderExpiredPayment() {
    const fixture = await server.call('createUnpaidEntryFixture');
    await server.call('advanceMinutes', 30);
    await server.call('runJobs');
    await renderPayment(fixture);
    await screen.findByRole('button', { name: 'Enter again' });
    return fixture;
  }

  it('offers no new entry once entries are closed', async () => {
    const { event } = await renderExpiredPayment();

    await server.request(await server.call('createStateAdmin'), 'POST', `/events/${event.id}/close`);

    expect(await screen.findByRole('button', { name: 'View entry' })).toBeOnTheScreen();
  });

  it('offers no new entry once the skater has entered again', async () => {
    const { owner, event, skater } = await renderExpiredPayment();

    await server.call('submitEntry', owner, event, skater);

    expect(await screen.findByRole('button', { name: 'View entry' })).toBeOnTheScreen();
  });
});
