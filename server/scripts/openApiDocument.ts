import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { changeEventSchema } from '../src/features/notifications/schemas.js';
import { errorBodySchema } from '../src/http/errorHandler.js';
import type { Operation } from '../src/http/registerRoute.js';
import { OPERATIONS } from './operations.js';

function buildContent(body: z.ZodType | string): ZodContentObject {
  return typeof body === 'string'
    ? { [body]: { schema: { type: 'string', format: 'binary' } } }
    : { 'application/json': { schema: body } };
}

function buildRouteConfig(operation: Operation): RouteConfig {
  const {
    operationId,
    method,
    path,
    summary,
    isPublic,
    params,
    query,
    body,
    response,
    status = 200,
  } = operation;
  return {
    operationId,
    method,
    path,
    summary,
    security: isPublic ? [] : [{ sessionToken: [] }],
    request: {
      params,
      query,
      body: body ? { required: true, content: buildContent(body) } : undefined,
    },
    responses: {
      ...(response
        ? { [status]: { description: 'Success', content: buildContent(response) } }
        : { 204: { description: 'Success' } }),
      default: { description: 'Error', content: buildContent(errorBodySchema) },
    },
  };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const operation of OPERATIONS) registry.registerPath(buildRouteConfig(operation));

  // No operation refers to the data of a server-sent event.
  const definitions = [...registry.definitions, changeEventSchema];
  return new OpenApiGeneratorV31(definitions, { sortComponents: 'alphabetically' }).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rollbook API', version: '1.0.0' },
  });
}
