import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { buildInstant, formatFullDate, formatTime, getAssociationDate } from '@/shared/formatting/dates';

import { useFieldContext } from './formContexts';
import type { FormFieldProps } from './FormField';
import { FormPickerButton } from './FormPickerButton';
import { type DatePickerProps, getServices } from '../device/services';

type Props = FormFieldProps &
  Partial<Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>> & {
    /** Where the picker opens while the field is empty. */
    initialValue?: string;
  };

/** The field's value is `YYYY-MM-DD`, or `HH:mm` in `time` mode, or `''`. */
export function FormDateInput({
  mode = 'date',
  minimumDate,
  maximumDate,
  initialValue,
  ...fieldProps
}: Props): ReactElement {
  const { DatePicker } = getServices();
  const field = useFieldContext<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value } = field.state;
  const today = getAssociationDate();

  return (
    <>
      <FormPickerButton
        {...fieldProps}
        icon={mode === 'date' ? Calendar : Clock}
        valueLabel={
          value && (mode === 'date' ? formatFullDate(value) : formatTime(buildInstant(today, value)))
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          mode={mode}
          value={value || initialValue || (mode === 'date' ? today : '09:00')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={field.handleChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
