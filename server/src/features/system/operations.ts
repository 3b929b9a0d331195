import type { Operation } from '../../http/operation.js';
import { healthSchema, publicConfigSchema } from './schemas.js';

export const systemOperations: Operation[] = [
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    isPublic: true,
    response: healthSchema,
  },
  {
    operationId: 'getConfig',
    method: 'get',
    path: '/config',
    summary: 'Get the association’s details and enabled features',
    isPublic: true,
    response: publicConfigSchema,
  },
];
