import { z } from 'zod';

import { contactSchema } from '../../http/contactFields.js';
import { idSchema, reasonBodySchema } from '../../http/fields.js';
import { skaterSchema } from '../skaters/schemas.js';

export const recoverySchema = reasonBodySchema.extend({ contact: contactSchema });

export const moveSchema = z.object({ ownerUserId: idSchema });

export const mergeSchema = z.object({
  duplicateId: idSchema.describe('The record that is deleted'),
  ownerUserId: idSchema
    .nullable()
    .describe('The owner of either record, who keeps the remaining one; null if both are unclaimed'),
});

export const mergeCandidateSchema = skaterSchema
  .pick({
    id: true,
    ownerUserId: true,
    fullName: true,
    clubName: true,
    registrationNo: true,
    ageVerifiedAt: true,
  })
  .extend({ ownerName: z.string().nullable(), ownerContact: z.string().nullable() })
  .meta({ id: 'MergeCandidate' });

export type Recovery = z.infer<typeof recoverySchema>;
export type Merge = z.infer<typeof mergeSchema>;
export type MergeCandidate = z.infer<typeof mergeCandidateSchema>;
