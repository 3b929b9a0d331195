import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';

import { listStreamRequests, notifyOfEvent } from './notifications';
import { server } from './server';

/**
 * Waits until the app has handled every earlier change. Returns a function that does so again, and then lists the
 * paths that the app has read in between. `phone` must have no push permission.
 */
export async function recordReads(phone, user) {
  const author = await server.call('createStateAdmin');
  const district = await server.call('createDistrict');
  const circular = await server.call('createCircular', { author, districtId: district.id });
  let correctionCount = 0;

  // Changes are handled in order. This one concerns no query but the marker, which has the circular's ID in its key.
  async function waitForEarlierChanges() {
    const queryKey = ['marker', circular.id];
    await queryClient.fetchQuery({ queryKey, queryFn: () => null, staleTime: 0, meta: { subjects: [] } });
    await server.request(author, 'PATCH', `/circulars/${circular.id}`, {
      body: `Correction ${++correctionCount}`,
    });
    await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  // The changes of the test's setup have the subject `all`, which matches the marker too. The banner follows them.
  await waitFor(() => listStreamRequests(phone)[0].response);
  await notifyOfEvent(user, 'Marker Cup');
  await screen.findByText(/deadline of Marker Cup/);
  await waitForEarlierChanges();
  const startIndex = phone.services.fetch.mock.calls.length;

  return async function listReadPaths() {
    await waitForEarlierChanges();
    return phone.services.fetch.mock.calls
      .slice(startIndex)
      .filter(([request]) => request.method === 'GET')
      .map(([request]) => request.url.replace(server.url, ''))
      .sort();
  };
}
