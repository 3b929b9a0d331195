import cors from 'cors';
import { type RequestHandler, Router } from 'express';

import type { FakeDependencies } from './fakeDependencies.js';
import { createFakePaymentRouter } from './paymentRoutes.js';

/** CORS for the browser preview, and the routes through which a developer reaches the fakes. */
export function createDevelopmentMiddleware(dependencies: FakeDependencies): RequestHandler[] {
  const router = Router();

  router.get('/dev/last-code', (_req, res) => {
    res.json({ code: dependencies.codeSender.getLastCode() });
  });

  router.get('/dev/pushes/:token', (req, res) => {
    const pushes = dependencies.pushSender.sentPushes.filter((push) => push.token === req.params.token);
    res.json(pushes.map((push) => push.payload));
  });

  return [
    cors({ exposedHeaders: ['Date', 'Decoded-Content-Length'], maxAge: 600 }),
    router,
    createFakePaymentRouter(dependencies),
  ];
}
