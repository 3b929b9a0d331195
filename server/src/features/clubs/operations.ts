import { decisionBodySchema, reasonBodySchema } from '../../http/fields.js';
import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  clubChangesSchema,
  clubDetailSchema,
  clubListQuerySchema,
  clubSchema,
  newClubSchema,
} from './schemas.js';

export const clubOperations: Operation[] = [
  {
    operationId: 'listClubs',
    method: 'get',
    path: '/clubs',
    summary: 'List clubs by name',
    query: clubListQuerySchema,
    response: createPageSchema(clubSchema),
  },
  {
    operationId: 'applyForClub',
    method: 'post',
    path: '/clubs',
    summary: 'Apply to register a club',
    body: newClubSchema,
    response: clubDetailSchema,
    status: 201,
  },
  {
    operationId: 'getClub',
    method: 'get',
    path: '/clubs/{clubId}',
    summary: 'Get a club',
    response: clubDetailSchema,
  },
  {
    operationId: 'updateClub',
    method: 'patch',
    path: '/clubs/{clubId}',
    summary: 'Change a club’s name or contact details',
    body: clubChangesSchema,
    response: clubDetailSchema,
  },
  {
    operationId: 'decideClub',
    method: 'post',
    path: '/clubs/{clubId}/decision',
    summary: 'Approve or reject a club application',
    body: decisionBodySchema,
    response: clubDetailSchema,
  },
  {
    operationId: 'suspendClub',
    method: 'post',
    path: '/clubs/{clubId}/suspend',
    summary: 'Suspend a club',
    body: reasonBodySchema,
    response: clubDetailSchema,
  },
  {
    operationId: 'reinstateClub',
    method: 'post',
    path: '/clubs/{clubId}/reinstate',
    summary: 'End a club’s suspension',
    response: clubDetailSchema,
  },
];
