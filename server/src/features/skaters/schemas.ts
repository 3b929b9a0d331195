import { z } from 'zod';

import { convertKannadaDigits } from '../../http/contactFields.js';
import {
  calendarDateSchema,
  clientGeneratedIdSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  removeDuplicates,
} from '../../http/fields.js';

const genderSchema = z.enum(['male', 'female', 'other']).meta({ id: 'Gender' });
export const disciplineSchema = z
  .enum(['speed', 'artistic', 'inline_hockey', 'freestyle'])
  .meta({ id: 'Discipline' });
const membershipStatusSchema = z
  .enum(['none', 'pending', 'approved', 'rejected'])
  .meta({ id: 'MembershipStatus' });

export const skaterSchema = z
  .object({
    id: idSchema,
    ownerUserId: idSchema,
    fullName: z.string(),
    dob: calendarDateSchema,
    gender: genderSchema,
    disciplines: z.array(disciplineSchema),
    districtId: idSchema,
    districtName: z.string(),
    districtKannadaName: z.string().nullable(),
    clubId: idSchema.nullable(),
    clubName: z.string().nullable(),
    isClubSuspended: z.boolean(),
    membershipStatus: membershipStatusSchema,
    membershipReason: z.string().nullable().describe('Why the last club rejected or removed the skater'),
    registrationNo: z.string().nullable(),
    hasGuardianConsent: z.boolean(),
    hasIdNumber: z.boolean(),
    thumbnailUrl: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Skater' });

export const skaterDetailSchema = skaterSchema
  .extend({
    photoUrl: z.string().nullable(),
    idNumber: z.string().nullable().describe('In full for the owner; the last 4 characters for staff'),
    owner: z.object({
      name: z.string().nullable(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
    }),
  })
  .meta({ id: 'SkaterDetail' });

export const revealedIdNumberSchema = z.object({ idNumber: z.string() });

const skaterFieldsSchema = z.object({
  fullName: nameSchema,
  dob: calendarDateSchema,
  gender: genderSchema,
  disciplines: z.array(disciplineSchema).min(1, 'field_required').max(10).overwrite(removeDuplicates),
  districtId: idSchema,
  clubId: idSchema.nullish(),
  idNumber: createTextSchema(6, 30).overwrite(convertKannadaDigits).nullish(),
  hasGuardianConsent: z.boolean().optional(),
});

export const newSkaterSchema = skaterFieldsSchema.extend({ id: clientGeneratedIdSchema });
export const skaterChangesSchema = skaterFieldsSchema.partial();

export const skaterParamsSchema = z.object({ skaterId: idSchema });

export type Discipline = z.infer<typeof disciplineSchema>;
export type Skater = z.infer<typeof skaterSchema>;
export type SkaterDetail = z.infer<typeof skaterDetailSchema>;
export type RevealedIdNumber = z.infer<typeof revealedIdNumberSchema>;
export type NewSkater = z.infer<typeof newSkaterSchema>;
export type SkaterChanges = z.infer<typeof skaterChangesSchema>;
