import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { findLoadedClub } from '@/features/clubs';
import { ADMIN_FIELDS, AdminFields } from '@/features/directory';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { appointClubAdmin } from '../api';

type Values = { adminContact: string; adminName: string };

/** For an official, who cannot search the users. The route's parameters prefill the fields. */
export function AppointAdminScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    clubId,
    adminContact = '',
    adminName = '',
  } = useLocalSearchParams<{ clubId: string } & Partial<Values>>();
  const onSubmit = useFormSubmission({
    mutationFn: (values: Values) =>
      appointClubAdmin(clubId, { ...values, adminName: values.adminName.trim() || null }),
    onSuccess: ({ name }) => {
      showToast(t('clubAdministration.appointment.done', { clubName: name }));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { adminContact, adminName }, onSubmit });

  return (
    <Screen title={findLoadedClub(clubId)?.name ?? t('clubAdministration.withoutAdmin.action')}>
      <ScrollContent>
        <Typography color="secondaryText">{t('clubAdministration.appointment.introduction')}</Typography>
        <AdminFields form={form} fields={ADMIN_FIELDS} isOptional={false} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('clubAdministration.withoutAdmin.action')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </Screen>
  );
}
