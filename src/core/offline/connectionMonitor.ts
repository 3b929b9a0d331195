import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AccessibilityInfo, AppState } from 'react-native';

import { selectIsOffline, useConnectionStore } from '@/shared/state/connectionStore';

import { callApi } from '../api/apiClient';
import { i18n } from '../i18n/i18n';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/** Tracks the connection and the app's focus for React Query. Returns a function that stops doing so. */
export function monitorConnection(): () => void {
  // NetInfo's own reachability check calls a Google address; the health check below replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromDevice = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ isDeviceConnected: isConnected !== false });
  });

  const unsubscribeFromStore = useConnectionStore.subscribe((state, previousState) => {
    const isOffline = selectIsOffline(state);
    onlineManager.setOnline(!isOffline);
    // Every mounted screen has its own OfflineNotice, so the change is announced here, once.
    if (isOffline !== selectIsOffline(previousState))
      AccessibilityInfo.announceForAccessibility(
        i18n.t(isOffline ? 'common.offline.message' : 'common.offline.reconnected'),
      );
  });
  onlineManager.setOnline(!selectIsOffline(useConnectionStore.getState()));
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of network to an app in the background.
    if (state === 'active') void NetInfo.refresh();
    if (state === 'background')
      useConnectionStore.setState(({ suspensionCount }) => ({ suspensionCount: suspensionCount + 1 }));
  });

  // Any response marks the server as reachable again.
  const intervalId = setInterval(() => {
    const { isDeviceConnected, isServerReachable } = useConnectionStore.getState();
    if (!isDeviceConnected || isServerReachable) return;
    callApi((apiClient) => apiClient.GET('/health')).catch(() => undefined);
  }, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
    unsubscribeFromStore();
    unsubscribeFromDevice();
  };
}
