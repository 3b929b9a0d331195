import { phoneServices } from '@/core/device/phoneServices';
import { createApp } from '@/createApp';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { buildApiBaseUrl } from './apiBaseUrl';
import { consoleCrashReporter } from './consoleCrashReporter';
import { createFakePushGateway } from './fakePushGateway';

const apiBaseUrl = buildApiBaseUrl(Constants.expoConfig?.hostUri ?? 'localhost');

registerRootComponent(
  createApp({
    ...phoneServices,
    apiBaseUrl,
    pushGateway: createFakePushGateway(apiBaseUrl),
    crashReporter: consoleCrashReporter,
  }),
);
