import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens, CONTROL_HEIGHT, spacingScale } from '../theme';

export function GrayBar({ width, height = 14 }: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={[styles.bar, { width, height }]} />;
}

export function GrayPill({ width, height = width }: { width: number; height?: number }): ReactElement {
  return <View style={[styles.bar, styles.pill, { width, height }]} />;
}

export function EmptyBox({ height = CONTROL_HEIGHT }: { height?: number }): ReactElement {
  return <View style={[styles.box, { height }]} />;
}

export function Lines({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.lines}>{children}</View>;
}

/** A title and a subtitle beside `leading`. */
export function RowLines({ leading }: { leading?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.rowText}>
        <GrayBar width="70%" />
        <GrayBar width="45%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: borderRadii.medium, backgroundColor: colorTokens.cardBorder },
  pill: { borderRadius: borderRadii.full },
  box: {
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.medium,
    backgroundColor: colorTokens.card,
  },
  lines: { gap: spacingScale.md },
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  rowText: { flex: 1, gap: spacingScale.sm },
});
