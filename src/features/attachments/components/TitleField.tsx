import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { withFieldGroup } from '@/core/forms/useAppForm';
import { createLengthValidator } from '@/core/forms/validators';

const validateTitle = createLengthValidator(1, 200);

/** The last field of its form: the keyboard's Done key submits. */
export const TitleField = withFieldGroup({
  defaultValues: { title: '' },
  props: {} as { autoFocus?: boolean },
  render: function TitleField({ group, autoFocus }): ReactElement {
    const { t } = useTranslation();

    return (
      <group.AppField name="title" validators={{ onDynamic: validateTitle }}>
        {(field) => (
          <field.FormTextInput
            label={t('attachments.title.label')}
            hint={t('attachments.title.hint')}
            autoFocus={autoFocus}
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={() => void group.handleSubmit()}
          />
        )}
      </group.AppField>
    );
  },
});
