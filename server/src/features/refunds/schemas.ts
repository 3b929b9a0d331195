import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../../http/fields.js';

export const refundSchema = z
  .object({
    id: idSchema,
    entryId: idSchema,
    paymentId: idSchema,
    orderId: z.string(),
    providerTxnId: z.string().nullable(),
    amountPaise: z.int(),
    status: z
      .enum(['pending', 'processing', 'refunded'])
      .describe('processing from the provider call until the provider confirms or refuses it'),
    isRefusedByProvider: z.boolean().describe('Only a bank transfer can finish the refund'),
    reason: z
      .enum(['rejected', 'withdrawn', 'cancelled', 'late_payment', 'duplicate_payment'])
      .describe('The status of the entry that the payment funded, or why it funded none'),
    eventTitle: z.string(),
    skaterName: z.string().nullable().describe('null after the owner deleted their account'),
    ownerName: z.string().nullable(),
    ownerContact: z.string().nullable().describe('null after the owner deleted their account'),
    providerRefundId: z.string().nullable(),
    bankReference: z.string().nullable(),
    createdAt: instantSchema,
    refundedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Refund' });

export const refundQueueSchema = z
  .object({
    items: z.array(refundSchema),
    nextCursor: z.string().nullable(),
    refundCount: z.int().describe('Of the whole queue, whatever the page and search'),
    totalPaise: z.int().describe('Of the whole queue, whatever the page and search'),
  })
  .meta({ id: 'RefundQueue' });

// Strict, because a misspelled bankReference would otherwise send the money through the provider as well.
export const refundRequestSchema = z
  .strictObject({
    bankReference: createTextSchema(4, 60)
      .optional()
      .describe('Records a bank transfer that was already made; without it the provider returns the money'),
  })
  .prefault({});

export const refundParamsSchema = z.object({ refundId: idSchema });

export type Refund = z.infer<typeof refundSchema>;
export type RefundQueue = z.infer<typeof refundQueueSchema>;
export type RefundRequest = z.infer<typeof refundRequestSchema>;
