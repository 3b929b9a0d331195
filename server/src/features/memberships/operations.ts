import { decisionBodySchema, reasonBodySchema } from '../../http/fields.js';
import type { Operation } from '../../http/operation.js';
import { membershipRequestSchema, newMembershipRequestSchema } from './schemas.js';

export const membershipOperations: Operation[] = [
  {
    operationId: 'requestMembership',
    method: 'post',
    path: '/membership-requests',
    summary: 'Ask a club to accept a skater, leaving the skater’s current club',
    body: newMembershipRequestSchema,
    response: membershipRequestSchema,
    status: 201,
  },
  {
    operationId: 'decideMembershipRequest',
    method: 'post',
    path: '/membership-requests/{requestId}/decision',
    summary: 'Approve or reject a membership request',
    body: decisionBodySchema,
    response: membershipRequestSchema,
  },
  {
    operationId: 'leaveClub',
    method: 'delete',
    path: '/skaters/{skaterId}/membership',
    summary: 'Leave the club, or cancel the request to join it',
  },
  {
    operationId: 'removeMember',
    method: 'post',
    path: '/skaters/{skaterId}/membership/removal',
    summary: 'Remove a skater from the club’s roster',
    body: reasonBodySchema,
  },
];
