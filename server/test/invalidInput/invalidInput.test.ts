/** Starts from each operation's valid request in the permission table, and breaks one part at a time. */
import { expect, it } from 'vitest';

import { OPERATIONS, PERMISSION_ROWS, sendRequest } from '../permissions/operations.js';
import { createPermissionFixture } from '../permissions/rows.js';
import { listTableNames, pool, resetContext } from '../support/context.js';
import { buildMutations } from './mutations.js';

const MARKER_ID = '11111111-1111-4111-8111-111111111111';
const SERVER_OWNED_FIELDS = {
  ...Object.fromEntries(
    ['ownerUserId', 'createdBy', 'decidedBy', 'authorId', 'paymentId', 'userId', 'photoFileId'].map(
      (name) => [name, MARKER_ID],
    ),
  ),
  ...Object.fromEntries(
    ['createdAt', 'updatedAt', 'deletedAt', 'publishedAt'].map((name) => [name, '1999-01-01T00:00:00Z']),
  ),
  ...Object.fromEntries(['registrationNo', 'rejectReason', 'phone', 'email'].map((name) => [name, 'MARKER'])),
  adminUserIds: [MARKER_ID],
  feePaise: 1_234_567,
  amountPaise: 1_234_567,
  membershipStatus: 'rejected',
  status: 'cancelled',
};
const MARKER_PATTERN = new RegExp(`${MARKER_ID}|1999-01-01|MARKER|:1234567\\b`);

function hasInput({ pathParameterNames, queryParameterNames, contentType }) {
  return pathParameterNames.length > 0 || queryParameterNames.length > 0 || contentType !== undefined;
}

async function prepareValidRequest({ operationId }) {
  await resetContext();
  const { allowedActors, buildRequest } = PERMISSION_ROWS[operationId];
  const fixture = await createPermissionFixture();
  const request = (await buildRequest?.(fixture)) ?? {};
  return {
    ...request,
    token: fixture[allowedActors[0]]?.token,
    params: { ...fixture.params, ...request.params },
  };
}

/** Returns the stored statuses, and each value of `SERVER_OWNED_FIELDS` that was stored. */
async function describeDatabase() {
  const values = [];
  for (const tableName of await listTableNames()) {
    const { rows } = await pool.query(`SELECT to_json(${tableName})::text AS json FROM ${tableName}`);
    for (const { json } of rows)
      values.push(...(json.match(/status":"\w+/g) ?? []), ...(json.match(MARKER_PATTERN) ?? []));
  }
  return values.sort();
}

it.each(OPERATIONS.filter(hasInput))(
  '$operationId answers no invalid input with a 5xx',
  { timeout: 180_000 },
  async (operation) => {
    let mutations = buildMutations(operation, await prepareValidRequest(operation));
    const failures = [];

    for (let index = 0; index < mutations.length; index++) {
      const { token, ...request } = mutations[index];
      const response = await sendRequest(operation, token, request);
      await response.body?.cancel();
      if (response.status >= 500) failures.push(request);
      // An accepted write can make the next requests stop at an earlier rule.
      if (response.ok && operation.method !== 'GET')
        mutations = buildMutations(operation, await prepareValidRequest(operation));
    }

    expect(failures).toEqual([]);
  },
);

it.each(OPERATIONS.filter(({ contentType }) => contentType === 'application/json'))(
  '$operationId ignores or refuses server-owned fields',
  async (operation) => {
    const { token: baselineToken, ...baselineRequest } = await prepareValidRequest(operation);
    await sendRequest(operation, baselineToken, baselineRequest);
    const acceptedDescription = await describeDatabase();
    const { token, ...request } = await prepareValidRequest(operation);
    const initialDescription = await describeDatabase();

    const { status } = await sendRequest(operation, token, {
      ...request,
      body: { ...SERVER_OWNED_FIELDS, ...request.body },
    });

    expect(await describeDatabase()).toEqual(status === 400 ? initialDescription : acceptedDescription);
  },
);
