import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createEntryListRouter(_dependencies: Dependencies): Router {
  return Router();
}
