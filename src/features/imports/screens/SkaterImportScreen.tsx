import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportFlow } from '../components/ImportFlow';

/** With `clubId`, the file needs no club column. */
export function SkaterImportScreen(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId?: string }>();
  return <ImportFlow type="skaters" clubId={clubId} />;
}
