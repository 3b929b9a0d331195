import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useVersionedUpdate } from '@/core/forms/useVersionedUpdate';
import { VersionConflictSheet } from '@/core/forms/VersionConflictSheet';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { EventFormContent } from './EventFormContent';
import { updateEvent } from '../api';
import { buildEventBody, buildFormValues, listChangedValues } from '../eventFormValues';

export function EditEventForm({ latestEvent }: { latestEvent: Event }): ReactElement {
  const { t } = useTranslation();
  const { baseValues, saveValues, conflict } = useVersionedUpdate({
    latestRecord: latestEvent,
    buildValues: buildFormValues,
    updateRecord: (values, version) => updateEvent(latestEvent.id, { ...buildEventBody(values), version }),
    staleErrorCode: 'event_version_stale',
  });
  const onSubmit = useFormSubmission({
    mutationFn: saveValues,
    onSuccess: () => {
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: baseValues, onSubmit });

  return (
    <>
      <EventFormContent
        form={form}
        notice={latestEvent.status === 'draft' ? undefined : t('eventEditor.form.publishedNotice')}
        submitLabel={t('eventEditor.form.saveChanges')}
      />
      {conflict && (
        <form.AppForm>
          <VersionConflictSheet
            {...conflict}
            title={t('eventEditor.conflictTitle')}
            listChangedFields={listChangedValues}
            getFieldLabel={(name) => t(`eventEditor.fields.${name}`)}
          />
        </form.AppForm>
      )}
    </>
  );
}
