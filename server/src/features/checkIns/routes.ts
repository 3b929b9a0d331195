import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createCheckInRouter(_dependencies: Dependencies): Router {
  return Router();
}
