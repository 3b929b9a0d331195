import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { signOut } from '@/core/session/signOut';

import { enterText, press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { waitForPushes, waitForPushRegistration } from '../support/pushes';
import { closeApp, renderApp } from '../support/renderApp';
import { server } from '../support/server';

const MINUTES_PER_DAY = 24 * 60;

/** Notifies `user` that `eventTitle` changed. */
async function notifyOfEvent(user, eventTitle = 'Mysuru Open') {
  const event = await server.call('createEvent', { title: eventTitle });
  await server.call('createNotification', user, {
    type: 'event_changed',
    targetId: event.id,
    parameters: { eventTitle },
  });
}

async function signIn(user) {
  await enterText('Mobile number or e-mail', user.contact);
  await press('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', await server.call('getLastCode'));
}

function listStreamRequests({ services }) {
  return services.fetch.mock.calls
    .map(([request, { signal }], index) => ({
      url: request.url,
      signal,
      response: services.fetch.mock.results[index].value,
    }))
    .filter(({ url }) => url.endsWith('/notifications/stream'));
}

/** Starts the app and waits until the server has accepted its stream and its push token. */
async function renderConnectedApp(options) {
  const phone = await renderApp(options);
  await waitFor(() => listStreamRequests(phone)[0].response);
  await waitForPushRegistration(phone);
  return phone;
}

/** Without pushes, only the stream can bring an update. */
function createPhoneWithoutPermission() {
  const phone = createPhone();
  phone.services.pushGateway.isPermissionGranted = false;
  return phone;
}

/** Makes a proxy answer the first `failureCount` stream requests with 503. */
function refuseStreamRequests({ services }, failureCount = Infinity) {
  const sendRequest = services.fetch.getMockImplementation();
  services.fetch.mockImplementation((request, init) =>
    request.url.endsWith('/notifications/stream') && listStreamRequests({ services }).length <= failureCount
      ? Promise.resolve(new Response(null, { status: 503 }))
      : sendRequest(request, init),
  );
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('inbox', () => {
  it('groups notifications by day, newest first', async () => {
    const user = await server.call('createUser');
    for (const dayCount of [0, 2, 1]) {
      await server.call('advanceMinutes', dayCount * MINUTES_PER_DAY);
      await notifyOfEvent(user);
    }

    await renderApp({ user, path: '/notifications' });

    await screen.findByText('Today');
    expect(screen.getAllByText(/Today|Yesterday|Feb/).map((heading) => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
      'Tue 2 Feb',
    ]);
  });

  it('opens a notification’s target and marks only that notification as read', async () => {
    const user = await server.call('createUser');
    await notifyOfEvent(user, 'Mysuru Open');
    await notifyOfEvent(user, 'Udupi Open');
    await renderApp({ user, path: '/notifications' });
    await screen.findByText('2 unread');

    await press(/Mysuru Open/);

    await screen.findByRole('heading', { name: 'Mysuru Open' });
    await press('Back');
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const user = await server.call('createUser');
    for (let index = 0; index < 21; index += 1) await server.call('createNotification', user);
    await renderApp({ user, path: '/notifications' });
    await screen.findByText('Today');

    await waitFor(() => {
      const list = screen.UNSAFE_getAllByProps({ onEndReachedThreshold: 1 })[0];
      fireEvent(list, 'endReached');
      expect(list.props.data.length).toBe(21);
    });
  });

  it('marks all as read', async () => {
    const user = await server.call('createUser');
    await notifyOfEvent(user);
    await notifyOfEvent(user);
    await renderApp({ user, path: '/notifications' });
    expect(await screen.findAllByLabelText('Unread')).toHaveLength(2);

    await press('Mark all read');

    await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
  });

  it('says that a target is no longer available after its role was revoked', async () => {
    const user = await server.call('createUser');
    await server.call('createNotification', user, { type: 'role_granted' });
    await renderApp({ user, path: '/notifications' });

    await press(/You have a new role/);

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });

  it('leads from the empty inbox to the events', async () => {
    await renderApp({ user: await server.call('createUser') });
    await press('Notifications');

    await press('Browse events');

    expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
  });

  it('opens offline without an earlier visit, and disables Mark all read', async () => {
    const user = await server.call('createUser');
    await notifyOfEvent(user);
    const phone = await renderApp({ user });
    await waitFor(() => expect(phone.storage.cache.get('queries')).toContain('Event details changed'));
    phone.setAirplaneMode(true);

    await press('Notifications, 1 unread');

    expect(await screen.findByText('Event details changed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });
});

describe('live updates', () => {
  it('raises the club admin’s badges when an entry arrives', async () => {
    const { clubAdmin, owner, event, skater } = await server.call('createEntryFixture');
    await renderConnectedApp({ user: clubAdmin, phone: createPhoneWithoutPermission() });

    await server.call('submitEntry', owner, event, skater);

    expect(await screen.findByRole('tab', { name: 'Manage, 1 waiting' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  it('lowers a second admin’s badge after a decision', async () => {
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

  it('reconnects after refused attempts and refetches what it missed', async () => {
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
});

describe('push', () => {
  it('shows no second banner when the push follows the stream', async () => {
    const user = await server.call('createUser');
    const phone = createPhone();
    const onReceive = jest.spyOn(phone.services.pushGateway, 'onReceive').mockReturnValue(() => {});
    await renderConnectedApp({ user, phone });
    await notifyOfEvent(user);
    await press('Dismiss notification');
    const [payload] = await waitForPushes(phone.services.pushGateway.token);

    const [receivePush] = onReceive.mock.lastCall;
    act(() => receivePush(payload));

    expect(screen.queryByTestId('notification-banner')).toBeNull();
  });

  it('shows the banner and the unread count from a push while the stream is down', async () => {
    const user = await server.call('createUser');
    const phone = createPhone();
    refuseStreamRequests(phone);
    await renderConnectedApp({ user, phone });

    await notifyOfEvent(user);

    expect(
      within(await screen.findByTestId('notification-banner')).getByText(/Mysuru Open/),
    ).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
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

  it('gives up the phone’s token on sign-out', async () => {
    const phone = await renderConnectedApp({ user: await server.call('createUser') });
    const unregisterToken = jest.spyOn(phone.services.pushGateway, 'unregisterToken');

    act(signOut);

    expect(unregisterToken).toHaveBeenCalledTimes(1);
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
});
