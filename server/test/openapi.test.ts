import { readFileSync } from 'node:fs';

import { Router } from 'express';
import { expect, it } from 'vitest';

import { buildOpenApiDocument } from '../scripts/openApiDocument.js';
import { registerPublicRoutes, registerSessionRoutes } from '../src/http/routes.js';
import './support/api.js';
import { dependencies } from './support/context.js';

const committedDocument = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));

function listRoutes(registerRoutes) {
  const router = Router();
  registerRoutes(router, dependencies);
  return router.stack
    .flatMap((layer) => layer.route ?? [])
    .map((route) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/g, '{$1}')}`)
    .sort();
}

function listDocumentedRoutes({ isPublic }) {
  return Object.entries(committedDocument.paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations)
        .filter(([, operation]) => (operation.security.length === 0) === isPublic)
        .map(([method]) => `${method} ${path}`),
    )
    .sort();
}

it('has a committed openapi.json that matches the schemas', () => {
  expect(committedDocument).toEqual(JSON.parse(JSON.stringify(buildOpenApiDocument())));
});

it('documents exactly the public routes as public', () => {
  expect(listDocumentedRoutes({ isPublic: true })).toEqual(listRoutes(registerPublicRoutes));
});

it('documents exactly the routes that need a session', () => {
  expect(listDocumentedRoutes({ isPublic: false })).toEqual(listRoutes(registerSessionRoutes));
});
