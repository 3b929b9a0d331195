import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import QRCode from 'react-native-qrcode-svg';

import { findResult, renderDesk, scanCode, scanPass, setCameraPermission } from '../support/checkInDesk';
import { enterText, press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

beforeEach(() => void setCameraPermission('granted'));

describe('entry pass', () => {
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

describe('check-in desk', () => {
  it('shows the age check of a scanned pass', async () => {
    const { entry } = await renderDesk();

    await scanPass(entry);

    expect(await screen.findByText('15 Jun 2015')).toBeOnTheScreen();
    expect(screen.getByText('No photo. Check the date of birth.')).toBeOnTheScreen();
  });

  it('shows a changed date of birth, and records the age proof', async () => {
    const { owner, skater, entry } = await renderDesk();
    await server.request(owner, 'PATCH', `/skaters/${skater.id}`, { dob: '2016-06-15' });
    await scanPass(entry);
    await screen.findByText('Changed on 2 Feb from 15 Jun 2015');

    await press(/Age proof seen/, 'checkbox');

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  it('records a check-in', async () => {
    const { entry } = await renderDesk();
    await scanPass(entry);

    await press('Check in');

    await findResult('Checked in');
    expect(await screen.findByText('1 of 1 checked in')).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalledWith('warning');
  });

  it('undoes a check-in', async () => {
    const { entry, official, checkInPath } = await renderDesk();
    await server.request(official, 'POST', checkInPath);
    await screen.findByText('1 of 1 checked in');
    await scanPass(entry);

    await press('Undo');

    expect(await findResult('Valid entry')).toBeOnTheScreen();
    expect(await screen.findByText('0 of 1 checked in')).toBeOnTheScreen();
  });

  it('shows the time and the official of another device’s check-in', async () => {
    const { entry, checkInPath } = await renderDesk();
    const stateAdmin = await server.call('createUser', {
      name: 'Joseph Pinto',
      roles: [{ role: 'state_admin' }],
    });
    await server.request(stateAdmin, 'POST', checkInPath);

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

  it('does not call a fee due while its transfer is being verified', async () => {
    const { organizer, event, entry } = await server.call('createTransferFixture');
    await renderDesk({ official: organizer, event });

    await scanPass(entry);

    expect(await screen.findByText(/unpaid or not verified yet/)).toBeOnTheScreen();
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

  it('navigates from an unreadable code to the search', async () => {
    await renderDesk();
    await scanCode('upi://pay?pa=shop@bank');

    await press('Search instead');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
    expect(screen.queryByText('Cannot read this code')).toBeNull();
  });

  it('asks for the camera only when the official turns it on', async () => {
    const requestPermission = setCameraPermission('undetermined');
    await renderDesk();
    expect(requestPermission).not.toHaveBeenCalled();

    await press('Turn on camera');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('asks for a refused camera again while the system allows it', async () => {
    const requestPermission = setCameraPermission('denied', { canAskAgain: true });
    await renderDesk();

    await press('Turn on camera');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings when the camera is refused permanently', async () => {
    setCameraPermission('denied');
    const { phone } = await renderDesk();

    await press('Open settings');

    expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('offers a search when the camera is refused', async () => {
    setCameraPermission('denied');
    await renderDesk();

    await press('Search instead');
    await enterText('Name or chest number', '214');
    await press(/Ananya Rao/);

    expect(await findResult('Valid entry')).toBeOnTheScreen();
  });
});
