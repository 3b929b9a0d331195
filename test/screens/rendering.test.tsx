import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';
import { ListRow } from '@/shared/components/ListRow';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubListLayout } from '../support/rendering';
import { server } from '../support/server';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ status: 'granted', granted: true }, jest.fn(), jest.fn()],
}));

beforeEach(stubListLayout);

it('mounts a bounded number of the 5,000 rows of a list', async () => {
  const { event, official } = await server.call('createLargeEventFixture', 5000);
  await renderApp({ user: official, path: `/events/${event.id}/check-in` });
  await screen.findByText('0 of 5,000 checked in');

  await press('Search', 'tab');
  await screen.findAllByText(/^Ananya/);

  expect(screen.UNSAFE_getAllByType(ListRow).length).toBeLessThan(50);
});

describe('a list of several pages', () => {
  const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);

  async function renderLongList() {
    await server.call('createLargeEventFixture', 300);
    const phone = await renderApp({ user: await server.call('createStateAdmin'), path: '/records' });
    await waitFor(() => expect(getList().props.data).toHaveLength(20));
    return phone;
  }

  async function scrollToRowCount(rowCount) {
    act(() => getList().props.onEndReached());
    await waitFor(() => expect(getList().props.data).toHaveLength(rowCount));
  }

  it('refetches 220 rows with three requests, however many changes arrive at once', async () => {
    const phone = await renderLongList();
    await scrollToRowCount(120);
    await scrollToRowCount(220);
    phone.services.fetch.mockClear();

    await Promise.all([queryClient.invalidateQueries(), queryClient.invalidateQueries()]);

    const requests = phone.services.fetch.mock.calls.filter(
      ([request, { signal }]) => request.url.includes('/records/skaters') && !signal.aborted,
    );
    expect(requests).toHaveLength(3);
    expect(getList().props.data).toHaveLength(220);
  });

  it('loads the next page when its end was reached during a refetch', async () => {
    await renderLongList();
    const refetchPromise = queryClient.invalidateQueries();

    act(() => getList().props.onEndReached());
    await refetchPromise;

    await waitFor(() => expect(getList().props.data).toHaveLength(120));
  });

  it('reopens with its first two pages', async () => {
    await renderLongList();
    await scrollToRowCount(120);
    await scrollToRowCount(220);

    await press('Payments', 'tab');
    await press('Skaters', 'tab');

    await waitFor(() => expect(getList().props.data).toHaveLength(120));
  });
});
