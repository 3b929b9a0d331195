import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, type ColorToken, colorTokens, getTint, spacingScale } from '../theme';
import { Typography } from './Typography';

type Props = { label: string; color?: ColorToken; icon?: LucideIcon };

/** A status has an icon, a word and a color. With a label alone, the chip is a neutral tag. */
export function StatusChip({ label, color = 'secondaryText', icon: Icon }: Props): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: getTint(color) }]}>
      {Icon && <Icon size={14} color={colorTokens[color]} />}
      <Typography variant="caption" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

/** Wraps chips at their own width. Those on one line share a height, since Kannada labels are taller. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: 10,
    paddingVertical: spacingScale.xs,
    borderRadius: borderRadii.medium,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
