import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  districtChangesSchema,
  districtListQuerySchema,
  districtSchema,
  newDistrictSchema,
} from './schemas.js';

export const districtOperations: Operation[] = [
  {
    operationId: 'listDistricts',
    method: 'get',
    path: '/districts',
    summary: 'List districts by name',
    query: districtListQuerySchema,
    response: createPageSchema(districtSchema),
  },
  {
    operationId: 'createDistrict',
    method: 'post',
    path: '/districts',
    summary: 'Add a district',
    body: newDistrictSchema,
    response: districtSchema,
    status: 201,
  },
  {
    operationId: 'getDistrict',
    method: 'get',
    path: '/districts/{districtId}',
    summary: 'Get a district',
    response: districtSchema,
  },
  {
    operationId: 'updateDistrict',
    method: 'patch',
    path: '/districts/{districtId}',
    summary: 'Rename, deactivate or reactivate a district, or change its contact details',
    body: districtChangesSchema,
    response: districtSchema,
  },
];
