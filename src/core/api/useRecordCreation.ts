import { randomUUID } from 'expo-crypto';
import type { Href } from 'expo-router';
import { useRef } from 'react';

import { AlreadyCreatedError } from './AlreadyCreatedError';
import { hasErrorCode, isOutcomeUnknown } from './ApiError';
import { listChangedFields, pickFields } from './bodyChanges';

type Options<Body> = {
  createRecord: (body: Body & { id: string }) => Promise<unknown>;
  /** Without it, no field of a created record can be changed. */
  updateRecord?: (id: string, changes: Partial<Body>) => Promise<unknown>;
  /** The fields that `updateRecord` cannot change. */
  immutableFields?: (keyof Body)[];
  /** The screen that the form links to when it cannot store a change. */
  getRecordPath?: (id: string) => Href;
};

/** `sentBodies` holds each body that the server may have stored. */
type Creation<Body> = { id: string; sentBodies: Body[] };

/**
 * Returns a function that creates a record from `body` and resolves to its client-generated ID. The ID stays the same
 * until a call succeeds, so a retry after a lost response creates nothing twice. The retry stores the fields that were
 * edited meanwhile, or throws an `AlreadyCreatedError` that names them.
 */
export function useRecordCreation<Body extends object>(
  options: Options<Body>,
): (body: Body) => Promise<string> {
  const creationRef = useRef<Creation<Body>>(null);

  return async (body) => {
    const creation = (creationRef.current ??= { id: randomUUID(), sentBodies: [] });
    try {
      await options.createRecord({ ...body, id: creation.id });
    } catch (error) {
      if (isOutcomeUnknown(error)) creation.sentBodies.push(body);
      if (!hasErrorCode(error, 'already_created')) throw error;
      await storeLaterChanges(creation, body, options);
    }
    creationRef.current = null;
    return creation.id;
  };
}

async function storeLaterChanges<Body extends object>(
  { id, sentBodies }: Creation<Body>,
  body: Body,
  { updateRecord, immutableFields = [], getRecordPath }: Options<Body>,
): Promise<void> {
  const changedFields = listChangedFields(body, ...sentBodies);
  const unsavedFields = changedFields.filter((name) => !updateRecord || immutableFields.includes(name));
  const updatedFields = changedFields.filter((name) => !unsavedFields.includes(name));

  if (updateRecord && updatedFields.length > 0) {
    const changes = pickFields(body, updatedFields);
    sentBodies.push({ ...body, ...sentBodies[0], ...changes });
    await updateRecord(id, changes);
  }
  if (unsavedFields.length > 0) throw new AlreadyCreatedError(unsavedFields.map(String), getRecordPath?.(id));
}
