import { screen, waitFor } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

function findEnterButton() {
  return screen.findByRole('button', { name: 'Enter skater' });
}

describe('Acceptance check 8: deadline passed', () => {
  it('disables the enter button one minute after the deadline', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    await server.call('setCurrentTime', event.regDeadline);
    await server.call('advanceMinutes', 1);

    await renderApp({ user: owner, path: `/events/${event.id}` });

    expect(await findEnterButton()).toBeDisabled();
    expect(screen.getAllByText('Registration closed')).not.toHaveLength(0);
  });

  it('disables the enter button when the deadline passes on the open screen', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    await server.call('setCurrentTime', event.regDeadline);
    await server.call('advanceSeconds', -3);

    await renderApp({ user: owner, path: `/events/${event.id}` });

    await waitFor(async () => expect(await findEnterButton()).toBeDisabled());
  });
});

describe('Acceptance check 10: offline', () => {
  async function restartInAirplaneMode() {
    const { owner } = await server.call('createEntryFixture', { event: { title: 'State Championship' } });
    const phone = await renderApp({ user: owner });
    await waitForCache(phone, 'State Championship');
    phone.setAirplaneMode(true);
    return renderApp({ phone, path: '/events' });
  }

  it('shows the cached events with the banner and the time of the last update', async () => {
    await restartInAirplaneMode();

    expect(await screen.findByText('State Championship')).toBeOnTheScreen();
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('disables the enter button', async () => {
    await restartInAirplaneMode();

    await press(/State Championship/);

    expect(await findEnterButton()).toBeDisabled();
    expect(screen.getByText('You can enter once you are back online.')).toBeOnTheScreen();
  });

  it('enables the enter button when the connection is back', async () => {
    const phone = await restartInAirplaneMode();
    await press(/State Championship/);

    phone.setAirplaneMode(false);

    await screen.findByText('Can enter 1 category');
    expect(await findEnterButton()).toBeEnabled();
  });
});
