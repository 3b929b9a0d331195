import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFieldContext } from '@/core/forms/formContexts';
import { FormField, useFieldError } from '@/core/forms/FormField';
import { FramedTextInput } from '@/shared/components/InputFrame';

/** Takes any text, because the server reads a reference with spaces, a label or Kannada digits. Its heading labels it. */
export function ReferenceInput(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const hasError = useFieldError() !== undefined;

  return (
    <FormField hint={t('payments.transfer.referenceHint')}>
      <FramedTextInput
        aria-label={t('payments.transfer.reference')}
        inputMode="numeric"
        autoComplete="off"
        value={field.state.value}
        onChangeText={field.handleChange}
        hasError={hasError}
        style={styles.input}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 1 },
});
