import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContactInput } from '@/core/forms/FormContactInput';
import { withFieldGroup } from '@/core/forms/useAppForm';
import { validateOptionalName, validateRequired } from '@/core/forms/validators';

/** The `fields` of `ParentFields`. */
export const PARENT_FIELDS = { contact: 'contact', parentName: 'parentName' } as const;

export const ParentFields = withFieldGroup({
  defaultValues: { contact: '', parentName: '' },
  render: function ParentFields({ group }): ReactElement {
    const { t } = useTranslation();

    return (
      <>
        <group.AppField name="contact" validators={{ onDynamic: validateRequired }}>
          {() => <FormContactInput hint={t('claims.parent.contactHint')} />}
        </group.AppField>
        <group.AppField name="parentName" validators={{ onDynamic: validateOptionalName }}>
          {(field) => (
            <field.FormTextInput
              label={t('claims.parent.name')}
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
