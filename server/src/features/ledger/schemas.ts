import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from '../../http/fields.js';
import { paymentMethodSchema, refundMethodSchema } from '../entries/schemas.js';

export const paymentTotalsSchema = z
  .object({
    received: z.array(z.object({ method: paymentMethodSchema, count: z.int(), amountPaise: z.int() })),
    refunded: z.array(z.object({ method: refundMethodSchema, count: z.int(), amountPaise: z.int() })),
    receivedPaise: z.int().describe('Every successful payment, refunded or not'),
    refundedPaise: z.int(),
    refundDuePaise: z.int(),
  })
  .meta({ id: 'PaymentTotals' });

export const receivedPaymentSchema = z
  .object({
    id: idSchema,
    entryId: idSchema,
    skaterName: z.string().nullable().describe('null after the owner deleted their account'),
    payerName: z.string().nullable(),
    method: paymentMethodSchema,
    reference: z.string().nullable().describe('null for cash'),
    receiptNumber: z.int(),
    amountPaise: z.int(),
    refundStatus: z.enum(['due', 'refunded']).nullable(),
    paidAt: instantSchema,
  })
  .meta({ id: 'ReceivedPayment' });

export const dateRangeSchema = z
  .object({
    startDate: calendarDateSchema.describe('Inclusive, in India'),
    endDate: calendarDateSchema.describe('Inclusive, in India'),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'date_range_reversed',
  });

export type PaymentTotals = z.infer<typeof paymentTotalsSchema>;
export type ReceivedPayment = z.infer<typeof receivedPaymentSchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
