import { create } from 'zustand';

type ConnectionState = { isDeviceConnected: boolean; isServerReachable: boolean };

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function selectIsOffline({ isDeviceConnected, isServerReachable }: ConnectionState): boolean {
  return !isDeviceConnected || !isServerReachable;
}

/** An unreachable server counts as offline. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
