import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function RefundQueueScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
