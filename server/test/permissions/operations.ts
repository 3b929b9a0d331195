/** The operations of openapi.json, their rows in the permission table, and a client for them. */
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

import { httpServer } from '../support/api.js';
import { ACCOUNT_ROWS } from './accountRows.js';
import { ASSOCIATION_ROWS } from './associationRows.js';
import { CHECK_IN_ROWS } from './checkInRows.js';
import { CLAIM_ROWS } from './claimRows.js';
import { CLUB_ROWS } from './clubRows.js';
import { ENTRY_LIST_ROWS } from './entryListRows.js';
import { FAMILY_ROWS } from './familyRows.js';
import { IMPORT_ROWS } from './importRows.js';
import { LEDGER_ROWS } from './ledgerRows.js';
import { ORGANIZER_ROWS } from './organizerRows.js';
import { PAYMENT_ROWS } from './paymentRows.js';
import type { PermissionRequest } from './rows.js';

export const PERMISSION_ROWS = {
  ...ACCOUNT_ROWS,
  ...ASSOCIATION_ROWS,
  ...CHECK_IN_ROWS,
  ...CLAIM_ROWS,
  ...CLUB_ROWS,
  ...ENTRY_LIST_ROWS,
  ...FAMILY_ROWS,
  ...IMPORT_ROWS,
  ...LEDGER_ROWS,
  ...ORGANIZER_ROWS,
  ...PAYMENT_ROWS,
};

const { paths, components } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function listFieldNames(schema) {
  if (schema.$ref) return listFieldNames(components.schemas[schema.$ref.split('/').at(-1)]);
  const subschemas = schema.oneOf ?? schema.anyOf ?? schema.allOf ?? [];
  return [...new Set([...Object.keys(schema.properties ?? {}), ...subschemas.flatMap(listFieldNames)])];
}

export const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(
    ([method, { operationId, security, parameters = [], requestBody }]) => {
      const [contentType, { schema }] = Object.entries(requestBody?.content ?? {})[0] ?? [
        undefined,
        { schema: {} },
      ];
      const listParameterNames = (location) =>
        parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
      return {
        operationId,
        method: method.toUpperCase(),
        path,
        isPublic: security.length === 0,
        pathParameterNames: listParameterNames('path'),
        queryParameterNames: listParameterNames('query'),
        bodyFieldNames: listFieldNames(schema),
        contentType,
      };
    },
  ),
);

// fetch resolves at the headers, so it also serves the event stream, whose body never ends.
export function sendRequest(
  { method, path, contentType },
  token: string | undefined,
  { params, query, body }: PermissionRequest,
) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const { port } = httpServer.address() as AddressInfo;
  const resolvedPath = path.replace(/\{(\w+)\}/g, (_placeholder, name) => encodeURIComponent(params[name]));

  return fetch(`http://127.0.0.1:${port}${resolvedPath}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(contentType && { 'content-type': contentType }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    signal: controller.signal,
  });
}
