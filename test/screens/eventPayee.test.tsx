import { screen } from '@testing-library/react-native';

import { fillRequiredFields, openEditForm, saveChanges, saveDraft } from '../support/eventForm';
import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const PAYEE = { name: 'Mysuru Association', upiId: 'mysuru@examplebank' };

it('asks for a payee when no gateway is set up, and offers the district’s last one', async () => {
  await server.call('disablePayments');
  const district = await server.call('createDistrict');
  await server.call('createEvent', { districtId: district.id, payee: PAYEE });
  const user = await server.call('createDistrictOfficial', district);
  await renderApp({ user, path: '/manage-events/new' });
  await fillRequiredFields();
  await enterText(/^Fee per skater/, '400');

  await press(/Use the last account/);

  expect(await saveDraft(user)).toMatchObject({ feeInr: 40_000, payee: PAYEE });
});

it('shows a refused UPI ID beside its field, and saves the corrected one', async () => {
  const event = await server.call('createEvent', { feeInr: 40_000 });
  const user = await openEditForm(event);
  await press('UPI to your account', 'radio');
  await enterText('Account name', PAYEE.name);
  await enterText('UPI ID', 'treasurer@gmail.com');
  await press('Save changes');
  await screen.findByText('Enter a UPI ID such as name@bank');

  await enterText('UPI ID', PAYEE.upiId);

  expect((await saveChanges(user, event)).payee).toEqual(PAYEE);
});

it('removes the payee when the gateway is chosen', async () => {
  const event = await server.call('createEvent', { feeInr: 40_000, payee: PAYEE });
  const user = await openEditForm(event);

  await press('Payment gateway', 'radio');

  expect((await saveChanges(user, event)).payee).toBeNull();
});
