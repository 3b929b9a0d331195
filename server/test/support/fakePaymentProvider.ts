import { createGateway, GatewayStatusError } from '../../src/integrations/gateway.js';
import type { Order, OrderResult, PaymentProvider } from '../../src/integrations/paymentProvider.js';

/** Signs the callbacks that the fake accepts. */
export const FAKE_GATEWAY_SECRET = Buffer.alloc(32).toString('base64');

/** With `timeout`, every call for the order is rejected until `settleOrder` gives it a result. */
export type FakeOrderResult = OrderResult | 'timeout';

/** `error` is the HTTP status 400. */
export type FakeRefundResult = 'success' | 'failed' | 'timeout' | 'error';

export type FakePaymentProvider = PaymentProvider & {
  /** Sets the result of the next new order; later orders succeed again. */
  setNextResult: (result: FakeOrderResult) => void;
  /** Sets the result of the next refund call; later calls succeed again. */
  setNextRefundResult: (result: FakeRefundResult) => void;
  /** Changes the provider's record of the order and returns it, without sending a callback. */
  settleOrder: (orderId: string, status: 'success' | 'failed') => OrderResult;
  listOpenOrders: () => Order[];
  /** One item per `submitOrder` call. */
  submittedOrders: Order[];
  /** One item per `refundOrder` call. */
  refundedOrders: Order[];
  /** The orders whose refund was answered with `failed`. */
  refusedOrders: Order[];
};

export function createFakePaymentProvider(): FakePaymentProvider {
  const resultsByOrderId = new Map<string, FakeOrderResult>();
  const openOrdersById = new Map<string, Order>();
  const submittedOrders: Order[] = [];
  const refundedOrders: Order[] = [];
  const refusedOrders: Order[] = [];
  let nextResult: FakeOrderResult | undefined;
  let nextRefundResult: FakeRefundResult = 'success';

  const createOrder = (order: Order): FakeOrderResult => {
    const result = nextResult ?? buildFinalResult(order.orderId, 'success');
    nextResult = undefined;
    resultsByOrderId.set(order.orderId, result);
    if (result === 'timeout' || result.status === 'created') openOrdersById.set(order.orderId, order);
    return result;
  };

  return {
    submittedOrders,
    refundedOrders,
    refusedOrders,
    setNextResult: (result) => {
      nextResult = result;
    },
    setNextRefundResult: (result) => {
      nextRefundResult = result;
    },
    settleOrder: (orderId, status) => {
      const result = buildFinalResult(orderId, status);
      resultsByOrderId.set(orderId, result);
      openOrdersById.delete(orderId);
      return result;
    },
    listOpenOrders: () => [...openOrdersById.values()],
    submitOrder: (order) => {
      submittedOrders.push(order);
      const result = resultsByOrderId.get(order.orderId) ?? createOrder(order);
      return result === 'timeout' ? rejectWithTimeout(order) : Promise.resolve(result);
    },
    refundOrder: (order) => {
      refundedOrders.push(order);
      const result = nextRefundResult;
      if (result === 'failed') refusedOrders.push(order);
      nextRefundResult = 'success';
      if (result === 'timeout') return rejectWithTimeout(order);
      if (result === 'error') return Promise.reject(new GatewayStatusError('/refunds', 400));
      if (result === 'failed') return Promise.resolve({ status: 'failed' });
      return Promise.resolve({ providerRefundId: order.orderId.replace('order_', 'refund_') });
    },
    verifyCallback: createGateway('http://localhost', FAKE_GATEWAY_SECRET).verifyMessage,
  };
}

function buildFinalResult(orderId: string, status: 'success' | 'failed'): OrderResult {
  return { status, providerTxnId: `TXN${orderId.slice(-10).toUpperCase()}` };
}

function rejectWithTimeout({ orderId }: Order): Promise<never> {
  return Promise.reject(new Error(`Fake payment provider timed out: orderId=${orderId}`));
}
