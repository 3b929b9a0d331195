import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { withForm } from '@/core/forms/useAppForm';
import { createLengthValidator } from '@/core/forms/validators';
import { FormAttachmentsInput } from '@/features/attachments';

import { EMPTY_CIRCULAR_VALUES } from '../circularForm';

const validateTitle = createLengthValidator(2, 120);
const validateBody = createLengthValidator(1, 20_000);

export const CircularContentFields = withForm({
  defaultValues: EMPTY_CIRCULAR_VALUES,
  render: function CircularContentFields({ form }): ReactElement {
    const { t } = useTranslation();

    return (
      <>
        <form.AppField name="title" validators={{ onDynamic: validateTitle }}>
          {(field) => <field.FormTextInput label={t('circulars.form.title')} />}
        </form.AppField>
        <form.AppField name="body" validators={{ onDynamic: validateBody }}>
          {(field) => (
            <field.FormTextInput
              label={t('circulars.form.body')}
              hint={t('circulars.form.bodyHint')}
              multiline
              style={styles.bodyInput}
            />
          )}
        </form.AppField>
        <form.AppField name="attachments">
          {() => <FormAttachmentsInput label={t('circulars.attachments')} />}
        </form.AppField>
      </>
    );
  },
});

const styles = StyleSheet.create({
  // A long text scrolls inside the input, so that the cursor stays above the keyboard.
  bodyInput: { minHeight: 180, maxHeight: 260 },
});
