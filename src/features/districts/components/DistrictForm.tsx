import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { District } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator, validateName } from '@/core/forms/validators';
import { PublicEmailInput, PublicPhoneInput } from '@/features/directory';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatContact } from '@/shared/formatting/text';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

export type DistrictFields = Pick<District, 'name' | 'kannadaName' | 'contactPhone' | 'contactEmail'>;

type Props = {
  district?: District;
  hasNameFields: boolean;
  /** Resolves to the message that acknowledges the save. */
  saveDistrict: (fields: DistrictFields) => Promise<string>;
  /** Sections below the fields. */
  children?: ReactNode;
};

const validateKannadaName = createLengthValidator(2, 80, { isOptional: true });

export function DistrictForm({ district, hasNameFields, saveDistrict, children }: Props): ReactElement {
  const { t } = useTranslation();
  const defaultValues = {
    name: district?.name ?? '',
    kannadaName: district?.kannadaName ?? '',
    contactPhone: formatContact(district?.contactPhone ?? ''),
    contactEmail: district?.contactEmail ?? '',
  };
  const onSubmit = useFormSubmission({
    mutationFn: (values: typeof defaultValues) =>
      saveDistrict({
        name: values.name.trim(),
        kannadaName: values.kannadaName.trim() || null,
        contactPhone: values.contactPhone.trim() || null,
        contactEmail: values.contactEmail.trim() || null,
      }),
    onSuccess: (message) => {
      showToast(message);
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <>
      <ScrollContent>
        {hasNameFields && (
          <>
            <form.AppField name="name" validators={{ onDynamic: validateName }}>
              {(field) => (
                <field.FormTextInput
                  label={t('districts.name')}
                  autoCapitalize="words"
                  autoCorrect={false}
                  autoFocus={!district}
                />
              )}
            </form.AppField>
            <form.AppField name="kannadaName" validators={{ onDynamic: validateKannadaName }}>
              {(field) => (
                <field.FormTextInput
                  label={t('districts.kannadaName')}
                  hint={t('districts.kannadaNameHint')}
                  isOptional
                />
              )}
            </form.AppField>
          </>
        )}
        <form.AppField name="contactPhone">{() => <PublicPhoneInput />}</form.AppField>
        <form.AppField name="contactEmail">{() => <PublicEmailInput />}</form.AppField>
        {children}
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.save')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </>
  );
}
