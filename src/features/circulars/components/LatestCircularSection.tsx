import type { ReactElement } from 'react';

export function LatestCircularSection(): ReactElement | null {
  return null;
}
