import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import { userSchema } from '../account/schemas.js';
import { userListQuerySchema } from './schemas.js';

export const peopleOperations: Operation[] = [
  {
    operationId: 'listUsers',
    method: 'get',
    path: '/users',
    summary:
      'List users by name; search matches a name, e-mail address or phone number, and lists names that start with it first',
    query: userListQuerySchema,
    response: createPageSchema(userSchema),
  },
  {
    operationId: 'getUser',
    method: 'get',
    path: '/users/{userId}',
    summary: 'Get a user and their roles',
    response: userSchema,
  },
];
