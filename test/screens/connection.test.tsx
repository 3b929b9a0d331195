import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { callApi } from '@/core/api/apiClient';
import { queryClient } from '@/core/api/queryClient';
import { signOut } from '@/core/session/signOut';
import { useConnectionStore } from '@/shared/state/connectionStore';

import { createDeferred } from '../support/createDeferred';
import { enterText, press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

async function renderWithCachedEntry() {
  const fixture = await server.call('createConfirmedEntryFixture', { skater: { fullName: 'Ananya Rao' } });
  const phone = await renderApp({ user: fixture.owner, path: '/entries' });
  await waitForCache(phone, fixture.entry.id);
  return { ...fixture, phone };
}

describe('a cold start', () => {
  it('stays signed in after the system has purged the cache', async () => {
    const { phone } = await renderWithCachedEntry();
    await waitFor(() => expect(phone.durableKeys).toContain('user'));
    phone.purgeCache();

    await renderApp({ phone, path: '/entries' });

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
  });

  it('is signed out after a reinstall, which keeps the keychain', async () => {
    const { phone } = await renderWithCachedEntry();
    phone.storage.cache.clear();

    await renderApp({ phone });

    expect(await screen.findByText('Send code')).toBeOnTheScreen();
  });
});

it('announces the loss of the connection to a screen reader once', async () => {
  // A user without entries, whose notifications would be announced too.
  const phone = await renderApp({ user: await server.call('createUser'), path: '/entries' });
  await screen.findByRole('tab', { name: 'Entries' });

  phone.setAirplaneMode(true);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Changes are turned off until the connection is back.'],
  ]);
});

it('reads the network state again on a return to the foreground', async () => {
  await renderApp();

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

describe('an unreachable server', () => {
  it('counts as offline and leaves the user signed in on cached data', async () => {
    const { phone } = await renderWithCachedEntry();
    phone.network.isServerReachable = false;

    await renderApp({ phone, path: '/entries' });

    expect(await screen.findByText('Cannot reach Rollbook')).toBeOnTheScreen();
    expect(screen.getByText('Ananya Rao')).toBeOnTheScreen();
  });

  it('recovers without an action by the user', async () => {
    await server.call('createEvent', { title: 'State Championship' });
    const phone = createPhone();
    phone.network.isServerReachable = false;
    await renderApp({ user: await server.call('createUser'), phone, path: '/events' });
    await screen.findByText('Not saved on this phone');

    phone.network.isServerReachable = true;

    expect(await screen.findByText('State Championship')).toBeOnTheScreen();
  });
});

describe('a network that hangs', () => {
  /** Starts the app without any response, and lets its requests time out. */
  async function renderWithTimeouts({ phone, ...options }) {
    const timeoutController = new AbortController();
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
    const sendRequest = phone.services.fetch.getMockImplementation();
    phone.holdRequests();
    await renderApp({ phone, ...options });

    const requestedTimeouts = timeoutSpy.mock.calls.flat();
    timeoutSpy.mockRestore();
    timeoutController.abort();
    return { requestedTimeouts, restoreNetwork: () => phone.services.fetch.mockImplementation(sendRequest) };
  }

  it('counts as offline after 15 seconds, which turns changes off', async () => {
    const { phone, entry } = await renderWithCachedEntry();

    const { requestedTimeouts } = await renderWithTimeouts({ phone, path: `/entries/${entry.id}` });

    expect(new Set(requestedTimeouts)).toEqual(new Set([15_000]));
    expect(await screen.findByText('Cannot reach Rollbook')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Withdraw/ })).toBeDisabled();
  });

  it('loads the screen by itself once the network answers', async () => {
    await server.call('createEvent', { title: 'State Championship' });
    const user = await server.call('createUser');
    const { restoreNetwork } = await renderWithTimeouts({ user, phone: createPhone(), path: '/events' });
    await screen.findByText('Not saved on this phone');

    restoreNetwork();

    expect(await screen.findByText('State Championship')).toBeOnTheScreen();
  });

  it('is not assumed after a timeout if a later request was answered', async () => {
    await renderApp();
    const timeoutController = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
    const { promise: slowResponse, resolve: endSlowRequest } = createDeferred();
    const slowRequest = callApi(() => slowResponse.then(() => Promise.reject(new Error('Aborted'))));
    await callApi((apiClient) => apiClient.GET('/health'));

    timeoutController.abort();
    endSlowRequest();

    await expect(slowRequest).rejects.toMatchObject({ code: 'timeout' });
    expect(useConnectionStore.getState().isServerReachable).toBe(true);
  });
});

describe('the end of a session', () => {
  async function expectEmptyPhone(phone) {
    await screen.findByText('Send code');
    await waitFor(() => expect(phone.storage).toEqual({ token: null, cache: new Map([['language', 'en']]) }));
  }

  it('signs out and clears the phone on a 401', async () => {
    const { phone, owner } = await renderWithCachedEntry();
    await server.request(owner, 'DELETE', '/auth/sessions');

    void queryClient.invalidateQueries();

    await expectEmptyPhone(phone);
  });

  it('signs out and clears the phone while offline', async () => {
    const { phone } = await renderWithCachedEntry();
    phone.setAirplaneMode(true);

    act(signOut);

    await expectEmptyPhone(phone);
  });

  it('retains no data of user A after user B signs in, even when A’s responses arrive late', async () => {
    const { phone, owner, skater } = await renderWithCachedEntry();
    const userB = await server.call('createUser');
    await server.call('createSkater', userB, { fullName: 'Dhruv Shetty' });
    const { promise: releasePromise, resolve: releaseResponses } = createDeferred();
    phone.services.fetch.mockImplementation(async (request, init) => {
      const response = await fetch(request, init);
      if (request.headers.get('Authorization') === `Bearer ${owner.token}`) await releasePromise;
      return response;
    });
    void queryClient.invalidateQueries();
    act(signOut);
    await enterText('Mobile number or e-mail', userB.contact);
    await press('Send code');
    await screen.findByText('Enter your code');
    await enterText('6-digit code', await server.call('getLastCode'));
    await press('Entries', 'tab');

    releaseResponses();
    await waitForCache(phone, 'Dhruv Shetty');

    expect(screen.queryByText(/Ananya/, { includeHiddenElements: true })).toBeNull();
    expect(JSON.stringify([...phone.storage.cache])).not.toMatch(
      new RegExp(`Ananya|${skater.id}|${owner.contact.slice(1)}`),
    );
  });
});
