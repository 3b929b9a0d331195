import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { decisionBodySchema, reasonBodySchema } from '../../http/fields.js';
import type { Page } from '../../http/pagination.js';
import {
  type Club,
  clubChangesSchema,
  type ClubDetail,
  clubListQuerySchema,
  clubParamsSchema,
  newClubSchema,
} from './schemas.js';
import { applyForClub, editClub, readClub, readClubs } from './service.js';
import { decideClub, reinstateClub, suspendClub } from './statusChanges.js';

export function registerClubRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/clubs', async (req, res: Response<Page<Club>>) => {
    res.json(await readClubs(dependencies, req.user, clubListQuerySchema.parse(req.query)));
  });

  router.post('/clubs', async (req, res: Response<ClubDetail>) => {
    res.status(201).json(await applyForClub(dependencies, req.user, newClubSchema.parse(req.body)));
  });

  router.get('/clubs/:clubId', async (req, res: Response<ClubDetail>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await readClub(dependencies, req.user, clubId));
  });

  router.patch('/clubs/:clubId', async (req, res: Response<ClubDetail>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await editClub(dependencies, req.user, clubId, clubChangesSchema.parse(req.body)));
  });

  router.post('/clubs/:clubId/decision', async (req, res: Response<ClubDetail>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await decideClub(dependencies, req.user, clubId, decisionBodySchema.parse(req.body)));
  });

  router.post('/clubs/:clubId/suspend', async (req, res: Response<ClubDetail>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    const { reason } = reasonBodySchema.parse(req.body);
    res.json(await suspendClub(dependencies, req.user, clubId, reason));
  });

  router.post('/clubs/:clubId/reinstate', async (req, res: Response<ClubDetail>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await reinstateClub(dependencies, req.user, clubId));
  });
}
