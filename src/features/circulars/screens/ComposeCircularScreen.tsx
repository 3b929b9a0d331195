import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { User } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { getCircularTypeOptions } from '../circularAppearance';
import { type CircularValues, EMPTY_CIRCULAR_VALUES } from '../circularForm';
import { AudienceFields } from '../components/AudienceFields';
import { CircularContentFields } from '../components/CircularContentFields';
import { CircularPreviewSheet } from '../components/CircularPreviewSheet';
import { useCircularPublication } from '../hooks/useCircularPublication';

/** The first submission opens the preview; a submission from the preview publishes. */
export function ComposeCircularScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const user = useCurrentUser();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const submitCircular = useFormSubmission({
    mutationFn: useCircularPublication(),
    onSuccess: () => {
      setIsPreviewOpen(false);
      showToast(t('circulars.composer.success'));
      navigateBack();
    },
  });
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: buildDefaultValues(user, eventId),
    onSubmit: async (submission) => {
      if (!isPreviewOpen) return openPreview();
      await submitCircular(submission);
      // The preview would cover a field that the server refused.
      if (!submission.formApi.state.isFieldsValid) setIsPreviewOpen(false);
    },
  });

  const openPreview = (): void => {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  };

  return (
    <Screen title={t('circulars.composer.title')}>
      <ScrollContent>
        <form.AppField name="circularType">
          {(field) => (
            <field.FormChoiceChips label={t('circulars.typeLabel')} options={getCircularTypeOptions()} />
          )}
        </form.AppField>
        <AudienceFields form={form} />
        <CircularContentFields form={form} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar icon={Eye} label={t('circulars.composer.preview')} />
        <form.UnsavedChangesGuard />
        {isPreviewOpen && (
          <CircularPreviewSheet values={form.state.values} onClose={() => setIsPreviewOpen(false)} />
        )}
      </form.AppForm>
    </Screen>
  );
}

function buildDefaultValues(user: User, eventId = ''): CircularValues {
  const widestAudienceType = hasAnyRole(user, ['state_admin']) ? 'state' : 'district';
  return {
    ...EMPTY_CIRCULAR_VALUES,
    circularType: eventId ? 'announcement' : 'circular',
    audienceType: eventId ? 'event' : widestAudienceType,
    districtId: user.districtId ?? '',
    eventId,
  };
}
