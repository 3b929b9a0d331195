import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  newSkaterSchema,
  revealedIdNumberSchema,
  skaterChangesSchema,
  skaterDetailSchema,
  skaterSchema,
} from './schemas.js';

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
  {
    operationId: 'deleteSkater',
    method: 'delete',
    path: '/skaters/{skaterId}',
    summary: 'Delete a skater and withdraw the entries whose deadline has not passed',
  },
  {
    operationId: 'replaceSkaterPhoto',
    method: 'put',
    path: '/skaters/{skaterId}/photo',
    summary: 'Set a skater’s photo: a JPEG or PNG of at most 500 KB',
    body: 'application/octet-stream',
    response: skaterDetailSchema,
  },
  {
    operationId: 'deleteSkaterPhoto',
    method: 'delete',
    path: '/skaters/{skaterId}/photo',
    summary: 'Delete a skater’s photo',
  },
  {
    operationId: 'revealSkaterIdNumber',
    method: 'post',
    path: '/skaters/{skaterId}/id-number/reveal',
    summary: 'Get a skater’s full ID number and record that in the audit log',
    response: revealedIdNumberSchema,
  },
];
