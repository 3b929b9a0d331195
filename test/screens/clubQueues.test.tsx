import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { sendDecisions } from '@/features/approvals/api';

import { renderConsole } from '../support/clubConsole';
import { enterText, press } from '../support/interactions';
import { server } from '../support/server';

/** Ananya Rao and Dhruv Shetty have pending entries in the event "State Open". */
async function createQueueFixture() {
  const fixture = await server.call('createSubmittedEntryFixture', {
    event: { title: 'State Open' },
    skater: { fullName: 'Ananya Rao' },
  });
  await server.call('createMemberEntry', fixture.club, fixture.event, { fullName: 'Dhruv Shetty' });
  return fixture;
}

async function listPendingNames({ clubAdmin }) {
  const { items } = await server.request(clubAdmin, 'GET', '/entry-requests');
  return items.map((entry) => entry.skaterName);
}

describe('entry queue', () => {
  it('approves 200 entries of one event, loaded or not, in one request', async () => {
    const fixture = await server.call('createClubFixture');
    const event = await server.call('createEvent', { title: 'State Open' });
    const laterEvent = await server.call('createEvent', { startDate: '2027-02-13' });
    await server.call('createMemberEntries', fixture.club, event, 200);
    await server.call('createMemberEntry', fixture.club, laterEvent, { fullName: 'Dhruv Shetty' });
    const phone = await renderConsole(fixture, 'entries');

    await press('Select all 200: State Open');
    await press('Approve 200');

    expect(await screen.findByText('200 entries confirmed')).toBeOnTheScreen();
    expect(await listPendingNames(fixture)).toEqual(['Dhruv Shetty']);
    const decisionCalls = phone.services.fetch.mock.calls.filter(([{ url }]) => url.endsWith('/decisions'));
    expect(decisionCalls).toHaveLength(1);
  });

  it('splits a decision of more than 500 IDs into several requests', async () => {
    const fixture = await createQueueFixture();
    await renderConsole(fixture, 'entries');
    const unknownIds = Array.from({ length: 500 }, () => randomUUID());

    const results = await sendDecisions('entries', [...unknownIds, fixture.entry.id], {
      decision: 'approve',
    });

    expect(results).toHaveLength(501);
    expect(results.at(-1)).toEqual({ id: fixture.entry.id, outcome: 'decided' });
  });

  it('omits a row that was deselected after Select all', async () => {
    const fixture = await createQueueFixture();
    await renderConsole(fixture, 'entries');
    await press('Select all 2: State Open');
    await screen.findByText('Approve 2');

    await press(/^Dhruv Shetty/, 'checkbox');
    await press('Approve 1');

    await screen.findByText('1 entry confirmed');
    expect(await listPendingNames(fixture)).toEqual(['Dhruv Shetty']);
  });

  it('clears the selection of an event', async () => {
    await renderConsole(await createQueueFixture(), 'entries');
    await press('Select all 2: State Open');

    await press('Clear: State Open');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled());
  });

  it('selects only the rows that match the search', async () => {
    const fixture = await createQueueFixture();
    await renderConsole(fixture, 'entries');
    await press('Search');
    await enterText('Skater or event', 'rao');

    await press('Select all 1: State Open');
    await press('Approve 1');

    await screen.findByText('1 entry confirmed');
    expect(await listPendingNames(fixture)).toEqual(['Dhruv Shetty']);
  });

  it('names a selected skater whom the search hides', async () => {
    await renderConsole(await createQueueFixture(), 'entries');
    await press(/^Dhruv Shetty/, 'checkbox');
    await press('Search');

    await enterText('Skater or event', 'rao');

    expect(await screen.findByText('Selected: Dhruv Shetty')).toBeOnTheScreen();
  });

  it('approves only the entry whose details are open', async () => {
    const fixture = await createQueueFixture();
    await renderConsole(fixture, 'entries');
    await press(/^Dhruv Shetty/, 'checkbox');
    await press('Details of Ananya Rao');

    await press('Approve');

    await screen.findByText('1 entry confirmed');
    expect(await listPendingNames(fixture)).toEqual(['Dhruv Shetty']);
    expect(screen.getByRole('checkbox', { name: /^Dhruv Shetty/ })).toBeChecked();
  });

  it('names the selected skaters before a rejection', async () => {
    await renderConsole(await createQueueFixture(), 'entries');
    await press(/^Ananya Rao/, 'checkbox');
    await press(/^Dhruv Shetty/, 'checkbox');

    await press('Reject');

    expect(await screen.findByText('Ananya Rao, Dhruv Shetty')).toBeOnTheScreen();
  });

  it('names the entry that was withdrawn before the decision', async () => {
    const fixture = await createQueueFixture();
    const phone = await renderConsole(fixture, 'entries');
    await press('Select all 2: State Open');
    phone.interceptPost('/entry-requests/decisions', () =>
      server.request(fixture.owner, 'POST', `/entries/${fixture.entry.id}/withdraw`),
    );

    await press('Approve 2');
    await screen.findByText('All caught up');
    await press('See why');

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
    expect(screen.getByText('Withdrawn, cancelled or decided earlier')).toBeOnTheScreen();
    expect(screen.queryByText('Dhruv Shetty')).toBeNull();
  });

  it('keeps the selection when the decision cannot be sent', async () => {
    const phone = await renderConsole(await createQueueFixture(), 'entries');
    await press(/^Ananya Rao/, 'checkbox');
    phone.network.isServerReachable = false;

    fireEvent.press(screen.getByRole('button', { name: 'Approve 1' }));

    await screen.findByText(/Rollbook could not be reached/);
    expect(screen.getByRole('checkbox', { name: /^Ananya Rao/ })).toBeChecked();
  });

  it('disables decisions while offline', async () => {
    const phone = await renderConsole(await createQueueFixture(), 'entries');
    await press(/^Ananya Rao/, 'checkbox');

    phone.setAirplaneMode(true);

    expect(screen.getByRole('button', { name: 'Approve 1' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  });
});

describe('membership queue', () => {
  it('rejects every request with a common reason', async () => {
    const fixture = await server.call('createClubFixture');
    const skater = await server.call('createPendingMember', fixture.club);
    await server.call('createPendingMember', fixture.club);
    await renderConsole(fixture, 'memberships');
    await press('Select all 2: Asking to join');
    await press('Reject');

    await press('Does not train with us', 'radio');
    await press('Reject');

    await screen.findByText('2 requests rejected');
    expect(await server.request(skater.owner, 'GET', `/skaters/${skater.id}`)).toMatchObject({
      membershipStatus: 'rejected',
      membershipReason: 'Does not train with us',
    });
  });

  it('rejects a request from its details', async () => {
    const fixture = await server.call('createClubFixture');
    const skater = await server.call('createPendingMember', fixture.club, { fullName: 'Meera Rao' });
    await renderConsole(fixture, 'memberships');
    await press('Details of Meera Rao');
    await press('Reject');

    await press('No places at present', 'radio');
    await press('Reject');

    await screen.findByText('1 request rejected');
    expect(await server.request(skater.owner, 'GET', `/skaters/${skater.id}`)).toMatchObject({
      membershipReason: 'No places at present',
    });
  });

  it('warns of a possible duplicate', async () => {
    const fixture = await server.call('createClubFixture');
    await server.call('createPendingMember', fixture.club, { fullName: 'Meera Rao' });
    await server.call('createMember', fixture.club, { fullName: 'Meera Rao' });

    await renderConsole(fixture, 'memberships');

    expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  });

  it('opens the skater’s profile', async () => {
    const fixture = await server.call('createClubFixture');
    const skater = await server.call('createPendingMember', fixture.club, { fullName: 'Meera Rao' });
    await renderConsole(fixture, 'memberships');

    await press('Details of Meera Rao');
    await press('Open profile');

    expect(await screen.findByText(skater.owner.name)).toBeOnTheScreen();
  });
});
