import { type Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { getUser } from './queries.js';
import { accountChangesSchema, type User } from './schemas.js';
import { updateAccount } from './service.js';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/me', async (req, res: Response<User>) => {
    res.json(await getUser(dependencies.pool, req.user.id));
  });

  router.patch('/me', async (req, res: Response<User>) => {
    res.json(await updateAccount(dependencies, req.user, accountChangesSchema.parse(req.body)));
  });

  return router;
}
