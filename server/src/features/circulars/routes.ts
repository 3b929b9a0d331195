import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createCircularRouter(_dependencies: Dependencies): Router {
  return Router();
}
