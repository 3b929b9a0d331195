import type { Operation } from '../../http/operation.js';
import { checkoutSchema, newPaymentSchema, paymentCallbackSchema, paymentSchema } from './schemas.js';

export const paymentOperations: Operation[] = [
  {
    operationId: 'getCheckout',
    method: 'get',
    path: '/entries/{entryId}/checkout',
    summary: 'Get one of the user’s entries with the state of its payment',
    response: checkoutSchema,
  },
  {
    operationId: 'createPayment',
    method: 'post',
    path: '/payments',
    summary: 'Pay an entry’s fee, reusing the entry’s open order when it has one',
    body: newPaymentSchema,
    response: paymentSchema,
    status: 201,
  },
  {
    operationId: 'receivePaymentCallback',
    method: 'post',
    path: '/payments/callback',
    summary: 'Record the result of an order; the payment gateway signs the request with Standard Webhooks',
    isPublic: true,
    body: paymentCallbackSchema,
  },
];
