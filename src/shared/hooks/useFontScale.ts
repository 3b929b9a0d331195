import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme';

// Above this scale, a phone's width no longer holds text beside an image or a second column.
const LARGE_TEXT_THRESHOLD = 1.35;

/** The system's text size, within the limit that `Typography` applies. */
export function useFontScale(): { fontScale: number; isLargeText: boolean } {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return { fontScale, isLargeText: fontScale > LARGE_TEXT_THRESHOLD };
}
