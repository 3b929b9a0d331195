import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { installServices, type Services } from '@/core/device/services';

/** Returns the root component. Each entry point passes in its own `services`. */
export function createApp(services: Services): ComponentType {
  installServices(services);
  void preventAutoHideAsync();

  return function App(): ReactElement {
    return <ExpoRoot context={require.context('./app')} />;
  };
}
