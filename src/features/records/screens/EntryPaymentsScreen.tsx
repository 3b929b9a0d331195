import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/Screen';

import { PaymentRecordList } from '../components/PaymentRecordList';

/** Every attempt to pay one entry's fee, the failed ones too. */
export function EntryPaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();

  return (
    <Screen title={t('records.payments.title')}>
      <PaymentRecordList entryId={entryId} />
    </Screen>
  );
}
