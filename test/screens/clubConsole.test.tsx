import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';

import { sendDecisions } from '@/features/approvals/queueRequests';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

function renderConsole({ club, clubAdmin }, tab) {
  return renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=${tab}` });
}

/** Ananya Rao and Dhruv Shetty wait in the event "State Open". */
async function createQueueFixture() {
  const fixture = await server.call('createSubmittedEntryFixture', {
    event: { title: 'State Open' },
    skater: { fullName: 'Ananya Rao' },
  });
  await server.call('createMemberEntry', fixture.club, fixture.event, { fullName: 'Dhruv Shetty' });
  return fixture;
}

async function listWaitingNames({ clubAdmin }) {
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
    expect(await listWaitingNames(fixture)).toEqual(['Dhruv Shetty']);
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

  it('leaves out a row that was deselected after Select all', async () => {
    const fixture = await createQueueFixture();
    await renderConsole(fixture, 'entries');
    await press('Select all 2: State Open');
    await screen.findByText('Approve 2');

    await press(/^Dhruv Shetty/, 'checkbox');
    await press('Approve 1');

    await screen.findByText('1 entry confirmed');
    expect(await listWaitingNames(fixture)).toEqual(['Dhruv Shetty']);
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
    expect(await listWaitingNames(fixture)).toEqual(['Dhruv Shetty']);
  });

  it('re-renders only the row that was selected', async () => {
    await renderConsole(await createQueueFixture(), 'entries');
    await screen.findByText('Dhruv Shetty');
    // An element gets a new props object whenever its parent renders.
    const getRowProps = (title) => screen.UNSAFE_getByProps({ title }).props;
    const [ananyaProps, dhruvProps] = ['Ananya Rao', 'Dhruv Shetty'].map(getRowProps);

    fireEvent.press(screen.getByRole('checkbox', { name: /^Ananya Rao/ }));

    expect(getRowProps('Ananya Rao')).not.toBe(ananyaProps);
    expect(getRowProps('Dhruv Shetty')).toBe(dhruvProps);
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
    expect(screen.getByText('Withdrawn, cancelled or decided by someone else')).toBeOnTheScreen();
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

describe('reminders', () => {
  it('reminds the members who have not entered, once', async () => {
    const fixture = await server.call('createEntryFixture', { event: { title: 'State Open' } });
    await renderConsole(fixture, 'entries');

    await press('Remind: State Open');

    expect(await screen.findByRole('button', { name: 'Sent today: State Open' })).toBeDisabled();
    expect(await server.call('listNotificationTypes', fixture.owner)).toEqual(['member_reminder']);
  });

  it('lists the members who have not entered', async () => {
    const fixture = await server.call('createEntryFixture', { skater: { fullName: 'Ananya Rao' } });
    await renderConsole(fixture, 'entries');

    await press(/^1 can enter and has not/);

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remind 1 skater' })).toBeEnabled();
  });
});

describe('roster', () => {
  async function createRosterFixture() {
    return server.call('createEntryFixture', { skater: { fullName: 'Ananya Rao' } });
  }

  it('calls the parent', async () => {
    const fixture = await createRosterFixture();
    await renderConsole(fixture, 'memberships');
    await press('Roster', 'tab');

    await press(`Call ${fixture.owner.name}`);

    expect(openURL).toHaveBeenCalledWith(`tel:${fixture.owner.contact}`);
  });

  it('removes a member with a reason', async () => {
    const fixture = await createRosterFixture();
    await renderConsole(fixture, 'roster');
    await press('Edit: 1 member');
    await press('Remove Ananya Rao from the club');

    await press('Moved to another club', 'radio');
    await press('Remove');

    expect(await screen.findByText('No members yet')).toBeOnTheScreen();
    expect(await server.request(fixture.owner, 'GET', `/skaters/${fixture.skater.id}`)).toMatchObject({
      membershipStatus: 'none',
      membershipReason: 'Moved to another club',
    });
  });

  it('shows a district official no queue and no removal', async () => {
    const { club, district } = await createRosterFixture();
    const official = await server.call('createDistrictOfficial', district);
    await renderApp({ user: official, path: `/clubs/${club.id}/console?tab=roster` });

    await screen.findByText('Ananya Rao');
    expect(screen.queryByText('Edit')).toBeNull();
    expect(screen.queryByText('Membership')).toBeNull();
  });
});

describe('contact details', () => {
  async function submitPhone(phoneNumber) {
    const fixture = await server.call('createClubFixture');
    await renderConsole(fixture, 'roster');
    await press(/^Club contact details/);
    await enterText('Public phone number', phoneNumber);
    await press('Save');
    return fixture;
  }

  it('saves the public phone number', async () => {
    const { club, clubAdmin } = await submitPhone('81234 56789');

    await screen.findByText('Saved');
    expect(await server.request(clubAdmin, 'GET', `/clubs/${club.id}`)).toMatchObject({
      contactPhone: '+918123456789',
      contactEmail: null,
    });
  });

  it('keeps an invalid number and shows its error', async () => {
    await submitPhone('12');

    expect(
      await screen.findByText('Enter a mobile number, or a landline with its STD code'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
  });
});
