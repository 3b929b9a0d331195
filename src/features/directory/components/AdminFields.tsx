import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContactInput } from '@/core/forms/FormContactInput';
import { withFieldGroup } from '@/core/forms/useAppForm';
import { validateOptionalName, validateRequired } from '@/core/forms/validators';

/** The `fields` of `AdminFields`. */
export const ADMIN_FIELDS = { adminContact: 'adminContact', adminName: 'adminName' } as const;

export const AdminFields = withFieldGroup({
  defaultValues: { adminContact: '', adminName: '' },
  props: { isOptional: false },
  render: function AdminFields({ group, isOptional }): ReactElement {
    const { t } = useTranslation();

    return (
      <>
        <group.AppField
          name="adminContact"
          validators={{ onDynamic: isOptional ? undefined : validateRequired }}
        >
          {() => <FormContactInput hint={t('directory.admin.contactHint')} isOptional={isOptional} />}
        </group.AppField>
        <group.AppField name="adminName" validators={{ onDynamic: validateOptionalName }}>
          {(field) => (
            <field.FormTextInput
              label={t('directory.admin.name')}
              isOptional
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
