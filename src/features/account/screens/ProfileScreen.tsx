import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function ProfileScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
