import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('requests membership for the skater whose profile opened it', async () => {
  const { owner, club } = await server.call('createMembershipFixture', {
    fullName: 'Ananya Rao',
    clubId: null,
  });
  const sibling = await server.call('createSkater', owner, { fullName: 'Meera Rao' });
  await renderApp({ user: owner, path: `/skaters/${sibling.id}` });

  await press('Join a club');
  await press(club.name);
  await press('Request to join');
  await press('Send request');

  await screen.findByText('Request sent');
  expect(await server.request(owner, 'GET', `/skaters/${sibling.id}`)).toMatchObject({
    clubId: club.id,
    membershipStatus: 'pending',
  });
});

it('cancels a request from the club’s screen', async () => {
  const { owner, club } = await server.call('createMembershipFixture', {
    fullName: 'Ananya Rao',
    membershipStatus: 'pending',
  });
  await renderApp({ user: owner, path: `/clubs/${club.id}` });

  await press('Cancel request');
  await press('Cancel request');

  expect(await screen.findByRole('button', { name: 'Request to join' })).toBeOnTheScreen();
});

it('finds a district by its Kannada name and shows its official', async () => {
  const district = await server.call('createDistrict', { name: 'Mysuru', kannadaName: 'ಮೈಸೂರು' });
  const official = await server.call('createDistrictOfficial', district);
  await server.call('createDistrict', { name: 'Udupi' });
  await renderApp({ user: await server.call('createUser'), path: '/directory' });
  await press('Districts', 'tab');
  await screen.findByText('Udupi');

  await enterText('Search districts', 'ಮೈಸೂ');
  await waitFor(() => expect(screen.queryByText('Udupi')).toBeNull());
  await press('Mysuru');

  expect(await screen.findByText(official.name)).toBeOnTheScreen();
});

it('registers a club without the applicant’s sign-in number, and lists the application', async () => {
  await server.call('createDistrict', { name: 'Mysuru' });
  const user = await server.call('createUser');
  await renderApp({ user, path: '/directory' });
  await press('Register a club');
  await enterText('Club name', 'Lakeside Skaters');
  await press('District');
  await press('Mysuru', 'radio');

  await press('Send application');
  await screen.findByText('No contact details yet');
  await press('Back');

  expect(await screen.findByText('Your applications')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
});
