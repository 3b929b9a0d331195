import { z } from 'zod';

import { idSchema } from '../../http/fields.js';

export const clubQueueSchema = z
  .object({
    clubId: idSchema,
    clubName: z.string(),
    membershipCount: z.int().describe('The rows of the club’s membership queue'),
    entryCount: z.int().describe('The rows of the club’s entry queue'),
  })
  .meta({ id: 'ClubQueue' });

export type ClubQueue = z.infer<typeof clubQueueSchema>;
