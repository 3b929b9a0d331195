import { z } from 'zod';

import {
  clientGeneratedIdSchema,
  decisionBodySchema,
  idSchema,
  instantSchema,
  removeDuplicates,
} from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { upiReferenceSchema } from '../../http/upiFields.js';
import { entrySchema, entryTransferSchema } from '../entries/schemas.js';

const MAX_ENTRY_COUNT = 200;
// A statement has at most 10,000 rows, and one request confirms all of its matches.
const MAX_BULK_TRANSFER_COUNT = 10_000;

export const transferSchema = entryTransferSchema
  .extend({
    eventId: idSchema,
    payerName: z.string().nullable().describe('null after the payer deleted their account'),
    payerContact: z.string().nullable().describe('null after the payer deleted their account'),
    entries: z.array(entrySchema.pick({ id: true, skaterName: true, status: true, feePaise: true })),
    isReversible: z.boolean().describe('Received, with no refund made and no entry checked in'),
    createdAt: instantSchema,
    decidedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Transfer' });

export const transferPageSchema = z
  .object({
    items: z.array(transferSchema),
    nextCursor: z.string().nullable(),
    transferCount: z.int().describe('Of all transfers with the status, whatever the page and search'),
    totalPaise: z.int().describe('Of all transfers with the status, whatever the page and search'),
  })
  .meta({ id: 'TransferPage' });

export const transferQueueSchema = z
  .object({ eventId: idSchema, eventTitle: z.string(), transferCount: z.int(), totalPaise: z.int() })
  .meta({ id: 'TransferQueue', description: 'The reported transfers of one event' });

export const newTransferSchema = z.object({
  id: clientGeneratedIdSchema,
  entryIds: z.array(idSchema).min(1, 'field_required').max(MAX_ENTRY_COUNT).overwrite(removeDuplicates),
  reference: upiReferenceSchema,
});

export const transferChangesSchema = z.object({ reference: upiReferenceSchema });

const expectedReferenceSchema = upiReferenceSchema.describe(
  'The reference that the organizer checked; a transfer that now has another is not decided',
);

export const transferDecisionSchema = z
  .intersection(z.object({ expectedReference: expectedReferenceSchema.optional() }), decisionBodySchema)
  .meta({ id: 'TransferDecision' });

export const bulkTransferDecisionSchema = z
  .intersection(
    z.object({
      transfers: z
        .array(z.object({ id: idSchema, expectedReference: expectedReferenceSchema }))
        .min(1)
        .max(MAX_BULK_TRANSFER_COUNT),
    }),
    decisionBodySchema,
  )
  .meta({ id: 'BulkTransferDecision' });

const transferDecisionResultSchema = z
  .object({
    id: idSchema,
    outcome: z
      .enum(['decided', 'unchanged', 'transfer_already_decided', 'transfer_changed', 'not_found'])
      .describe('unchanged is the repeat of an earlier decision; the last three are error codes'),
  })
  .meta({ id: 'TransferDecisionResult' });

export const bulkTransferDecisionResultSchema = z.object({ results: z.array(transferDecisionResultSchema) });

export const transferParamsSchema = z.object({ transferId: idSchema });

export const transferListQuerySchema = instantPageQuerySchema.extend({
  status: entryTransferSchema.shape.status.optional(),
});

export type Transfer = z.infer<typeof transferSchema>;
export type TransferStatus = Transfer['status'];
export type TransferPage = z.infer<typeof transferPageSchema>;
export type TransferQueue = z.infer<typeof transferQueueSchema>;
export type NewTransfer = z.infer<typeof newTransferSchema>;
export type TransferDecision = z.infer<typeof transferDecisionSchema>;
export type TransferDecisionResult = z.infer<typeof transferDecisionResultSchema>;
export type TransferListQuery = z.infer<typeof transferListQuerySchema>;
