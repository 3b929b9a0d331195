/** A test file that uses these replaces expo-camera's `CameraView` and `useCameraPermissions`. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { encodePass } from '@/features/checkIn';

import { createPhoneWithoutPermission } from './notifications';
import { renderApp } from './renderApp';
import { server } from './server';

export function setCameraPermission(status, { canAskAgain = false } = {}) {
  const requestPermission = jest.fn();
  useCameraPermissions.mockReturnValue([
    { status, granted: status === 'granted', canAskAgain },
    requestPermission,
    jest.fn(),
  ]);
  return requestPermission;
}

export async function renderDesk(fixture = undefined) {
  fixture ??= await server.call('createCheckInFixture');
  const path = `/events/${fixture.event.id}/check-in`;
  const phone = await renderApp({ user: fixture.official, path, phone: createPhoneWithoutPermission() });
  await screen.findByText(/^\d+ of [\d,]+ checked in$/);
  return { ...fixture, phone, path };
}

export async function scanCode(data) {
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  fireEvent(camera, 'barcodeScanned', { type: 'qr', data });
}

export function scanPass({ eventId, id }) {
  return scanCode(encodePass({ eventId, entryId: id }));
}

export function findResult(name) {
  return screen.findByRole('heading', { name });
}
