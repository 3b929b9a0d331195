import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createApprovalRouter(_dependencies: Dependencies): Router {
  return Router();
}
