import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createOverviewRouter(_dependencies: Dependencies): Router {
  return Router();
}
