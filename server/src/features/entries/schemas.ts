import { z } from 'zod';

import { categoryCodesSchema, clientGeneratedIdSchema, idSchema, instantSchema } from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { categorySchema, entryCategorySchema, eventSchema } from '../events/schemas.js';
import { entryStatusSchema, statusCauseSchema } from './statuses.js';

export const hasIdentityChangeSchema = z
  .boolean()
  .describe('The skater’s name, date of birth or gender changed after the first club approval');

const refundStatusSchema = z.enum(['due', 'refunded']);

export const paymentMethodSchema = z.enum(['gateway', 'upi', 'cash']).meta({ id: 'PaymentMethod' });

export const refundMethodSchema = z.enum(['provider', 'bank_transfer', 'cash']).meta({ id: 'RefundMethod' });

export const refundReasonSchema = z
  .enum(['rejected', 'withdrawn', 'cancelled', 'expired', 'late_payment', 'duplicate_payment'])
  .meta({
    id: 'RefundReason',
    description:
      'How the entry ended, or why the payment funded none. expired: before its transfer was verified.',
  });

const paymentStateSchema = z
  .enum(['none', 'due', 'checking', 'verifying', 'not_received', 'paid', 'expired'])
  .meta({
    id: 'PaymentState',
    description:
      'none: free, or ended unpaid. due and not_received: the owner must pay or report. checking: the gateway has yet to answer. verifying: a reported transfer awaits an organizer. expired: the time to pay ran out.',
  });

export const entryTransferSchema = z.object({
  id: idSchema,
  status: z.enum(['reported', 'received', 'not_received']).meta({ id: 'TransferStatus' }),
  reference: z.string(),
  amountPaise: z.int().describe('The sum of the fees of all entries of the transfer'),
  rejectReason: z.string().nullable().describe('Why the transfer was not received, or was reversed'),
});

const entryPaymentSchema = z
  .object({
    id: idSchema,
    method: paymentMethodSchema,
    receiptNumber: z.int(),
    reference: z
      .string()
      .nullable()
      .describe('The UPI reference, or the gateway’s transaction ID or order ID; null for cash'),
    amountPaise: z.int(),
    paidAt: instantSchema,
    refund: z
      .object({
        id: idSchema,
        status: refundStatusSchema,
        reason: refundReasonSchema,
        method: refundMethodSchema.nullable().describe('null until refunded'),
        reference: z.string().nullable().describe('Of the bank transfer or the provider’s refund'),
        acceptsUpiId: z.boolean().describe('The refund is due, and a person will send it'),
        createdAt: instantSchema,
        refundedAt: instantSchema.nullable(),
      })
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
      payee: true,
    }),
    skaterId: idSchema,
    skaterName: z.string().nullable().describe('null after the owner deleted their account'),
    registrationNo: z.string().nullable(),
    ownerUserId: idSchema.nullable().describe('The skater’s owner; null while the skater is unclaimed'),
    clubId: idSchema,
    clubName: z.string(),
    categoryCodes: z.array(z.string()),
    categories: z.array(entryCategorySchema),
    status: entryStatusSchema,
    statusCause: statusCauseSchema.nullable(),
    rejectReason: z.string().nullable(),
    cancelReason: z.string().nullable().describe('Why staff cancelled this entry alone'),
    feePaise: z.int(),
    paymentState: paymentStateSchema,
    paymentDeadline: instantSchema
      .nullable()
      .describe('null for a free entry, and once a transfer is reported'),
    reportDeadline: instantSchema
      .nullable()
      .describe('Until when reporting a transfer reinstates the expired entry; null if it cannot'),
    transfer: entryTransferSchema.nullable().describe('The entry’s latest transfer'),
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
  .object({
    status: entryStatusSchema,
    statusCause: statusCauseSchema.nullable(),
    actorName: z
      .string()
      .nullable()
      .describe('null for the owner as the reader, for a timeout and for a deleted account'),
    previousCategoryCodes: z
      .array(z.string())
      .nullable()
      .describe('Set for a change of categories, which keeps the status'),
    createdAt: instantSchema,
  })
  .meta({ id: 'EntryHistoryRow' });

export const entryDetailSchema = entrySchema
  .extend({ history: z.array(entryHistoryRowSchema), hasIdentityChange: hasIdentityChangeSchema })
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
    activeEntry: entrySchema.pick({ id: true, status: true, paymentState: true }).nullable(),
  })
  .meta({ id: 'Eligibility' });

export const newEntrySchema = z.object({
  id: clientGeneratedIdSchema,
  eventId: idSchema,
  skaterId: idSchema,
  categoryCodes: categoryCodesSchema,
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
export type PaymentState = z.infer<typeof paymentStateSchema>;
export type EntryPayment = z.infer<typeof entryPaymentSchema>;
export type EntryDetail = z.infer<typeof entryDetailSchema>;
export type EntryHistoryRow = z.infer<typeof entryHistoryRowSchema>;
export type Eligibility = z.infer<typeof eligibilitySchema>;
export type RefusalCode = z.infer<typeof refusalCodeSchema>;
export type NewEntry = z.infer<typeof newEntrySchema>;
export type EntryListQuery = z.infer<typeof entryListQuerySchema>;
