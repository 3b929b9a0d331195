import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

async function revokeFirstRole(user) {
  const { roleGrants } = await server.request(user, 'GET', '/me');
  await server.request(
    await server.call('createStateAdmin'),
    'DELETE',
    `/users/${user.id}/roles/${roleGrants[0].id}`,
  );
}

it('shows a state admin queues whose counts sum to the badge count', async () => {
  await server.call('createRefundFixture');
  await server.call('createClubApplicationFixture');
  await server.call('createClubApplicationFixture');

  await renderAsStateAdmin('/manage');

  expect(await screen.findByRole('button', { name: 'Refunds' })).toHaveTextContent('Refunds₹750 to return1');
  expect(screen.getByRole('button', { name: 'New clubs' })).toHaveTextContent('New clubsApplied today2');
  expect(await screen.findByRole('tab', { name: 'Manage, 3 waiting' })).toBeOnTheScreen();
});

it('shows the console of each role, and no other', async () => {
  const club = await server.call('createClub');
  const roles = [
    { role: 'club_admin', clubId: club.id },
    { role: 'district_official', districtId: club.districtId },
  ];

  await renderApp({ user: await server.call('createUser', { roles }), path: '/manage' });

  expect(await screen.findByText('Roster')).toBeOnTheScreen();
  expect(screen.getByText('Circulars and announcements')).toBeOnTheScreen();
  expect(screen.queryByText('People and roles')).toBeNull();
});

it('tells the admin of a suspended club why there is no console', async () => {
  const { club, clubAdmin } = await server.call('createClubFixture', { name: 'Udupi Rollers' });
  await server.request(await server.call('createStateAdmin'), 'POST', `/clubs/${club.id}/suspend`, {
    reason: 'Annual fee is unpaid',
  });

  await renderApp({ user: clubAdmin, path: '/manage' });

  expect(await screen.findByText('Udupi Rollers is suspended')).toBeOnTheScreen();
  expect(screen.getByText('Annual fee is unpaid')).toBeOnTheScreen();
  expect(screen.queryByText('Roster')).toBeNull();
});

it('leads the state admin of a new deployment through the first step', async () => {
  await renderAsStateAdmin('/manage');
  await press('Add your districts');
  await press('Add district');

  await enterText('Name in English', 'Mysuru');
  await press('Save');
  await screen.findByRole('button', { name: 'Mysuru' });
  await press('Back');

  expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
});

it('closes the console and removes the tab on the first request after a revocation', async () => {
  const stateAdmin = await renderAsStateAdmin('/manage');
  await screen.findByText('Get started');
  await revokeFirstRole(stateAdmin);

  await press('All records');

  await waitFor(() => expect(screen.queryByText('All records')).not.toBeOnTheScreen());
  await waitFor(() => expect(screen.getAllByRole('tab')).toHaveLength(4));
  expect(screen.queryByRole('tab', { name: /Manage/ })).toBeNull();
});

it('disables the setup steps that need a district', async () => {
  await renderAsStateAdmin('/manage');

  expect(await screen.findByRole('button', { name: 'Appoint district officials' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Approve the first club' })).toHaveTextContent(
    /Add a district first/,
  );
});

it('opens the event form from the last setup step', async () => {
  await renderAsStateAdmin('/manage');

  await press('Create the first event');

  expect(await screen.findByLabelText('Event name')).toBeOnTheScreen();
});

it('lists the consoles before any response arrives', async () => {
  const phone = createPhone();
  phone.holdRequests();

  await renderApp({ user: await server.call('createStateAdmin'), path: '/manage', phone });

  expect(await screen.findByRole('button', { name: 'All records' })).toBeOnTheScreen();
});

it('navigates to a saved check-in list after an offline start', async () => {
  const { official, event } = await server.call('createCheckInFixture');
  const phone = await renderApp({ user: official, path: `/events/${event.id}/check-in` });
  await waitFor(() => expect(phone.storage.cache.get('checkInLists')).toContain(event.id));
  phone.setAirplaneMode(true);
  await renderApp({ phone, path: '/manage' });

  await press(event.title);

  expect(await screen.findByText(/^\d+ of \d+ checked in$/)).toBeOnTheScreen();
});
