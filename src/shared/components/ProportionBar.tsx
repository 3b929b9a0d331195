import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, type ColorToken, colorTokens } from '../theme';

/** A segment without a color shows the track. */
type Props = { segments: { count: number; color?: ColorToken }[] };

/** Decorative: the counts must also be shown as text. */
export function ProportionBar({ segments }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ count, color }, index) => (
        <View key={index} style={{ flexGrow: count, backgroundColor: color && colorTokens[color] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.cardBorder,
  },
});
