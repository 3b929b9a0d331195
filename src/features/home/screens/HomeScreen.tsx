import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function HomeScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
