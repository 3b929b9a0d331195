import type { ReactElement } from 'react';

export function PushPermissionTip(): ReactElement | null {
  return null;
}
