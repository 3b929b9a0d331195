import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, spacingScale } from '../theme';
import { FixedRegion } from './FixedRegion';
import { Typography } from './Typography';

type Props = {
  /** Why the action is disabled, or what it leads to. */
  hint?: string;
  children: ReactNode;
};

/** The screen's primary action, fixed below its scrolling content. */
export function ActionBar({ hint, children }: Props): ReactElement {
  return (
    <FixedRegion>
      <View style={styles.bar}>
        {hint ? (
          <Typography variant="small" color="secondaryText" align="center">
            {hint}
          </Typography>
        ) : null}
        {children}
      </View>
    </FixedRegion>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderTopWidth: 1,
    borderTopColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.screen,
  },
});
