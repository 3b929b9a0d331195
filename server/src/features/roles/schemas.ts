import { z } from 'zod';

import { contactSchema } from '../../http/contactFields.js';
import { idSchema } from '../../http/fields.js';
import { userParamsSchema } from '../users/schemas.js';

export const staffRoleBodySchema = z
  .discriminatedUnion('role', [
    z.object({ role: z.literal('club_admin'), clubId: idSchema }),
    z.object({ role: z.literal('district_official'), districtId: idSchema }),
    z.object({ role: z.literal('state_admin') }),
  ])
  .meta({ id: 'StaffRole' });

export const contactRoleBodySchema = z.object({ contact: contactSchema, staffRole: staffRoleBodySchema });

export const roleGrantParamsSchema = userParamsSchema.extend({ grantId: idSchema });

export type ContactRole = z.infer<typeof contactRoleBodySchema>;
export type StaffRole = z.infer<typeof staffRoleBodySchema>;
