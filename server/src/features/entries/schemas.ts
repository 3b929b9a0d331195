import { z } from 'zod';

import {
  clientGeneratedIdSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  removeDuplicates,
} from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { categorySchema, entryCategorySchema, eventSchema } from '../events/schemas.js';
import { entryStatusSchema, statusCauseSchema } from './statuses.js';

const refundStatusSchema = z.enum(['due', 'refunded']);

const entryPaymentSchema = z
  .object({
    id: idSchema,
    reference: z.string().describe('The provider’s transaction ID, or the order ID when it sent none'),
    amountPaise: z.int(),
    paidAt: instantSchema,
    refund: z
      .object({ status: refundStatusSchema, createdAt: instantSchema, refundedAt: instantSchema.nullable() })
      .nullable()
      .describe('A refund always returns the full amountPaise'),
  })
  .meta({ id: 'EntryPayment' });

export const entrySchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    event: eventSchema.pick({
      title: true,
      venue: true,
      startDate: true,
      endDate: true,
      regDeadline: true,
      status: true,
      cancelReason: true,
    }),
    skaterId: idSchema,
    skaterName: z.string().nullable().describe('null after the owner deleted their account'),
    registrationNo: z.string().nullable(),
    ownerUserId: idSchema.describe('The skater’s owner'),
    clubId: idSchema,
    clubName: z.string(),
    categoryCodes: z.array(z.string()),
    categories: z.array(entryCategorySchema),
    status: entryStatusSchema,
    statusCause: statusCauseSchema.nullable(),
    rejectReason: z.string().nullable(),
    feePaise: z.int(),
    paymentDeadline: instantSchema.nullable(),
    paymentId: idSchema.nullable(),
    payments: z.array(entryPaymentSchema).describe('The successful payments, oldest first'),
    refundStatus: refundStatusSchema.nullable().describe('due while any refund of the entry is unfinished'),
    chestNumber: z.int().nullable(),
    checkedInAt: instantSchema.nullable(),
    createdBy: idSchema,
    decidedBy: idSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Entry' });

const entryHistoryRowSchema = z
  .object({ status: entryStatusSchema, statusCause: statusCauseSchema.nullable(), createdAt: instantSchema })
  .meta({ id: 'EntryHistoryRow' });

export const entryDetailSchema = entrySchema
  .extend({ history: z.array(entryHistoryRowSchema) })
  .meta({ id: 'EntryDetail' });

const refusalCodeSchema = z.enum([
  'already_entered',
  'registration_closed',
  'club_required',
  'membership_pending',
  'club_suspended',
  'no_eligible_category',
]);

export const eligibilitySchema = z
  .object({
    skaterId: idSchema,
    fullName: z.string(),
    thumbnailUrl: z.string().nullable(),
    age: z.int().describe('On 1 January of the event’s year'),
    categories: z
      .array(categorySchema)
      .describe('The categories that fit; those in the skater’s disciplines first'),
    refusal: z
      .object({ code: refusalCodeSchema, message: z.string() })
      .nullable()
      .describe('Why the skater cannot enter'),
    activeEntry: z.object({ id: idSchema, status: entryStatusSchema }).nullable(),
  })
  .meta({ id: 'Eligibility' });

export const newEntrySchema = z.object({
  id: clientGeneratedIdSchema,
  eventId: idSchema,
  skaterId: idSchema,
  categoryCodes: z
    .array(createTextSchema(1, 40))
    .min(1, 'field_required')
    .max(300)
    .overwrite(removeDuplicates),
  expectedFeePaise: z
    .int()
    .optional()
    .describe('The fee that the user saw; a different current fee gets 409'),
});

export const entryParamsSchema = z.object({ entryId: idSchema });

export const entryListQuerySchema = instantPageQuerySchema.extend({
  skaterId: idSchema
    .optional()
    .describe('Lists this skater’s entries that the user may read, instead of the user’s own'),
  period: z.enum(['upcoming', 'past']).optional(),
});

export type Entry = z.infer<typeof entrySchema>;
export type EntryPayment = z.infer<typeof entryPaymentSchema>;
export type EntryDetail = z.infer<typeof entryDetailSchema>;
export type EntryHistoryRow = z.infer<typeof entryHistoryRowSchema>;
export type Eligibility = z.infer<typeof eligibilitySchema>;
export type RefusalCode = z.infer<typeof refusalCodeSchema>;
export type NewEntry = z.infer<typeof newEntrySchema>;
export type EntryListQuery = z.infer<typeof entryListQuerySchema>;
