import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';

import { buildCheckInListPath, OWN_ENTRIES_PATH } from '../../server/bench/phoneModel';
import { findResult, renderDesk, scanPass, setCameraPermission } from '../support/checkInDesk';
import { enterText, press } from '../support/interactions';
import { recordReads } from '../support/liveRequests';
import { resetPhoneClock, setPhoneClock } from '../support/phone';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function countFullDownloads(phone) {
  return phone.services.fetch.mock.calls.filter(([{ url }]) => url.endsWith('check-in-list')).length;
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
afterEach(resetPhoneClock);

describe('live updates', () => {
  it('marks another device’s check-in in the search without a full download', async () => {
    const { phone, official, checkInPath } = await renderDesk();
    await press('Search', 'tab');

    await server.request(official, 'POST', checkInPath);

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
    expect(countFullDownloads(phone)).toBe(1);
  });

  it('clears the mark after another device’s undo without a full download', async () => {
    const { phone, official, checkInPath } = await renderDesk();
    await press('Search', 'tab');
    await server.request(official, 'POST', checkInPath);
    await screen.findByText('Checked in');

    await server.request(official, 'DELETE', checkInPath);

    expect(await screen.findByText('Not yet')).toBeOnTheScreen();
    expect(countFullDownloads(phone)).toBe(1);
  });

  it('requests only the changed rows after a late confirmation, like the benchmark’s desks', async () => {
    const { phone, official, club, event } = await renderDesk();
    const entry = await server.call('createListedEntry', club, event, { isUndecided: true });
    const stateAdmin = await server.call('createStateAdmin');
    const listReadPaths = await recordReads(phone, official);
    const snapshot = queryClient.getQueryData(['checkInListDownload', event.id]);

    await server.request(stateAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });

    // The official's own entries have the same subject.
    expect(await listReadPaths()).toEqual([OWN_ENTRIES_PATH, buildCheckInListPath(event.id, snapshot)]);
    expect(await screen.findByText('0 of 2 checked in')).toBeOnTheScreen();
  });

  it('adds an entry that is confirmed while the desk is open', async () => {
    const { club, event } = await renderDesk();
    await press('Search', 'tab');

    await server.call('createListedEntry', club, event, { fullName: 'Esha Murthy' });

    expect(await screen.findByText('Esha Murthy')).toBeOnTheScreen();
  });
});

describe('without a network', () => {
  it('names the skater while the request is pending', async () => {
    const { entry, phone } = await renderDesk();
    phone.holdRequests();

    await scanPass(entry);

    await findResult('Checking…');
    expect(screen.getByText('Ananya Rao')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  it('navigates from a valid entry to the next skater', async () => {
    const { entry, phone } = await renderDesk();
    phone.setAirplaneMode(true);
    await scanPass(entry);
    await findResult('Valid entry');

    await press('Next skater');

    await waitFor(() => expect(screen.queryByText('Ananya Rao')).not.toBeOnTheScreen());
  });

  it('shows a scan result after a cold start, with check-in disabled', async () => {
    const { entry, phone, path } = await renderDesk();
    phone.setAirplaneMode(true);
    await renderApp({ phone, path });

    await scanPass(entry);

    await findResult('Valid entry');
    expect(screen.getByText('214')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  it('shows search results', async () => {
    const { phone } = await renderDesk();
    phone.setAirplaneMode(true);

    await press('Search', 'tab');
    await enterText('Name or chest number', 'rao');
    await press(/Ananya Rao/);

    expect(await screen.findByText(/^From the list saved on this phone/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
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

  it('survives an offline start on a phone whose clock runs ahead', async () => {
    setPhoneClock('2030-01-01');
    const { phone, path } = await renderDesk();
    await waitForCache(phone, 'serverClock');
    phone.setAirplaneMode(true);

    await renderApp({ phone, path });

    expect(await screen.findByText('0 of 1 checked in')).toBeOnTheScreen();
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
