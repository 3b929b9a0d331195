import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';

export function createPeopleRouter(_dependencies: Dependencies): Router {
  return Router();
}
