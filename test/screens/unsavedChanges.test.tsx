import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openNameForm() {
  await renderApp({ user: await server.call('createUser'), path: '/profile' });
  await press('Change your name');
}

it('asks before Back discards a form that was corrected after a refusal', async () => {
  await openNameForm();
  await enterText('Your name', '123');
  await press('Save');
  await screen.findByText('A name needs at least one letter');
  await enterText('Your name', 'Lakshmi Rao');

  await press(/^Back$/);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('announces a field’s error to a screen reader', async () => {
  await openNameForm();
  await enterText('Your name', '');

  await press('Save');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Your name. This is required'),
  );
});

it('leaves the form on Discard', async () => {
  await openNameForm();
  await enterText('Your name', 'Lakshmi Rao');
  await press(/^Back$/);

  await press(/^Discard$/);

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('leaves a saved form without asking', async () => {
  await openNameForm();
  await enterText('Your name', 'Lakshmi Rao');

  await press('Save');

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
});
