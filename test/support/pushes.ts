import { waitFor } from '@testing-library/react-native';

import { server } from './server';

/** Waits until the server has stored the phone's push token for the phone's current session. */
export async function waitForPushRegistration({ services, storage }) {
  await waitFor(async () =>
    expect(await server.call('getPushToken', { token: storage.token })).toBe(services.pushGateway.token),
  );
}

/** Waits until the server has sent a push to `pushToken`, and returns all that it has sent there. */
export function waitForPushes(pushToken: string) {
  return waitFor(async () => {
    const payloads = await server.call('listSentPushes', pushToken);
    expect(payloads).not.toEqual([]);
    return payloads;
  });
}
