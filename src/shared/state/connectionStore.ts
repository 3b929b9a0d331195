import { create } from 'zustand';

type ConnectionState = {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
  /** How often the app has gone to the background. */
  suspensionCount: number;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
  suspensionCount: 0,
}));

export function selectIsOffline({ isDeviceConnected, isServerReachable }: ConnectionState): boolean {
  return !isDeviceConnected || !isServerReachable;
}

/** An unreachable server counts as offline. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
