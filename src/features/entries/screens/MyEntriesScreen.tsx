import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function MyEntriesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
