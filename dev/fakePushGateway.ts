import type { PushGateway } from '@/core/push/pushGateway';

export function createFakePushGateway(_apiBaseUrl: string): PushGateway {
  return { registerToken: () => Promise.resolve(null), onReceive: () => () => undefined };
}
