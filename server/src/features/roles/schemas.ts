import { z } from 'zod';

import { contactSchema } from '../../http/contactFields.js';
import { idSchema } from '../../http/fields.js';

export const selfServiceRoleSchema = z.enum(['skater', 'parent']);
export const roleSchema = z
  .enum([...selfServiceRoleSchema.options, 'club_admin', 'district_official', 'state_admin'])
  .meta({ id: 'Role' });

export const roleGrantSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    clubId: idSchema.nullable(),
    clubName: z.string().nullable(),
    isClubSuspended: z.boolean(),
    districtId: idSchema.nullable(),
    districtName: z.string().nullable(),
    districtKannadaName: z.string().nullable(),
  })
  .meta({ id: 'RoleGrant' });

export const staffRoleBodySchema = z
  .discriminatedUnion('role', [
    z.object({ role: z.literal('club_admin'), clubId: idSchema }),
    z.object({ role: z.literal('district_official'), districtId: idSchema }),
    z.object({ role: z.literal('state_admin') }),
  ])
  .meta({ id: 'StaffRole' });

export const contactRoleBodySchema = z.object({ contact: contactSchema, staffRole: staffRoleBodySchema });

export const userParamsSchema = z.object({ userId: idSchema });
export const roleGrantParamsSchema = userParamsSchema.extend({ grantId: idSchema });

export type Role = z.infer<typeof roleSchema>;
export type ContactRole = z.infer<typeof contactRoleBodySchema>;
export type StaffRole = z.infer<typeof staffRoleBodySchema>;
