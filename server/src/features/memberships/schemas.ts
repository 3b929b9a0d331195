import { z } from 'zod';

import { clientGeneratedIdSchema, idSchema, instantSchema } from '../../http/fields.js';

export const membershipRequestSchema = z
  .object({
    id: idSchema,
    skaterId: idSchema,
    clubId: idSchema,
    status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
    createdAt: instantSchema,
  })
  .meta({ id: 'MembershipRequest' });

export const newMembershipRequestSchema = z.object({
  id: clientGeneratedIdSchema,
  skaterId: idSchema,
  clubId: idSchema,
});
export const membershipRequestParamsSchema = z.object({ requestId: idSchema });

export type MembershipRequest = z.infer<typeof membershipRequestSchema>;
export type NewMembershipRequest = z.infer<typeof newMembershipRequestSchema>;
