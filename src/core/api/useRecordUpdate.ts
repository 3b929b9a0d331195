import { useRef } from 'react';

import { isOutcomeUnknown } from './ApiError';
import { listChangedFields, pickFields } from './bodyChanges';

/**
 * Returns a function that sends only the fields of `body` that the user changed, so that another user's changes to
 * the other fields stay. `initialBody` is read once, and must be built from the values that the form opened with.
 */
export function useRecordUpdate<Body extends object>(
  initialBody: Body,
  updateRecord: (changes: Partial<Body>) => Promise<unknown>,
): (body: Body) => Promise<void> {
  // A body whose response was lost may be stored too, so a field that is changed back is still sent.
  const baseBodiesRef = useRef([initialBody]);

  return async (body) => {
    try {
      await updateRecord(pickFields(body, listChangedFields(body, ...baseBodiesRef.current)));
    } catch (error) {
      if (isOutcomeUnknown(error)) baseBodiesRef.current.push(body);
      throw error;
    }
  };
}
