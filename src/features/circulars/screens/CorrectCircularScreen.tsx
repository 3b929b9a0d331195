import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { Screen } from '@/shared/components/Screen';

import { useCircularQuery } from '../api';
import { CorrectionForm } from '../components/CorrectionForm';

export function CorrectCircularScreen(): ReactElement {
  const { t } = useTranslation();
  const { circularId } = useLocalSearchParams<{ circularId: string }>();
  const query = useCircularQuery(circularId);

  return (
    <Screen title={t('circulars.correction.title')}>
      <FormQueryContent query={query}>
        {(circular) => <CorrectionForm circular={circular} />}
      </FormQueryContent>
    </Screen>
  );
}
