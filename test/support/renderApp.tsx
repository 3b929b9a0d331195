import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { queryClient } from '@/core/api/queryClient';
import { installServices } from '@/core/device/services';
import { useSessionStore } from '@/core/session/sessionStore';
import { useConnectionStore } from '@/shared/state/connectionStore';
import { useServerClockStore } from '@/shared/state/serverTime';
import { hideToast } from '@/shared/state/toastStore';

import { createPhone } from './phone';
import { server } from './server';

const routeContext = getMockContext('src/app');

/** Ends the app's process: what is not in the phone's storage is lost. */
export async function closeApp() {
  await cleanupAsync();
  queryClient.clear();
  useSessionStore.setState({ token: null, user: null, hasExpired: false });
  useServerClockStore.setState(useServerClockStore.getInitialState());
  hideToast();
}

/** Starts the whole app at `path`, signed in as `user` if one is given, and returns the phone. */
export async function renderApp({
  user = undefined,
  path = '/',
  phone = createPhone(),
  context = routeContext,
} = {}) {
  await closeApp();
  if (user) {
    phone.storage.token = user.token;
    phone.storage.cache.set('user', JSON.stringify(await server.request(user, 'GET', '/me')));
  }
  useConnectionStore.setState({ isDeviceConnected: phone.network.isConnected, isServerReachable: true });
  installServices(phone.services);

  render(<ExpoRoot context={context} location={path} />);
  await waitFor(() =>
    expect(screen.queryAllByRole('button').length + screen.queryAllByRole('tab').length).toBeGreaterThan(0),
  );
  return phone;
}

/** Waits until the phone's offline cache contains `text`. */
export async function waitForCache(phone, text) {
  await waitFor(() => expect(phone.storage.cache.get('queries')).toContain(text));
}
