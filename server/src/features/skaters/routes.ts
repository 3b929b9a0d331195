import { type Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { readOwnSkaters, readSkater } from './reads.js';
import {
  newSkaterSchema,
  type Skater,
  skaterChangesSchema,
  type SkaterDetail,
  skaterParamsSchema,
} from './schemas.js';
import { createSkater, editSkater } from './service.js';

export function createSkaterRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/skaters', async (req, res: Response<Page<Skater>>) => {
    res.json(await readOwnSkaters(dependencies, req.user));
  });

  router.post('/skaters', async (req, res: Response<SkaterDetail>) => {
    res.status(201).json(await createSkater(dependencies, req.user, newSkaterSchema.parse(req.body)));
  });

  router.get('/skaters/:skaterId', async (req, res: Response<SkaterDetail>) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    res.json(await readSkater(dependencies, req.user, skaterId));
  });

  router.patch('/skaters/:skaterId', async (req, res: Response<SkaterDetail>) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    res.json(await editSkater(dependencies, req.user, skaterId, skaterChangesSchema.parse(req.body)));
  });

  return router;
}
