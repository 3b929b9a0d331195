import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';

import { press } from '../support/interactions';
import { refuseStreamRequests } from '../support/notifications';
import { createPhone, resetPhoneClock, setPhoneClock } from '../support/phone';
import { closeApp, renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

const QR_CODE_LABEL = 'QR code for check-in';

async function renderWithSavedPass() {
  const fixture = await server.call('createConfirmedEntryFixture', {
    event: { title: 'State Championship' },
  });
  const phone = await renderApp({ user: fixture.owner, path: '/entries' });
  await waitForCache(phone, fixture.entry.id);
  await waitForCache(phone, 'hasGuardianConsent');
  return { ...fixture, phone };
}

async function restartOffline(phone, path) {
  phone.setAirplaneMode(true);
  await renderApp({ phone, path });
}

async function requestAsStateAdmin(method, path, body) {
  await server.request(await server.call('createStateAdmin'), method, path, body);
}

afterEach(resetPhoneClock);

describe('the newest copy', () => {
  it('shows the pass of an entry that was confirmed after its screen was closed', async () => {
    const { owner, clubAdmin, entry } = await server.call('createSubmittedEntryFixture');
    const phone = await renderApp({ user: owner, path: `/entries/${entry.id}` });
    await screen.findByText('Event details');
    await press('Back');
    await press('Entries', 'tab');
    await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });
    await screen.findByRole('button', { name: 'Show pass' });
    phone.setAirplaneMode(true);

    await press('Show pass');

    expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText(/^Waiting for/)).toBeNull();
  });

  it('shows no pass for an event that was cancelled after the pass was closed', async () => {
    const { phone, event } = await renderWithSavedPass();
    await press('Show pass');
    await screen.findByLabelText(QR_CODE_LABEL);
    await press('Back');
    await requestAsStateAdmin('POST', `/events/${event.id}/cancel`, { reason: 'The rink is flooded' });
    await waitForCache(phone, 'The rink is flooded');
    phone.setAirplaneMode(true);

    await press(/^State Championship/);

    expect(await screen.findByText(/The rink is flooded/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
  });

  it('shows a new venue on the pass and on the event after a restart', async () => {
    const { phone, event, entry } = await renderWithSavedPass();
    await press('Show pass');
    await press('Event details');
    await screen.findByText('Your skaters');
    await press('Back');
    await requestAsStateAdmin('PATCH', `/events/${event.id}`, { venue: 'Lake Rink' });
    await waitForCache(phone, 'Lake Rink');

    await restartOffline(phone, `/entries/${entry.id}`);

    expect(await screen.findByText(/Lake Rink/)).toBeOnTheScreen();
    await press('Event details');
    await screen.findByText('Your skaters');
    expect(screen.getByText(/Lake Rink/)).toBeOnTheScreen();
  });

  it('shows a circular’s correction that only its list has loaded', async () => {
    const circular = await server.call('createCircular', { title: 'Helmet rules' });
    const phone = await renderApp({ user: await server.call('createUser'), path: '/circulars' });
    await press(/Helmet rules/);
    await screen.findByText(circular.body);
    await press('Back');
    await requestAsStateAdmin('PATCH', `/circulars/${circular.id}`, { body: 'Report by nine.' });
    await waitForCache(phone, 'Report by nine.');

    await restartOffline(phone, `/circulars/${circular.id}`);

    expect(await screen.findByText('Report by nine.')).toBeOnTheScreen();
  });

  it('saves no ID number when a skater’s profile updates the saved list', async () => {
    const { owner, skater } = await server.call('createEntryFixture');
    const phone = createPhone();
    refuseStreamRequests(phone);
    await renderApp({ user: owner, phone });
    await waitForCache(phone, 'hasGuardianConsent');
    await server.request(owner, 'PATCH', `/skaters/${skater.id}`, {
      fullName: 'Meera Rao',
      idNumber: 'KA12345678',
    });

    act(() => router.push(`/skaters/${skater.id}`));

    await waitForCache(phone, 'Meera Rao');
    expect(phone.storage.cache.get('queries')).not.toContain('KA12345678');
  });
});

it('saves the schedule of an entered event that was never opened', async () => {
  const schedule = [{ startsAt: '2027-02-12T03:30:00.000Z', title: 'Rink heats' }];
  const { owner, event } = await server.call('createConfirmedEntryFixture', { event: { schedule } });
  const phone = await renderApp({ user: owner, path: '/profile' });
  await waitForCache(phone, 'Rink heats');

  await restartOffline(phone, `/events/${event.id}`);

  expect(await screen.findByText('Rink heats')).toBeOnTheScreen();
});

describe('a store update', () => {
  it('keeps the saved pass', async () => {
    const { phone, entry } = await renderWithSavedPass();
    Constants.expoConfig.version = '1.1.0';

    await restartOffline(phone, `/entries/${entry.id}`);

    expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
  });

  it('discards a cache of another format', async () => {
    const { phone, entry } = await renderWithSavedPass();
    await closeApp();
    phone.storage.cache.set(
      'queries',
      JSON.stringify({ ...JSON.parse(phone.storage.cache.get('queries')), format: 1 }),
    );

    await restartOffline(phone, `/entries/${entry.id}`);

    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
  });
});

it('shows the pass offline after the phone’s clock has jumped past the event', async () => {
  const { phone } = await renderWithSavedPass();
  phone.setAirplaneMode(true);
  setPhoneClock('2030-01-01');

  await renderApp({ phone, path: '/entries' });
  await press('Show pass');

  expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});

it('hides the pass once the server’s date is past the event', async () => {
  const { phone, entry } = await renderWithSavedPass();
  await server.call('setCurrentTime', '2027-02-14T18:30:00Z');

  await renderApp({ phone, path: `/entries/${entry.id}` });

  await screen.findByText('Event details');
  await waitFor(() => expect(screen.queryAllByLabelText(QR_CODE_LABEL)).toHaveLength(0));
});
