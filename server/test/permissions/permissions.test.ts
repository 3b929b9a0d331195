/** Calls every operation of openapi.json as every actor. A new operation needs a row in one of the tables. */
import { describe, expect, it } from 'vitest';

import { OPERATIONS, PERMISSION_ROWS, sendRequest } from './operations.js';
import { ACTORS, createPermissionFixture, type PermissionRequest } from './rows.js';

/** A status other than success or `deniedStatus` is neither outcome, so that an invalid row cannot pass. */
async function getOutcome(response: Response, { expectedText }: PermissionRequest, deniedStatus: number) {
  if (response.status === deniedStatus) return 'denied';
  if (!response.ok) return `${response.status} ${await response.text()}`;
  return !expectedText || (await response.text()).includes(expectedText) ? 'allowed' : 'denied';
}

it('has a row for each operation in openapi.json, and no other row', () => {
  expect(Object.keys(PERMISSION_ROWS).sort()).toEqual(
    OPERATIONS.map((operation) => operation.operationId).sort(),
  );
});

describe.each(OPERATIONS.filter(({ operationId }) => operationId in PERMISSION_ROWS))(
  '$operationId',
  (operation) => {
    const { allowedActors, buildRequest, deniedStatus = 403 } = PERMISSION_ROWS[operation.operationId];
    const cases = ACTORS.map((actor) => [allowedActors.includes(actor) ? 'allowed' : 'denied', actor]);

    it.each(cases)('is %s for %s', async (expectedOutcome, actor) => {
      const fixture = await createPermissionFixture();
      const request = (await buildRequest?.(fixture)) ?? {};
      const params = { ...fixture.params, ...request.params };

      const response = await sendRequest(operation, fixture[actor]?.token, { ...request, params });

      const lacksSession = actor === 'anonymous' && !operation.isPublic;
      expect(await getOutcome(response, request, lacksSession ? 401 : deniedStatus)).toBe(expectedOutcome);
    });
  },
);
