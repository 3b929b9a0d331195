import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

import { NativeDatePicker } from '@/core/device/NativeDatePicker';

import { createDeferred } from './createDeferred';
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
      pickSpreadsheet: jest.fn(),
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

  /** Leaves each later read without a response, so that no refetch reveals a change. Returns a function that ends this. */
  function holdReads() {
    const { promise, resolve } = createDeferred();
    services.fetch.mockImplementation(async (request, init) => {
      if (request.method === 'GET') await promise;
      return fetch(request, init);
    });
    return resolve;
  }

  /** Runs `callback` while a POST to `path` is in transit, so that no earlier refetch can reveal its change. */
  function interceptPost(path, callback) {
    services.fetch.mockImplementation(async (request, init) => {
      if (request.method === 'POST' && request.url === server.url + path) await callback();
      return fetch(request, init);
    });
  }

  /**
   * Lets the next write reach the server, and replaces its response with a server error. Reads then get no response
   * until another write is sent, so that no refetch reveals the result.
   */
  function loseNextWriteResponse() {
    const retry = createDeferred();
    let isLost = false;
    services.fetch.mockImplementation(async (request, init) => {
      const isWrite = request.method !== 'GET' && !request.url.endsWith('/push-token');
      if (isLost && !isWrite) await retry.promise;
      const response = await fetch(request, init);
      if (!isWrite) return response;
      if (isLost) {
        retry.resolve();
        return response;
      }
      isLost = true;
      return new Response(null, { status: 500 });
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
    holdReads,
    interceptPost,
    loseNextWriteResponse,
  };
}

const getSystemTime = Date.now;

/** Sets the phone's clock, which keeps running, until `resetPhoneClock`. */
export function setPhoneClock(time) {
  const offsetMs = Date.parse(time) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

export function resetPhoneClock() {
  Date.now = getSystemTime;
}
