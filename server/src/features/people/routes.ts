import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import type { User } from '../account/schemas.js';
import { userParamsSchema } from '../roles/schemas.js';
import { userListQuerySchema } from './schemas.js';
import { readUser, readUsers } from './service.js';

export function registerPeopleRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/users', async (req, res: Response<Page<User>>) => {
    res.json(await readUsers(dependencies, req.user, userListQuerySchema.parse(req.query)));
  });

  router.get('/users/:userId', async (req, res: Response<User>) => {
    const { userId } = userParamsSchema.parse(req.params);
    res.json(await readUser(dependencies, req.user, userId));
  });
}
