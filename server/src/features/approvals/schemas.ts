import { z } from 'zod';

import { decisionBodySchema, idSchema, instantSchema, removeDuplicates } from '../../http/fields.js';
import { instantPageQuerySchema, textPageQuerySchema } from '../../http/pagination.js';
import { entrySchema, hasIdentityChangeSchema } from '../entries/schemas.js';
import { skaterDetailSchema } from '../skaters/schemas.js';
import { DECISION_OUTCOMES } from './decisionOutcomes.js';

const MAX_BULK_ID_COUNT = 500;

const hasDuplicateSchema = z
  .boolean()
  .describe('Another skater has the same normalized name and date of birth');

export const clubQueueSchema = z
  .object({
    clubId: idSchema,
    clubName: z.string(),
    membershipCount: z.int().describe('The rows of the club’s membership queue'),
    entryCount: z.int().describe('The rows of the club’s entry queue'),
  })
  .meta({ id: 'ClubQueue' });

export const skaterSummarySchema = skaterDetailSchema
  .pick({
    fullName: true,
    dob: true,
    gender: true,
    disciplines: true,
    registrationNo: true,
    thumbnailUrl: true,
    owner: true,
  })
  .extend({
    age: z.int().describe('Completed years today'),
    hasDuplicate: hasDuplicateSchema,
    isClaimed: z.boolean().describe('While false, owner is the unverified contact that staff recorded'),
  });

export const pendingMembershipSchema = skaterSummarySchema
  .extend({
    id: idSchema.describe('The ID of the membership request'),
    skaterId: idSchema,
    clubId: idSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'PendingMembership' });

export const pendingEntrySchema = entrySchema
  .pick({ id: true, eventId: true, skaterId: true, skaterName: true, clubId: true, categories: true })
  .extend({
    eventTitle: z.string(),
    eventEntryCount: z.int().describe('The rows of this event that match the query, on all pages'),
    isPaid: z.boolean().describe('false for an entry without a fee'),
    isProfileVisible: z.boolean().describe('false after the skater was deleted or removed from the club'),
    age: z.int().nullable().describe('On 1 January of the event’s year; null unless isProfileVisible'),
    thumbnailUrl: z.string().nullable(),
    hasDuplicate: hasDuplicateSchema,
    hasIdentityChange: hasIdentityChangeSchema,
  })
  .meta({ id: 'PendingEntry' });

export const bulkDecisionSchema = z
  .intersection(
    z.object({ ids: z.array(idSchema).min(1).max(MAX_BULK_ID_COUNT).overwrite(removeDuplicates) }),
    decisionBodySchema,
  )
  .meta({ id: 'BulkDecision' });

export const bulkDecisionResultSchema = z.object({
  results: z.array(
    z
      .object({
        id: idSchema,
        outcome: z.enum(DECISION_OUTCOMES),
        isDecidedByOtherUser: z
          .literal(true)
          .optional()
          .describe('Set with already_decided when another user approved or rejected the request'),
      })
      .meta({ id: 'DecisionResult' }),
  ),
});

const queueClubIdSchema = idSchema
  .optional()
  .describe('Without it, every club whose requests the user decides');

export const membershipQueueQuerySchema = instantPageQuerySchema.extend({ clubId: queueClubIdSchema });
export const entryQueueQuerySchema = textPageQuerySchema.extend({
  clubId: queueClubIdSchema,
  eventId: idSchema.optional(),
});

export type ClubQueue = z.infer<typeof clubQueueSchema>;
export type SkaterSummary = z.infer<typeof skaterSummarySchema>;
export type PendingMembership = z.infer<typeof pendingMembershipSchema>;
export type PendingEntry = z.infer<typeof pendingEntrySchema>;
export type BulkDecision = z.infer<typeof bulkDecisionSchema>;
export type BulkDecisionResult = z.infer<typeof bulkDecisionResultSchema>;
export type MembershipQueueQuery = z.infer<typeof membershipQueueQuerySchema>;
export type EntryQueueQuery = z.infer<typeof entryQueueQuerySchema>;
