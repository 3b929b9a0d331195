import { z } from 'zod';

import { idSchema } from '../../http/fields.js';

const statementMatchSchema = z
  .object({
    transferId: idSchema,
    outcome: z.enum(['matched', 'amount_differs', 'not_found']),
    reference: z.string().describe('The reference that was checked; the payer can still correct it'),
    bankAmountPaise: z.int().nullable().describe('The amount of the credit that holds the reference'),
  })
  .meta({ id: 'StatementMatch' });

export const statementMatchesSchema = z
  .object({
    items: z.array(statementMatchSchema).describe('One per reported transfer, oldest first'),
    creditCount: z.int().describe('The credit rows of the statement'),
  })
  .meta({ id: 'StatementMatches' });

export type StatementMatch = z.infer<typeof statementMatchSchema>;
export type StatementMatches = z.infer<typeof statementMatchesSchema>;
