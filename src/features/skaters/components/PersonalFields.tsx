import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gender } from '@/core/api/types';
import { withFieldGroup } from '@/core/forms/useAppForm';
import { validateName, validateRequired } from '@/core/forms/validators';

import { DobInput } from './DobInput';
import { isMinor } from '../skaterFormValues';

const GENDERS: Gender[] = ['female', 'male', 'other'];

export const PersonalFields = withFieldGroup({
  defaultValues: { fullName: '', dob: '', gender: '' as Gender | '' },
  props: { isAdultOnly: false },
  render: function PersonalFields({ group, isAdultOnly }): ReactElement {
    const { t } = useTranslation();

    const validateDob = (field: { value: string }): string | undefined =>
      isAdultOnly && isMinor(field.value) ? t('skaters.form.askParent') : validateRequired(field);

    return (
      <>
        <group.AppField name="fullName" validators={{ onDynamic: validateName }}>
          {(field) => (
            <field.FormTextInput
              label={t('skaters.form.fullName')}
              hint={t('skaters.form.fullNameHint')}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </group.AppField>
        <group.AppField name="dob" validators={{ onChange: validateDob }}>
          {() => <DobInput hint={t('skaters.form.dobHint')} isAdult={isAdultOnly} />}
        </group.AppField>
        <group.AppField name="gender" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormChoiceChips
              label={t('skaters.form.gender')}
              options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
