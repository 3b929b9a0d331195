import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createNotificationRouter(_dependencies: Dependencies): Router {
  return Router();
}
