import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/shared/components/IconTile';
import { Typography } from '@/shared/components/Typography';
import { type ColorToken, spacingScale } from '@/shared/theme';

// On a narrower screen every detail goes below its label, so that the rows of a list have one layout.
const MIN_SINGLE_LINE_WIDTH = 360;

type Props = { icon: LucideIcon; color?: ColorToken; label: string; detail?: string };

export function StepRow({ icon, color = 'secondaryText', label, detail }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} color={color} size={30} isRound />
      <View style={isStacked ? styles.stackedText : styles.text}>
        <Typography variant="small" weight="semibold" style={styles.label}>
          {label}
        </Typography>
        {detail ? (
          <Typography variant="small" color="secondaryText">
            {detail}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
  },
  stackedText: { flex: 1 },
  label: { flexShrink: 1 },
});
