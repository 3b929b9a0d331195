import { z } from 'zod';

import { idSchema } from '../../http/fields.js';
import { textPageQuerySchema } from '../../http/pagination.js';

export const userListQuerySchema = textPageQuerySchema.extend({
  scope: z.enum(['all', 'staff']).default('all').describe('staff: holds a club, district or state role'),
  clubId: idSchema.optional().describe('Keeps the admins of this club'),
  districtId: idSchema.optional().describe('Keeps the officials of this district'),
});

export type UserListQuery = z.infer<typeof userListQuerySchema>;
