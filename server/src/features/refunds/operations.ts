import type { Operation } from '../../http/operation.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { refundQueueSchema, refundRequestSchema, refundSchema } from './schemas.js';

export const refundOperations: Operation[] = [
  {
    operationId: 'listRefunds',
    method: 'get',
    path: '/refunds',
    summary: 'List the unfinished refunds, oldest first, with their count and total',
    query: instantPageQuerySchema,
    response: refundQueueSchema,
  },
  {
    operationId: 'processRefund',
    method: 'post',
    path: '/refunds/{refundId}/process',
    summary: 'Refund a payment through the provider, or record a bank transfer',
    body: refundRequestSchema,
    response: refundSchema,
  },
];
