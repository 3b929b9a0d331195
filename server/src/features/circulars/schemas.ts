import { z } from 'zod';

import {
  clientGeneratedIdSchema,
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { levelSchema } from '../events/schemas.js';
import { attachmentInputsSchema, attachmentSchema } from '../files/schemas.js';

const MAX_BODY_LENGTH = 20_000;

const circularTypeSchema = z.enum(['circular', 'announcement']).meta({ id: 'CircularType' });

export const circularSchema = z
  .object({
    id: idSchema,
    circularType: circularTypeSchema,
    title: z.string(),
    body: z.string(),
    level: levelSchema,
    districtId: idSchema.nullable(),
    districtName: z.string().nullable(),
    districtKannadaName: z.string().nullable(),
    eventId: idSchema.nullable(),
    eventTitle: z.string().nullable(),
    attachments: z.array(attachmentSchema),
    authorId: idSchema,
    publishedAt: instantSchema,
    correctedAt: instantSchema.nullable(),
    retractedAt: instantSchema.nullable(),
    version: z.int(),
    isManageable: z.boolean().describe('The user has the scope to correct and retract it'),
  })
  .meta({ id: 'Circular' });

export const audienceSelectionSchema = z.object({
  level: levelSchema,
  districtId: idSchema.nullish(),
  eventId: idSchema
    .nullish()
    .describe('Addresses the entrants of this event, whose level and district replace the given ones'),
});

const circularContentSchema = z.object({
  title: createTextSchema(2, 120),
  body: createMultilineTextSchema(1, MAX_BODY_LENGTH),
  attachments: attachmentInputsSchema,
});

export const newCircularSchema = circularContentSchema
  .extend({
    ...audienceSelectionSchema.shape,
    id: clientGeneratedIdSchema,
    circularType: circularTypeSchema.default('circular'),
    attachments: attachmentInputsSchema.default([]),
  })
  .meta({ id: 'NewCircular' });

export const circularChangesSchema = circularContentSchema
  .extend({ version: z.int().describe('The version that the correction is based on; a stale one gets 409') })
  .partial()
  .meta({ id: 'CircularChanges' });

export const recipientCountSchema = z.object({ recipientCount: z.int() });

export const circularParamsSchema = z.object({ circularId: idSchema });

export const circularListQuerySchema = instantPageQuerySchema.extend({
  scope: z
    .enum(['public', 'managed'])
    .default('public')
    .describe('managed: the circulars that the user can correct, with retracted ones'),
  level: levelSchema.optional(),
  circularType: circularTypeSchema.optional(),
  eventId: idSchema.optional(),
});

export type AudienceSelection = z.infer<typeof audienceSelectionSchema>;
export type Circular = z.infer<typeof circularSchema>;
export type CircularChanges = z.infer<typeof circularChangesSchema>;
export type CircularListQuery = z.infer<typeof circularListQuerySchema>;
export type NewCircular = z.infer<typeof newCircularSchema>;
export type RecipientCount = z.infer<typeof recipientCountSchema>;
