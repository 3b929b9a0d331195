import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colorTokens } from '../theme';

/** A wheel with three speed lines on a yellow disc. assets/mark.svg holds the same drawing. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={48} fill={colorTokens.accent} />
      <G fill="none" stroke={colorTokens.onAccent} strokeWidth={5} strokeLinecap="round">
        <Circle cx={56} cy={48} r={21} />
        <Circle cx={56} cy={48} r={7.5} />
        <Path d="M17 38h10M12 48h13M17 58h10" />
      </G>
    </Svg>
  );
}
