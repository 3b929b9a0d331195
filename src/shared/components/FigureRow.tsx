import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';
import { formatCount } from '../formatting/numbers';
import { spacingScale } from '../theme';

type Props = { figures: { label: string; count: number }[] };

/** Up to three large counts side by side, each above its label. */
export function FigureRow({ figures }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, count }) => (
        <View key={label} accessible style={styles.figure}>
          <Typography variant="title">{formatCount(count)}</Typography>
          <Typography variant="caption" color="secondaryText">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  figure: { flexGrow: 1, minWidth: '30%' },
});
