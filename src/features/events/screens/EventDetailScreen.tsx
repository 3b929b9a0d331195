import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function EventDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
