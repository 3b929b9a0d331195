import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createRefundRouter(_dependencies: Dependencies): Router {
  return Router();
}
