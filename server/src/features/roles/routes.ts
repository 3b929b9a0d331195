import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { User } from '../account/schemas.js';
import {
  contactRoleBodySchema,
  roleGrantParamsSchema,
  staffRoleBodySchema,
  userParamsSchema,
} from './schemas.js';
import { grantRole, grantRoleToContact, revokeRole } from './service.js';

export function registerRoleRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/users/:userId/roles', async (req, res: Response<User>) => {
    const { userId } = userParamsSchema.parse(req.params);
    res
      .status(201)
      .json(await grantRole(dependencies, req.user, userId, staffRoleBodySchema.parse(req.body)));
  });

  router.post('/role-grants', async (req, res: Response<User>) => {
    res
      .status(201)
      .json(await grantRoleToContact(dependencies, req.user, contactRoleBodySchema.parse(req.body)));
  });

  router.delete('/users/:userId/roles/:grantId', async (req, res: Response<User>) => {
    const { userId, grantId } = roleGrantParamsSchema.parse(req.params);
    res.json(await revokeRole(dependencies, req.user, userId, grantId));
  });
}
