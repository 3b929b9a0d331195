import { z } from 'zod';

import { convertKannadaDigits } from '../../http/contactFields.js';
import { createTextSchema, idSchema, instantSchema } from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { upiIdSchema } from '../../http/upiFields.js';
import { paymentMethodSchema, refundMethodSchema, refundReasonSchema } from '../entries/schemas.js';

export const refundSchema = z
  .object({
    id: idSchema,
    entryId: idSchema,
    eventId: idSchema,
    paymentId: idSchema,
    paymentMethod: paymentMethodSchema,
    paymentReference: z.string().nullable().describe('null for cash'),
    orderId: z.string(),
    providerTxnId: z.string().nullable(),
    amountPaise: z.int(),
    status: z
      .enum(['pending', 'processing', 'refunded'])
      .describe('processing from the provider call until the provider confirms or refuses it'),
    isRefusedByProvider: z
      .boolean()
      .describe('The provider refused the refund, or a state admin stopped asking it'),
    reason: refundReasonSchema,
    eventTitle: z.string(),
    skaterName: z.string().nullable().describe('null after the owner deleted their account'),
    ownerName: z.string().nullable().describe('The payer of the transfer, or else the skater’s owner'),
    ownerContact: z.string().nullable().describe('null after that user deleted their account'),
    payerUpiId: z.string().nullable().describe('Where the payer wants the money; null once it is refunded'),
    allowedMethods: z.array(refundMethodSchema).describe('How the user can process the refund now'),
    failedCallCount: z.int().describe('The provider calls that ended without a result'),
    lastFailureAt: instantSchema.nullable(),
    lastFailureHttpStatus: z.int().nullable().describe('null when the provider gave no error status'),
    canStop: z.boolean().describe('The user can stop the provider calls'),
    method: refundMethodSchema.nullable().describe('null until refunded'),
    processorName: z.string().nullable().describe('Who sent the refund to the provider, or recorded it'),
    providerRefundId: z.string().nullable(),
    bankReference: z.string().nullable(),
    isReferenceRepeated: z.boolean().describe('Another refund has the same bankReference'),
    createdAt: instantSchema,
    refundedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Refund' });

export const refundQueueSchema = z
  .object({
    items: z.array(refundSchema),
    nextCursor: z.string().nullable(),
    refundCount: z.int().describe('Of all refunds with the status, whatever the page and search'),
    totalPaise: z.int().describe('Of all refunds with the status, whatever the page and search'),
  })
  .meta({ id: 'RefundQueue' });

export const eventRefundQueueSchema = z
  .object({ eventId: idSchema, eventTitle: z.string(), refundCount: z.int(), totalPaise: z.int() })
  .meta({
    id: 'EventRefundQueue',
    description: 'The unfinished refunds of one event’s UPI and cash payments',
  });

export const refundListQuerySchema = instantPageQuerySchema.extend({
  status: z.enum(['due', 'refunded']).default('due'),
});

const referenceSchema = createTextSchema(4, 60).overwrite(convertKannadaDigits);

// Strict, because a misspelled field would otherwise send the money through the provider as well.
export const refundRequestSchema = z
  .strictObject({
    bankReference: referenceSchema
      .optional()
      .describe('Records a bank or UPI transfer that was already made'),
    isCash: z.literal(true).optional().describe('Records cash that was already handed over'),
  })
  .refine(({ bankReference, isCash }) => !(bankReference && isCash), {
    path: ['isCash'],
    error: 'field_invalid',
  })
  .describe('Without either field, the provider returns the money')
  .prefault({});

// Strict, because a misspelled field would otherwise allow a second refund.
export const refundStopSchema = z
  .strictObject({
    providerRefundId: referenceSchema
      .optional()
      .describe(
        'The refund in the provider’s own records. Without it, the user confirms that they show none',
      ),
  })
  .prefault({});

export const referenceQuerySchema = z.object({ bankReference: referenceSchema });
export const referenceUsageSchema = z.object({ refundCount: z.int() });

export const upiIdBodySchema = z.object({ upiId: upiIdSchema });
export const refundUpiIdSchema = z.object({ upiId: z.string().nullable() });

export const refundParamsSchema = z.object({ refundId: idSchema });

export type Refund = z.infer<typeof refundSchema>;
export type RefundMethod = z.infer<typeof refundMethodSchema>;
export type RefundQueue = z.infer<typeof refundQueueSchema>;
export type EventRefundQueue = z.infer<typeof eventRefundQueueSchema>;
export type RefundListQuery = z.infer<typeof refundListQuerySchema>;
export type RefundRequest = z.infer<typeof refundRequestSchema>;
export type RefundStop = z.infer<typeof refundStopSchema>;
