import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';

export function PrivacyNoticeScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
