import { act, screen, waitFor, within } from '@testing-library/react-native';

import { signOut } from '@/core/session/signOut';

import { enterText, press } from '../support/interactions';
import {
  createPhoneWithoutPermission,
  notifyOfEvent,
  refuseStreamRequests,
  renderConnectedApp,
} from '../support/notifications';
import { createPhone } from '../support/phone';
import { waitForPushes, waitForPushRegistration } from '../support/pushes';
import { closeApp, renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function signIn(user) {
  await enterText('Mobile number or e-mail', user.contact);
  await press('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', await server.call('getLastCode'));
}

it('shows no second banner when the push follows the stream', async () => {
  const user = await server.call('createUser');
  const phone = createPhone();
  const onReceive = jest.spyOn(phone.services.pushGateway, 'onReceive').mockReturnValue(() => {});
  await renderConnectedApp({ user, phone });
  await notifyOfEvent(user);
  await press('Dismiss notification');
  const [payload] = await waitForPushes(phone.services.pushGateway.token);

  const [receivePush] = onReceive.mock.lastCall;
  await act(() => receivePush(payload));

  expect(screen.queryByTestId('notification-banner')).toBeNull();
});

it('shows the banner and the unread count from a push while the stream is down', async () => {
  const user = await server.call('createUser');
  const phone = createPhone();
  refuseStreamRequests(phone);
  await renderConnectedApp({ user, phone });

  await notifyOfEvent(user);

  expect(within(await screen.findByTestId('notification-banner')).getByText(/Mysuru Open/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('names the skater in the banner of a push, which does not', async () => {
  const { owner, clubAdmin, entry } = await server.call('createSubmittedEntryFixture', {
    skater: { fullName: 'Ananya Rao' },
  });
  const phone = createPhone();
  refuseStreamRequests(phone);
  await renderConnectedApp({ user: owner, phone });

  await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });

  expect(await screen.findByTestId('notification-banner')).toHaveTextContent(/Ananya Rao is confirmed/);
  expect(JSON.stringify(await waitForPushes(phone.services.pushGateway.token))).not.toContain('Ananya');
});

it('opens a push that was tapped while signed out after sign-in', async () => {
  const user = await server.call('createUser');
  const pushToken = await server.call('createPushToken', user);
  await notifyOfEvent(user);
  const phone = createPhone();
  phone.services.pushGateway.tapPush((await waitForPushes(pushToken))[0]);
  await renderApp({ phone });

  await signIn(user);

  expect(await screen.findByRole('heading', { name: 'Mysuru Open' })).toBeOnTheScreen();
});

it('opens Manage for a role that was granted while the app was closed', async () => {
  const user = await server.call('createUser');
  const phone = await renderConnectedApp({ user });
  await closeApp();
  await server.request(await server.call('createStateAdmin'), 'POST', `/users/${user.id}/roles`, {
    role: 'state_admin',
  });
  phone.services.pushGateway.tapPush((await waitForPushes(phone.services.pushGateway.token))[0]);

  await renderApp({ phone });

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Manage' })).toBeSelected());
});

it.each([
  ['online', false],
  ['offline', true],
])('sends the next user none of the pushes of a user who signed out %s', async (_connection, isOffline) => {
  const [previousUser, nextUser] = [await server.call('createUser'), await server.call('createUser')];
  const phone = await renderConnectedApp({ user: previousUser });
  phone.setAirplaneMode(isOffline);
  act(signOut);
  phone.setAirplaneMode(false);
  await signIn(nextUser);
  await screen.findByRole('tab', { name: 'Home' });
  await waitForPushRegistration(phone);

  await notifyOfEvent(previousUser, 'Previous user’s event');
  await server.call('runJobs');
  await notifyOfEvent(nextUser, 'Next user’s event');

  expect(await waitForPushes(phone.services.pushGateway.token)).toMatchObject([
    { body: expect.stringContaining('Next user’s event') },
  ]);
});

it('unregisters the phone’s token on sign-out', async () => {
  const phone = await renderConnectedApp({ user: await server.call('createUser') });
  const unregisterToken = jest.spyOn(phone.services.pushGateway, 'unregisterToken');

  act(signOut);

  expect(unregisterToken).toHaveBeenCalledTimes(1);
});

it('retries a failed unregistration of the token', async () => {
  const phone = await renderConnectedApp({ user: await server.call('createUser') });
  const unregisterToken = jest.spyOn(phone.services.pushGateway, 'unregisterToken');
  unregisterToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  act(signOut);

  await waitFor(() => expect(unregisterToken).toHaveBeenCalledTimes(2));
});

it('links to the system’s settings when the permission is denied', async () => {
  const phone = await renderApp({
    user: await server.call('createUser'),
    phone: createPhoneWithoutPermission(),
  });

  await press('Open settings');

  expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('shows the permission tip only once', async () => {
  const user = await server.call('createUser');
  const phone = await renderApp({ user, phone: createPhoneWithoutPermission() });
  await screen.findByText('Notifications are turned off');
  await closeApp();
  await notifyOfEvent(user);

  await renderApp({ phone });

  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  expect(screen.queryByText('Notifications are turned off')).toBeNull();
});
