import { useStore } from '@tanstack/react-form';
import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator } from '@/core/forms/validators';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';

import { PersonalFields } from './PersonalFields';
import { PhotoField } from './PhotoField';
import { SkatingFields } from './SkatingFields';
import { VerifiedIdentity } from './VerifiedIdentity';
import { IDENTITY_FIELDS } from '../identity';
import { isMinor, type SkaterFormValues } from '../skaterFormValues';

const validateIdNumber = createLengthValidator(6, 30, { isOptional: true });
const validateRsfiId = createLengthValidator(1, 30, { isOptional: true });

type Props = {
  /** Read once, so that a refetch does not replace what the user has typed. */
  initialValues: SkaterFormValues;
  storedSkater?: Skater;
  onSubmit: ReturnType<typeof useFormSubmission<SkaterFormValues, unknown>>;
};

export function SkaterForm({ initialValues, storedSkater, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();
  const [defaultValues] = useState(initialValues);
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });
  const isSkaterMinor = useStore(form.store, (state) => isMinor(state.values.dob));
  const hasStoredConsent = defaultValues.hasGuardianConsent;
  const isAdultOnly = roles.includes('skater') && !roles.includes('parent') && !hasStoredConsent;

  return (
    <>
      <ScrollContent>
        <TitledSection hasFields title={t('skaters.form.aboutSection')}>
          {storedSkater?.ageVerifiedAt ? (
            <VerifiedIdentity skater={storedSkater} />
          ) : (
            <PersonalFields form={form} fields={IDENTITY_FIELDS} isAdultOnly={isAdultOnly} />
          )}
          {isSkaterMinor && !isAdultOnly && !hasStoredConsent && (
            <form.AppField
              name="hasGuardianConsent"
              validators={{
                onDynamic: ({ value }) => (value ? undefined : t('skaters.form.consentRequired')),
              }}
            >
              {(field) => (
                <field.FormCheckbox label={t('skaters.form.consent')} hint={t('skaters.form.consentHint')} />
              )}
            </form.AppField>
          )}
        </TitledSection>
        <TitledSection hasFields title={t('skaters.form.skatingSection')}>
          <SkatingFields form={form} storedSkater={storedSkater} />
          <form.AppField name="rsfiId" validators={{ onDynamic: validateRsfiId }}>
            {(field) => (
              <field.FormTextInput
                label={t('skaters.form.rsfiId')}
                hint={t('skaters.form.rsfiIdHint')}
                isOptional
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        </TitledSection>
        <TitledSection hasFields title={t('skaters.form.identitySection')}>
          <form.AppField name="photo">{() => <PhotoField isNewSkater={!storedSkater} />}</form.AppField>
          <form.AppField name="idNumber" validators={{ onDynamic: validateIdNumber }}>
            {(field) => (
              <field.FormTextInput
                label={t('skaters.form.idNumber')}
                hint={t('skaters.form.idNumberHint')}
                isOptional
                icon={IdCard}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        </TitledSection>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('skaters.form.submit')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </>
  );
}
