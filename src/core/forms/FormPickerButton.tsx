import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { InputFrame } from '@/shared/components/InputFrame';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { colorTokens, spacingScale } from '@/shared/theme';

import { FormField, type FormFieldProps, useFieldError } from './FormField';

type Props = FormFieldProps & {
  valueLabel: string | null | undefined;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
};

/** A field that opens a picker. Use it inside `form.AppField`. */
export function FormPickerButton({
  valueLabel,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasError = useFieldError() !== undefined;

  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={valueLabel ? `${fieldProps.label}, ${valueLabel}` : fieldProps.label}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <InputFrame icon={icon} hasError={hasError}>
          <Typography color={valueLabel ? 'text' : 'secondaryText'} style={styles.value}>
            {valueLabel || t('common.choose')}
          </Typography>
          <ChevronDown size={18} color={colorTokens.secondaryText} />
        </InputFrame>
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacingScale.sm },
});
