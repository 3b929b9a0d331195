import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { type Refund, refundParamsSchema, type RefundQueue, refundRequestSchema } from './schemas.js';
import { processRefund, readRefundQueue } from './service.js';

export function registerRefundRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/refunds', async (req, res: Response<RefundQueue>) => {
    res.json(await readRefundQueue(dependencies, req.user, instantPageQuerySchema.parse(req.query)));
  });

  router.post('/refunds/:refundId/process', async (req, res: Response<Refund>) => {
    const { refundId } = refundParamsSchema.parse(req.params);
    res.json(
      await processRefund(dependencies, req.user, refundId, refundRequestSchema.parse(req.body ?? {})),
    );
  });
}
