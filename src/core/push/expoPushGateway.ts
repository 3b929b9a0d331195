import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  type Notification,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { recordTap } from './handledTaps';
import type { PushGateway, PushHandler, PushPayload } from './pushGateway';
import { i18n } from '../i18n/i18n';

// app.config.ts names the same ID as the default channel of remote messages.
const ANDROID_CHANNEL_ID = 'updates';
const PAYLOAD_FIELDS = ['id', 'type', 'title', 'body', 'targetType', 'targetId'] as const;

/**
 * The operator's push gateway puts the payload in an FCM message's `data`, or under an APNs message's `body` key;
 * expo-notifications exposes both as `content.data`. No notification handler is set, so the system shows nothing
 * in the foreground.
 */
export function createExpoPushGateway(): PushGateway {
  return {
    requestPermission: async () => {
      // Android 13 shows the prompt only after a channel exists.
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: i18n.t('notifications.channelName'),
          importance: AndroidImportance.HIGH,
        });
      }
      const { granted } = await requestPermissionsAsync();
      return granted;
    },

    registerToken: async () => {
      const { type, data } = await getDevicePushTokenAsync();
      return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
    },

    unregisterToken: async () => {
      await dismissAllNotificationsAsync();
      await unregisterForNotificationsAsync();
    },

    onReceive: (handler) => {
      const subscription = addNotificationReceivedListener((notification) =>
        forwardPayload(notification, handler),
      );
      return () => subscription.remove();
    },

    onTap: (handler) => {
      const handleResponse = ({ notification }: NotificationResponse): void => {
        // The native module keeps the last response until it is cleared, and the next subscriber would repeat it.
        clearLastNotificationResponse();
        if (recordTap(notification)) forwardPayload(notification, handler);
      };
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

/** Ignores a message without the server's payload, such as a test message from a provider's console. */
function forwardPayload({ request }: Notification, handler: PushHandler): void {
  const { data } = request.content;
  if (PAYLOAD_FIELDS.every((field) => typeof data?.[field] === 'string')) handler(data as PushPayload);
}
