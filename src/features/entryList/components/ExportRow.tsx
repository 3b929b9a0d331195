import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/shared/components/ListRow';
import { colorTokens } from '@/shared/theme';

type Props = ComponentProps<typeof ListRow> & { isLoading: boolean };

export function ExportRow({ isLoading, disabled, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      requiresConnection
      hasChevron={false}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      action={isLoading && <ActivityIndicator aria-hidden color={colorTokens.accent} />}
    />
  );
}
