import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  borderRadii,
  type ColorToken,
  colorTokens,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  spacingScale,
} from '../theme';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { backgroundColor: colorTokens.accent, color: 'onAccent' },
  secondary: { backgroundColor: colorTokens.raised, color: 'text' },
  /** Leads to a destructive action. */
  danger: { backgroundColor: colorTokens.raised, color: 'danger' },
  /** Carries out a destructive action. */
  destructive: { backgroundColor: colorTokens.danger, color: 'onAccent' },
  link: { backgroundColor: 'transparent', color: 'accent' },
} as const satisfies Record<string, { backgroundColor: string; color: ColorToken }>;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** The size for a button inside a card or a row. */
  isCompact?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isCompact,
  disabled,
  style,
  ...touchableProps
}: Props): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colorTokens[color]} />
      ) : (
        Icon && <Icon size={18} color={colorTokens[color]} />
      )}
      <Typography
        variant={isCompact ? 'small' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    borderRadius: borderRadii.medium,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacingScale.md },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
