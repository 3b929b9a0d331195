import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import type { ImportColumn, ImportField } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';

import { ColumnList } from './ColumnList';
import type { ImportState } from '../hooks/useImport';

type Props = { field: ImportField; columns: ImportColumn[]; state: ImportState };

export function ColumnQuestion({ field, columns, state }: Props): ReactElement {
  const { t } = useTranslation();
  const unusedFirstColumns = [...columns].sort((left, right) => Number(!right.field) - Number(!left.field));

  return (
    <>
      <ScrollContent>
        <Typography variant="heading" role="heading">
          {t('imports.columns.question', { field: t(`imports.fields.${field}`) })}
        </Typography>
        <ColumnList columns={unusedFirstColumns} onSelect={({ index }) => state.chooseColumn(index, field)} />
      </ScrollContent>
      <ActionBar hint={t('imports.columns.absentHint')}>
        {state.readError && <InlineAlert message={getErrorMessage(state.readError)} />}
        <Button
          variant="secondary"
          label={t('imports.chooseOtherFile')}
          requiresConnection
          onPress={state.chooseFile}
        />
      </ActionBar>
    </>
  );
}
