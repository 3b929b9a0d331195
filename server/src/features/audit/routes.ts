import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createAuditRouter(_dependencies: Dependencies): Router {
  return Router();
}
