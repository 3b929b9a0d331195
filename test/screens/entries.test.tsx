import { screen, waitFor } from '@testing-library/react-native';

import { kn } from '@/core/i18n/locales/kn';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubListLayout } from '../support/rendering';
import { server } from '../support/server';

async function listEntries(owner) {
  return (await server.request(owner, 'GET', '/entries')).items;
}

describe('My entries', () => {
  it('withdraws a paid entry after stating its refund', async () => {
    const { owner } = await server.call('createPaidEntryFixture');
    await renderApp({ user: owner, path: '/entries' });
    await press('Withdraw');
    await screen.findByText('The ₹750 you paid will be refunded in full.');

    await press('Withdraw');

    expect(await screen.findByText('Refund due')).toBeOnTheScreen();
    expect(await listEntries(owner)).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('withdraws a confirmed entry', async () => {
    const { owner } = await server.call('createConfirmedEntryFixture');
    await renderApp({ user: owner, path: '/entries' });
    await press('Withdraw');
    await screen.findByRole('button', { name: 'Keep entry' });

    await press('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('offers no second entry for a skater who has entered again', async () => {
    const { owner, event, skater } = await server.call('createRefundFixture');
    await server.call('submitEntry', owner, event, skater);

    await renderApp({ user: owner, path: '/entries' });

    await screen.findByText('Withdrawn');
    expect(screen.queryByRole('button', { name: 'Enter again' })).toBeNull();
  });

  it('leads a skater without a club to the directory', async () => {
    const { owner } = await server.call('createEntryFixture', { skater: { clubId: null } });
    await renderApp({ user: owner, path: '/entries' });

    await press('Find a club');

    expect(await screen.findByRole('tab', { name: 'Clubs' })).toBeSelected();
  });

  it('offers no withdrawal after the deadline', async () => {
    const { owner, event } = await server.call('createConfirmedEntryFixture');
    await server.call('setCurrentTime', event.regDeadline);

    await renderApp({ user: owner, path: '/entries' });

    await screen.findByText('Confirmed');
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  it('enters a withdrawn skater again', async () => {
    const { owner } = await server.call('createRefundFixture');
    await renderApp({ user: owner, path: '/entries' });

    await press('Enter again');
    await press('Continue to pay ₹750');

    await screen.findByRole('heading', { name: 'Payment' });
    expect((await listEntries(owner)).map(({ status }) => status).sort()).toEqual([
      'pending_payment',
      'withdrawn',
    ]);
  });

  it('lists the entry of a finished event under past entries', async () => {
    const { owner, event } = await server.call('createConfirmedEntryFixture');
    await server.call('setCurrentTime', '2027-03-01T04:00:00Z');

    await renderApp({ user: owner, path: '/entries' });

    await screen.findByText('Past entries');
    expect(screen.getByText(event.title)).toBeOnTheScreen();
    expect(screen.getByText('No upcoming entries')).toBeOnTheScreen();
  });

  it('mounts a bounded number of 40 entries', async () => {
    stubListLayout();
    const { owner, skater } = await server.call('createEntryFixture');
    for (let index = 0; index < 40; index++)
      await server.call('submitEntry', owner, await server.call('createEvent'), skater);

    await renderApp({ user: owner, path: '/entries' });

    expect((await screen.findAllByText('Waiting for club')).length).toBeLessThan(25);
  });

  it('abbreviates a word of a name that is too long for a narrow phone', async () => {
    const { owner } = await server.call('createEntryFixture', {
      skater: { fullName: 'Venkatanarasimharajuvaripeta Rao' },
    });

    await renderApp({ user: owner, path: '/entries' });

    expect(await screen.findByRole('heading', { name: 'Venkatanarasimhar… Rao' })).toBeOnTheScreen();
  });

  it('keeps the entry of a deleted skater with its refund', async () => {
    const { owner, skater } = await server.call('createPaidEntryFixture');
    await server.request(owner, 'DELETE', `/skaters/${skater.id}`);

    await renderApp({ user: owner, path: '/entries' });

    expect(await screen.findByText('Refund due')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enter again' })).toBeNull();
  });
});

describe('Entry', () => {
  it('offers no withdrawal after check-in, and says why', async () => {
    const { owner, entry } = await server.call('createCheckedInFixture');

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText('Not possible after check-in')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Withdraw/ })).toBeNull();
  });

  it('shows both reasons when the event of a rejected entry is cancelled', async () => {
    const { owner, entry } = await server.call('createCancelledRejectionFixture');

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText('Not training this season')).toBeOnTheScreen();
    expect(screen.getByText('The rink is flooded')).toBeOnTheScreen();
  });

  it('shows a common reason that the club chose in Kannada in the reader’s language', async () => {
    const { owner, clubAdmin, entry } = await server.call('createSubmittedEntryFixture');
    const decision = { decision: 'reject', reason: kn.approvals.entries.commonReasons.wrongCategory };
    await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, decision);

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText('Wrong category chosen')).toBeOnTheScreen();
  });

  it('shows the reason for a rejection', async () => {
    const { owner, clubAdmin, entry } = await server.call('createSubmittedEntryFixture');
    const decision = { decision: 'reject', reason: 'Not training this season' };
    await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, decision);

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText(decision.reason)).toBeOnTheScreen();
  });

  it('does not attribute a state admin’s approval to the club', async () => {
    const { owner, entry } = await server.call('createSubmittedEntryFixture');
    const stateAdmin = await server.call('createStateAdmin');
    await server.request(stateAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  it('lists the steps of a refunded entry in order', async () => {
    const { owner, entry, refund } = await server.call('createRefundFixture');
    await server.request(await server.call('createStateAdmin'), 'POST', `/refunds/${refund.id}/process`, {});

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    const steps = await screen.findAllByText(/^(Entered|Paid ₹750|Refunded ₹750|Check in at the venue)$/);
    expect(steps.map((step) => step.props.children)).toEqual(['Entered', 'Paid ₹750', 'Refunded ₹750']);
  });

  it('offers the next skater who can enter when it is opened by its path', async () => {
    const { owner, club, entry } = await server.call('createSubmittedEntryFixture');
    await server.call('createSkater', owner, { fullName: 'Meera Rao', clubId: club.id });

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    expect(await screen.findByRole('button', { name: 'Enter Meera Rao too' })).toBeOnTheScreen();
  });

  it('offers staff none of the owner’s actions', async () => {
    const { clubAdmin, entry } = await server.call('createUnpaidEntryFixture');

    await renderApp({ user: clubAdmin, path: `/entries/${entry.id}` });

    await screen.findByText('Payment due');
    expect(screen.queryByRole('button', { name: /Pay ₹750|Withdraw/ })).toBeNull();
  });

  it('opens with its receipt after a cold start offline, when only Home was loaded', async () => {
    const { owner, entry, payment } = await server.call('createPaidEntryFixture');
    const phone = await renderApp({ user: owner });
    await waitFor(() => {
      expect(phone.storage.cache.get('queries')).toContain(entry.id);
      expect(phone.storage.cache.get('queries')).toContain('associationName');
    });
    phone.network.isConnected = false;
    await renderApp({ phone, path: `/entries/${entry.id}` });

    await press('Download receipt');

    await waitFor(() => expect(phone.services.fileService.sharePdf).toHaveBeenCalled());
    const [{ html }] = phone.services.fileService.sharePdf.mock.lastCall;
    expect(html).toContain(payment.providerTxnId);
    expect(html).toContain('support@example.org');
  });
});

describe('embedded sections', () => {
  it('shows an unpaid entry on Home with its time left, and opens Payment', async () => {
    const { owner } = await server.call('createUnpaidEntryFixture', { skater: { fullName: 'Arjun Rao' } });
    await server.call('advanceMinutes', 6);
    await renderApp({ user: owner });
    await screen.findByText('24 minutes left');

    await press('Pay ₹750 to enter Arjun Rao');

    expect(await screen.findByRole('heading', { name: 'Payment' })).toBeOnTheScreen();
  });

  it('keeps another family’s entry history out of a staff phone’s cache', async () => {
    const { clubAdmin, skater, event, entry } = await server.call('createConfirmedEntryFixture');
    const phone = await renderApp({ user: clubAdmin, path: `/skaters/${skater.id}` });

    await press(event.title);
    await press('Event details');

    await waitFor(() => expect(phone.storage.cache.get('queries')).toContain('eligibility'));
    expect(phone.storage.cache.get('queries')).not.toContain(entry.id);
  });

  it.each([
    ['My entries', () => '/entries'],
    ['a skater’s profile', (skater) => `/skaters/${skater.id}`],
  ])('navigates from %s without entries to the event list', async (_description, getPath) => {
    const { owner, skater } = await server.call('createEntryFixture');
    await renderApp({ user: owner, path: getPath(skater) });

    await press('Browse events');

    expect(await screen.findByRole('button', { name: 'Search events' })).toBeOnTheScreen();
  });
});
