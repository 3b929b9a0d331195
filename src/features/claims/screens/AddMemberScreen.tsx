import { useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Discipline, Gender, RequestBody } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { getDisciplineOptions } from '@/core/formatting/options';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator, validateRequired } from '@/core/forms/validators';
import { IDENTITY_FIELDS, isMinor, PersonalFields } from '@/features/skaters';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { addMember } from '../api';
import { PARENT_FIELDS, ParentFields } from '../components/ParentFields';

const DEFAULT_VALUES = {
  fullName: '',
  dob: '',
  gender: '' as Gender | '',
  disciplines: ['speed'] as Discipline[],
  rsfiId: '',
  contact: '',
  parentName: '',
  hasGuardianConsent: false,
};

const validateRsfiId = createLengthValidator(1, 30, { isOptional: true });

export function AddMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const createMember = useRecordCreation<RequestBody<'addMember'>>({
    createRecord: (body) => addMember(clubId, body),
    getRecordPath: (id) => `/skaters/${id}`,
  });
  const onSubmit = useFormSubmission({
    mutationFn: (values: typeof DEFAULT_VALUES) =>
      createMember({
        ...values,
        gender: values.gender as Gender,
        rsfiId: values.rsfiId.trim() || null,
        parentName: values.parentName.trim() || null,
      }),
    onSuccess: (_id, { fullName }) => {
      showToast(t('skaters.saved.title', { name: fullName.trim() }));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: DEFAULT_VALUES, onSubmit });
  const isSkaterMinor = useStore(form.store, (state) => isMinor(state.values.dob));

  return (
    <Screen title={t('claims.addMember.title')}>
      <ScrollContent>
        <TitledSection hasFields title={t('skaters.form.aboutSection')}>
          <PersonalFields form={form} fields={IDENTITY_FIELDS} isAdultOnly={false} />
          <form.AppField name="disciplines" validators={{ onDynamic: validateRequired }}>
            {(field) => (
              <field.FormMultiChoiceChips
                label={t('skaters.form.disciplines')}
                options={getDisciplineOptions()}
              />
            )}
          </form.AppField>
          <form.AppField name="rsfiId" validators={{ onDynamic: validateRsfiId }}>
            {(field) => (
              <field.FormTextInput
                label={t('skaters.form.rsfiId')}
                isOptional
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        </TitledSection>
        <TitledSection hasFields title={t('claims.parent.section')}>
          <ParentFields form={form} fields={PARENT_FIELDS} />
          {isSkaterMinor && (
            <form.AppField
              name="hasGuardianConsent"
              validators={{
                onDynamic: ({ value }) => (value ? undefined : t('skaters.form.consentRequired')),
              }}
            >
              {(field) => (
                <field.FormCheckbox
                  label={t('claims.addMember.consent')}
                  hint={t('claims.addMember.consentHint')}
                />
              )}
            </form.AppField>
          )}
        </TitledSection>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('claims.addMember.submit')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </Screen>
  );
}
