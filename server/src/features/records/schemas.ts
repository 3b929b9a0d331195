import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/fields.js';
import { instantPageQuerySchema, textPageQuerySchema } from '../../http/pagination.js';
import { entrySchema, paymentMethodSchema } from '../entries/schemas.js';
import { paymentStatusSchema } from '../payments/schemas.js';
import { skaterSchema } from '../skaters/schemas.js';

export const skaterRecordSchema = skaterSchema
  .extend({ ownerName: z.string().nullable() })
  .meta({ id: 'SkaterRecord' });

export const entryRecordSchema = entrySchema
  .pick({
    id: true,
    skaterName: true,
    registrationNo: true,
    clubName: true,
    status: true,
    statusCause: true,
    paymentState: true,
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

export const skaterRecordQuerySchema = textPageQuerySchema.extend({ ownerUserId: idSchema.optional() });
export const paymentRecordQuerySchema = instantPageQuerySchema.extend({ entryId: idSchema.optional() });
export const historyQuerySchema = instantPageQuerySchema.omit({ search: true });
export const recordParamsSchema = z.object({ recordId: idSchema });

export type SkaterRecord = z.infer<typeof skaterRecordSchema>;
export type SkaterRecordQuery = z.infer<typeof skaterRecordQuerySchema>;
export type PaymentRecordQuery = z.infer<typeof paymentRecordQuerySchema>;
export type EntryRecord = z.infer<typeof entryRecordSchema>;
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;
