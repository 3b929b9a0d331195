import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/shared/components/ChoiceChip';
import type { Option } from '@/shared/components/OptionSheet';
import { spacingScale } from '@/shared/theme';

import { useFieldContext } from './formContexts';
import { FormField, type FormFieldProps } from './FormField';

type Props = FormFieldProps & { options: Option<string>[] };

/** The field's value is an option's `value`, or `''`. */
export function FormChoiceChips({ options, ...fieldProps }: Props): ReactElement {
  const field = useFieldContext<string>();

  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            label={label}
            isSelected={value === field.state.value}
            onPress={() => field.handleChange(value)}
          />
        ))}
      </View>
    </FormField>
  );
}

/** The field's value is an array of the options' `value`s. */
export function FormMultiChoiceChips({ options, ...fieldProps }: Props): ReactElement {
  const field = useFieldContext<string[]>();
  const toggleValue = (value: string): void =>
    field.handleChange((values) =>
      values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value],
    );

  return (
    <FormField {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {options.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            role="checkbox"
            label={label}
            isSelected={field.state.value.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacingScale.sm },
});
