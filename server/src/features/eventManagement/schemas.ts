import { z } from 'zod';

import { reasonBodySchema } from '../../http/fields.js';

export const cancellationSchema = reasonBodySchema.extend({
  isEndedEventConfirmed: z
    .boolean()
    .optional()
    .describe('After endDate, only a state admin who sends true can cancel; any other request gets 409'),
});

export type Cancellation = z.infer<typeof cancellationSchema>;
