import { screen } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

it('gives a role to a contact that has not signed in', async () => {
  await server.call('createDistrict', { name: 'Udupi' });
  await renderAsStateAdmin('/people');
  await press('Give a role');
  await press('Person');
  await enterText('Name, mobile number or e-mail', '081234 56789');
  await press('Use 081234 56789');
  await press('District official', 'radio');
  await press('District');
  await press('Udupi', 'radio');

  await press('Give this role');

  expect(await screen.findByRole('button', { name: '+91 81234 56789' })).toHaveTextContent(
    /District official\sUdupi/,
  );
});

it('gives a role to a person found by their number', async () => {
  const user = await server.call('createUser', { name: 'Rita Lobo', contact: '+918123456789' });
  const club = await server.call('createClub', { name: 'Udupi Rollers' });
  await renderAsStateAdmin('/people');
  await enterText('Name, mobile number or e-mail', '81234 56789');
  await press('Rita Lobo');
  await screen.findByText('No staff role');
  await press('Give a role');
  await press('Club');
  await press('Udupi Rollers', 'radio');

  await press('Give this role');

  await screen.findByText('Rita Lobo now has this role');
  expect((await server.request(user, 'GET', '/me')).clubId).toBe(club.id);
});

it('needs no club once another role is chosen', async () => {
  const user = await server.call('createUser', { name: 'Rita Lobo' });
  await renderAsStateAdmin(`/people/grant?userId=${user.id}`);
  await press('Give this role');
  await screen.findByText('This is required');

  await press('State administrator', 'radio');
  await press('Give this role');

  expect(await screen.findByText('Rita Lobo now has this role')).toBeOnTheScreen();
});

it('revokes a role after a confirmation', async () => {
  const { clubAdmin } = await server.call('createClubFixture', { name: 'Udupi Rollers' });
  await renderAsStateAdmin(`/people/${clubAdmin.id}`);

  await press('Remove role: Club administrator · Udupi Rollers');
  await press('Remove role');

  expect(await screen.findByText('No staff role')).toBeOnTheScreen();
});

it('shows why the last state admin cannot be revoked', async () => {
  const stateAdmin = await renderAsStateAdmin('/people');
  await press(stateAdmin.name);

  await press('Remove role: State administrator');
  await press('Remove role');

  expect(await screen.findByText('Make someone else a state administrator first')).toBeOnTheScreen();
});
