import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, type ColorToken, colorTokens, getTint } from '../theme';

type Props = { icon: LucideIcon; color?: ColorToken; size?: number; isRound?: boolean };

export function IconTile({ icon: Icon, color = 'accent', size = 44, isRound }: Props): ReactElement {
  const borderRadius = isRound ? borderRadii.full : borderRadii.medium;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: getTint(color) }]}>
      <Icon size={Math.round(size * 0.48)} color={colorTokens[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
