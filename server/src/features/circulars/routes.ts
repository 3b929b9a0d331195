import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { countRecipients } from './audience.js';
import { readCircular, readCirculars } from './reads.js';
import {
  audienceSelectionSchema,
  type Circular,
  circularChangesSchema,
  circularListQuerySchema,
  circularParamsSchema,
  newCircularSchema,
  type RecipientCount,
} from './schemas.js';
import { correctCircular, publishCircular, retractCircular } from './service.js';

export function registerCircularRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/circulars', async (req, res: Response<Page<Circular>>) => {
    res.json(await readCirculars(dependencies, req.user, circularListQuerySchema.parse(req.query)));
  });

  router.post('/circulars', async (req, res: Response<Circular>) => {
    res.status(201).json(await publishCircular(dependencies, req.user, newCircularSchema.parse(req.body)));
  });

  router.get('/circulars/recipient-count', async (req, res: Response<RecipientCount>) => {
    res.json(await countRecipients(dependencies, req.user, audienceSelectionSchema.parse(req.query)));
  });

  router.get('/circulars/:circularId', async (req, res: Response<Circular>) => {
    const { circularId } = circularParamsSchema.parse(req.params);
    res.json(await readCircular(dependencies, req.user, circularId));
  });

  router.patch('/circulars/:circularId', async (req, res: Response<Circular>) => {
    const { circularId } = circularParamsSchema.parse(req.params);
    res.json(
      await correctCircular(dependencies, req.user, circularId, circularChangesSchema.parse(req.body)),
    );
  });

  router.post('/circulars/:circularId/retract', async (req, res: Response<Circular>) => {
    const { circularId } = circularParamsSchema.parse(req.params);
    res.json(await retractCircular(dependencies, req.user, circularId));
  });
}
