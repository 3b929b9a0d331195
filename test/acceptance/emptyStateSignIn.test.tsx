import { screen } from '@testing-library/react-native';

import { enterText, pickDate, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function enterChildDetails(fullName, dob) {
  await enterText('Full name', fullName);
  await pickDate('Date of birth', dob);
  await press('Female', 'radio');
  await press('Speed', 'checkbox');
  await press('I am this child’s parent or guardian', 'checkbox');
}

describe('Acceptance check 1: empty-state sign-in', () => {
  it('shows both children without entries after a new parent signs in and adds them', async () => {
    await server.call('createDistrict', { name: 'Mysuru' });
    await renderApp();

    await enterText('Mobile number or e-mail', '81234 56789');
    await press('Send code');
    await screen.findByText('Enter your code');
    await enterText('6-digit code', await server.call('getLastCode'));

    await enterText('Your name', 'Lakshmi Rao');
    await press('Parent', 'radio');
    await press('Continue');

    await enterChildDetails('Ananya Rao', '2015-01-02');
    await press('District');
    await press('Mysuru', 'radio');
    await press('Save skater');
    await press('Add another child');
    await enterChildDetails('Meera Rao', '2018-06-15');
    await press('Save skater');
    await screen.findByText('Meera Rao has been added');
    await press('Done');

    await press('Entries', 'tab');

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
    expect(await screen.findByText('Meera Rao')).toBeOnTheScreen();
    expect(await screen.findAllByText('No entries yet')).toHaveLength(2);
  });
});
