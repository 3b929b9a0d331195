import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import type { Health, PublicConfig } from './schemas.js';

export function registerSystemRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/health', async (_req, res: Response<Health>) => {
    await dependencies.pool.query('SELECT').catch(() => {
      throw new RequestError('service_unavailable');
    });
    res.json({ status: 'ok' });
  });

  router.get('/config', (_req, res: Response<PublicConfig>) => {
    const { settings, codeSender, pushSender, paymentProvider } = dependencies;
    res.json({
      associationName: settings.associationName,
      supportContact: settings.supportContact,
      isSmsEnabled: codeSender.isSmsEnabled,
      isPushEnabled: pushSender !== null,
      isPaymentEnabled: paymentProvider !== null,
    });
  });
}
