import { z } from 'zod';

import { emailSchema, publicPhoneSchema } from '../../http/contactFields.js';
import {
  clientGeneratedIdSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../../http/fields.js';
import { textPageQuerySchema } from '../../http/pagination.js';

const clubStatusSchema = z.enum(['pending', 'approved', 'rejected', 'suspended']).meta({ id: 'ClubStatus' });

export const clubSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    districtId: idSchema,
    districtName: z.string(),
    districtKannadaName: z.string().nullable(),
    status: clubStatusSchema,
    address: z.string().nullable(),
    contactPhone: z.string().nullable(),
    contactEmail: z.string().nullable(),
    adminUserIds: z.array(idSchema),
    adminNames: z.array(z.string()),
    memberCount: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Club' });

export const clubDetailSchema = clubSchema
  .extend({
    formattedContactPhone: z.string().nullable().describe('contactPhone, grouped for display'),
    isDistrictActive: z.boolean(),
    statusReason: z.string().nullable(),
    applicant: z.object({ id: idSchema, name: z.string().nullable(), contact: z.string() }).nullable(),
  })
  .meta({
    id: 'ClubDetail',
    description: 'statusReason and applicant are null for a reader outside the club’s staff',
  });

export const clubAddressSchema = createTextSchema(2, 200);

const clubFieldsSchema = z.object({
  name: nameSchema,
  address: clubAddressSchema.nullish(),
  contactPhone: publicPhoneSchema.nullish(),
  contactEmail: emailSchema.nullish(),
});

export const newClubSchema = clubFieldsSchema.extend({ id: clientGeneratedIdSchema, districtId: idSchema });
export const clubChangesSchema = clubFieldsSchema.partial();

export const clubParamsSchema = z.object({ clubId: idSchema });
export const clubListQuerySchema = textPageQuerySchema.extend({
  districtId: idSchema.optional(),
  status: z.enum([...clubStatusSchema.options, 'any']).default('approved'),
  scope: z
    .enum(['all', 'applied', 'managed', 'without_admin'])
    .default('all')
    .describe('applied: the user applied for it. managed: in the user’s districts.'),
});

export type Club = z.infer<typeof clubSchema>;
export type ClubDetail = z.infer<typeof clubDetailSchema>;
export type ClubStatus = z.infer<typeof clubStatusSchema>;
export type NewClub = z.infer<typeof newClubSchema>;
export type ClubChanges = z.infer<typeof clubChangesSchema>;
export type ClubListQuery = z.infer<typeof clubListQuerySchema>;
