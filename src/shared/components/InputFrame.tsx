import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  borderRadii,
  colorTokens,
  CONTROL_HEIGHT,
  fontFamilies,
  MAX_FONT_SCALE,
  spacingScale,
  textVariants,
} from '../theme';

type FrameProps = { icon?: LucideIcon; hasError?: boolean; isFocused?: boolean; children: ReactNode };

/** The border and leading icon that every input shares. */
export function InputFrame({ icon: Icon, hasError, isFocused, children }: FrameProps): ReactElement {
  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
      {Icon && <Icon size={20} color={colorTokens.secondaryText} />}
      {children}
    </View>
  );
}

export type FramedTextInputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> &
  Pick<FrameProps, 'icon' | 'hasError'> & { trailing?: ReactNode; ref?: Ref<TextInput> };

export function FramedTextInput({
  icon,
  hasError,
  trailing,
  style,
  ...inputProps
}: FramedTextInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame icon={icon} hasError={hasError} isFocused={isFocused}>
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colorTokens.secondaryText}
        selectionColor={colorTokens.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    borderWidth: 1,
    borderColor: colorTokens.inputBorder,
    borderRadius: borderRadii.medium,
    backgroundColor: colorTokens.card,
  },
  focusedFrame: { borderColor: colorTokens.accent, boxShadow: `inset 0 0 0 1px ${colorTokens.accent}` },
  invalidFrame: { borderColor: colorTokens.danger, boxShadow: `inset 0 0 0 1px ${colorTokens.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacingScale.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colorTokens.text,
    fontFamily: fontFamilies.latin.regular,
    fontSize: textVariants.body.fontSize,
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
});
