import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/core/components/ExportButton';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { useSearchText } from '@/shared/hooks/useSearchText';

import {
  canSendToProvider,
  type RefundListStatus,
  shareRefundCsv,
  useRefundListQuery,
  useRefundTotalQuery,
} from '../api';
import { BulkRefundSheet } from '../components/BulkRefundSheet';
import { RefundList } from '../components/RefundList';
import { RefundStatusChips } from '../components/RefundStatusChips';

export function RefundQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const [status, setStatus] = useState<RefundListStatus>('due');
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);
  const dueQuery = useRefundListQuery({ status: 'due', search });
  const { data: dueTotal } = useRefundTotalQuery({ status: 'due' });
  const sendableCount = dueQuery.data?.filter(canSendToProvider).length ?? 0;

  return (
    <Screen
      title={t('refunds.title')}
      updatedAt={dueQuery.dataUpdatedAt}
      action={
        status === 'due' &&
        Boolean(dueTotal?.refundCount) && (
          <ExportButton label={t('refunds.export')} shareFile={shareRefundCsv} />
        )
      }
    >
      <SearchField placeholder={t('refunds.searchPlaceholder')} onChangeText={setSearchText} />
      <RefundStatusChips value={status} onChange={setStatus} />
      <RefundList status={status} search={search} />
      {status === 'due' && sendableCount > 1 && (
        <ActionBar>
          <Button
            label={t(search ? 'refunds.bulk.matches' : 'refunds.bulk.all')}
            requiresConnection
            onPress={() => setIsBulkSheetOpen(true)}
          />
        </ActionBar>
      )}
      {isBulkSheetOpen && <BulkRefundSheet search={search} onClose={() => setIsBulkSheetOpen(false)} />}
    </Screen>
  );
}
