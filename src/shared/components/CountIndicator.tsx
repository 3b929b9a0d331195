import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../formatting/numbers';
import { borderRadii, colorTokens } from '../theme';
import { Typography } from './Typography';

/** Renders nothing for zero. */
export function CountIndicator({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.indicator}>
      <Typography
        variant="caption"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {formatCount(count)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.accent,
  },
});
