import { act, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { queryClient } from '@/core/api/queryClient';

import { createDeferred } from '../support/createDeferred';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { stubListLayout } from '../support/rendering';
import { server } from '../support/server';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ status: 'granted', granted: true }, jest.fn(), jest.fn()],
}));

/** The fixture's user who opens the routes of each group. */
const GROUP_USERS = {
  '(tabs)': 'owner',
  '(member)': 'owner',
  '(club)': 'clubAdmin',
  '(district)': 'stateAdmin',
  '(state)': 'stateAdmin',
};

/** Every route file of those groups, so a new screen is covered without a new row. */
const ROUTES = getMockContext('src/app')
  .keys()
  .map((filePath) => filePath.replace(/(\/index)?\.tsx$/, '').split('/'))
  .filter(([, group, name]) => group in GROUP_USERS && name !== '_layout')
  .map(([, group, ...segments]) => [`/${segments.join('/')}`, GROUP_USERS[group]])
  .flatMap(([route, userName]) =>
    route === '/manage'
      ? [
          [route, 'clubAdmin'],
          [route, 'stateAdmin'],
        ]
      : [[route, userName]],
  );

async function createRouteFixture() {
  const fixture = await server.call('createPaidEntryFixture');
  const stateAdmin = await server.call('createStateAdmin');
  const circular = await server.call('createCircular', { author: stateAdmin });
  return { ...fixture, stateAdmin, circular, user: fixture.clubAdmin };
}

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

it.each(ROUTES)('starts every request of %s for the %s before any response', async (route, userName) => {
  const fixture = await createRouteFixture();
  const path = route.replace(/\[(\w+)Id\]/g, (_parameter, recordName) => fixture[recordName].id);
  const phone = createPhone();
  const releaseResponses = holdResponses(phone);
  await renderApp({ user: fixture[userName], path, phone });
  await act(async () => {});
  const initialPaths = listReadPaths(phone);

  releaseResponses();
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0);
  });
  await act(async () => {});

  expect(screen.queryByText(/^(Not available|That did not load)$/)).toBeNull();
  expect(listReadPaths(phone).filter((readPath) => !initialPaths.includes(readPath))).toEqual([]);
});
