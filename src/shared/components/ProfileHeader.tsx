import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { RinkIllustration } from './RinkIllustration';
import { ChipRow } from './StatusChip';
import { Typography } from './Typography';
import { type ColorToken, spacingScale } from '../theme';

// Three lines of the title variant at 320 points wide.
const MAX_TITLE_LENGTH = 40;

type Props = {
  /** An `Avatar` or an `IconTile`. */
  image: ReactNode;
  name: string;
  subtitle?: string;
  color?: ColorToken;
  /** `StatusChip`s below the subtitle. */
  children?: ReactNode;
};

/** The card at the top of a person's, a club's or a district's screen. */
export function ProfileHeader({ image, name, subtitle, color, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <RinkIllustration width={240} color={color} style={styles.rink} />
      {image}
      <View>
        <Typography
          role="heading"
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          weight="serif"
        >
          {name}
        </Typography>
        {subtitle ? <Typography color="secondaryText">{subtitle}</Typography> : null}
      </View>
      {children ? <ChipRow>{children}</ChipRow> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  rink: { position: 'absolute', top: -76, right: -64 },
});
