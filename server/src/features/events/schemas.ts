import { z } from 'zod';

import {
  calendarDateSchema,
  clientGeneratedIdSchema,
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/fields.js';
import { datePageQuerySchema } from '../../http/pagination.js';
import { upiIdSchema } from '../../http/upiFields.js';
import { attachmentInputsSchema, attachmentSchema } from '../files/schemas.js';
import { disciplineSchema } from '../skaters/schemas.js';

const MAX_CATEGORY_COUNT = 300;
const MAX_SCHEDULE_ROW_COUNT = 100;
const MAX_FEE_PAISE = 10_000_000;

export const levelSchema = z.enum(['district', 'state']).meta({ id: 'Level' });
const eventStatusSchema = z.enum(['draft', 'published', 'closed', 'cancelled']).meta({ id: 'EventStatus' });

const ageSchema = z.int().min(0).max(120);
const ageGroupSchema = z.object({ minAge: ageSchema, maxAge: ageSchema }).meta({ id: 'AgeGroup' });

const categoryFieldsSchema = z.object({
  code: createTextSchema(1, 40),
  name: createTextSchema(1, 100).nullable(),
  discipline: disciplineSchema,
  minAge: ageSchema,
  maxAge: ageSchema,
  gender: z.enum(['any', 'male', 'female']),
});

export const entryCategorySchema = categoryFieldsSchema.meta({ id: 'EntryCategory' });

export const categorySchema = categoryFieldsSchema
  .extend({ earliestDob: z.iso.date(), latestDob: z.iso.date() })
  .meta({ id: 'Category' });

const categoryInputSchema = categoryFieldsSchema
  .partial({ name: true })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, { path: ['maxAge'], error: 'age_range_reversed' })
  .meta({ id: 'CategoryInput' });

const scheduleRowSchema = z
  .object({ startsAt: instantSchema, title: createTextSchema(2, 120) })
  .meta({ id: 'ScheduleRow' });

/** The account that receives an event's fees by UPI. */
const payeeSchema = z.object({ name: createTextSchema(2, 80), upiId: upiIdSchema });

export const eventSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    level: levelSchema,
    districtId: idSchema.nullable(),
    districtName: z.string().nullable(),
    districtKannadaName: z.string().nullable(),
    venue: z.string(),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    regDeadline: instantSchema,
    feeInr: z.int().describe('The fee per entry, in paise'),
    disciplines: z.array(disciplineSchema),
    ageGroups: z.array(ageGroupSchema),
    status: eventStatusSchema,
  })
  .meta({ id: 'EventSummary' });

export const eventSchema = eventSummarySchema
  .extend({
    description: z.string().nullable(),
    payee: payeeSchema.nullable().describe('null when the fee is paid through the gateway'),
    maxCategoriesPerEntry: z.int().nullable(),
    categories: z.array(categorySchema),
    schedule: z.array(scheduleRowSchema),
    documents: z.array(attachmentSchema),
    cancelReason: z.string().nullable(),
    version: z.int(),
    createdBy: idSchema,
  })
  .meta({ id: 'Event' });

const eventFieldsSchema = z.object({
  title: createTextSchema(2, 120),
  description: createMultilineTextSchema(0, 5000).nullish(),
  level: levelSchema,
  districtId: idSchema.nullish().describe('Required for a district event; a state event stores null'),
  venue: createTextSchema(2, 200),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  regDeadline: instantSchema,
  feeInr: z.int().min(0).max(MAX_FEE_PAISE).optional().describe('In paise'),
  payee: payeeSchema.nullish(),
  maxCategoriesPerEntry: z.int().min(1).max(MAX_CATEGORY_COUNT).nullish(),
  categories: z
    .array(categoryInputSchema)
    .max(MAX_CATEGORY_COUNT)
    .refine(
      (categories) => new Set(categories.map(({ code }) => code)).size === categories.length,
      'category_code_repeated',
    )
    .optional(),
  schedule: z.array(scheduleRowSchema).max(MAX_SCHEDULE_ROW_COUNT).optional(),
  documents: attachmentInputsSchema.optional(),
});

export const newEventSchema = eventFieldsSchema
  .extend({ id: clientGeneratedIdSchema })
  .meta({ id: 'NewEvent' });
export const eventChangesSchema = eventFieldsSchema
  .extend({ version: z.int().describe('The version that the edit is based on; a stale one gets 409') })
  .partial()
  .meta({ id: 'EventChanges' });

export const eventParamsSchema = z.object({ eventId: idSchema });

export const lastPayeeQuerySchema = z.object({
  districtId: idSchema.optional().describe('Without it, state events'),
});
export const lastPayeeSchema = z.object({ payee: payeeSchema.nullable() });

export const eventListQuerySchema = datePageQuerySchema.extend({
  period: z
    .enum(['upcoming', 'past'])
    .default('upcoming')
    .describe('upcoming: soonest first. past: latest first.'),
  scope: z
    .enum(['public', 'managed', 'drafts'])
    .default('public')
    .describe(
      "managed: the public events that the user can edit. drafts: the user's editable drafts, of any date.",
    ),
  level: levelSchema.optional(),
  districtId: idSchema.optional(),
  discipline: disciplineSchema.optional(),
  month: z
    .string()
    .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'date_invalid')
    .optional()
    .describe('YYYY-MM: the events with a day in that month. With period=past, only those that have ended'),
});

export type Category = z.infer<typeof categorySchema>;
export type EntryCategory = z.infer<typeof entryCategorySchema>;
export type Event = z.infer<typeof eventSchema>;
export type EventStatus = z.infer<typeof eventStatusSchema>;
export type EventSummary = z.infer<typeof eventSummarySchema>;
export type Payee = z.infer<typeof payeeSchema>;
export type NewEvent = z.infer<typeof newEventSchema>;
export type EventChanges = z.infer<typeof eventChangesSchema>;
export type EventListQuery = z.infer<typeof eventListQuerySchema>;
