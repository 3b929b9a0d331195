import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';

import { NativeDatePicker } from './NativeDatePicker';
import { phoneFileService } from './phoneFileService';
import type { Services } from './services';
import { sqliteCacheStore } from './sqliteCacheStore';

const TOKEN_KEY = 'sessionToken';
// A restored backup must not sign another phone in.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The services that a release and a development build share. */
export const phoneServices: Omit<Services, 'apiBaseUrl' | 'pushGateway' | 'crashReporter'> = {
  fetch: (request, init) => fetch(request, init),
  tokenStore: {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  },
  cacheStore: sqliteCacheStore,
  fileService: phoneFileService,
  openSystemSettings: openSettings,
  DatePicker: NativeDatePicker,
};
