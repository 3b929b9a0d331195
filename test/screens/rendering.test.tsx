import { fireEvent, screen } from '@testing-library/react-native';

import { ListRow } from '@/shared/components/ListRow';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getProps, stubListLayout } from '../support/rendering';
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

it('re-renders no row on a keystroke in the search field', async () => {
  const { club, owner } = await server.call('createSubmittedEntryFixture');
  await renderApp({ user: owner, path: '/directory' });
  await screen.findByText(club.name);
  const rowProps = getProps({ title: club.name });

  fireEvent.changeText(screen.getByRole('searchbox'), 'M');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('M');
  expect(getProps({ title: club.name })).toBe(rowProps);
});

it('re-renders no other field on a keystroke in a form', async () => {
  const { owner } = await server.call('createSubmittedEntryFixture');
  await renderApp({ user: owner, path: '/clubs/new' });
  const nameInput = await screen.findByLabelText('Club name');
  const addressProps = getProps({ 'aria-label': 'Where it trains' });

  fireEvent.changeText(nameInput, 'M');

  expect(nameInput).toHaveDisplayValue('M');
  expect(getProps({ 'aria-label': 'Where it trains' })).toBe(addressProps);
});
