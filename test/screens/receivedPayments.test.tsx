import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pickDate, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const SKATER = { fullName: 'Kiran Gowda' };

function openTab({ organizer, event }, tab = 'received') {
  return renderApp({ user: organizer, path: `/events/${event.id}/payments?tab=${tab}` });
}

async function getSharedCsv({ services }) {
  await waitFor(() => expect(services.fileService.shareCsv).toHaveBeenCalledTimes(1));
  return new TextDecoder().decode(services.fileService.shareCsv.mock.lastCall[0].bytes);
}

describe('cash', () => {
  async function chooseUnpaidEntry(factoryName = 'createUpiEntryFixture') {
    const phone = await openTab(await server.call(factoryName, { skater: SKATER }));
    await press('Record cash');
    await press(/Kiran Gowda/);
    return phone;
  }

  it('is added to the totals', async () => {
    await chooseUnpaidEntry();

    await press('Record ₹750');

    expect(await screen.findByText('Cash (1)')).toBeOnTheScreen();
  });

  it('is recorded once when a lost response is retried', async () => {
    const phone = await chooseUnpaidEntry();
    await pressAndLoseResponse(phone, 'Record ₹750');

    await press('Record ₹750');

    expect(await screen.findByText('Cash (1)')).toBeOnTheScreen();
  });

  it('warns of a transfer that awaits verification', async () => {
    await chooseUnpaidEntry('createTransferFixture');

    expect(await screen.findByText(/Another payment for this entry/)).toBeOnTheScreen();
  });
});

it('reinstates an entry whose payment came late', async () => {
  const fixture = await server.call('createLatePaymentFixture', { skater: SKATER });
  await openTab(fixture);

  await press(/Reinstate an entry/);
  await press(/^Kiran Gowda/);
  await press('Reinstate');

  await screen.findByText('Entry of Kiran Gowda reinstated');
  expect(await server.request(fixture.owner, 'GET', `/entries/${fixture.entry.id}`)).toMatchObject({
    status: 'pending_club',
    refundStatus: null,
  });
});

describe('a received transfer', () => {
  it('is reversed with a reason', async () => {
    await openTab(await server.call('createReceivedTransferFixture', { skater: SKATER }));

    await press(/Kiran Gowda/);
    await press(/Reverse this payment/);
    await enterText('Reason', 'Marked by mistake');
    await press('Reverse');

    expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
  });

  it('says why it cannot be reversed after its refund', async () => {
    const fixture = await server.call('createUpiRefundFixture', { skater: SKATER });
    await server.call('recordRefund', fixture.organizer, fixture.refund, { isCash: true });
    await openTab(fixture);

    await press(/Kiran Gowda/);

    expect(await screen.findByText('Not possible after a refund or a check-in')).toBeOnTheScreen();
  });

  it('is exported with its reference as text', async () => {
    const phone = await openTab(
      await server.call('createReceivedTransferFixture', { reference: '012345678901' }),
    );

    await press('Export payments');

    expect(await getSharedCsv(phone)).toContain('"=""012345678901"""');
  });
});

it('refunds in cash from the waiting section of Manage', async () => {
  const fixture = await server.call('createUpiRefundFixture', { skater: SKATER });
  await renderApp({ user: fixture.organizer, path: '/manage' });

  await press(/^Refunds/);
  await press(/Kiran Gowda/);
  await press(/Cash/, 'radio');
  await press('Mark as refunded');

  await screen.findByText('No refunds due');
  expect(await server.call('getStoredRefund', fixture.refund)).toMatchObject({ method: 'cash' });
});

describe('a date range', () => {
  async function openTotals() {
    const { organizer } = await server.call('createReceivedTransferFixture', { skater: SKATER });
    const phone = await renderApp({ user: organizer, path: '/payment-totals' });
    await screen.findByText('UPI (1)');
    return phone;
  }

  it('leaves out a later payment', async () => {
    await openTotals();

    await pickDate('To', '2027-02-01');

    expect(await screen.findByText('₹0')).toBeOnTheScreen();
  });

  it('is exported', async () => {
    const phone = await openTotals();

    await press('Export payments');

    expect(await getSharedCsv(phone)).toContain('Kiran Gowda');
  });
});
