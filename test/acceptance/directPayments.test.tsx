import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fillRequiredFields, saveDraft } from '../support/eventForm';
import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { setPickedStatement } from '../support/statements';

const REFERENCE = '012345678901';

async function createAssociation() {
  await server.call('disablePayments');
  const fixture = await server.call('createMembershipFixture', { fullName: 'Ananya Rao' });
  await server.call('createSkater', fixture.owner, { fullName: 'Arjun Rao', clubId: fixture.club.id });
  return { ...fixture, official: await server.call('createDistrictOfficial', fixture.district) };
}

async function publishPaidEvent({ official }) {
  await renderApp({ user: official, path: '/manage-events/new' });
  await fillRequiredFields();
  await press('Add one category');
  await enterText('Category name', 'Open');
  await enterText('From age', '6');
  await press('Done');
  await enterText(/^Fee per skater/, '750');
  await enterText('Account name', 'Mysuru Association');
  await enterText('UPI ID', 'mysuru@examplebank');
  const event = await saveDraft(official);
  await press('Publish');
  await screen.findByRole('button', { name: 'Not now' });
  await press('Publish');
  await screen.findByText('Open for entries');
  return event;
}

async function payForSiblings({ owner, skater }, event) {
  await renderApp({ user: owner, path: `/events/${event.id}/enter?skaterId=${skater.id}` });
  await press('Continue to pay ₹750');
  await press(/Enter Arjun.* too/);
  await press('Continue to pay ₹750');
  await screen.findByText('₹1,500');
  await enterText('12-digit reference', REFERENCE);
  await press('I have paid');
  await screen.findByRole('heading', { name: 'Verifying payment' });
}

async function confirmStatementMatches({ official }) {
  setPickedStatement(await renderApp({ user: official, path: '/manage' }), [[REFERENCE, 1500]]);
  await press(/^Payments to verify/);
  await press('Match a bank statement');
  await press('Mark 1 received · ₹1,500');
  await screen.findByText('Nothing to verify');
}

async function approveEntries({ clubAdmin, club }) {
  await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=entries` });
  await press(/^Select all/);
  await press('Approve 2');
  await waitFor(() => expect(screen.queryAllByRole('checkbox')).toEqual([]));
}

async function withdrawEntry({ owner }, entry) {
  await renderApp({ user: owner, path: `/entries/${entry.id}` });
  await press(/^Withdraw/);
  await screen.findByRole('button', { name: 'Keep entry' });
  await press('Withdraw');
  await press(/^UPI ID for the refund/);
  await enterText('UPI ID', 'lakshmi@examplebank');
  await press('Save');
  await screen.findByText('lakshmi@examplebank');
}

async function recordRefund({ official }) {
  await renderApp({ user: official, path: '/manage' });
  await press(/^Refunds/);
  await press(/^Arjun Rao/);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('lakshmi@examplebank');
  await enterText('Bank reference', '612345678901');
  await press('Mark as refunded');
  await screen.findByText('No refunds due');
}

it('takes the fees of two siblings by UPI and refunds one, without a gateway', async () => {
  const fixture = await createAssociation();
  const { owner, official } = fixture;

  const event = await publishPaidEvent(fixture);
  await payForSiblings(fixture, event);
  await confirmStatementMatches(fixture);
  await approveEntries(fixture);

  const { items: entries } = await server.request(owner, 'GET', '/entries');
  const confirmedEntry = { status: 'confirmed', payments: [{ method: 'upi', reference: REFERENCE }] };
  expect(entries).toMatchObject([confirmedEntry, confirmedEntry]);

  const entry = entries.find(({ skaterName }) => skaterName === 'Arjun Rao');
  await withdrawEntry(fixture, entry);
  await recordRefund(fixture);

  await renderApp({ user: owner, path: `/entries/${entry.id}` });
  expect(await screen.findByText('Bank transfer · 6123 4567 8901')).toBeOnTheScreen();
  expect(screen.getByText('The entry was withdrawn.')).toBeOnTheScreen();
  expect(await server.request(official, 'GET', `/events/${event.id}/payment-totals`)).toMatchObject({
    receivedPaise: 150_000,
    refundedPaise: 75_000,
    refundDuePaise: 0,
  });
});
