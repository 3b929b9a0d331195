import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';
import NotificationsEmitterModule from 'expo-notifications/build/NotificationsEmitterModule';

import { createExpoPushGateway } from './expoPushGateway';
import { installServices } from '../device/services';

// The library's JavaScript runs unchanged above this stand-in for its native module.
jest.mock('expo-notifications', () => jest.requireActual('expo-notifications/build/NotificationsEmitter'));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  __esModule: true,
  default: Object.assign(new globalThis.expo.NativeModule(), {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  }),
}));

/** What `NotificationSerializer.toResponseBundleFromExtras` makes of the intent of an FCM message. */
function buildResponse(id) {
  const data = {
    id,
    type: 'entry_confirmed',
    title: 'Title',
    body: 'Body',
    targetType: 'entry',
    targetId: '2',
  };
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: {
      date: 1_800_000_000_000,
      request: { identifier: randomUUID(), trigger: { type: 'push' }, content: { data } },
    },
  };
}

/** Starts the app from the intent of `response`, and returns the IDs of the taps that the app is told of. */
function launchApp(response) {
  const tappedIds = [];
  NotificationsEmitterModule.getLastNotificationResponse.mockReturnValueOnce(response);
  const removeHandler = createExpoPushGateway().onTap(({ id }) => tappedIds.push(id));
  removeHandler();
  return tappedIds;
}

it('ignores the launching tap when Android restores the activity, also after a later tap', () => {
  const response = buildResponse('first');

  const tappedIds = [response, buildResponse('second'), response].flatMap(launchApp);

  expect(tappedIds).toEqual(['first', 'second']);
});

it('ignores the launching tap when a restored activity repeats it to a running process', () => {
  const response = buildResponse('first');
  launchApp(response);
  const handler = jest.fn();
  const removeHandler = createExpoPushGateway().onTap(handler);

  NotificationsEmitterModule.emit('onDidReceiveNotificationResponse', response);
  NotificationsEmitterModule.emit('onDidReceiveNotificationResponse', buildResponse('second'));
  removeHandler();

  expect(handler.mock.calls).toMatchObject([[{ id: 'second' }]]);
});

it('reports a tap on a second delivery of the same notification', () => {
  launchApp(buildResponse('first'));

  expect(launchApp(buildResponse('first'))).toEqual(['first']);
});

it('reports a tap that cannot be recorded', () => {
  installServices({ crashReporter: { recordError: jest.fn() } });
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  expect(launchApp(buildResponse('first'))).toEqual(['first']);
});
