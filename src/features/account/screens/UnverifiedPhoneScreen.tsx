import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatContact } from '@/shared/formatting/text';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { updateAccount } from '../api';

export function UnverifiedPhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState({
    unverifiedPhone: formatContact(useCurrentUser().unverifiedPhone ?? ''),
  });
  const onSubmit = useFormSubmission({
    mutationFn: ({ unverifiedPhone }: typeof defaultValues) =>
      updateAccount({ unverifiedPhone: unverifiedPhone.trim() || null }),
    onSuccess: () => {
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <Screen title={t('account.unverifiedPhone.title')}>
      <ScrollContent>
        <Typography color="secondaryText">{t('account.unverifiedPhone.explanation')}</Typography>
        <form.AppField name="unverifiedPhone">
          {(field) => (
            <field.FormTextInput
              label={t('account.phone.label')}
              isOptional
              icon={Phone}
              inputMode="tel"
              autoComplete="tel"
              autoFocus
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
