import { z } from 'zod';

import { idSchema } from '../../http/fields.js';
import { categorySchema, entryCategorySchema } from '../events/schemas.js';
import { identitySchema } from '../skaters/schemas.js';

export const affectedEntriesQuerySchema = identitySchema.pick({ dob: true, gender: true });

export const affectedEntrySchema = z
  .object({
    id: idSchema,
    eventTitle: z.string(),
    currentCategories: z.array(entryCategorySchema),
    eligibleCategories: z.array(categorySchema).describe('The categories that fit after the correction'),
    maxCategoriesPerEntry: z.int().nullable(),
  })
  .meta({ id: 'AffectedEntry' });

export type AffectedEntriesQuery = z.infer<typeof affectedEntriesQuerySchema>;
export type AffectedEntry = z.infer<typeof affectedEntrySchema>;
