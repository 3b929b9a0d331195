import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createRecordRouter(_dependencies: Dependencies): Router {
  return Router();
}
