import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { datePageQuerySchema, type Page } from '../../http/pagination.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { clubParamsSchema } from '../clubs/schemas.js';
import { eventParamsSchema } from '../events/schemas.js';
import { assignChestNumbers } from './chestNumbers.js';
import { exportEntries, exportRefundQueue, exportRoster } from './exports.js';
import { readEnteredEvents, readEntrySummary, readEventEntries, readStartList } from './reads.js';
import {
  type ChestNumberRange,
  chestNumberRequestSchema,
  type EnteredEvent,
  entryFiltersSchema,
  type EntrySummary,
  eventEntriesQuerySchema,
  type ListedEntry,
  type StartList,
  startListFiltersSchema,
} from './schemas.js';

export function registerEntryListRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/events/:eventId/entries', async (req, res: Response<Page<ListedEntry>>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(
      await readEventEntries(dependencies, req.user, eventId, eventEntriesQuerySchema.parse(req.query)),
    );
  });

  router.get('/events/:eventId/entry-summary', async (req, res: Response<EntrySummary>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await readEntrySummary(dependencies, req.user, eventId));
  });

  router.get('/events/:eventId/start-list', async (req, res: Response<StartList>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    res.json(await readStartList(dependencies, req.user, eventId, startListFiltersSchema.parse(req.query)));
  });

  router.post('/events/:eventId/chest-numbers', async (req, res: Response<ChestNumberRange>) => {
    const { eventId } = eventParamsSchema.parse(req.params);
    const { startNumber } = chestNumberRequestSchema.parse(req.body ?? {});
    res.json(await assignChestNumbers(dependencies, req.user, eventId, startNumber));
  });

  router.get('/clubs/:clubId/entered-events', async (req, res: Response<Page<EnteredEvent>>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await readEnteredEvents(dependencies, req.user, clubId, datePageQuerySchema.parse(req.query)));
  });

  router.get('/events/:eventId/entries.csv', async (req, res: Response<string>) => {
    const selection = { ...eventParamsSchema.parse(req.params), ...entryFiltersSchema.parse(req.query) };
    const csv = await exportEntries(dependencies, req.user, selection, getRequestLanguage(req));
    res.attachment('entries.csv').send(csv);
  });

  router.get('/clubs/:clubId/members.csv', async (req, res: Response<string>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    const csv = await exportRoster(dependencies, req.user, clubId, getRequestLanguage(req));
    res.attachment('members.csv').send(csv);
  });

  router.get('/refunds.csv', async (req, res: Response<string>) => {
    const csv = await exportRefundQueue(dependencies, req.user, getRequestLanguage(req));
    res.attachment('refunds.csv').send(csv);
  });
}
