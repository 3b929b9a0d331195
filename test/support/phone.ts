import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

import { NativeDatePicker } from '@/core/device/NativeDatePicker';

import { server } from './server';
import { createFakePushGateway } from '../../dev/fakePushGateway';

/** A phone's storage and device services. Passing the same phone to `renderApp` again is a cold start. */
export function createPhone() {
  const storage = { token: null, cache: new Map() };
  const durableKeys = new Set();
  const network = { isConnected: true, isServerReachable: true };

  const services = {
    apiBaseUrl: server.url,
    fetch: jest.fn((request, init) =>
      network.isConnected && network.isServerReachable
        ? fetch(request, init)
        : Promise.reject(new TypeError('Network request failed')),
    ),
    tokenStore: {
      getToken: async () => storage.token,
      setToken: async (token) => void (storage.token = token),
      deleteToken: async () => void (storage.token = null),
    },
    cacheStore: {
      getItem: async (key) => storage.cache.get(key) ?? null,
      setItem: async (key, value, options) => {
        storage.cache.set(key, value);
        if (options?.isDurable) durableKeys.add(key);
      },
      clear: async () => storage.cache.clear(),
    },
    pushGateway: createFakePushGateway(server.url),
    crashReporter: { recordError: jest.fn((error) => console.error(error)) },
    fileService: {
      pickCompressedImage: jest.fn(),
      recoverPickedImage: jest.fn(async () => ({ status: 'cancelled' })),
      pickPdf: jest.fn(),
      sharePdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(),
    },
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: NativeDatePicker,
  };

  function setAirplaneMode(isEnabled) {
    network.isConnected = !isEnabled;
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    act(() => listener({ isConnected: !isEnabled }));
  }

  /** Deletes what iOS deletes when the phone is short of storage. */
  function purgeCache() {
    for (const key of storage.cache.keys()) if (!durableKeys.has(key)) storage.cache.delete(key);
  }

  /** Leaves each later request without a response until it is aborted. */
  function holdRequests() {
    services.fetch.mockImplementation(
      (_request, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  }

  /** Runs `callback` while a POST to `path` is in transit, so that no earlier refetch can reveal its change. */
  function interceptPost(path, callback) {
    services.fetch.mockImplementation(async (request, init) => {
      if (request.method === 'POST' && request.url === server.url + path) await callback();
      return fetch(request, init);
    });
  }

  return {
    storage,
    durableKeys,
    network,
    services,
    setAirplaneMode,
    purgeCache,
    holdRequests,
    interceptPost,
  };
}
