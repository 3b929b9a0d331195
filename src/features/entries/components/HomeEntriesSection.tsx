import type { ReactElement } from 'react';

export function HomeEntriesSection(): ReactElement | null {
  return null;
}
