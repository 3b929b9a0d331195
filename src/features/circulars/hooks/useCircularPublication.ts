import { useRecordCreation } from '@/core/api/useRecordCreation';

import { correctCircular, publishCircular } from '../api';
import {
  type AudienceSelection,
  buildAudienceSelection,
  buildCircularContent,
  type CircularContent,
  type CircularValues,
} from '../circularForm';

/** The audience is under the name of its form field, so that a change that comes too late is marked there. */
type Body = CircularContent & Pick<CircularValues, 'circularType'> & { audienceType: AudienceSelection };

/** Returns a function that publishes the form's circular once, however often it is retried. */
export function useCircularPublication(): (values: CircularValues) => Promise<string> {
  const createCircular = useRecordCreation<Body>({
    createRecord: ({ audienceType: audience, ...body }) => publishCircular({ ...body, ...audience }),
    updateRecord: correctCircular,
    immutableFields: ['circularType', 'audienceType'],
    getRecordPath: (id) => `/circulars/${id}`,
  });

  return (values) =>
    createCircular({
      ...buildCircularContent(values),
      circularType: values.circularType,
      audienceType: buildAudienceSelection(values),
    });
}
