import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listChangedFields } from '@/core/api/bodyChanges';
import type { Circular } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useVersionedUpdate } from '@/core/forms/useVersionedUpdate';
import { VersionConflictSheet } from '@/core/forms/VersionConflictSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { CircularContentFields } from './CircularContentFields';
import { correctCircular } from '../api';
import {
  buildCircularContent,
  type CircularContent,
  type CircularValues,
  EMPTY_CIRCULAR_VALUES,
} from '../circularForm';

function buildValues({ title, body, attachments }: Circular): CircularValues {
  return { ...EMPTY_CIRCULAR_VALUES, title, body, attachments };
}

function listChangedValues(values: CircularValues, baseValues: CircularValues): (keyof CircularContent)[] {
  return listChangedFields(buildCircularContent(values), buildCircularContent(baseValues));
}

export function CorrectionForm({ circular }: { circular: Circular }): ReactElement {
  const { t } = useTranslation();
  const { baseValues, saveValues, conflict } = useVersionedUpdate({
    latestRecord: circular,
    buildValues,
    updateRecord: (values, version) =>
      correctCircular(circular.id, { ...buildCircularContent(values), version }),
    staleErrorCode: 'circular_version_stale',
  });
  const onSubmit = useFormSubmission({
    mutationFn: saveValues,
    onSuccess: () => {
      showToast(t('circulars.correction.success'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: baseValues, onSubmit });

  return (
    <>
      <ScrollContent>
        <CircularContentFields form={form} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('circulars.correction.submit')} hint={t('circulars.correction.hint')} />
        <form.UnsavedChangesGuard />
        {conflict && (
          <VersionConflictSheet
            {...conflict}
            title={t('circulars.correction.conflictTitle')}
            listChangedFields={listChangedValues}
            getFieldLabel={(name) =>
              t(name === 'attachments' ? 'circulars.attachments' : `circulars.form.${name}`)
            }
          />
        )}
      </form.AppForm>
    </>
  );
}
