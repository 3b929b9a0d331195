/** HTTP clients for the API. Importing this module gives each test of the file an empty database. */
import { once } from 'node:events';

import supertest from 'supertest';
import { afterAll, beforeEach, expect } from 'vitest';

import { OPERATIONS } from '../../scripts/operations.js';
import { createHttpServer } from '../../src/app/createHttpServer.js';
import { closeContext, dependencies, resetContext } from './context.js';

export const httpServer = createHttpServer(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');

beforeEach(resetContext);
afterAll(async () => {
  httpServer.close();
  await closeContext();
});

/** Every successful JSON response must equal its schema in openapi.json, without extra fields. */
function assertResponseMatchesContract(response: supertest.Response) {
  if (!response.ok) return;
  const { method, url } = response.request;
  const path = new URL(url).pathname.replace(/[0-9a-f]{8}-[0-9a-f-]{27}/gi, '{}');
  const operation = OPERATIONS.find(
    (candidate) =>
      candidate.method === method.toLowerCase() &&
      new RegExp(`^${candidate.path.replace(/\{\w+Id\}/g, '[{]}').replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );

  expect(response.status).toBe(operation?.response ? (operation.status ?? 200) : 204);
  if (typeof operation?.response === 'object')
    expect(response.body).toEqual(operation.response.parse(response.body));
}

/** Returns a client that is signed in as `user`, or anonymous without one. */
export function createClient(user?: { token: string }) {
  const client = supertest
    .agent(httpServer)
    .use((request) => (request as supertest.Test).expect(assertResponseMatchesContract));
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}

/** Requests a signed file URL from the test server, whose port the URL does not hold. */
export function downloadFile(url: string | URL) {
  const { pathname, search } = new URL(url);
  return createClient().get(pathname + search);
}
