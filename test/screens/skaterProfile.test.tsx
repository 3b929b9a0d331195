import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

function createFamily(options = {}) {
  return server.call('createMembershipFixture', { fullName: 'Ananya Rao', ...options });
}

it('changes the club through the directory', async () => {
  const { owner, skater, district } = await createFamily();
  await server.call('createSkater', owner, { fullName: 'Meera Rao' });
  const otherClub = await server.call('createClub', { name: 'Chamundi Academy', districtId: district.id });
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });

  await press('Change club');
  await press('Chamundi Academy');
  await press('Request to join');
  await press('Send request');

  await screen.findByText('Request sent');
  expect(await server.request(owner, 'GET', `/skaters/${skater.id}`)).toMatchObject({ clubId: otherClub.id });
});

it('shows why leaving is refused while an entry is pending', async () => {
  const { owner, skater } = await server.call('createSubmittedEntryFixture');
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });

  await press('Leave club');
  await press('Leave club');

  expect(await screen.findByText(/^The entry for .* is still pending with/)).toBeOnTheScreen();
});

it('shows a rejection’s reason and asks again', async () => {
  const { owner, skater, clubAdmin } = await createFamily({ membershipStatus: 'pending' });
  await server.request(clubAdmin, 'POST', `/membership-requests/${skater.membershipRequestId}/decision`, {
    decision: 'reject',
    reason: 'No places left',
  });
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });
  await screen.findByText('No places left');

  await press('Ask again');

  expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
});

it('deletes the skater after a confirmation', async () => {
  const { owner, skater } = await createFamily();
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });

  await press('Delete skater');
  await press('Delete skater');

  await screen.findByText('Ananya Rao was deleted');
  expect((await server.request(owner, 'GET', '/skaters')).items).toEqual([]);
});

it('offers no edit of a skater that was deleted on another phone', async () => {
  const { owner, skater } = await createFamily();
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });
  await screen.findByRole('button', { name: 'Delete skater' });
  await screen.findByText('No entries yet');

  await server.request(owner, 'DELETE', `/skaters/${skater.id}`);

  await screen.findByText('Not available');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('opens offline after a cold start, without the ID number on the phone', async () => {
  const { owner, skater } = await createFamily({ idNumber: 'AB123456' });
  const phone = createPhone();
  await renderApp({ user: owner, path: `/skaters/${skater.id}`, phone });
  await screen.findByText('AB123456');
  await waitForCache(phone, 'Ananya Rao');
  phone.network.isConnected = false;

  await renderApp({ phone, path: `/skaters/${skater.id}` });

  expect(await screen.findByText('RB-000001')).toBeOnTheScreen();
  expect(phone.storage.cache.get('queries')).not.toContain('AB123456');
});

it('is read-only for the club admin, with a masked ID number and a call to the parent', async () => {
  const { owner, skater, clubAdmin } = await createFamily({ idNumber: 'AB123456' });
  await renderApp({ user: clubAdmin, path: `/skaters/${skater.id}` });

  await press('Call');

  expect(openURL).toHaveBeenCalledWith(`tel:${owner.contact}`);
  expect(screen.getByText('•••• 3456')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Show|Leave club|Delete skater)$/ })).toBeNull();
});

it('reveals the ID number to a state admin after a confirmation', async () => {
  const { skater } = await createFamily({ idNumber: 'AB123456' });
  await renderApp({ user: await server.call('createStateAdmin'), path: `/skaters/${skater.id}` });

  await press('Show');
  await press('Show number');

  expect(await screen.findByText('AB123456')).toBeOnTheScreen();
});
