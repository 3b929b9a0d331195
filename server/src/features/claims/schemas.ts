import { z } from 'zod';

import { contactSchema } from '../../http/contactFields.js';
import { calendarDateSchema, createTextSchema, idSchema, nameSchema } from '../../http/fields.js';
import { newSkaterSchema } from '../skaters/schemas.js';

export const claimSchema = z
  .object({ id: idSchema.describe('The skater’s ID'), initials: z.string(), clubName: z.string() })
  .meta({ id: 'Claim' });

export const claimBodySchema = z.object({
  dob: calendarDateSchema,
  hasGuardianConsent: z.boolean().optional().describe('Required for a minor'),
});

export const claimContactSchema = z.object({ contact: contactSchema, parentName: nameSchema.nullish() });

export const newMemberSchema = newSkaterSchema
  .pick({ id: true, fullName: true, dob: true, gender: true, rsfiId: true })
  .extend({
    ...claimContactSchema.shape,
    disciplines: newSkaterSchema.shape.disciplines.default(['speed']),
    districtId: idSchema.optional().describe('By default, the club’s'),
    oldRegistrationNo: createTextSchema(1, 30).nullish(),
    hasGuardianConsent: z
      .boolean()
      .optional()
      .describe('Declares that the association holds the guardian’s consent. Required for a minor'),
  });

export type Claim = z.infer<typeof claimSchema>;
export type ClaimBody = z.infer<typeof claimBodySchema>;
export type ClaimContact = z.infer<typeof claimContactSchema>;
export type NewMember = z.infer<typeof newMemberSchema>;
