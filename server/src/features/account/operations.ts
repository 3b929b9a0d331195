import type { Operation } from '../../http/operation.js';
import { accountChangesSchema, userSchema } from './schemas.js';

export const accountOperations: Operation[] = [
  {
    operationId: 'getAccount',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
  },
  {
    operationId: 'updateAccount',
    method: 'patch',
    path: '/me',
    summary: 'Change the signed-in user',
    body: accountChangesSchema,
    response: userSchema,
  },
];
