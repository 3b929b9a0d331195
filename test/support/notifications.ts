import { waitFor } from '@testing-library/react-native';

import { createPhone } from './phone';
import { waitForPushRegistration } from './pushes';
import { renderApp } from './renderApp';
import { server } from './server';

/** Notifies `user` that `eventTitle` changed. */
export async function notifyOfEvent(user, eventTitle = 'Mysuru Open') {
  const event = await server.call('createEvent', { title: eventTitle });
  await server.call('createNotification', user, {
    type: 'event_changed',
    targetId: event.id,
    parameters: { eventTitle },
  });
}

export function listStreamRequests({ services }) {
  return services.fetch.mock.calls
    .map(([request, { signal }], index) => ({
      url: request.url,
      signal,
      response: services.fetch.mock.results[index].value,
    }))
    .filter(({ url }) => url.endsWith('/notifications/stream'));
}

/** Starts the app and waits until the server has accepted its stream and its push token. */
export async function renderConnectedApp(options) {
  const phone = await renderApp(options);
  await waitFor(() => listStreamRequests(phone)[0].response);
  await waitForPushRegistration(phone);
  return phone;
}

/** Without pushes, only the stream can deliver an update. */
export function createPhoneWithoutPermission() {
  const phone = createPhone();
  phone.services.pushGateway.isPermissionGranted = false;
  return phone;
}

/** Simulates a proxy that fails the first `failureCount` stream requests with 503. */
export function refuseStreamRequests({ services }, failureCount = Infinity) {
  const sendRequest = services.fetch.getMockImplementation();
  services.fetch.mockImplementation((request, init) =>
    request.url.endsWith('/notifications/stream') && listStreamRequests({ services }).length <= failureCount
      ? Promise.resolve(new Response(null, { status: 503 }))
      : sendRequest(request, init),
  );
}
