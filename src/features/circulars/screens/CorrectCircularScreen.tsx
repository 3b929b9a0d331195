import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { useCircularQuery } from '../api';
import { CorrectionForm } from '../components/CorrectionForm';

export function CorrectCircularScreen(): ReactElement {
  const { t } = useTranslation();
  const { circularId } = useLocalSearchParams<{ circularId: string }>();
  const query = useCircularQuery(circularId);

  return (
    <Screen title={t('circulars.correction.title')}>
      <QueryContent query={query} placeholder="form">
        {(circular) => <CorrectionForm circular={circular} />}
      </QueryContent>
    </Screen>
  );
}
