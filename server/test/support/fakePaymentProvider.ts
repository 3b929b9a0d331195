import type { Order, OrderResult, PaymentProvider } from '../../src/integrations/paymentProvider.js';

export type FakePaymentProvider = PaymentProvider & {
  /** Sets the result of the next new order; later orders succeed again. */
  setNextResult: (result: OrderResult) => void;
  refundedOrders: Order[];
};

export function createFakePaymentProvider(): FakePaymentProvider {
  const resultsByOrderId = new Map<string, OrderResult>();
  const refundedOrders: Order[] = [];
  let nextResult: OrderResult | undefined;

  return {
    refundedOrders,
    setNextResult: (result) => {
      nextResult = result;
    },
    submitOrder: ({ orderId }) => {
      const result = resultsByOrderId.get(orderId) ??
        nextResult ?? { status: 'success', providerTxnId: `txn_${orderId}` };
      if (!resultsByOrderId.has(orderId)) nextResult = undefined;
      resultsByOrderId.set(orderId, result);
      return Promise.resolve(result);
    },
    refundOrder: (order) => {
      refundedOrders.push(order);
      return Promise.resolve({ providerRefundId: `refund_${order.orderId}` });
    },
    verifyCallback: (body) => JSON.parse(body.toString()) as unknown,
  };
}
