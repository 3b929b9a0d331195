import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { reasonBodySchema } from '../../http/fields.js';
import type { Page } from '../../http/pagination.js';
import { readEvent, readEventEntryCounts, readEvents } from './reads.js';
import {
  type Event,
  eventChangesSchema,
  type EventEntryCounts,
  eventListQuerySchema,
  eventParamsSchema,
  type EventSummary,
  newEventSchema,
} from './schemas.js';
import { createEvent, deleteDraftEvent, editEvent } from './service.js';
import { cancelEvent, closeEvent, publishEvent } from './statusChanges.js';

export function registerEventRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/events', async (req, res: Response<Page<EventSummary>>) => {
    res.json(await readEvents(dependencies, req.user, eventListQuerySchema.parse(req.query)));
  });

  router.post('/events', async (req, res: Response<Event>) => {
    res.status(201).json(await createEvent(dependencies, req.user, newEventSchema.parse(req.body)));
  });

  router.get('/events/:eventId', async (req, res: Response<Event>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await readEvent(dependencies, req.user, eventId));
  });

  router.patch('/events/:eventId', async (req, res: Response<Event>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await editEvent(dependencies, req.user, eventId, eventChangesSchema.parse(req.body)));
  });

  router.delete('/events/:eventId', async (req, res) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    await deleteDraftEvent(dependencies, req.user, eventId);
    res.status(204).end();
  });

  router.get('/events/:eventId/entry-counts', async (req, res: Response<EventEntryCounts>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await readEventEntryCounts(dependencies, req.user, eventId));
  });

  router.post('/events/:eventId/publish', async (req, res: Response<Event>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await publishEvent(dependencies, req.user, eventId));
  });

  router.post('/events/:eventId/close', async (req, res: Response<Event>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await closeEvent(dependencies, req.user, eventId));
  });

  router.post('/events/:eventId/cancel', async (req, res: Response<Event>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await cancelEvent(dependencies, req.user, eventId, reasonBodySchema.parse(req.body).reason));
  });
}
