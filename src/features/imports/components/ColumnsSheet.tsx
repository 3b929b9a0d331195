import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn, ImportResult } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { ColumnList } from './ColumnList';
import { formatColumnTitle } from '../formatting';
import type { ImportState } from '../hooks/useImport';

type Props = { result: ImportResult; onChoose: ImportState['chooseColumn']; onClose: () => void };

export function ColumnsSheet({ result, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [column, setColumn] = useState<ImportColumn>();

  return (
    <BottomSheet title={t('imports.columns.title')} onClose={onClose}>
      <ScrollContent>
        <ColumnList columns={result.columns} onSelect={setColumn} />
      </ScrollContent>
      {column && (
        <OptionSheet
          title={formatColumnTitle(t, column)}
          options={[...result.fields, 'ignored' as const].map((value) => ({
            value,
            label: t(`imports.fields.${value}`),
          }))}
          value={column.field ?? 'ignored'}
          onSelect={(field) => onChoose(column.index, field)}
          onClose={() => setColumn(undefined)}
        />
      )}
    </BottomSheet>
  );
}
