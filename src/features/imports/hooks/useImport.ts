import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickSpreadsheet } from '@/core/api/pickSpreadsheet';
import { INLINE_ERROR } from '@/core/api/queryClient';
import type { ImportField, ImportResult } from '@/core/api/types';

import { type ColumnChoices, type ImportFile, type ImportTarget, sendImport } from '../api';

type Upload = { file: ImportFile; result: ImportResult; isSaved: boolean };

export type ImportState = {
  upload: Upload | undefined;
  isReading: boolean;
  /** Of the last file or column choice. The previous preview stays. */
  readError: Error | null;
  chooseFile: () => void;
  chooseColumn: (index: number, field: ImportField | 'ignored') => void;
  saving: UseMutationResult<void, Error, ImportFile>;
  clearUpload: () => void;
};

export function useImport(target: ImportTarget): ImportState {
  const { t } = useTranslation();
  const [upload, setUpload] = useState<Upload>();

  const sendFile = async (file: ImportFile, isDryRun: boolean): Promise<void> =>
    setUpload({ file, result: await sendImport(target, file, { isDryRun }), isSaved: !isDryRun });
  const saving = useMutation({ mutationFn: (file: ImportFile) => sendFile(file, false), meta: INLINE_ERROR });
  const reading = useMutation({
    mutationFn: async (file: ImportFile | undefined) => {
      const bytes = file?.bytes ?? (await pickSpreadsheet(t('imports.tooLarge')));
      if (!bytes) return;
      saving.reset();
      await sendFile({ bytes, columnChoices: file?.columnChoices ?? {} }, true);
    },
    meta: INLINE_ERROR,
  });

  const chooseColumn: ImportState['chooseColumn'] = (index, field) => {
    if (!upload) return;
    // A field moves from the column that was chosen for it before.
    const otherChoices = Object.entries(upload.file.columnChoices).map(([otherIndex, otherField]) => [
      otherIndex,
      otherField === field ? 'ignored' : otherField,
    ]);
    const columnChoices = { ...(Object.fromEntries(otherChoices) as ColumnChoices), [index]: field };
    reading.mutate({ ...upload.file, columnChoices });
  };

  return {
    upload,
    isReading: reading.isPending,
    readError: reading.error,
    chooseFile: () => reading.mutate(undefined),
    chooseColumn,
    saving,
    clearUpload: () => setUpload(undefined),
  };
}
