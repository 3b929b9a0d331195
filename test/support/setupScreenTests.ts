/** Replaces the native modules that have no implementation under Jest, and resets the state between tests. */
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { closeApp } from './renderApp';
import { server } from './server';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image', () => ({ Image: Object.assign(() => null, { clearMemoryCache: async () => true }) }));

// expo-router's testing library has already mocked these two.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;
jest.requireMock('expo-linking').openURL = jest.fn(async () => true);

// The preset stubs networking; these tests talk to a real server.
for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Node parses JSON in another realm, whose objects React Query does not compare by value.
globalThis.fetch = async (...args) => {
  const response = await globalThis.nodeGlobals.fetch(...args);
  response.json = async () => JSON.parse(await response.text());
  return response;
};

// Hermes lacks these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];

// The preset's font scale is 2, which would select the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Responses arrive at any time, so state updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await server.call('resetContext');
});

afterEach(closeApp);
