import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { type ColorToken, colorTokens } from '../theme';

const VIEW_WIDTH = 400;
const VIEW_HEIGHT = 300;
const LANE_INSET = 17;
const LANE_OPACITIES = [0.6, 0.48, 0.36, 0.24, 0.12];
const SKATER_DOTS = [
  { x: 130, laneIndex: 0, radius: 6, opacity: 1 },
  { x: 176, laneIndex: 1, radius: 5, opacity: 0.7 },
  { x: 210, laneIndex: 2, radius: 4, opacity: 0.45 },
];

type Props = { width: number; color?: ColorToken; style?: StyleProp<ViewStyle> };

/** Five concentric lanes, tilted 18 degrees and fading inward. Its height is three quarters of `width`. */
export function RinkIllustration({ width, color = 'accent', style }: Props): ReactElement {
  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G transform={`rotate(-18 ${VIEW_WIDTH / 2} ${VIEW_HEIGHT / 2})`}>
          {LANE_OPACITIES.map((opacity, laneIndex) => {
            const inset = laneIndex * LANE_INSET;
            return (
              <Rect
                key={laneIndex}
                x={4 + inset}
                y={40 + inset}
                width={392 - 2 * inset}
                height={220 - 2 * inset}
                rx={110 - inset}
                fill="none"
                stroke={colorTokens[color]}
                strokeWidth={1.8}
                opacity={opacity}
              />
            );
          })}
          {SKATER_DOTS.map(({ x, laneIndex, radius, opacity }) => (
            <Circle
              key={x}
              cx={x}
              cy={260 - laneIndex * LANE_INSET}
              r={radius}
              fill={colorTokens[color]}
              opacity={opacity}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
