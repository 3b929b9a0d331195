import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens, MIN_TOUCH_SIZE, spacingScale } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

type Props = Pick<TouchableProps, 'onPress' | 'aria-label' | 'requiresConnection' | 'disabled'> & {
  label: string;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: LucideIcon;
};

export function ChoiceChip({
  label,
  isSelected = false,
  role = 'radio',
  trailingIcon: Icon,
  ...touchableProps
}: Props): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Typography variant="small" weight="semibold" color={color} style={styles.label}>
          {label}
        </Typography>
        {Icon && <Icon size={16} color={colorTokens[color]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacingScale.xs,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.xs,
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.raised,
  },
  selectedChip: { backgroundColor: colorTokens.accent },
  label: { flexShrink: 1 },
});
