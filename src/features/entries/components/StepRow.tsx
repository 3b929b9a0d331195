import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/shared/components/IconTile';
import { Typography } from '@/shared/components/Typography';
import { type ColorToken, spacingScale } from '@/shared/theme';

type Props = { icon: LucideIcon; color?: ColorToken; label: string; detail?: string };

export function StepRow({ icon, color = 'secondaryText', label, detail }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} color={color} size={30} isRound />
      <View style={styles.text}>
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
  label: { flexShrink: 1 },
});
