import type { ReactElement } from 'react';

import { FramedTextInput, type FramedTextInputProps } from '@/shared/components/InputFrame';

import { useFieldContext } from './formContexts';
import { FormField, type FormFieldProps, useFieldError } from './FormField';

export function FormTextInput({
  label,
  hint,
  isOptional,
  ...inputProps
}: FormFieldProps & FramedTextInputProps): ReactElement {
  const field = useFieldContext<string>();
  const hasError = useFieldError() !== undefined;

  return (
    <FormField label={label} hint={hint} isOptional={isOptional}>
      <FramedTextInput
        aria-label={label}
        value={field.state.value}
        onChangeText={field.handleChange}
        hasError={hasError}
        {...inputProps}
      />
    </FormField>
  );
}
