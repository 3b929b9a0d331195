import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/api/ApiError';
import type { Event } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { EventFormContent } from './EventFormContent';
import { VersionConflictSheet } from './VersionConflictSheet';
import { updateEvent } from '../api';
import {
  buildEventBody,
  buildFormValues,
  type EventFieldName,
  type EventFormValues,
} from '../eventFormValues';

/** `latestEvent` is the server's current version; the form keeps the version that it opened with until the user merges. */
export function EditEventForm({ latestEvent }: { latestEvent: Event }): ReactElement {
  const { t } = useTranslation();
  const [baseEvent, setBaseEvent] = useState(latestEvent);
  const [isVersionStale, setIsVersionStale] = useState(false);
  // The form compares each field with its default on every keystroke: by reference first, then category by category.
  const baseValues = useMemo(() => buildFormValues(baseEvent), [baseEvent]);

  const saveChanges = async (values: EventFormValues): Promise<Event> => {
    const body = { ...buildEventBody(values), version: baseEvent.version };
    try {
      return await updateEvent(baseEvent.id, body);
    } catch (error) {
      setIsVersionStale(hasErrorCode(error, 'event_version_stale'));
      throw error;
    }
  };
  const onSubmit = useFormSubmission({
    mutationFn: saveChanges,
    onSuccess: () => {
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: baseValues, onSubmit });

  const mergeFields = (fieldNames: EventFieldName[]): void => {
    const latestValues = buildFormValues(latestEvent);
    for (const name of fieldNames) form.setFieldValue(name, latestValues[name]);
    form.setErrorMap({ onServer: undefined });
    setBaseEvent(latestEvent);
    setIsVersionStale(false);
    showToast(t('eventEditor.conflict.done'));
  };

  return (
    <>
      <EventFormContent
        form={form}
        notice={latestEvent.status === 'draft' ? undefined : t('eventEditor.form.publishedNotice')}
        submitLabel={t('eventEditor.form.saveChanges')}
      />
      {isVersionStale && latestEvent.version !== baseEvent.version && (
        <VersionConflictSheet
          baseValues={baseValues}
          localValues={form.state.values}
          latestValues={buildFormValues(latestEvent)}
          onMerge={mergeFields}
          onClose={() => setIsVersionStale(false)}
        />
      )}
    </>
  );
}
