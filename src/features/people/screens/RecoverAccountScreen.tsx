import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/core/api/types';
import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateReason, validateRequired } from '@/core/forms/validators';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { recoverAccount, useUserQuery } from '../api';
import { formatPersonName, formatPrimaryContact } from '../personNames';

const DEFAULT_VALUES = { contact: '', reason: '' };

export function RecoverAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useUserQuery(userId);

  return (
    <Screen title={t('people.recovery.title')}>
      <FormQueryContent query={query}>{(person) => <RecoveryForm person={person} />}</FormQueryContent>
    </Screen>
  );
}

function RecoveryForm({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: (values: typeof DEFAULT_VALUES) => recoverAccount(person.id, values),
    onSuccess: () => {
      showToast(t('people.recovery.done'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: DEFAULT_VALUES, onSubmit });
  const contactHint =
    person.phone && person.email
      ? t('people.recovery.replacesSameType')
      : t('people.recovery.replaces', { contact: formatPrimaryContact(person) });

  return (
    <>
      <ScrollContent>
        <Typography variant="heading">{formatPersonName(person)}</Typography>
        <InlineAlert tone="warning" message={t('people.recovery.consequence')} />
        <form.AppField name="contact" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormTextInput
              label={t('people.recovery.contact')}
              hint={contactHint}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="reason" validators={{ onDynamic: validateReason }}>
          {(field) => (
            <field.FormTextInput
              label={t('common.form.reason')}
              hint={t('people.recovery.reasonHint')}
              multiline
            />
          )}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('people.recovery.submit')} variant="destructive" />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </>
  );
}
