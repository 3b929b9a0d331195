import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewEvent } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { showToast } from '@/shared/state/toastStore';

import { EventFormContent } from './EventFormContent';
import { createEvent, updateEvent } from '../api';
import { buildEventBody, type EventFormValues } from '../eventFormValues';

type Props = { defaultValues: EventFormValues; notice?: string };

export function NewEventForm({ defaultValues, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const saveDraft = useRecordCreation<NewEvent>({ createRecord: createEvent, updateRecord: updateEvent });
  const onSubmit = useFormSubmission({
    mutationFn: (values: EventFormValues) => saveDraft(buildEventBody(values)),
    onSuccess: (id) => {
      showToast(t('eventEditor.form.draftSaved'));
      router.replace(`/manage-events/${id}`);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return <EventFormContent form={form} notice={notice} submitLabel={t('eventEditor.form.saveDraft')} />;
}
