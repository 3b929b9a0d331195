import { z } from 'zod';

import { idSchema } from '../../http/fields.js';
import { textPageQuerySchema } from '../../http/pagination.js';
import { skaterSummarySchema } from '../approvals/schemas.js';
import { eventSummarySchema } from '../events/schemas.js';

export const memberSchema = skaterSummarySchema.extend({ id: idSchema }).meta({ id: 'Member' });

export const openEventSchema = eventSummarySchema
  .pick({ id: true, title: true, startDate: true, endDate: true, regDeadline: true, status: true })
  .extend({
    unenteredCount: z.int().describe('The club’s members who can enter and have no active entry'),
    remindableCount: z
      .int()
      .describe('Those of them who are claimed, so that a reminder reaches their owner'),
    isRemindedToday: z.boolean(),
  })
  .meta({ id: 'OpenEvent' });

export const reminderResultSchema = z.object({ remindedCount: z.int() });

export const clubEventParamsSchema = z.object({ clubId: idSchema, eventId: idSchema });

export const rosterQuerySchema = textPageQuerySchema.extend({
  scope: z.enum(['all', 'unclaimed']).default('all'),
});

export const openEventQuerySchema = textPageQuerySchema.extend({ eventId: idSchema.optional() });

export const registerQuerySchema = z.object({ districtId: idSchema.optional() });

export type Member = z.infer<typeof memberSchema>;
export type RosterQuery = z.infer<typeof rosterQuerySchema>;
export type OpenEvent = z.infer<typeof openEventSchema>;
export type OpenEventQuery = z.infer<typeof openEventQuerySchema>;
export type ReminderResult = z.infer<typeof reminderResultSchema>;
export type ClubEventParams = z.infer<typeof clubEventParamsSchema>;
