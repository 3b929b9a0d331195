import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const REFERENCE = '412345678901';
const REFERENCE_LABEL = '12-digit reference';
const ANANYA = { skater: { fullName: 'Ananya Rao' } };

function renderPayment({ owner, entry }) {
  return renderApp({ user: owner, path: `/entries/${entry.id}/payment` });
}

async function createSiblingFixture() {
  const fixture = await server.call('createUpiEntryFixture', ANANYA);
  await server.call('submitSiblingEntry', fixture, { fullName: 'Arjun Rao' });
  return fixture;
}

async function report(reference = REFERENCE, buttonName = 'I have paid') {
  await enterText(REFERENCE_LABEL, reference);
  await press(buttonName);
}

async function listTransfers({ organizer, event }) {
  return (await server.request(organizer, 'GET', `/events/${event.id}/transfers`)).items;
}

describe('paying by UPI', () => {
  it('enters a sibling from Payment and pays for both with one transfer, without a gateway', async () => {
    await server.call('disablePayments');
    const fixture = await server.call('createUpiEntryFixture', ANANYA);
    await server.call('createSkater', fixture.owner, { fullName: 'Arjun Rao', clubId: fixture.club.id });
    await renderPayment(fixture);
    await press(/Enter Arjun.* too/);
    await press('Continue to pay ₹750');
    await screen.findByText('₹1,500');

    await report('UTR: 4123 4567 8901');

    await screen.findByRole('heading', { name: 'Verifying payment' });
    expect(await listTransfers(fixture)).toMatchObject([{ reference: REFERENCE, amountPaise: 150_000 }]);
  });

  it('names every skater of the transfer that is being verified', async () => {
    await renderPayment(await createSiblingFixture());

    await report();

    await screen.findByRole('heading', { name: 'Verifying payment' });
    expect(screen.getByText('Ananya Rao and Arjun Rao')).toBeOnTheScreen();
  });

  it('copies the UPI ID, and links to the amount of the chosen entries', async () => {
    await renderPayment(await createSiblingFixture());
    await press(/Arjun Rao/, 'checkbox');

    await press('Copy');
    await press('UPI app');

    expect(setStringAsync).toHaveBeenCalledWith('association@examplebank');
    expect(openURL).toHaveBeenCalledWith(
      'upi://pay?pa=association@examplebank&pn=State%20Skating%20Association&am=750.00&cu=INR',
    );
  });

  it('keeps a refused reference, and takes the corrected one', async () => {
    const fixture = await server.call('createUpiEntryFixture');
    await renderPayment(fixture);
    await report('T2702021234567890123456');
    await screen.findByText(/“UTR” in PhonePe/);
    expect(screen.getByLabelText(REFERENCE_LABEL)).toHaveDisplayValue('T2702021234567890123456');

    await report();

    expect(await screen.findByText('4123 4567 8901')).toBeOnTheScreen();
  });

  it('shows the stored transfer after a lost response', async () => {
    const fixture = await server.call('createUpiEntryFixture');
    const phone = await renderPayment(fixture);
    phone.services.fetch.mockImplementation(async (request, init) => {
      const response = await fetch(request, init);
      if (request.method === 'POST' && request.url.endsWith('/transfers'))
        throw new TypeError('Network request failed');
      return response;
    });

    await report();

    await screen.findByRole('heading', { name: 'Verifying payment' });
    expect(await listTransfers(fixture)).toHaveLength(1);
  });

  it('keeps the reference when the time runs out in the UPI app, and reinstates the entry', async () => {
    await renderPayment(await server.call('createUpiEntryFixture'));
    await enterText(REFERENCE_LABEL, REFERENCE);
    await server.call('expirePaymentWindows');

    await press('I already paid');

    expect(await screen.findByText(/The entry is kept meanwhile/)).toBeOnTheScreen();
  });

  it('corrects a reported reference', async () => {
    const fixture = await server.call('createTransferFixture');
    await renderPayment(fixture);
    await press('Edit the reference');

    await report(REFERENCE, 'Save reference');

    expect(await screen.findByText('4123 4567 8901')).toBeOnTheScreen();
  });

  it('closes the correction when the organizer decides', async () => {
    const fixture = await server.call('createTransferFixture');
    await renderPayment(fixture);
    await press('Edit the reference');

    await server.call('approveTransfer', fixture.organizer, fixture.transfer);

    await screen.findByRole('heading', { name: 'Payment received' });
    expect(screen.queryByRole('button', { name: 'Save reference' })).toBeNull();
  });

  it('groups the digits of a received reference', async () => {
    await renderPayment(await server.call('createReceivedTransferFixture', { reference: REFERENCE }));

    expect(await screen.findByText('Reference 4123 4567 8901')).toBeOnTheScreen();
  });

  it('keeps the UPI ID and disables the report while offline', async () => {
    const phone = await renderPayment(await server.call('createUpiEntryFixture'));
    await screen.findByText('association@examplebank');

    phone.setAirplaneMode(true);

    expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'I have paid' })).toBeDisabled();
  });
});

describe('the entry’s progress', () => {
  it('lists a reinstatement', async () => {
    const { owner, entry } = await server.call('createUpiEntryFixture');
    await server.call('expirePaymentWindows');
    await server.call('submitTransfer', owner, [entry]);

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText('Entry reinstated')).toBeOnTheScreen();
  });

  it('lists a reversal', async () => {
    const { owner, organizer, entry, transfer } = await server.call('createReceivedTransferFixture');
    await server.call('undoTransfer', organizer, transfer);

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText('Payment reversed')).toBeOnTheScreen();
  });
});

describe('when the phone ends the app', () => {
  async function openPaymentFromHome() {
    const phone = await renderApp({ user: (await createSiblingFixture()).owner });
    await press(/Pay ₹1,500 to enter/);
    await screen.findByLabelText(REFERENCE_LABEL);
    return phone;
  }

  it('reopens Payment with the chosen entries and the typed digits', async () => {
    const phone = await openPaymentFromHome();
    await press(/Rao/, 'checkbox');
    await enterText(REFERENCE_LABEL, '4123');

    await renderApp({ phone });

    await waitFor(() => expect(screen.getByLabelText(REFERENCE_LABEL)).toHaveDisplayValue('4123'));
    expect(screen.getByText('₹750')).toBeOnTheScreen();
  });

  it.each([
    ['the report', () => report()],
    ['Back', () => press('Back')],
  ])('has nothing to reopen after %s', async (_description, leaveForm) => {
    const phone = await openPaymentFromHome();

    await leaveForm();

    await waitFor(() => expect(phone.storage.cache.get('formDraft')).toBe(''));
  });
});
