import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { eventParamsSchema } from '../events/schemas.js';
import { type CheckInCounts, type CheckInEntry, type CheckInList, checkInParamsSchema } from './schemas.js';
import {
  checkInEntry,
  readCheckInCounts,
  readCheckInEntry,
  readCheckInList,
  undoCheckIn,
} from './service.js';

export function registerCheckInRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/events/:eventId/check-in-list', async (req, res: Response<CheckInList>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await readCheckInList(dependencies, req.user, eventId));
  });

  router.get('/events/:eventId/check-in-counts', async (req, res: Response<CheckInCounts>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await readCheckInCounts(dependencies, req.user, eventId));
  });

  router.get('/events/:eventId/check-ins/:entryId', async (req, res: Response<CheckInEntry>) => {
    res.json(await readCheckInEntry(dependencies, req.user, checkInParamsSchema.parse(req.params)));
  });

  router.post('/events/:eventId/check-ins/:entryId', async (req, res: Response<CheckInEntry>) => {
    res.json(await checkInEntry(dependencies, req.user, checkInParamsSchema.parse(req.params)));
  });

  router.delete('/events/:eventId/check-ins/:entryId', async (req, res: Response<CheckInEntry>) => {
    res.json(await undoCheckIn(dependencies, req.user, checkInParamsSchema.parse(req.params)));
  });
}
