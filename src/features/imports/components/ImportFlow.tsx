import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/Screen';

import { ColumnQuestion } from './ColumnQuestion';
import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import type { ImportTarget } from '../api';
import { buildCountOptions } from '../formatting';
import { useImport } from '../hooks/useImport';

export function ImportFlow(target: ImportTarget): ReactElement {
  const { t } = useTranslation();
  const { type } = target;
  const state = useImport(target);

  const renderStep = (): ReactElement => {
    if (state.isReading) return <ImportProgress title={t('imports.reading')} />;
    if (!state.upload) return <ImportStart target={target} state={state} />;

    const { file, result, isSaved } = state.upload;
    if (state.saving.isPending) {
      return <ImportProgress title={t(`imports.${type}.saving`, buildCountOptions(result.newCount))} />;
    }
    if (isSaved) return <ImportOutcome type={type} result={result} state={state} />;
    const [missingField] = result.missingFields;
    if (missingField) return <ColumnQuestion field={missingField} columns={result.columns} state={state} />;
    return (
      <ImportPreview type={type} result={result} state={state} onSave={() => state.saving.mutate(file)} />
    );
  };

  return <Screen title={t(`imports.${type}.title`)}>{renderStep()}</Screen>;
}
