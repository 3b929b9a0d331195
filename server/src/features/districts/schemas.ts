import { z } from 'zod';

import { emailSchema, publicPhoneSchema } from '../../http/contactFields.js';
import { clientGeneratedIdSchema, idSchema, nameSchema } from '../../http/fields.js';
import { textPageQuerySchema } from '../../http/pagination.js';

export const districtSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kannadaName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    formattedContactPhone: z.string().nullable().describe('contactPhone, grouped for display'),
    contactEmail: z.string().nullable(),
    active: z.boolean(),
    officialNames: z.array(z.string()),
    officialCount: z.int().describe('Includes the officials who have not signed in, and so have no name'),
    clubCount: z.int().describe('Approved clubs'),
  })
  .meta({ id: 'District' });

const districtFieldsSchema = z.object({
  name: nameSchema,
  kannadaName: nameSchema.nullish(),
  contactPhone: publicPhoneSchema.nullish(),
  contactEmail: emailSchema.nullish(),
});

export const newDistrictSchema = districtFieldsSchema.extend({ id: clientGeneratedIdSchema });
export const districtChangesSchema = districtFieldsSchema.extend({ active: z.boolean() }).partial();

export const districtParamsSchema = z.object({ districtId: idSchema });
export const districtListQuerySchema = textPageQuerySchema.extend({
  scope: z.enum(['active', 'all']).default('active'),
});

export type District = z.infer<typeof districtSchema>;
export type NewDistrict = z.infer<typeof newDistrictSchema>;
export type DistrictChanges = z.infer<typeof districtChangesSchema>;
export type DistrictListQuery = z.infer<typeof districtListQuerySchema>;
