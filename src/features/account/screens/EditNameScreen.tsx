import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordUpdate } from '@/core/api/useRecordUpdate';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateName } from '@/core/forms/validators';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { updateAccount } from '../api';

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [defaultValues] = useState({ name: user.name ?? '' });
  const onSubmit = useFormSubmission({
    mutationFn: useRecordUpdate(defaultValues, updateAccount),
    onSuccess: () => {
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <Screen title={t('account.name.title')}>
      <ScrollContent>
        <form.AppField name="name" validators={{ onDynamic: validateName }}>
          {(field) => (
            <field.FormTextInput
              label={t('onboarding.name')}
              hint={t('account.name.hint')}
              autoFocus
              autoComplete="name"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.save')} hasErrorSummary={false} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </Screen>
  );
}
