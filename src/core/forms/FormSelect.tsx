import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { type Option, OptionSheet } from '@/shared/components/OptionSheet';

import { useFieldContext } from './formContexts';
import type { FormFieldProps } from './FormField';
import { FormPickerButton } from './FormPickerButton';
import type { QueryState } from '../components/QueryContent';
import { renderListStatus } from '../components/renderListStatus';

type Props = FormFieldProps & {
  options: Option<string>[];
  /** The query that loads `options`, unless they are constant. */
  optionsQuery?: QueryState<unknown>;
  icon?: LucideIcon;
  disabled?: boolean;
};

/** The field's value is an option's `value`, or `''`. */
export function FormSelect({ options, optionsQuery, ...buttonProps }: Props): ReactElement {
  const field = useFieldContext<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value } = field.state;

  return (
    <>
      <FormPickerButton
        {...buttonProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={buttonProps.label}
          options={options}
          listStatus={optionsQuery && renderListStatus(optionsQuery)}
          value={value}
          onSelect={field.handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
