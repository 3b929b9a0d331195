import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { hasErrorCode } from './ApiError';

type Creation = { id: string; wasAlreadySaved: boolean };

/**
 * Returns a function that calls `sendRequest` with a client-generated ID. The ID stays the same until a request
 * succeeds, so a retry after a timeout creates nothing twice; it resolves with `wasAlreadySaved` instead.
 */
export function useRecordCreation(): (sendRequest: (id: string) => Promise<unknown>) => Promise<Creation> {
  const pendingIdRef = useRef<string>(null);

  return async (sendRequest) => {
    const id = (pendingIdRef.current ??= randomUUID());
    let wasAlreadySaved = false;
    try {
      await sendRequest(id);
    } catch (error) {
      if (!hasErrorCode(error, 'already_created')) throw error;
      wasAlreadySaved = true;
    }
    pendingIdRef.current = null;
    return { id, wasAlreadySaved };
  };
}
