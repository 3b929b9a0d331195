import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function ManageScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
