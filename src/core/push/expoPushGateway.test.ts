import * as Notifications from 'expo-notifications';

import { createExpoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'fcm-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(async () => null),
}));

const PAYLOAD = {
  id: '1',
  type: 'circular_published',
  title: 'Title',
  body: 'Body',
  targetType: 'circular',
  targetId: '2',
};

function buildNotification(data) {
  return { request: { content: { data } } };
}

beforeEach(() => jest.clearAllMocks());

it('creates the Android channel before the permission prompt', async () => {
  const isGranted = await createExpoPushGateway().requestPermission();

  expect(isGranted).toBe(false);
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('returns the device token with its platform', async () => {
  expect(await createExpoPushGateway().registerToken()).toEqual({ token: 'fcm-token', platform: 'android' });
});

it('forwards only the foreground messages that hold a payload', () => {
  const handler = jest.fn();
  createExpoPushGateway().onReceive(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  for (const data of [undefined, { title: 'Test message' }, PAYLOAD]) listener(buildNotification(data));

  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});

it('forwards the tap that started the app and clears it', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: buildNotification(PAYLOAD) });

  createExpoPushGateway().onTap(handler);

  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
