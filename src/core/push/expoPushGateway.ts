import type { PushGateway } from './pushGateway';

export function createExpoPushGateway(): PushGateway {
  return { registerToken: () => Promise.resolve(null), onReceive: () => () => undefined };
}
