import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import type { ImportResult } from '@/core/api/types';
import { SpreadsheetSummary } from '@/core/components/SpreadsheetSummary';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';

import { buildCountOptions } from '../formatting';
import type { ImportState } from '../hooks/useImport';

type Props = { result: ImportResult; state: ImportState };

export function ImportSummary({ result, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { newCount, existingCount, errors, skippedSheetNumbers } = result;
  const isSaved = state.upload?.isSaved;

  return (
    <>
      <SpreadsheetSummary
        title={t('imports.rowCount', buildCountOptions(newCount + existingCount + errors.length))}
        action={
          <Button
            variant="link"
            isCompact
            label={t(isSaved ? 'imports.nextFile' : 'imports.change')}
            requiresConnection
            onPress={state.chooseFile}
          />
        }
        figures={[
          {
            label: t(isSaved ? 'imports.counts.saved' : 'imports.counts.new'),
            count: newCount,
            color: 'success',
          },
          { label: t('imports.counts.existing'), count: existingCount, color: 'secondaryText' },
          { label: t('imports.errors.title'), count: errors.length, color: 'danger' },
        ]}
      />
      {state.readError && <InlineAlert message={getErrorMessage(state.readError)} />}
      {skippedSheetNumbers.length > 0 && (
        <InlineAlert
          tone="warning"
          message={t('imports.skippedSheets', {
            count: skippedSheetNumbers.length,
            numbers: skippedSheetNumbers.join(', '),
          })}
        />
      )}
    </>
  );
}
