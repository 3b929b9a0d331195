import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function AddSkaterScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
