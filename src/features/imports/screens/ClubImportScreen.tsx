import type { ReactElement } from 'react';

import { ImportFlow } from '../components/ImportFlow';

export function ClubImportScreen(): ReactElement {
  return <ImportFlow type="clubs" />;
}
