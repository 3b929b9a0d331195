import { useMemo, useState } from 'react';

import { hasErrorCode } from '../api/ApiError';

type Options<Stored, Values> = {
  /** The server's current version. */
  latestRecord: Stored;
  /** Must be the same function in every render. */
  buildValues: (record: Stored) => Values;
  updateRecord: (values: Values, version: number) => Promise<unknown>;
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

  const saveValues = async (values: Values): Promise<void> => {
    try {
      await updateRecord(values, baseRecord.version);
    } catch (error) {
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
