import { registerRootComponent } from 'expo';

import { createCrashlyticsReporter } from '@/core/device/crashlyticsReporter';
import { phoneServices } from '@/core/device/phoneServices';
import { createExpoPushGateway } from '@/core/push/expoPushGateway';
import { createApp } from '@/createApp';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

registerRootComponent(
  createApp({
    ...phoneServices,
    apiBaseUrl,
    pushGateway: createExpoPushGateway(),
    crashReporter: createCrashlyticsReporter(),
  }),
);
