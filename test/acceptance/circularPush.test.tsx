import { act, screen, waitFor } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { waitForPushes, waitForPushRegistration } from '../support/pushes';
import { closeApp, renderApp } from '../support/renderApp';
import { server } from '../support/server';

const CIRCULAR = { title: 'Helmet rules', body: 'Helmets are compulsory at every event.', level: 'state' };

async function startSignedInPhone() {
  const phone = await renderApp({ user: await server.call('createUser') });
  await waitForPushRegistration(phone);
  return phone;
}

async function publishCircular() {
  return server.request(await server.call('createStateAdmin'), 'POST', '/circulars', CIRCULAR);
}

/** Home shows the circular's title too, but only the reader has a Back button. */
async function expectReader() {
  await screen.findByRole('button', { name: 'Back' });
  expect(await screen.findByText(CIRCULAR.body)).toBeOnTheScreen();
}

describe('Acceptance check 11: circular push', () => {
  it('pushes a state circular to every user', async () => {
    const club = await server.call('createClub');
    const staffUsers = [
      await server.call('createClubAdmin', club),
      await server.call('createDistrictOfficial', { id: club.districtId }),
    ];
    const pushTokens = await Promise.all(staffUsers.map((user) => server.call('createPushToken', user)));
    const phone = await startSignedInPhone();

    const circular = await publishCircular();

    for (const pushToken of [...pushTokens, phone.services.pushGateway.token]) {
      expect(await waitForPushes(pushToken)).toMatchObject([
        { targetType: 'circular', targetId: circular.id },
      ]);
    }
  });

  it('opens the reader from the banner while the app is open', async () => {
    await startSignedInPhone();
    await publishCircular();

    await press('New circular');

    await expectReader();
  });

  it('opens the reader from the system’s notification while the app is running', async () => {
    const { pushGateway } = (await startSignedInPhone()).services;
    await publishCircular();
    const [payload] = await waitForPushes(pushGateway.token);

    act(() => pushGateway.tapPush(payload));

    await expectReader();
  });

  it('opens the reader on a cold start, with Home behind it and the notification read', async () => {
    const phone = await startSignedInPhone();
    await closeApp();
    await publishCircular();
    const [payload] = await waitForPushes(phone.services.pushGateway.token);

    phone.services.pushGateway.tapPush(payload);
    await renderApp({ phone });

    await expectReader();
    await waitFor(async () =>
      expect(await server.request(phone.storage, 'GET', '/notifications/unread-count')).toEqual({
        unreadCount: 0,
      }),
    );
    await press('Back');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
