import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail, RequestBody } from '@/core/api/types';
import { useRecordUpdate } from '@/core/api/useRecordUpdate';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator } from '@/core/forms/validators';
import { updateClub } from '@/features/clubs';
import { PublicEmailInput, PublicPhoneInput } from '@/features/directory';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

type Values = { address: string; contactPhone: string; contactEmail: string };

const validateAddress = createLengthValidator(2, 200, { isOptional: true });

function buildContactBody({ address, contactPhone, contactEmail }: Values): RequestBody<'updateClub'> {
  return {
    address: address.trim() || null,
    contactPhone: contactPhone.trim() || null,
    contactEmail: contactEmail.trim() || null,
  };
}

export function ClubContactForm({ club }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState<Values>({
    address: club.address ?? '',
    contactPhone: club.formattedContactPhone ?? '',
    contactEmail: club.contactEmail ?? '',
  });
  const saveChanges = useRecordUpdate(buildContactBody(defaultValues), (changes) =>
    updateClub(club.id, changes),
  );
  const onSubmit = useFormSubmission({
    mutationFn: (values: Values) => saveChanges(buildContactBody(values)),
    onSuccess: () => {
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <form.AppForm>
      <ScrollContent>
        <Typography variant="title">{club.name}</Typography>
        <form.AppField name="address" validators={{ onDynamic: validateAddress }}>
          {(field) => (
            <field.FormTextInput
              label={t('directory.club.address')}
              isOptional
              icon={MapPin}
              autoCapitalize="words"
            />
          )}
        </form.AppField>
        <form.AppField name="contactPhone">{() => <PublicPhoneInput />}</form.AppField>
        <form.AppField name="contactEmail">{() => <PublicEmailInput />}</form.AppField>
      </ScrollContent>
      <form.SubmitBar label={t('common.save')} />
      <form.UnsavedChangesGuard />
    </form.AppForm>
  );
}
