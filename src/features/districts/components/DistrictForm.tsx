import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator, validateName } from '@/core/forms/validators';
import { PublicEmailInput, PublicPhoneInput } from '@/features/directory';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { buildDistrictBody, type DistrictBody, type DistrictValues } from '../districtValues';

type Props = {
  /** Read once, so that a refetch does not replace what the user has typed. */
  initialValues: DistrictValues;
  hasNameFields: boolean;
  /** Resolves to the message that acknowledges the save. */
  saveDistrict: (body: DistrictBody) => Promise<string>;
  /** Sections below the fields. */
  children?: ReactNode;
};

const validateKannadaName = createLengthValidator(2, 80, { isOptional: true });

export function DistrictForm({ initialValues, hasNameFields, saveDistrict, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState(initialValues);
  const onSubmit = useFormSubmission({
    mutationFn: (values: DistrictValues) => saveDistrict(buildDistrictBody(values)),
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
                  autoFocus={!defaultValues.name}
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
