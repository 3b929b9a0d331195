import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/fields.js';
import { entrySchema, paymentMethodSchema } from '../entries/schemas.js';
import { paymentStatusSchema } from '../payments/schemas.js';

export const entryRecordSchema = entrySchema
  .pick({
    id: true,
    skaterName: true,
    registrationNo: true,
    clubName: true,
    status: true,
    statusCause: true,
    createdAt: true,
  })
  .extend({ eventTitle: z.string() })
  .meta({ id: 'EntryRecord' });

export const paymentRecordSchema = entryRecordSchema
  .pick({ skaterName: true, eventTitle: true })
  .extend({
    id: idSchema,
    entryId: idSchema,
    method: paymentMethodSchema,
    reference: z.string().nullable().describe('null for cash'),
    receiptNumber: z.int().nullable(),
    orderId: z.string(),
    providerTxnId: z.string().nullable(),
    amountPaise: z.int(),
    status: paymentStatusSchema,
    isRefundDue: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'PaymentRecord' });

export type EntryRecord = z.infer<typeof entryRecordSchema>;
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;
