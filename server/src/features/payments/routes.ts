import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createPaymentRouter(_dependencies: Dependencies): Router {
  return Router();
}

export function createPaymentCallbackRouter(_dependencies: Dependencies): Router {
  return Router();
}
