import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('requests membership for the skater whose profile opened it', async () => {
  const { owner, club } = await server.call('createMembershipFixture', {
    fullName: 'Ananya Rao',
    clubId: null,
  });
  const sibling = await server.call('createSkater', owner, {
    fullName: 'Meera Rao',
    districtId: club.districtId,
  });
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

it('lists the clubs of the skater’s district, and finds others by search', async () => {
  const { owner, skater, club } = await server.call('createMembershipFixture', { clubId: null });
  await server.call('createClub', { name: 'Udupi Rollers' });
  await renderApp({ user: owner, path: `/directory?skaterId=${skater.id}` });
  await screen.findByText('Search to find a club in another district.');
  await screen.findByText(club.name);
  expect(screen.queryByText('Udupi Rollers')).toBeNull();

  await enterText('Search by club or district', 'udupi');

  expect(await screen.findByText('Udupi Rollers')).toBeOnTheScreen();
});

it('asks which skater is to leave their club when several are members', async () => {
  const { owner, club } = await server.call('createMembershipFixture');
  await server.call('createSkater', owner, { clubId: club.id });
  const otherClub = await server.call('createClub');
  await renderApp({ user: owner, path: `/clubs/${otherClub.id}` });
  await press('Request to join');

  await press('Send request');

  expect(await screen.findByText('Choose a skater')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('prefills the club for a first skater who is added from its screen', async () => {
  const club = await server.call('createClub', { name: 'Udupi Rollers' });
  await renderApp({ user: await server.call('createUser'), path: `/clubs/${club.id}` });

  await press('Add a skater');

  expect(await screen.findByRole('button', { name: 'Club, Udupi Rollers' })).toBeOnTheScreen();
});

it('cancels a request from the club’s screen', async () => {
  const { owner, club } = await server.call('createMembershipFixture', {
    fullName: 'Ananya Rao',
    membershipStatus: 'pending',
  });
  await renderApp({ user: owner, path: `/clubs/${club.id}` });

  await press('Cancel request: Ananya Rao');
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
  await waitFor(() => expect(screen.queryByText('Udupi')).not.toBeOnTheScreen());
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

it('keeps the details of a rejected application for the next one', async () => {
  const [applicant, district] = [await server.call('createUser'), await server.call('createDistrict')];
  const club = await server.request(applicant, 'POST', '/clubs', {
    name: 'Lakeside Skaters',
    districtId: district.id,
    address: 'Lake Road & 4th Cross',
    contactPhone: '+918123456789',
  });
  await server.request(await server.call('createStateAdmin'), 'POST', `/clubs/${club.id}/decision`, {
    decision: 'reject',
    reason: 'Add an e-mail address',
  });
  await renderApp({ user: applicant, path: `/clubs/${club.id}` });

  await press('Apply again');

  expect(await screen.findByLabelText('Where it trains')).toHaveDisplayValue('Lake Road & 4th Cross');
  expect(screen.getByLabelText('Public phone number')).toHaveDisplayValue('+918123456789');
});
