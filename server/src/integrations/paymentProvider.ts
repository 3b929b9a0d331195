import { z } from 'zod';

import { createTextSchema } from '../http/fields.js';
import type { Gateway } from './gateway.js';

// A gateway can send an absent value as an empty string. Refusing it would leave a failed order open.
export const orderResultSchema = z.object({
  status: z.enum(['created', 'success', 'failed']),
  providerTxnId: createTextSchema(0, 200).nullish(),
  checkoutUrl: z
    .url({ protocol: /^https?$/ })
    .or(z.literal(''))
    .nullish(),
});

const refundResultSchema = z.union([
  z.object({ providerRefundId: createTextSchema(1, 200) }),
  z.object({ status: z.literal('failed') }),
]);

export type Order = { orderId: string; amountPaise: number };
export type OrderResult = z.infer<typeof orderResultSchema>;

/** A rejected promise means that the outcome is unknown, not that the payment or refund failed. */
export type PaymentProvider = {
  /** Creates the order; repeating the call returns its current status. `returnUrl` opens the app. */
  submitOrder: (order: Order & { returnUrl: string }) => Promise<OrderResult>;
  /** Idempotent per `orderId`. `failed` is final: the provider has not returned the money and never will. */
  refundOrder: (order: Order) => Promise<z.infer<typeof refundResultSchema>>;
  /** Returns the parsed body of a callback; throws when its signature is invalid. */
  verifyCallback: Gateway['verifyMessage'];
};

export function createPaymentProvider(gateway: Gateway): PaymentProvider {
  return {
    submitOrder: async ({ orderId, amountPaise, returnUrl }) => {
      const response = await gateway.postJson('/orders', { orderId, amountPaise, returnUrl });
      return orderResultSchema.parse(await response.json());
    },
    refundOrder: async ({ orderId, amountPaise }) => {
      const response = await gateway.postJson('/refunds', { orderId, amountPaise });
      return refundResultSchema.parse(await response.json());
    },
    verifyCallback: gateway.verifyMessage,
  };
}
