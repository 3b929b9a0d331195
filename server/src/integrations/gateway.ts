import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

const DEFAULT_TIMEOUT_MS = 8000;

/** An HTTP service that the operator runs. Messages in both directions are signed with Standard Webhooks. */
export type Gateway = {
  /** Returns the response of a 2xx status; throws on any other status and on timeout. */
  postJson: (path: string, body: object) => Promise<Response>;
  /** Returns the parsed `body`; throws when the signature in `headers` is invalid. */
  verifyMessage: (body: Buffer, headers: Record<string, string>) => unknown;
};

export class GatewayStatusError extends Error {
  constructor(
    path: string,
    readonly status: number,
  ) {
    super(`Gateway request failed: path=${path || '/'} status=${status}`);
  }
}

export function createGateway(baseUrl: string, secret: string, timeoutMs = DEFAULT_TIMEOUT_MS): Gateway {
  const webhook = new Webhook(secret);

  return {
    postJson: async (path, body) => {
      const messageId = randomUUID();
      const timestamp = new Date();
      const json = JSON.stringify(body);
      const response = await fetch(`${baseUrl}${path}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'webhook-id': messageId,
          'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
          'webhook-signature': webhook.sign(messageId, timestamp, json),
        },
        body: json,
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new GatewayStatusError(path, response.status);
      return response;
    },
    verifyMessage: (body, headers) => webhook.verify(body, headers),
  };
}
