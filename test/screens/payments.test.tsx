import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { enterText, press } from '../support/interactions';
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

describe('Payment', () => {
  it('shows the time left by the server’s clock', async () => {
    const fixture = await server.call('createUnpaidEntryFixture');
    await server.call('advanceMinutes', 6);

    await renderPayment(fixture);

    expect(await screen.findByText('24 minutes left')).toBeOnTheScreen();
  });

  it('opens a checkoutUrl in the browser and picks up the result', async () => {
    await startPayment(CHECKOUT_RESULT);
    await screen.findByText('Finish in your browser');

    await server.call('settleOpenOrders', 'success');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
    expect(openURL.mock.calls).toEqual([[CHECKOUT_RESULT.checkoutUrl]]);
  });

  it('opens the page of the open order again after a restart', async () => {
    const fixture = await server.call('createUnpaidEntryFixture');
    await server.call('payEntry', fixture.owner, fixture.entry, CHECKOUT_RESULT);
    await renderPayment(fixture);

    await press('Open payment page');

    expect(openURL).toHaveBeenCalledWith(CHECKOUT_RESULT.checkoutUrl);
  });

  it('says so when the browser cannot be opened', async () => {
    openURL.mockRejectedValueOnce(new Error('No activity found to handle the intent'));

    await startPayment(CHECKOUT_RESULT);

    expect(await screen.findByText(/The payment page could not be opened/)).toBeOnTheScreen();
  });

  it('offers no retry after a provider timeout until the order has failed', async () => {
    await startPayment('timeout');
    await screen.findByText('Checking your payment');
    expect(screen.queryByRole('button', { name: /Pay ₹750|Try again/ })).toBeNull();

    await server.call('settleOpenOrders', 'failed');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('promises a refund for a success that arrives after the time ran out', async () => {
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

  it('leads from a received payment to the entry', async () => {
    await startPayment({ status: 'success' });
    await screen.findByText('Payment received');

    await press('View entry');

    expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
  });

  it('disables paying while offline', async () => {
    const phone = await renderPayment(await server.call('createUnpaidEntryFixture'));
    await screen.findByRole('button', { name: 'Pay ₹750' });

    phone.setAirplaneMode(true);

    expect(screen.getByRole('button', { name: 'Pay ₹750' })).toBeDisabled();
  });
});

describe('Refunds', () => {
  async function openRefundSheet(fixture) {
    await renderApp({ user: await server.call('createStateAdmin'), path: '/refunds' });
    await press(new RegExp(fixture.event.title));
  }

  it('shows the total and count of the queue', async () => {
    await server.call('createRefundFixture');
    await server.call('createRefundFixture', { event: { feeInr: 50_000 } });

    await renderApp({ user: await server.call('createStateAdmin'), path: '/refunds' });

    expect(await screen.findByText('₹1,250')).toBeOnTheScreen();
    expect(screen.getByText('2 refunds, oldest first')).toBeOnTheScreen();
  });

  it('removes a refund from the queue once the provider returns the money', async () => {
    await openRefundSheet(await server.call('createRefundFixture'));

    await press('Refund ₹750');

    expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
    expect(await screen.findByText('No refunds due')).toBeOnTheScreen();
  });

  it('records a bank transfer', async () => {
    const fixture = await server.call('createRefundFixture');
    await openRefundSheet(fixture);

    await press(/Bank transfer/, 'radio');
    await enterText('Bank reference', 'UTR123456789012');
    await press('Mark as refunded');

    await screen.findByText('No refunds due');
    expect(await server.call('getStoredRefund', fixture.refund)).toMatchObject({
      status: 'refunded',
      bankReference: 'UTR123456789012',
    });
  });

  it('blocks a bank transfer without a reference', async () => {
    await openRefundSheet(await server.call('createRefundFixture'));

    await press(/Bank transfer/, 'radio');
    await press('Mark as refunded');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });

  it('uses the provider after a blocked bank transfer', async () => {
    await openRefundSheet(await server.call('createRefundFixture'));
    await press(/Bank transfer/, 'radio');
    await press('Mark as refunded');
    await screen.findByText('This is required');

    await press(/Original payment method/, 'radio');
    await press('Refund ₹750');

    expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
  });

  it('offers no second attempt after a provider timeout', async () => {
    await server.call('setNextRefundResult', 'timeout');
    await openRefundSheet(await server.call('createRefundFixture'));
    await press('Refund ₹750');

    await press(/Processing/);

    expect(await screen.findByText(/has not confirmed this refund yet/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('shows the refusal when another admin was first', async () => {
    const fixture = await server.call('createRefundFixture');
    await openRefundSheet(fixture);
    await server.request(
      await server.call('createStateAdmin'),
      'POST',
      `/refunds/${fixture.refund.id}/process`,
      {},
    );

    await press('Refund ₹750');

    expect(await screen.findByText('This payment was already refunded')).toBeOnTheScreen();
  });

  it('offers only a bank transfer while payments are off', async () => {
    const fixture = await server.call('createRefundFixture');
    await server.call('disablePayments');

    await openRefundSheet(fixture);

    expect(await screen.findByRole('radio', { name: /Bank transfer/ })).toBeChecked();
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});
