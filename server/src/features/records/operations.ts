import type { Operation } from '../../http/operation.js';
import { createPageSchema, instantPageQuerySchema, textPageQuerySchema } from '../../http/pagination.js';
import { skaterSchema } from '../skaters/schemas.js';
import { entryRecordSchema, paymentRecordSchema } from './schemas.js';

export const recordOperations: Operation[] = [
  {
    operationId: 'listSkaterRecords',
    method: 'get',
    path: '/records/skaters',
    summary:
      'List all skaters by name; search matches a name or registration number, and lists names that start with it first',
    query: textPageQuerySchema,
    response: createPageSchema(skaterSchema),
  },
  {
    operationId: 'listEntryRecords',
    method: 'get',
    path: '/records/entries',
    summary: 'List all entries, newest first; search matches the skater, an order ID or a transaction ID',
    query: instantPageQuerySchema,
    response: createPageSchema(entryRecordSchema),
  },
  {
    operationId: 'listPaymentRecords',
    method: 'get',
    path: '/records/payments',
    summary: 'List all payments, newest first; search matches the skater, an order ID or a transaction ID',
    query: instantPageQuerySchema,
    response: createPageSchema(paymentRecordSchema),
  },
];
