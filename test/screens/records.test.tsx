import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

describe('All records', () => {
  it('finds a payment by its order ID', async () => {
    const { payment } = await server.call('createPaidEntryFixture', { skater: { fullName: 'Ananya Rao' } });
    await server.call('createPaidEntryFixture', { skater: { fullName: 'Dhruv Shetty' } });
    await renderAsStateAdmin('/records');
    await press('Payments', 'tab');
    await screen.findByText('₹750 · Dhruv Shetty');

    await enterText('Name, phone, RB number or reference', payment.orderId);

    await waitFor(() => expect(screen.queryByText(/Dhruv Shetty/)).not.toBeOnTheScreen());
    expect(await screen.findByText('₹750 · Ananya Rao')).toBeOnTheScreen();
  });

  it('shows the method and reference of a payment', async () => {
    const { payment } = await server.call('createPaidEntryFixture');
    await renderAsStateAdmin('/records');

    await press('Payments', 'tab');

    expect(
      await screen.findByText(new RegExp(`Online payment · ${payment.providerTxnId}$`)),
    ).toBeOnTheScreen();
  });
});

describe('Audit log', () => {
  it('lists who did what, and when', async () => {
    const { clubAdmin, skater, event } = await server.call('createConfirmedEntryFixture');

    await renderAsStateAdmin('/audit-log');

    expect(await screen.findByRole('button', { name: 'Entry confirmed' })).toHaveTextContent(
      `Entry confirmed${skater.fullName} · ${event.title}By ${clubAdmin.name} at 9:30 am`,
    );
  });

  it('opens the console of a changed event', async () => {
    const event = await server.call('createEvent');
    const user = await server.call('createStateAdmin');
    await server.request(user, 'POST', `/events/${event.id}/close`);
    await renderApp({ user, path: '/audit-log' });

    await press('Entries closed');

    expect(await screen.findByRole('button', { name: 'Reopen entries' })).toBeOnTheScreen();
  });
});
