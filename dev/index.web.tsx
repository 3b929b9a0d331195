import '@expo/metro-runtime';
import './browser/preview.css';

import { createApp } from '@/createApp';
import { registerRootComponent } from 'expo';

import { buildApiBaseUrl } from './apiBaseUrl';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserFileService } from './browser/browserFileService';
import { browserCacheStore, browserTokenStore } from './browser/browserStores';
import { consoleCrashReporter } from './consoleCrashReporter';
import { createFakePushGateway } from './fakePushGateway';

// Each end-to-end test worker has its own server, and stores its address here.
const apiBaseUrl = sessionStorage.getItem('apiBaseUrl') ?? buildApiBaseUrl(location.host);

registerRootComponent(
  createApp({
    apiBaseUrl,
    fetch: (request, init) => fetch(request, init),
    tokenStore: browserTokenStore,
    cacheStore: browserCacheStore,
    pushGateway: createFakePushGateway(apiBaseUrl),
    crashReporter: consoleCrashReporter,
    fileService: browserFileService,
    openSystemSettings: () => Promise.resolve(console.info('A phone would open its settings for Rollbook.')),
    DatePicker: BrowserDatePicker,
  }),
);
