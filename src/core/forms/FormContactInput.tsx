import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormFieldProps } from './FormField';
import { FormTextInput } from './FormTextInput';

/** Another person's sign-in contact. Autofill is off, because it would offer the user's own. */
export function FormContactInput(fieldProps: Omit<FormFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextInput
      {...fieldProps}
      label={t('auth.contact')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
