import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Circular } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { CircularContentFields } from './CircularContentFields';
import { correctCircular } from '../api';
import { buildCircularContent, type CircularValues, EMPTY_CIRCULAR_VALUES } from '../circularForm';

export function CorrectionForm({ circular }: { circular: Circular }): ReactElement {
  const { t } = useTranslation();
  const { id: circularId, title, body, attachments } = circular;
  // Fixed at mount: a refetch brings new signed URLs, which would count as unsaved changes.
  const [defaultValues] = useState({ ...EMPTY_CIRCULAR_VALUES, title, body, attachments });
  const onSubmit = useFormSubmission({
    mutationFn: (values: CircularValues) => correctCircular(circularId, buildCircularContent(values)),
    onSuccess: () => {
      showToast(t('circulars.correction.success'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <>
      <ScrollContent>
        <CircularContentFields form={form} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('circulars.correction.submit')} hint={t('circulars.correction.hint')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </>
  );
}
