import { z } from 'zod';

import { instantSchema } from '../../http/fields.js';
import { clubQueueSchema } from '../approvals/schemas.js';
import { eventRefundQueueSchema } from '../refunds/schemas.js';
import { transferQueueSchema } from '../transfers/schemas.js';

export const waitingCountSchema = z
  .object({ waitingCount: z.int().describe('The number of rows in all of the user’s queues') })
  .meta({ id: 'WaitingCount' });

const associationQueuesSchema = z.object({
  clubApplicationCount: z.int(),
  oldestClubApplicationAt: instantSchema.nullable(),
  clubWithoutAdminCount: z.int().describe('0 unless the user is a state admin'),
});

const queuesSchema = associationQueuesSchema.extend({
  clubQueues: z.array(clubQueueSchema),
  transferQueues: z.array(transferQueueSchema),
  refundCount: z.int().describe('0 unless the user is a state admin'),
  refundTotalPaise: z.int(),
  eventRefundQueues: z.array(eventRefundQueueSchema).describe('Empty for a state admin'),
});

const statisticsSchema = z.object({
  memberCount: z.int().describe('Approved members of the clubs in the user’s scope'),
  clubCount: z.int().describe('Approved clubs in the user’s scope'),
  openEventCount: z.int().describe('Events that the user manages and that accept entries'),
  draftEventCount: z.int(),
  eventCount: z.int().describe('Events that the user manages, in any status'),
  lastCircularAt: instantSchema.nullable().describe('Of the circulars that the user manages'),
  activeDistrictCount: z.int(),
  districtOfficialCount: z.int(),
});

export const overviewSchema = z
  .object({ queues: queuesSchema, statistics: statisticsSchema })
  .meta({ id: 'Overview' });

export type WaitingCount = z.infer<typeof waitingCountSchema>;
export type AssociationQueues = z.infer<typeof associationQueuesSchema>;
export type Statistics = z.infer<typeof statisticsSchema>;
export type Overview = z.infer<typeof overviewSchema>;
