import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { type Page, textPageQuerySchema } from '../../http/pagination.js';
import { clubParamsSchema } from '../clubs/schemas.js';
import {
  decideEntryQueue,
  decideMembershipQueue,
  readClubQueue,
  readEntryQueue,
  readMembershipQueue,
} from './queues.js';
import { remindMembers } from './reminders.js';
import { readOpenEvents, readRoster, readUnenteredMembers } from './roster.js';
import {
  type BulkDecisionResult,
  bulkDecisionSchema,
  clubEventParamsSchema,
  type ClubQueue,
  entryQueueQuerySchema,
  type Member,
  membershipQueueQuerySchema,
  type OpenEvent,
  openEventQuerySchema,
  type PendingEntry,
  type PendingMembership,
  type ReminderResult,
} from './schemas.js';

export function registerApprovalRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/membership-requests', async (req, res: Response<Page<PendingMembership>>) => {
    res.json(await readMembershipQueue(dependencies, req.user, membershipQueueQuerySchema.parse(req.query)));
  });

  router.post('/membership-requests/decisions', async (req, res: Response<BulkDecisionResult>) => {
    res.json(await decideMembershipQueue(dependencies, req.user, bulkDecisionSchema.parse(req.body)));
  });

  router.get('/entry-requests', async (req, res: Response<Page<PendingEntry>>) => {
    res.json(await readEntryQueue(dependencies, req.user, entryQueueQuerySchema.parse(req.query)));
  });

  router.post('/entry-requests/decisions', async (req, res: Response<BulkDecisionResult>) => {
    res.json(await decideEntryQueue(dependencies, req.user, bulkDecisionSchema.parse(req.body)));
  });

  router.get('/clubs/:clubId/queue', async (req, res: Response<ClubQueue>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await readClubQueue(dependencies, req.user, clubId));
  });

  router.get('/clubs/:clubId/members', async (req, res: Response<Page<Member>>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await readRoster(dependencies, req.user, clubId, textPageQuerySchema.parse(req.query)));
  });

  router.get('/clubs/:clubId/open-events', async (req, res: Response<Page<OpenEvent>>) => {
    const { clubId } = clubParamsSchema.parse(req.params);
    res.json(await readOpenEvents(dependencies, req.user, clubId, openEventQuerySchema.parse(req.query)));
  });

  router.get('/clubs/:clubId/open-events/:eventId/unentered', async (req, res: Response<Page<Member>>) => {
    const params = clubEventParamsSchema.parse(req.params);
    res.json(
      await readUnenteredMembers(dependencies, req.user, params, textPageQuerySchema.parse(req.query)),
    );
  });

  router.post('/clubs/:clubId/open-events/:eventId/remind', async (req, res: Response<ReminderResult>) => {
    res.json(await remindMembers(dependencies, req.user, clubEventParamsSchema.parse(req.params)));
  });
}
