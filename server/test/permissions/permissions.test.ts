/** Calls every operation of openapi.json as every actor. A new operation needs a row in one of the tables. */
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { httpServer } from '../support/api.js';
import { ACCOUNT_ROWS } from './accountRows.js';
import { ASSOCIATION_ROWS } from './associationRows.js';
import { CLUB_ROWS } from './clubRows.js';
import { FAMILY_ROWS } from './familyRows.js';
import { ORGANIZER_ROWS } from './organizerRows.js';
import { ACTORS, createPermissionFixture, type PermissionRequest } from './rows.js';

const ROWS = { ...ACCOUNT_ROWS, ...ASSOCIATION_ROWS, ...CLUB_ROWS, ...FAMILY_ROWS, ...ORGANIZER_ROWS };

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId, security }]) => ({
    operationId,
    method: method.toUpperCase(),
    path,
    isPublic: security.length === 0,
  })),
);

// fetch resolves at the headers, so it also serves the event stream, whose body never ends.
function sendRequest(
  { method, path },
  token: string | undefined,
  { params, query, body }: PermissionRequest,
) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const { port } = httpServer.address() as AddressInfo;
  const resolvedPath = path.replace(/\{(\w+)\}/g, (_placeholder, name) => params[name]);
  const isRawBody = Buffer.isBuffer(body);

  return fetch(`http://127.0.0.1:${port}${resolvedPath}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      'content-type': isRawBody ? 'application/octet-stream' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: isRawBody ? body : JSON.stringify(body),
    signal: controller.signal,
  });
}

/** A status other than success or `deniedStatus` is neither outcome, so that an invalid row cannot pass. */
async function getOutcome(response: Response, { expectedText }: PermissionRequest, deniedStatus: number) {
  if (response.status === deniedStatus) return 'denied';
  if (!response.ok) return `${response.status} ${await response.text()}`;
  return !expectedText || (await response.text()).includes(expectedText) ? 'allowed' : 'denied';
}

it('has a row for each operation in openapi.json, and no other row', () => {
  expect(Object.keys(ROWS).sort()).toEqual(operations.map((operation) => operation.operationId).sort());
});

describe.each(operations.filter(({ operationId }) => operationId in ROWS))('$operationId', (operation) => {
  const { allowedActors, buildRequest, deniedStatus = 403 } = ROWS[operation.operationId];
  const cases = ACTORS.map((actor) => [allowedActors.includes(actor) ? 'allowed' : 'denied', actor]);

  it.each(cases)('is %s for %s', async (expectedOutcome, actor) => {
    const fixture = await createPermissionFixture();
    const request = (await buildRequest?.(fixture)) ?? {};
    const params = { ...fixture.params, ...request.params };

    const response = await sendRequest(operation, fixture[actor]?.token, { ...request, params });

    const lacksSession = actor === 'anonymous' && !operation.isPublic;
    expect(await getOutcome(response, request, lacksSession ? 401 : deniedStatus)).toBe(expectedOutcome);
  });
});
