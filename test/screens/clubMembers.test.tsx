import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { renderConsole } from '../support/clubConsole';
import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

describe('reminders', () => {
  it('shows an event’s reminder directly below its pending entries', async () => {
    const fixture = await server.call('createClubFixture');
    const event = await server.call('createEvent', { title: 'State Open' });
    const laterEvent = await server.call('createEvent', { title: 'Udupi Open', startDate: '2027-02-13' });
    await server.call('createMemberEntry', fixture.club, event, { fullName: 'Ananya Rao' });
    await server.call('createMemberEntry', fixture.club, laterEvent, { fullName: 'Dhruv Shetty' });

    await renderConsole(fixture, 'entries');

    await screen.findByRole('button', { name: 'Remind: Udupi Open' });
    const controls = screen.getAllByLabelText(/^(Details of|Remind:)/);
    expect(controls.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Details of Ananya Rao',
      'Remind: State Open',
      'Details of Dhruv Shetty',
      'Remind: Udupi Open',
    ]);
  });

  it('reminds the members of an event without pending entries, once', async () => {
    const fixture = await server.call('createEntryFixture', { event: { title: 'State Open' } });
    await renderConsole(fixture, 'entries');
    await press(/^Yet to enter/);

    await press('Remind: State Open');

    expect(await screen.findByText('Sent today')).toBeOnTheScreen();
    expect(await server.call('listNotificationTypes', fixture.owner)).toEqual(['member_reminder']);
  });

  it('navigates from Manage to the members who have not entered', async () => {
    const { clubAdmin } = await server.call('createEntryFixture', { skater: { fullName: 'Ananya Rao' } });
    await renderApp({ user: clubAdmin, path: '/manage' });
    await press(/^Yet to enter/);

    await press(/1 can enter and has not/);

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Remind 1 skater' })).toBeEnabled();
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
