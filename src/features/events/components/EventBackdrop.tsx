import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { type ColorToken, colorTokens } from '@/shared/theme';

type Props = { color: ColorToken; height: number; rinkWidth: number };

/** A fading tint in the discipline's color, with the rink in the top right corner. */
export function EventBackdrop({ color, height, rinkWidth }: Props): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colorTokens[color]} stopOpacity={0.16} />
            <Stop offset="1" stopColor={colorTokens[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
      <RinkIllustration
        width={rinkWidth}
        color={color}
        style={[styles.rink, { top: -rinkWidth * 0.3, right: -rinkWidth * 0.46 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  rink: { position: 'absolute', opacity: 0.8 },
});
