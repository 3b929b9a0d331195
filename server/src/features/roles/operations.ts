import type { Operation } from '../../http/operation.js';
import { userSchema } from '../account/schemas.js';
import { contactRoleBodySchema, staffRoleBodySchema } from './schemas.js';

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
    operationId: 'grantRoleToContact',
    method: 'post',
    path: '/role-grants',
    summary: 'Grant a staff role to a contact, creating the user if the contact has not signed in yet',
    body: contactRoleBodySchema,
    response: userSchema,
    status: 201,
  },
  {
    operationId: 'revokeRole',
    method: 'delete',
    path: '/users/{userId}/roles/{grantId}',
    summary: 'Revoke a staff role',
    response: userSchema,
  },
];
