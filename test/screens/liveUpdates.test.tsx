import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createPhoneWithoutPermission,
  listStreamRequests,
  notifyOfEvent,
  refuseStreamRequests,
  renderConnectedApp,
} from '../support/notifications';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('increments the club admin’s badges when an entry arrives', async () => {
  const { clubAdmin, owner, event, skater } = await server.call('createEntryFixture');
  await renderConnectedApp({ user: clubAdmin, phone: createPhoneWithoutPermission() });

  await server.call('submitEntry', owner, event, skater);

  expect(await screen.findByRole('tab', { name: 'Manage, 1 waiting' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('decrements a second admin’s badge after a decision', async () => {
  const { club, clubAdmin, entry } = await server.call('createSubmittedEntryFixture');
  await renderConnectedApp({ user: await server.call('createClubAdmin', club) });
  await screen.findByRole('tab', { name: 'Manage, 1 waiting' });

  await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });

  await waitFor(() => expect(screen.queryAllByLabelText('Manage, 1 waiting').length).toBe(0));
});

it('closes the stream in the background and refetches on return', async () => {
  const user = await server.call('createUser');
  const phone = await renderConnectedApp({ user, phone: createPhoneWithoutPermission() });

  setAppState('background');
  expect(listStreamRequests(phone).map(({ signal }) => signal.aborted)).toEqual([true]);
  await notifyOfEvent(user);
  setAppState('active');

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('reconnects after refused attempts and refetches the changed data', async () => {
  const user = await server.call('createUser');
  const phone = createPhoneWithoutPermission();
  refuseStreamRequests(phone, 2);
  await renderApp({ user, phone, path: '/notifications' });
  await screen.findByText('Nothing new yet');

  await notifyOfEvent(user);

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  await waitFor(() => expect(listStreamRequests(phone)).toHaveLength(3));
});

it('signs out when another device ends the session', async () => {
  const user = await server.call('createUser');
  await renderConnectedApp({ user });

  await server.request(user, 'DELETE', '/auth/sessions');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('keeps a Kannada phone’s banners in Kannada after a sign-in on an English phone', async () => {
  const user = await server.call('createUser', { language: 'kn' });
  await renderConnectedApp({ user, phone: createPhoneWithoutPermission() });
  await server.request({}, 'POST', '/auth/code', { contact: user.contact });
  await server.request({}, 'POST', '/auth/verify', {
    contact: user.contact,
    code: await server.call('getLastCode'),
  });

  await notifyOfEvent(user);

  expect(await screen.findByTestId('notification-banner')).toHaveTextContent(/\p{Script=Kannada}/u);
});
