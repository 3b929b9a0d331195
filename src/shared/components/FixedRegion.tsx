import { createContext, type ReactElement, type ReactNode } from 'react';

import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the growth of text that does not scroll, which would otherwise leave no room for the content. */
export function FixedRegion({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
