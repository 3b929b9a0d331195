import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import type { ImportResult, ImportType } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { ColumnsSheet } from './ColumnsSheet';
import { FirstRowsSheet } from './FirstRowsSheet';
import { ImportSummary } from './ImportSummary';
import { RowErrorsSection } from './RowErrorsSection';
import { buildCountOptions } from '../formatting';
import type { ImportState } from '../hooks/useImport';

type Props = { type: ImportType; result: ImportResult; state: ImportState; onSave: () => void };

export function ImportPreview({ type, result, state, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'columns' | 'firstRows' | 'confirmation'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const recognizedCount = result.columns.filter((column) => column.field).length;
  const countOptions = buildCountOptions(result.newCount);
  const hasNewRows = result.newCount > 0;

  return (
    <>
      <ScrollContent>
        <ImportSummary result={result} state={state} />
        <ListGroup>
          <ListRow
            icon={Columns3}
            title={t('imports.columns.title')}
            subtitle={t('imports.columns.summary', {
              recognizedCount,
              ignoredCount: result.columns.length - recognizedCount,
            })}
            onPress={() => setOpenSheet('columns')}
          />
          {result.firstRows.length > 0 && (
            <ListRow
              icon={Eye}
              title={t('imports.firstRows.action')}
              subtitle={t(`imports.${type}.firstRowsHint`)}
              onPress={() => setOpenSheet('firstRows')}
            />
          )}
        </ListGroup>
        <RowErrorsSection result={result} />
      </ScrollContent>
      <ActionBar hint={t(hasNewRows ? 'imports.previewHint' : 'imports.nothingNew')}>
        {state.saving.error && <InlineAlert message={getErrorMessage(state.saving.error)} />}
        <Button
          label={hasNewRows ? t(`imports.${type}.save`, countOptions) : t(`imports.${type}.title`)}
          requiresConnection
          disabled={!hasNewRows}
          onPress={() => setOpenSheet('confirmation')}
        />
      </ActionBar>
      {openSheet === 'columns' && (
        <ColumnsSheet result={result} onChoose={state.chooseColumn} onClose={closeSheet} />
      )}
      {openSheet === 'firstRows' && <FirstRowsSheet rows={result.firstRows} onClose={closeSheet} />}
      {openSheet === 'confirmation' && (
        <ConfirmationSheet
          title={t(`imports.${type}.save`, countOptions)}
          message={t(`imports.${type}.confirmation`)}
          confirmLabel={t(`imports.${type}.confirm`)}
          mutation={{ ...state.saving, error: null }}
          onConfirm={onSave}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
