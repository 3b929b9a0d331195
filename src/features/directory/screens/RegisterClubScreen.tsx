import { useStore } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistrictOptions } from '@/core/api/referenceQueries';
import type { RequestBody } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator, validateName, validateRequired } from '@/core/forms/validators';
import { hasAnyRole, hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { applyForClub } from '../api';
import { type ApplicationValues, buildApplicationValues } from '../applicationValues';
import { ADMIN_FIELDS, AdminFields } from '../components/AdminFields';
import { PublicEmailInput, PublicPhoneInput } from '../components/PublicContactInputs';

const validateAddress = createLengthValidator(2, 200, { isOptional: true });

export function RegisterClubScreen(): ReactElement {
  const { t } = useTranslation();
  // The contact fields are public, so the user's sign-in contact is never prefilled.
  const defaultValues = {
    ...buildApplicationValues(useLocalSearchParams<Partial<ApplicationValues>>()),
    adminContact: '',
    adminName: '',
  };
  const user = useCurrentUser();
  const districtOptions = useDistrictOptions();
  const registerClub = useRecordCreation<RequestBody<'applyForClub'>>({
    createRecord: applyForClub,
    getRecordPath: (id) => `/clubs/${id}`,
  });

  const onSubmit = useFormSubmission({
    mutationFn: ({ adminContact, adminName, ...values }: typeof defaultValues) =>
      registerClub({
        ...values,
        address: values.address.trim() || null,
        contactPhone: values.contactPhone.trim() || null,
        contactEmail: values.contactEmail.trim() || null,
        ...(hasDistrictScope(user, values.districtId) && {
          adminContact: adminContact.trim() || null,
          adminName: adminName.trim() || null,
        }),
      }),
    onSuccess: (id, { name, districtId }) => {
      const isApproved = hasDistrictScope(user, districtId);
      showToast(
        isApproved
          ? t('clubAdministration.approve.done', { clubName: name.trim() })
          : t('directory.registration.sent'),
      );
      navigateBack();
      router.push(isApproved ? `/manage-clubs/${id}` : `/clubs/${id}`);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });
  const isApprover = useStore(form.store, ({ values }) =>
    values.districtId
      ? hasDistrictScope(user, values.districtId)
      : hasAnyRole(user, ['district_official', 'state_admin']),
  );

  return (
    <Screen title={t('directory.registration.title')}>
      <ScrollContent>
        <Typography color="secondaryText">
          {t(isApprover ? 'directory.registration.staffIntroduction' : 'directory.registration.introduction')}
        </Typography>
        <form.AppField name="name" validators={{ onDynamic: validateName }}>
          {(field) => (
            <field.FormTextInput
              label={t('directory.registration.name')}
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="districtId" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormSelect
              label={t('directory.registration.district')}
              icon={MapPin}
              {...districtOptions}
            />
          )}
        </form.AppField>
        <form.AppField name="address" validators={{ onDynamic: validateAddress }}>
          {(field) => (
            <field.FormTextInput
              label={t('directory.club.address')}
              isOptional
              autoCapitalize="words"
              autoComplete="off"
            />
          )}
        </form.AppField>
        <form.AppField name="contactPhone">{() => <PublicPhoneInput />}</form.AppField>
        <form.AppField name="contactEmail">{() => <PublicEmailInput />}</form.AppField>
        {isApprover && (
          <TitledSection hasFields title={t('directory.admin.section')}>
            <AdminFields form={form} fields={ADMIN_FIELDS} isOptional />
          </TitledSection>
        )}
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar
          label={t(isApprover ? 'directory.registration.staffSubmit' : 'directory.registration.submit')}
        />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </Screen>
  );
}
