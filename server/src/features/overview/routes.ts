import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Overview, WaitingCount } from './schemas.js';
import { readOverview, readWaitingCount } from './service.js';

export function registerOverviewRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me/waiting-count', async (req, res: Response<WaitingCount>) => {
    res.json(await readWaitingCount(dependencies, req.user));
  });

  router.get('/overview', async (req, res: Response<Overview>) => {
    res.json(await readOverview(dependencies, req.user));
  });
}
