import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import { newSkaterSchema, skaterChangesSchema, skaterDetailSchema, skaterSchema } from './schemas.js';

export const skaterOperations: Operation[] = [
  {
    operationId: 'listOwnSkaters',
    method: 'get',
    path: '/skaters',
    summary: 'List the user’s skaters, oldest record first',
    response: createPageSchema(skaterSchema),
  },
  {
    operationId: 'createSkater',
    method: 'post',
    path: '/skaters',
    summary: 'Add a skater; a clubId creates a membership request',
    body: newSkaterSchema,
    response: skaterDetailSchema,
    status: 201,
  },
  {
    operationId: 'getSkater',
    method: 'get',
    path: '/skaters/{skaterId}',
    summary: 'Get a skater',
    response: skaterDetailSchema,
  },
  {
    operationId: 'updateSkater',
    method: 'patch',
    path: '/skaters/{skaterId}',
    summary: 'Change a skater; a changed clubId leaves the club and creates a membership request',
    body: skaterChangesSchema,
    response: skaterDetailSchema,
  },
];
