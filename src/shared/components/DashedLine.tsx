import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { colorTokens } from '../theme';

/** iOS cannot draw a dashed border on one side of a view. */
export function DashedLine(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={colorTokens.secondaryText}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}
