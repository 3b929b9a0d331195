import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';

import { createDeferred } from '../support/createDeferred';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { stubListLayout } from '../support/rendering';
import { server } from '../support/server';

/** Holds every response until `releaseResponses`. The event stream never opens, so nothing is refetched. */
function holdResponses(phone) {
  const { promise: releasePromise, resolve: releaseResponses } = createDeferred();
  phone.holdRequests();
  const holdRequest = phone.services.fetch.getMockImplementation();
  phone.services.fetch.mockImplementation(async (request, init) => {
    if (request.url.endsWith('/notifications/stream')) return holdRequest(request, init);
    await releasePromise;
    return fetch(request, init);
  });
  return releaseResponses;
}

function listReadPaths(phone) {
  return phone.services.fetch.mock.calls
    .filter(([request]) => request.method === 'GET')
    .map(([request]) => request.url.replace(server.url, ''));
}

beforeEach(stubListLayout);

it.each([
  ['/', 'owner'],
  ['/events', 'owner'],
  ['/entries', 'owner'],
  ['/profile', 'owner'],
  ['/manage', 'clubAdmin'],
  ['/manage', 'stateAdmin'],
])('starts every request of the tab %s for the %s before any response', async (path, userName) => {
  const fixture = await server.call('createPaidEntryFixture');
  const stateAdmin = await server.call('createStateAdmin');
  await server.call('createCircular', { author: stateAdmin });
  const user = { ...fixture, stateAdmin }[userName];
  const phone = createPhone();
  const releaseResponses = holdResponses(phone);
  await renderApp({ user, path, phone });
  await act(async () => {});
  const initialPaths = listReadPaths(phone);

  releaseResponses();
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0);
  });
  await act(async () => {});

  expect(screen.queryByText(/^(Not available|That did not load)$/)).toBeNull();
  // No tab waits for the entered event, which is saved for offline use once the entries are known.
  expect(listReadPaths(phone).filter((readPath) => !initialPaths.includes(readPath))).toEqual(
    userName === 'owner' ? [`/events/${fixture.event.id}`] : [],
  );
});
