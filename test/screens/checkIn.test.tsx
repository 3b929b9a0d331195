import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { impactAsync, notificationAsync } from 'expo-haptics';
import QRCode from 'react-native-qrcode-svg';

import { encodePass } from '@/features/checkIn';

import { enterText, press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function setCameraPermission(status) {
  const requestPermission = jest.fn();
  useCameraPermissions.mockReturnValue([
    { status, granted: status === 'granted' },
    requestPermission,
    jest.fn(),
  ]);
  return requestPermission;
}

async function renderDesk(fixture = undefined) {
  fixture ??= await server.call('createCheckInFixture');
  const path = `/events/${fixture.event.id}/check-in`;
  const phone = await renderApp({ user: fixture.official, path });
  await screen.findByText(/^\d+ of [\d,]+ checked in$/);
  return { ...fixture, phone, path };
}

async function scanCode(data) {
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  fireEvent(camera, 'barcodeScanned', { type: 'qr', data });
}

function scanPass({ eventId, id }) {
  return scanCode(encodePass({ eventId, entryId: id }));
}

function findResult(name) {
  return screen.findByRole('heading', { name });
}

function getStoredLists(phone) {
  return phone.storage.cache.get('checkInLists');
}

async function revokeOfficialRole(official) {
  const { id, roleGrants } = await server.request(official, 'GET', '/me');
  const { id: grantId } = roleGrants.find(({ role }) => role === 'district_official');
  await server.request(await server.call('createStateAdmin'), 'DELETE', `/users/${id}/roles/${grantId}`);
}

beforeEach(() => void setCameraPermission('granted'));

describe('Entry pass', () => {
  it('opens offline after a cold start, with the chest number and a QR code of IDs only', async () => {
    const { owner, entry } = await server.call('createCheckInFixture');
    const phone = await renderApp({ user: owner, path: '/entries' });
    await screen.findByRole('button', { name: 'Show pass' });
    await waitForCache(phone, entry.id);
    await waitForCache(phone, '"dob"');
    phone.setAirplaneMode(true);
    await renderApp({ phone, path: '/entries' });

    await press('Show pass');

    expect(await screen.findByText('214')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
      `ROLLBOOK-PASS/${entry.eventId}/${entry.id}`.toUpperCase(),
    );
  });

  it('has no QR code before the club confirms the entry', async () => {
    const { owner, entry } = await server.call('createSubmittedEntryFixture');

    await renderApp({ user: owner, path: `/entries/${entry.id}` });

    await screen.findByText('Club approval');
    expect(screen.queryByLabelText('QR code for check-in')).toBeNull();
  });

  it('shows the check-in in the progress without a refresh', async () => {
    const { owner, official, entry, checkInPath } = await server.call('createCheckInFixture');
    await renderApp({ user: owner, path: `/entries/${entry.id}` });
    await screen.findByText('Check in at the venue');

    await server.request(official, 'POST', checkInPath);

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  });
});

describe('Check-in desk', () => {
  it('shows the age check of a scanned pass, records the check-in and undoes it', async () => {
    const { entry } = await renderDesk();

    await scanPass(entry);
    await screen.findByText('Born 15 Jun 2015');
    await press('Check in');
    await findResult('Checked in');
    await screen.findByText('1 of 1 checked in');
    await press('Undo');

    expect(await findResult('Valid entry')).toBeOnTheScreen();
    expect(await screen.findByText('0 of 1 checked in')).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalledWith('warning');
  });

  it('counts another desk’s check-in live, and shows its time and official on a scan', async () => {
    const { entry, checkInPath } = await renderDesk();
    const stateAdmin = await server.call('createUser', {
      name: 'Joseph Pinto',
      roles: [{ role: 'state_admin' }],
    });
    await server.request(stateAdmin, 'POST', checkInPath);
    await screen.findByText('1 of 1 checked in');

    await scanPass(entry);

    await findResult('Already checked in');
    expect(screen.getByText('2 Feb, 9:30 am, by Joseph Pinto')).toBeOnTheScreen();
    await waitFor(() => expect(notificationAsync).toHaveBeenLastCalledWith('warning'));
  });

  it('offers no check-in for a withdrawn entry', async () => {
    const { entry, owner } = await renderDesk();
    await server.request(owner, 'POST', `/entries/${entry.id}/withdraw`);

    await scanPass(entry);

    await findResult('Not confirmed');
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
    await waitFor(() => expect(notificationAsync).toHaveBeenLastCalledWith('error'));
  });

  it('names the event of another event’s pass', async () => {
    await renderDesk();
    const { entry } = await server.call('createCheckInFixture', { event: { title: 'Udupi Open' } });

    await scanPass(entry);

    expect(await screen.findByText(/^This pass is for Udupi Open/)).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenLastCalledWith('heavy');
  });

  it('reports a pass whose entry does not exist', async () => {
    const { event } = await renderDesk();

    await scanPass({ eventId: event.id, id: randomUUID() });

    expect(await findResult('Not on the list')).toBeOnTheScreen();
  });

  it('reports an unreadable code once while it stays in view', async () => {
    await renderDesk();
    await scanCode('upi://pay?pa=shop@bank');
    await findResult('Cannot read this code');
    await scanCode('upi://pay?pa=shop@bank');
    await press('Scan again');

    await act(() => scanCode('upi://pay?pa=shop@bank'));

    expect(screen.queryByRole('heading', { name: 'Cannot read this code' })).toBeNull();
    expect(impactAsync.mock.calls).toEqual([['light']]);
  });

  it('asks for the camera only when the official turns it on', async () => {
    const requestPermission = setCameraPermission('undetermined');
    await renderDesk();
    expect(requestPermission).not.toHaveBeenCalled();

    await press('Turn on camera');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('offers the system settings and a search when the camera is refused', async () => {
    setCameraPermission('denied');
    const { phone } = await renderDesk();

    await press('Open settings');
    await press('Search instead');
    await enterText('Name or chest number', '214');
    await press(/Ananya Rao/);

    expect(await findResult('Valid entry')).toBeOnTheScreen();
    expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('does not download the list again after a check-in', async () => {
    const { entry, phone } = await renderDesk();

    await scanPass(entry);
    await press('Check in');

    await screen.findByText('1 of 1 checked in');
    expect(phone.services.fetch.mock.calls.filter(([{ url }]) => url.endsWith('check-in-list'))).toHaveLength(
      1,
    );
  });
});

describe('Saved check-in list', () => {
  it('answers a scan offline after a cold start, with check-in disabled', async () => {
    const { entry, phone, path } = await renderDesk();
    phone.setAirplaneMode(true);
    await renderApp({ phone, path });

    await scanPass(entry);

    await findResult('Valid entry');
    expect(screen.getByText('Chest no. 214')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  it('answers a search offline', async () => {
    const { phone } = await renderDesk();
    phone.setAirplaneMode(true);

    await press('Search', 'tab');
    await enterText('Name or chest number', 'rao');
    await press(/Ananya Rao/);

    expect(await screen.findByText(/^From the list saved on this phone/)).toBeOnTheScreen();
  });

  it('stores a check-in without the date of birth', async () => {
    const { entry, phone } = await renderDesk();

    await scanPass(entry);
    await press('Check in');

    await waitFor(() => expect(getStoredLists(phone)).toContain('"isCheckedIn":true'));
    expect([...phone.storage.cache.values()].join()).not.toContain('2015-06-15');
  });

  it('is purged at the first start after the event has ended', async () => {
    const { phone } = await renderDesk();
    await server.call('setCurrentTime', '2027-02-14T18:30:00Z');

    await renderApp({ phone });

    await waitFor(() => expect(getStoredLists(phone)).toBe('[]'));
  });

  it('is purged when the role is revoked, with the desk closed', async () => {
    const { phone, official } = await renderDesk();
    await renderApp({ phone });
    expect(getStoredLists(phone)).toContain('Ananya Rao');

    await revokeOfficialRole(official);

    await waitFor(() => expect(getStoredLists(phone)).toBe('[]'));
  });

  it('is deleted when the desk finds the event cancelled', async () => {
    const { phone, path, official, event } = await renderDesk();
    await server.request(official, 'POST', `/events/${event.id}/cancel`, { reason: 'The rink is flooded' });

    await renderApp({ phone, path });

    await screen.findByText('Check-in is closed');
    expect(getStoredLists(phone)).toBe('[]');
  });
});
