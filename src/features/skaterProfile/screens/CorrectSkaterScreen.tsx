import { useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gender, Skater } from '@/core/api/types';
import { useRecordUpdate } from '@/core/api/useRecordUpdate';
import { RetryAlert } from '@/core/components/QueryContent';
import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateReason } from '@/core/forms/validators';
import { IDENTITY_FIELDS, PersonalFields, updateSkater, useSkaterQuery } from '@/features/skaters';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { useAffectedEntriesQuery } from '../api';
import { AffectedEntryFields } from '../components/AffectedEntryFields';
import { buildCorrectionBody, type CorrectionValues, EMPTY_CORRECTION } from '../correctionValues';

export function CorrectSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useSkaterQuery(skaterId);

  return (
    <Screen title={t('skaters.correction.title')}>
      <FormQueryContent query={query}>{(skater) => <CorrectionForm skater={skater} />}</FormQueryContent>
    </Screen>
  );
}

function CorrectionForm({ skater: { id, fullName, dob, gender } }: { skater: Skater }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState<CorrectionValues>({ ...EMPTY_CORRECTION, fullName, dob, gender });
  const saveChanges = useRecordUpdate(buildCorrectionBody(defaultValues, []), (changes) =>
    updateSkater(id, changes),
  );
  const onSubmit = useFormSubmission({
    mutationFn: (values: CorrectionValues): Promise<void> =>
      saveChanges(buildCorrectionBody(values, entriesQuery.data ?? [])),
    onSuccess: () => {
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });
  const entriesQuery = useAffectedEntriesQuery(id, {
    dob: useStore(form.store, (state) => state.values.dob),
    gender: useStore(form.store, (state) => state.values.gender as Gender),
  });

  return (
    <>
      <ScrollContent>
        <Typography color="secondaryText">{t('skaters.correction.consequence')}</Typography>
        <PersonalFields form={form} fields={IDENTITY_FIELDS} isAdultOnly={false} />
        {entriesQuery.error && <RetryAlert error={entriesQuery.error} onRetry={entriesQuery.refetch} />}
        {entriesQuery.data?.map((entry) => (
          <AffectedEntryFields key={entry.id} form={form} entry={entry} />
        ))}
        <form.AppField name="reason" validators={{ onDynamic: validateReason }}>
          {(field) => <field.FormTextInput label={t('common.form.reason')} multiline />}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('skaters.correction.submit')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </>
  );
}
