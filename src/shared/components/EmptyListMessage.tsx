import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { type ColorToken, spacingScale } from '../theme';
import { IconTile } from './IconTile';
import { RinkIllustration } from './RinkIllustration';
import { Typography } from './Typography';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  color?: ColorToken;
  /** The next step, usually a secondary `Button`. */
  children?: ReactNode;
};

/** Fills a screen that has nothing else to show: an empty list, an error or a result. */
export function EmptyListMessage({ icon, title, message, color = 'accent', children }: Props): ReactElement {
  const { isLargeText } = useFontScale();

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {!isLargeText && <RinkIllustration width={280} color={color} style={styles.rink} />}
        <View style={!isLargeText && styles.icon}>
          <IconTile icon={icon} color={color} size={76} isRound />
        </View>
      </View>
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography color="secondaryText" align="center" style={styles.message}>
        {message}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', gap: spacingScale.sm, paddingVertical: spacingScale.xxl },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  rink: { opacity: 0.6 },
  icon: { position: 'absolute' },
  message: { maxWidth: 320, marginBottom: spacingScale.md },
});
