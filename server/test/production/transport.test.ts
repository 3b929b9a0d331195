import { expect, it } from 'vitest';

import { createClient, httpServer } from '../support/api.js';
import { createUser } from '../support/factories/index.js';

it.each([
  ['Android', 'zstd, br, gzip', 'br'],
  ['a client without Brotli', 'gzip, deflate', 'gzip'],
  ['a client without compression', 'identity', undefined],
])('encodes a large JSON response for %s', async (_clientName, acceptedEncodings, expectedEncoding) => {
  const response = await createClient().get('/privacy-notice').set('Accept-Encoding', acceptedEncodings);

  expect(response.get('Content-Encoding')).toBe(expectedEncoding);
  expect(response.body.sections).not.toHaveLength(0);
});

it('does not compress the event stream', async () => {
  const response = await fetch(`http://127.0.0.1:${httpServer.address().port}/notifications/stream`, {
    headers: { authorization: `Bearer ${(await createUser()).token}`, 'accept-encoding': 'br, gzip' },
  });
  await response.body.cancel();

  expect(response.headers.get('Content-Encoding')).toBeNull();
});

it('keeps an idle connection open for longer than a load balancer’s 600 seconds', async () => {
  const response = await createClient().get('/health').set('Connection', 'keep-alive');

  expect(response.get('Keep-Alive')).toBe('timeout=620');
});
