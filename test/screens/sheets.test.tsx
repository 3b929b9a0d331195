import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Modal } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { showToast } from '@/shared/state/toastStore';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openFilterSheet() {
  await renderApp({ user: await server.call('createUser'), path: '/events' });
  await press('Filter: Level');
  await screen.findByRole('radio', { name: 'State' });
}

function pressBackdrop() {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

it('closes on Android’s Back', async () => {
  await openFilterSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('radio', { name: 'State' })).toBeNull();
});

it('closes on a tap outside', async () => {
  await openFilterSheet();

  pressBackdrop();

  expect(screen.queryByRole('radio', { name: 'State' })).toBeNull();
});

it('closes only the keyboard on a tap outside while the keyboard is open', async () => {
  await openFilterSheet();
  KeyboardController.isVisible.mockReturnValueOnce(true);

  pressBackdrop();

  expect(KeyboardController.dismiss).toHaveBeenCalled();
  expect(screen.getByRole('radio', { name: 'State' })).toBeOnTheScreen();
});

it('shows and announces a toast in the open sheet’s window alone', async () => {
  await openFilterSheet();

  act(() => showToast('Saved'));

  expect(screen.getAllByText('Saved')).toEqual(within(screen.UNSAFE_getByType(Modal)).getAllByText('Saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('removes the toast of an earlier action when it opens', async () => {
  await renderApp({ user: await server.call('createUser'), path: '/events' });
  act(() => showToast('Saved'));

  await press('Filter: Level');

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});

it('hides while another screen covers its own', async () => {
  await openFilterSheet();

  act(() => router.push('/notifications'));

  await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false));
});
