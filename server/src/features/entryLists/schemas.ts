import { z } from 'zod';

import { createTextSchema, idSchema } from '../../http/fields.js';
import { textPageQuerySchema } from '../../http/pagination.js';
import { entrySchema, hasIdentityChangeSchema } from '../entries/schemas.js';
import { entryStatusSchema } from '../entries/statuses.js';
import { entryCategorySchema, eventSchema } from '../events/schemas.js';

const MAX_START_NUMBER = 99_999;

const entryListStatusSchema = z
  .enum([...entryStatusSchema.options, 'checked_in', 'not_checked_in'])
  .meta({ id: 'EntryListStatus', description: 'checked_in and not_checked_in divide the confirmed entries' });

export const startListFiltersSchema = z.object({
  categoryCode: createTextSchema(1, 40).optional(),
  clubId: idSchema.optional(),
});

export const entryFiltersSchema = startListFiltersSchema.extend({ status: entryListStatusSchema.optional() });

export const eventEntriesQuerySchema = textPageQuerySchema.extend(entryFiltersSchema.shape);

export const listedEntrySchema = entrySchema
  .pick({
    id: true,
    skaterId: true,
    skaterName: true,
    clubId: true,
    clubName: true,
    categoryCodes: true,
    status: true,
    statusCause: true,
    paymentState: true,
  })
  .extend({
    chestNumber: z.int().nullable(),
    isCheckedIn: z.boolean(),
    hasIdentityChange: hasIdentityChangeSchema,
  })
  .meta({ id: 'ListedEntry' });

export const eventEntryCountsSchema = z
  .object({
    countsByStatus: z.record(entryStatusSchema, z.int()).meta({ required: entryStatusSchema.options }),
    checkedInCount: z.int(),
    refundablePaise: z
      .int()
      .describe('The sum of the payments that cancelling the event would flag for refund'),
  })
  .meta({ id: 'EventEntryCounts' });

const entryCountFields = {
  confirmedCount: z.int(),
  undecidedCount: z.int().describe('The entries that wait for their club'),
};

export const entrySummarySchema = z
  .object({
    event: eventSchema.pick({ title: true, venue: true, startDate: true, endDate: true, status: true }),
    isOrganizer: z.boolean().describe('false for a club admin, whose totals cover their own clubs'),
    hasChestNumbers: z.boolean(),
    countsByStatus: eventEntryCountsSchema.shape.countsByStatus,
    checkedInCount: z.int(),
    collectedPaise: z.int().describe('The successful payments that are not flagged for refund'),
    refundDuePaise: z.int(),
    refundedPaise: z.int(),
    categories: z.array(z.object({ code: z.string(), name: z.string().nullable(), ...entryCountFields })),
    clubs: z
      .array(z.object({ id: idSchema, name: z.string(), ...entryCountFields }))
      .describe('Every club with an entry of any status, by name'),
  })
  .meta({ id: 'EntrySummary' });

const starterSchema = listedEntrySchema
  .pick({ chestNumber: true, skaterName: true, clubName: true })
  .extend({
    registrationNo: z.string().nullable(),
    dob: z.iso.date().nullable().describe('null when the user may not read the skater’s profile'),
  })
  .meta({ id: 'Starter' });

export const startListSchema = z
  .object({
    sections: z
      .array(z.object({ category: entryCategorySchema, starters: z.array(starterSchema) }))
      .describe('One for each category that has a confirmed entry'),
  })
  .meta({ id: 'StartList' });

export const enteredEventSchema = eventSchema
  .pick({ id: true, title: true, startDate: true, endDate: true, status: true })
  .extend(entryCountFields)
  .meta({ id: 'EnteredEvent' });

export const chestNumberRequestSchema = z
  .object({ startNumber: z.int().min(1).max(MAX_START_NUMBER).default(1) })
  .prefault({});

export const chestNumberRangeSchema = z
  .object({ firstNumber: z.int(), lastNumber: z.int() })
  .meta({ id: 'ChestNumberRange' });

export type EntryListStatus = z.infer<typeof entryListStatusSchema>;
export type StartListFilters = z.infer<typeof startListFiltersSchema>;
export type EntryFilters = z.infer<typeof entryFiltersSchema>;
export type EventEntriesQuery = z.infer<typeof eventEntriesQuerySchema>;
export type ListedEntry = z.infer<typeof listedEntrySchema>;
export type EntrySummary = z.infer<typeof entrySummarySchema>;
export type Starter = z.infer<typeof starterSchema>;
export type StartList = z.infer<typeof startListSchema>;
export type EnteredEvent = z.infer<typeof enteredEventSchema>;
export type ChestNumberRange = z.infer<typeof chestNumberRangeSchema>;
export type EventEntryCounts = z.infer<typeof eventEntryCountsSchema>;
