import { z } from 'zod';

import { convertKannadaDigits } from '../../http/contactFields.js';
import {
  calendarDateSchema,
  categoryCodesSchema,
  clientGeneratedIdSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  reasonBodySchema,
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
    ownerUserId: idSchema.nullable().describe('Null until a parent claims a skater that staff added'),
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
    rsfiId: z.string().nullable().describe('The national federation’s number'),
    ageVerifiedAt: instantSchema
      .nullable()
      .describe('While set, the owner cannot change fullName, dob or gender'),
    hasGuardianConsent: z.boolean(),
    hasIdNumber: z.boolean(),
    thumbnailUrl: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Skater' });

export const skaterDetailSchema = skaterSchema
  .extend({
    photoUrl: z.string().nullable(),
    canManageClaim: z
      .boolean()
      .describe('The skater is unclaimed, and the user can delete it or correct its contact'),
    oldRegistrationNo: z.string().nullable().describe('The number from before Rollbook'),
    canVerifyAge: z.boolean().describe('Whether the user may verify the age and correct the identity'),
    idNumber: z.string().nullable().describe('In full for the owner; the last 4 characters for staff'),
    owner: z.object({
      name: z.string().nullable(),
      phone: z.string().nullable().describe('The sign-in number or, without one, the unverified number'),
      isPhoneVerified: z.boolean().describe('Whether phone is the sign-in number'),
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
  rsfiId: createTextSchema(1, 30).nullish(),
  hasGuardianConsent: z.boolean().optional(),
});

export const newSkaterSchema = skaterFieldsSchema.extend({ id: clientGeneratedIdSchema });

const entryChangeSchema = z.object({
  entryId: idSchema,
  categoryCodes: categoryCodesSchema.nullable().describe('null cancels the entry'),
});

export const skaterChangesSchema = skaterFieldsSchema
  .extend({
    reason: reasonBodySchema.shape.reason.describe(
      'Required of staff, who change only fullName, dob and gender',
    ),
    entryChanges: z
      .array(entryChangeSchema)
      .max(100)
      .describe('From staff: one for each entry that the change makes ineligible'),
  })
  .partial();

export const identitySchema = skaterFieldsSchema.pick({ fullName: true, dob: true, gender: true });

export const ageVerificationSchema = identitySchema
  .partial()
  .prefault({})
  .describe('The values that the user saw; a different current value gets 409');

export const identityChangeSchema = z
  .object({
    id: idSchema,
    field: identitySchema.keyof(),
    oldValue: z.string(),
    newValue: z.string(),
    actorName: z.string().nullable().describe('null after the actor deleted their account'),
    reason: z.string().nullable().describe('null for a change by the owner'),
    createdAt: instantSchema,
  })
  .meta({ id: 'IdentityChange' });

export const skaterParamsSchema = z.object({ skaterId: idSchema });

export type Discipline = z.infer<typeof disciplineSchema>;
export type Skater = z.infer<typeof skaterSchema>;
export type SkaterDetail = z.infer<typeof skaterDetailSchema>;
export type RevealedIdNumber = z.infer<typeof revealedIdNumberSchema>;
export type NewSkater = z.infer<typeof newSkaterSchema>;
export type SkaterChanges = z.infer<typeof skaterChangesSchema>;
export type Identity = z.infer<typeof identitySchema>;
export type IdentityChange = z.infer<typeof identityChangeSchema>;
