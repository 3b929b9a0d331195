import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { StatusChip } from '@/shared/components/StatusChip';

import { formatColumnTitle } from '../formatting';

type Props = { columns: ImportColumn[]; onSelect: (column: ImportColumn) => void };

export function ColumnList({ columns, onSelect }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {columns.map((column) => (
        <ListRow
          key={column.index}
          title={formatColumnTitle(t, column)}
          subtitle={column.example}
          trailing={
            <StatusChip
              label={t(`imports.fields.${column.field ?? 'ignored'}`)}
              color={column.field ? 'success' : undefined}
            />
          }
          hasChevron
          requiresConnection
          onPress={() => onSelect(column)}
        />
      ))}
    </ListGroup>
  );
}
