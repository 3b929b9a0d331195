import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderFailedPayment() {
  const { owner, entry } = await server.call('createUnpaidEntryFixture');
  await server.call('setNextPaymentResult', { status: 'failed' });
  await renderApp({ user: owner, path: `/entries/${entry.id}/payment` });
  await press('Pay ₹750');
  await screen.findByText('Payment failed');
  return { getEntryStatus: async () => (await server.request(owner, 'GET', `/entries/${entry.id}`)).status };
}

describe('Acceptance check 7: paid entry with failed payment', () => {
  it('keeps the entry pending_payment and offers a retry', async () => {
    const { getEntryStatus } = await renderFailedPayment();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(await getEntryStatus()).toBe('pending_payment');
  });

  it('sends the entry to the club when the retry succeeds', async () => {
    const { getEntryStatus } = await renderFailedPayment();

    await press('Try again');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
    expect(await getEntryStatus()).toBe('pending_club');
  });

  it('withdraws the entry after 30 minutes, and not before', async () => {
    const { getEntryStatus } = await renderFailedPayment();
    await server.call('advanceMinutes', 29);
    await server.call('runJobs');
    await screen.findByText('1 minute left');
    expect(await getEntryStatus()).toBe('pending_payment');

    await server.call('advanceMinutes', 1);
    await server.call('runJobs');

    expect(await screen.findByRole('button', { name: 'Enter again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
    expect(await getEntryStatus()).toBe('withdrawn');
  });
});
