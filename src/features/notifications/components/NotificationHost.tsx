import type { ReactElement } from 'react';

export function NotificationHost(): ReactElement | null {
  return null;
}
