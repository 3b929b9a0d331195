import type { PushGateway, PushHandler, PushPayload } from '@/core/push/pushGateway';

const POLL_INTERVAL_MS = 1000;

type FakePushGateway = PushGateway & {
  /** Stays valid after `unregisterToken`, like a phone's token when that call fails offline. */
  token: string;
  isPermissionGranted: boolean;
  /** Taps the system's notification for `payload`. While the app is closed, the tap applies to its next start. */
  tapPush: (payload: PushPayload) => void;
};

/** Polls the development server for the pushes that its fake sender accepted for this phone. */
export function createFakePushGateway(apiBaseUrl: string): FakePushGateway {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const receivedIds = new Set<string>();
  let tapHandler: PushHandler | undefined;
  let launchPayload: PushPayload | undefined;

  async function pollPushes(handler: PushHandler, signal?: AbortSignal): Promise<void> {
    const response = await fetch(`${apiBaseUrl}/dev/pushes/${token}`, { signal });
    for (const payload of (await response.json()) as PushPayload[]) {
      if (gateway.isPermissionGranted && !receivedIds.has(payload.id)) handler(payload);
      receivedIds.add(payload.id);
    }
  }

  const gateway: FakePushGateway = {
    token,
    // In the browser preview, storing this item simulates a denied permission.
    isPermissionGranted: globalThis.sessionStorage?.getItem('pushPermission') !== 'denied',
    tapPush: (payload) => {
      receivedIds.add(payload.id);
      if (tapHandler) tapHandler(payload);
      else launchPayload = payload;
    },

    requestPermission: () => Promise.resolve(gateway.isPermissionGranted),
    registerToken: () => Promise.resolve({ token, platform: 'android' }),
    // A push service drops the queued messages of an unregistered token.
    unregisterToken: () => pollPushes(() => undefined),
    onReceive: (handler) => {
      const controller = new AbortController();
      const intervalId = setInterval(() => {
        pollPushes(handler, controller.signal).catch(() => undefined);
      }, POLL_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        controller.abort();
      };
    },
    onTap: (handler) => {
      tapHandler = handler;
      if (launchPayload) handler(launchPayload);
      launchPayload = undefined;
      return () => (tapHandler = undefined);
    },
  };
  return gateway;
}
