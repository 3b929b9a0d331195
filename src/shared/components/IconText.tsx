import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { type ColorToken, colorTokens, textVariants } from '../theme';
import { Typography } from './Typography';

type Props = { icon: LucideIcon; text: string; color?: ColorToken; weight?: 'regular' | 'semibold' };

/** One line of detail in a card, such as a date or a venue. */
export function IconText({ icon: Icon, text, color = 'secondaryText', weight }: Props): ReactElement {
  const { fontScale } = useFontScale();

  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: textVariants.small.lineHeight * fontScale }]}>
        <Icon size={16} color={colorTokens[color]} />
      </View>
      <Typography variant="small" color={color} weight={weight} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
