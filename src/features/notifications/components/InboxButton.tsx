import type { ReactElement } from 'react';

export function InboxButton(): ReactElement | null {
  return null;
}
