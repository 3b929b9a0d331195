import type { PushPayload, PushSender } from '../src/integrations/pushSender.js';

export type FakePushSender = PushSender & {
  sentPushes: { token: string; payload: PushPayload }[];
  /** Tokens that `send` reports as invalid. */
  invalidTokens: Set<string>;
};

/** Keeps each push for the app's fake `PushGateway`, which polls for it. */
export function createFakePushSender(): FakePushSender {
  const sentPushes: FakePushSender['sentPushes'] = [];
  const invalidTokens = new Set<string>();
  return {
    sentPushes,
    invalidTokens,
    send: (pushTokens, payload) => {
      const tokens = pushTokens.map(({ token }) => token);
      sentPushes.push(
        ...tokens.filter((token) => !invalidTokens.has(token)).map((token) => ({ token, payload })),
      );
      return Promise.resolve({ invalidTokens: tokens.filter((token) => invalidTokens.has(token)) });
    },
  };
}
