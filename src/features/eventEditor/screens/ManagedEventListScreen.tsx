import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function ManagedEventListScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
