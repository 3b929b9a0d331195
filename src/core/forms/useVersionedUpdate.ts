import { useMemo, useRef, useState } from 'react';

import { hasErrorCode, isOutcomeUnknown } from '../api/ApiError';

type Options<Stored, Values> = {
  /** The server's current version. */
  latestRecord: Stored;
  /** Must be the same function in every render. */
  buildValues: (record: Stored) => Values;
  updateRecord: (values: Values, version: number) => Promise<{ version: number }>;
  staleErrorCode: string;
};

export type VersionConflict<Values> = {
  baseValues: Values;
  latestValues: Values;
  onMerged: () => void;
  onClose: () => void;
};

type VersionedUpdate<Values> = {
  /** The form's `defaultValues`. */
  baseValues: Values;
  saveValues: (values: Values) => Promise<void>;
  /** Set after a save was refused as stale. Spread it into a `VersionConflictSheet`. */
  conflict: VersionConflict<Values> | undefined;
};

/** Edits a record that has a `version`. The form keeps the version that it opened with until the user merges. */
export function useVersionedUpdate<Stored extends { version: number }, Values>(
  options: Options<Stored, Values>,
): VersionedUpdate<Values> {
  const { latestRecord, buildValues, updateRecord, staleErrorCode } = options;
  const [baseRecord, setBaseRecord] = useState(latestRecord);
  const [isVersionStale, setIsVersionStale] = useState(false);
  // The form compares each field with its default on every keystroke: by reference first, then item by item.
  const baseValues = useMemo(() => buildValues(baseRecord), [buildValues, baseRecord]);
  const lostAttemptsRef = useRef<Values[]>([]);

  // A stale save succeeds only if it changes nothing, so repeating a lost attempt tells whether it is the stored version.
  const findOwnVersion = async (): Promise<number | undefined> => {
    for (const values of lostAttemptsRef.current) {
      try {
        return (await updateRecord(values, baseRecord.version)).version;
      } catch (error) {
        if (isOutcomeUnknown(error)) throw error;
      }
    }
    return undefined;
  };
  const saveValues = async (values: Values): Promise<void> => {
    try {
      await updateRecord(values, baseRecord.version).catch(async (error: unknown) => {
        const ownVersion = hasErrorCode(error, staleErrorCode) ? await findOwnVersion() : undefined;
        if (ownVersion === undefined) throw error;
        await updateRecord(values, ownVersion);
      });
    } catch (error) {
      if (isOutcomeUnknown(error)) lostAttemptsRef.current.push(values);
      setIsVersionStale(hasErrorCode(error, staleErrorCode));
      throw error;
    }
  };
  const onClose = (): void => setIsVersionStale(false);
  const onMerged = (): void => {
    setBaseRecord(latestRecord);
    onClose();
  };

  const hasConflict = isVersionStale && latestRecord.version !== baseRecord.version;
  const conflict = hasConflict
    ? { baseValues, latestValues: buildValues(latestRecord), onMerged, onClose }
    : undefined;
  return { baseValues, saveValues, conflict };
}
