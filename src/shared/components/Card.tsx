import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { borderRadii, colorTokens, spacingScale } from '../theme';
import { Touchable } from './Touchable';

type Props = { onPress?: () => void; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A card with `onPress` is one control, so it must not contain another. */
export function Card({ onPress, style, children }: Props): ReactElement {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.sm,
    padding: spacingScale.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.card,
  },
});
