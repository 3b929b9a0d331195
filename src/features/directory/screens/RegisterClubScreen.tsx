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
import { hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { applyForClub } from '../api';
import { type ApplicationValues, buildApplicationValues } from '../applicationValues';
import { PublicEmailInput, PublicPhoneInput } from '../components/PublicContactInputs';

const validateAddress = createLengthValidator(2, 200, { isOptional: true });

export function RegisterClubScreen(): ReactElement {
  const { t } = useTranslation();
  // The contact fields are public, so the user's sign-in contact is never prefilled.
  const defaultValues = buildApplicationValues(useLocalSearchParams<Partial<ApplicationValues>>());
  const user = useCurrentUser();
  const districtOptions = useDistrictOptions();
  const registerClub = useRecordCreation<RequestBody<'applyForClub'>>({
    createRecord: applyForClub,
    getRecordPath: (id) => `/clubs/${id}`,
  });

  const onSubmit = useFormSubmission({
    mutationFn: (values: ApplicationValues) =>
      registerClub({
        ...values,
        address: values.address.trim() || null,
        contactPhone: values.contactPhone.trim() || null,
        contactEmail: values.contactEmail.trim() || null,
      }),
    onSuccess: (id, { districtId }) => {
      showToast(t('directory.registration.sent'));
      navigateBack();
      // An applicant who can approve the club is taken to the decision screen.
      router.push(hasDistrictScope(user, districtId) ? `/manage-clubs/${id}` : `/clubs/${id}`);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <Screen title={t('directory.registration.title')}>
      <ScrollContent>
        <Typography color="secondaryText">{t('directory.registration.introduction')}</Typography>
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
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('directory.registration.submit')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </Screen>
  );
}
