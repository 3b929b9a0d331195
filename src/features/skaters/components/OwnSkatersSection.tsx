import type { ReactElement } from 'react';

export function OwnSkatersSection(): ReactElement | null {
  return null;
}
