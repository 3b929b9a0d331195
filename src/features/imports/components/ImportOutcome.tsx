import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult, ImportType } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';

import { ImportSummary } from './ImportSummary';
import { RowErrorsSection } from './RowErrorsSection';
import { UndoSheet } from './UndoSheet';
import { buildCountOptions } from '../formatting';
import type { ImportState } from '../hooks/useImport';

type Props = { type: ImportType; result: ImportResult; state: ImportState };

export function ImportOutcome({ type, result, state }: Props): ReactElement {
  const { t } = useTranslation();
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const { importId, newCount } = result;

  return (
    <>
      <ScrollContent>
        <InlineAlert
          tone="success"
          icon={CircleCheck}
          title={
            newCount > 0 ? t(`imports.${type}.saved`, buildCountOptions(newCount)) : t('imports.alreadySaved')
          }
          message={t(`imports.${type}.nextStep`)}
        />
        <ImportSummary result={result} state={state} />
        <RowErrorsSection result={result} />
      </ScrollContent>
      <ActionBar>
        <ButtonRow>
          {importId && (
            <Button
              variant="secondary"
              label={t('imports.undo.action')}
              requiresConnection
              onPress={() => setIsUndoOpen(true)}
            />
          )}
          {type === 'clubs' ? (
            <Button label={t('imports.skaters.title')} onPress={() => router.replace('/imports/skaters')} />
          ) : (
            <Button label={t('common.done')} onPress={navigateBack} />
          )}
        </ButtonRow>
      </ActionBar>
      {isUndoOpen && importId && (
        <UndoSheet importId={importId} onUndone={state.clearUpload} onClose={() => setIsUndoOpen(false)} />
      )}
    </>
  );
}
