import { z } from 'zod';

import { textPageQuerySchema } from '../../http/pagination.js';

export const userListQuerySchema = textPageQuerySchema.extend({
  scope: z.enum(['all', 'staff']).default('all').describe('staff: holds a club, district or state role'),
});

export type UserListQuery = z.infer<typeof userListQuerySchema>;
