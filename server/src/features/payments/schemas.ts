import { z } from 'zod';

import { clientGeneratedIdSchema, createTextSchema, idSchema, instantSchema } from '../../http/fields.js';
import { orderResultSchema } from '../../integrations/paymentProvider.js';
import { entrySchema } from '../entries/schemas.js';

export const paymentStatusSchema = z
  .enum(['created', 'success', 'failed', 'refunded'])
  .describe('created until the provider reports a result')
  .meta({ id: 'PaymentStatus' });

export const paymentSchema = z
  .object({
    id: idSchema,
    entryId: idSchema,
    orderId: z.string(),
    amountPaise: z.int(),
    status: paymentStatusSchema,
    providerTxnId: z.string().nullable(),
    checkoutUrl: z.string().nullable().describe('The provider’s page on which the user pays the open order'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Payment' });

export const checkoutSchema = z
  .object({
    entry: entrySchema,
    payment: paymentSchema
      .nullable()
      .describe('The successful payment, or else the latest attempt; null before the first attempt'),
    siblingEntries: z
      .array(entrySchema)
      .describe(
        'The user’s entries of other skaters in the event that the same transfer can pay, one per skater',
      ),
    coveredEntries: z.array(entrySchema).describe('The user’s other entries in the entry’s latest transfer'),
  })
  .meta({ id: 'Checkout' });

export const newPaymentSchema = z.object({ id: clientGeneratedIdSchema, entryId: idSchema });

export const newCashPaymentSchema = z.object({ id: clientGeneratedIdSchema }).prefault({});

export const paymentCallbackSchema = z.object({
  orderId: createTextSchema(1, 200),
  status: orderResultSchema.shape.status,
  amountPaise: z.int().positive(),
  providerTxnId: orderResultSchema.shape.providerTxnId,
});

export type Payment = z.infer<typeof paymentSchema>;
export type Checkout = z.infer<typeof checkoutSchema>;
export type NewPayment = z.infer<typeof newPaymentSchema>;
export type NewCashPayment = z.infer<typeof newCashPaymentSchema>;
export type PaymentCallback = z.infer<typeof paymentCallbackSchema>;
