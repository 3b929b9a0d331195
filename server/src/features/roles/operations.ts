import type { Operation } from '../../http/operation.js';
import { userSchema } from '../account/schemas.js';
import { staffRoleBodySchema } from './schemas.js';

export const roleOperations: Operation[] = [
  {
    operationId: 'grantRole',
    method: 'post',
    path: '/users/{userId}/roles',
    summary: 'Grant a staff role',
    body: staffRoleBodySchema,
    response: userSchema,
    status: 201,
  },
  {
    operationId: 'revokeRole',
    method: 'delete',
    path: '/users/{userId}/roles/{grantId}',
    summary: 'Revoke a role',
    response: userSchema,
  },
];
