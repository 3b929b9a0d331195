import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { getDistrict, listDistricts } from './queries.js';
import {
  type District,
  districtChangesSchema,
  districtListQuerySchema,
  districtParamsSchema,
  newDistrictSchema,
} from './schemas.js';
import { createDistrict, editDistrict } from './service.js';

export function registerDistrictRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/districts', async (req, res: Response<Page<District>>) => {
    res.json(await listDistricts(dependencies.pool, districtListQuerySchema.parse(req.query)));
  });

  router.post('/districts', async (req, res: Response<District>) => {
    res.status(201).json(await createDistrict(dependencies, req.user, newDistrictSchema.parse(req.body)));
  });

  router.get('/districts/:districtId', async (req, res: Response<District>) => {
    const { districtId } = districtParamsSchema.parse(req.params);
    res.json(await getDistrict(dependencies.pool, districtId));
  });

  router.patch('/districts/:districtId', async (req, res: Response<District>) => {
    const { districtId } = districtParamsSchema.parse(req.params);
    res.json(await editDistrict(dependencies, req.user, districtId, districtChangesSchema.parse(req.body)));
  });
}
