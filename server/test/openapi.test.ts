import { readFileSync } from 'node:fs';

import { Router } from 'express';
import { expect, it } from 'vitest';

import { buildOpenApiDocument } from '../scripts/openApiDocument.js';
import { OPERATIONS } from '../scripts/operations.js';
import { registerRoutes } from '../src/app/routes.js';
import './support/api.js';
import { dependencies } from './support/context.js';

const committedDocument = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));

it('has a committed openapi.json that matches the schemas', () => {
  expect(committedDocument).toEqual(JSON.parse(JSON.stringify(buildOpenApiDocument())));
});

it('has no route besides the documented operations', () => {
  const { expressRouter } = registerRoutes(Router(), dependencies);

  expect(expressRouter.stack).toHaveLength(OPERATIONS.length);
});

it.each(OPERATIONS)('declares each path parameter of $operationId', ({ path, params }) => {
  expect(Object.keys(params?.shape ?? {})).toEqual(path.match(/(?<=\{)\w+/g) ?? []);
});
