import { screen } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

it('renames a district and adds its Kannada name', async () => {
  const district = await server.call('createDistrict', { name: 'Mysore' });
  const stateAdmin = await renderAsStateAdmin('/manage-districts');
  await press('Mysore');

  await enterText('Name in English', 'Mysuru');
  await enterText('Name in Kannada', 'ಮೈಸೂರು');
  await press('Save');

  await screen.findByText('Saved');
  expect(await server.request(stateAdmin, 'GET', `/districts/${district.id}`)).toMatchObject({
    name: 'Mysuru',
    kannadaName: 'ಮೈಸೂರು',
  });
});

it('keeps the form when the name is taken', async () => {
  await server.call('createDistrict', { name: 'Mysuru' });
  await renderAsStateAdmin('/manage-districts/new');

  await enterText('Name in English', 'MYSURU');
  await press('Save');

  expect(await screen.findByText('A district with this name already exists')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('MYSURU');
});

it('deactivates a district after a confirmation', async () => {
  const district = await server.call('createDistrict', { name: 'Udupi' });
  await renderAsStateAdmin(`/districts/${district.id}/edit`);

  await press('Deactivate district');
  await press('Deactivate');

  expect(await screen.findByText('Udupi is inactive')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Reactivate district' })).toBeOnTheScreen();
});

it('lets an official edit the contact details but not the name', async () => {
  const district = await server.call('createDistrict');
  const official = await server.call('createDistrictOfficial', district);
  await renderApp({ user: official, path: '/manage' });
  await press('Contact details');

  await enterText('Public phone number', '0821 241 9000');
  expect(screen.queryByLabelText('Name in English')).toBeNull();
  await press('Save');

  await screen.findByText('Saved');
  expect((await server.request(official, 'GET', `/districts/${district.id}`)).contactPhone).toBe(
    '+918212419000',
  );
});

it('shows a landline with its STD code', async () => {
  const user = await server.call('createStateAdmin');
  const { id } = await server.request(user, 'POST', '/districts', {
    name: 'Mysuru',
    contactPhone: '0821 2423800',
  });

  await renderApp({ user, path: `/districts/${id}` });

  expect(await screen.findByText('0821 242 3800')).toBeOnTheScreen();
});

it('marks a district that has no official', async () => {
  await server.call('createDistrict', { name: 'Udupi' });

  await renderAsStateAdmin('/manage-districts');

  expect(await screen.findByRole('button', { name: 'Udupi' })).toHaveTextContent(/No official/);
});
