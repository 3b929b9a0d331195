import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function ClubConsoleScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
