import express, { Router } from 'express';
import { z } from 'zod';

import { getPaymentByOrderId } from '../src/features/payments/queries.js';
import { recordOrderResult } from '../src/features/payments/settlement.js';
import type { Order } from '../src/integrations/paymentProvider.js';
import type { FakeOrderResult } from '../test/support/fakePaymentProvider.js';
import type { FakeDependencies } from './fakeDependencies.js';

const PAGE_PATH = '/dev/payments';

const nextResultSchema = z.enum(['success', 'failed', 'pending', 'checkout', 'timeout']);
const nextRefundResultSchema = z.enum(['success', 'failed', 'timeout', 'error']);
const finalResultSchema = z.enum(['success', 'failed']);

/** A page on which a developer chooses the fake provider's results. It is also the fake's checkout page. */
export function createFakePaymentRouter(dependencies: FakeDependencies): Router {
  const router = Router();
  router.use(PAGE_PATH, express.urlencoded());

  router.get(PAGE_PATH, (_req, res) => {
    res.send(renderPage(dependencies.paymentProvider.listOpenOrders()));
  });

  router.post(`${PAGE_PATH}/next-result`, (req, res) => {
    const resultsByName: Record<z.infer<typeof nextResultSchema>, FakeOrderResult> = {
      success: { status: 'success' },
      failed: { status: 'failed' },
      pending: { status: 'created' },
      checkout: { status: 'created', checkoutUrl: `${dependencies.settings.publicUrl}${PAGE_PATH}` },
      timeout: 'timeout',
    };
    dependencies.paymentProvider.setNextResult(resultsByName[parseResult(nextResultSchema, req.body)]);
    res.redirect(303, PAGE_PATH);
  });

  router.post(`${PAGE_PATH}/next-refund-result`, (req, res) => {
    dependencies.paymentProvider.setNextRefundResult(parseResult(nextRefundResultSchema, req.body));
    res.redirect(303, PAGE_PATH);
  });

  router.post(`${PAGE_PATH}/orders/:orderId`, async (req, res) => {
    const payment = await getPaymentByOrderId(dependencies.pool, req.params.orderId);
    const status = parseResult(finalResultSchema, req.body);
    await recordOrderResult(
      dependencies,
      payment,
      dependencies.paymentProvider.settleOrder(payment.orderId, status),
    );
    res.redirect(303, PAGE_PATH);
  });

  return router;
}

function parseResult<Result>(resultSchema: z.ZodType<Result>, body: unknown): Result {
  return z.object({ result: resultSchema }).parse(body).result;
}

function renderPage(openOrders: Order[]): string {
  const orderForms = openOrders.map(({ orderId, amountPaise }) =>
    renderForm(
      `Open order ${orderId}, ₹${amountPaise / 100}`,
      `orders/${orderId}`,
      finalResultSchema.options,
    ),
  );
  return `<!doctype html>
    <meta name="viewport" content="width=device-width">
    <title>Fake payment provider</title>
    <style>body { font-family: sans-serif } button { margin: 4px; padding: 12px }</style>
    <h1>Fake payment provider</h1>
    ${orderForms.join('')}
    ${renderForm('Result of the next order', 'next-result', nextResultSchema.options)}
    ${renderForm('Result of the next refund', 'next-refund-result', nextRefundResultSchema.options)}`;
}

function renderForm(title: string, path: string, results: string[]): string {
  const buttons = results.map((result) => `<button name="result" value="${result}">${result}</button>`);
  return `<form method="post" action="${PAGE_PATH}/${path}"><p>${title}</p>${buttons.join('')}</form>`;
}
