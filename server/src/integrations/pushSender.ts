import { z } from 'zod';

import type { Gateway } from './gateway.js';

export const MAX_TOKENS_PER_PUSH = 500;

export type PushToken = { token: string; platform: 'android' | 'ios' };

/** Holds nothing specific to one recipient's inbox row, so that one payload serves a batch of tokens. */
export type PushPayload = {
  id: string;
  type: string;
  title: string;
  body: string;
  targetType: string;
  targetId: string;
};

export type PushSender = {
  /** `tokens` holds at most `MAX_TOKENS_PER_PUSH` elements. */
  send: (tokens: PushToken[], payload: PushPayload) => Promise<{ invalidTokens: string[] }>;
};

const pushResultSchema = z.object({ invalidTokens: z.array(z.string()) });

export function createPushSender(gateway: Gateway): PushSender {
  return {
    send: async (tokens, payload) => {
      const response = await gateway.postJson('', { tokens, payload });
      return pushResultSchema.parse(await response.json());
    },
  };
}
