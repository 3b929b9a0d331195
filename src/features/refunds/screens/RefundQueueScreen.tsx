import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { Refund } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { formatRupees } from '@/shared/formatting/numbers';
import { useSearchText } from '@/shared/hooks/useSearchText';
import { navigateBack } from '@/shared/navigation';

import { useRefundListQuery, useRefundTotalQuery } from '../api';
import { BulkRefundSheet } from '../components/BulkRefundSheet';
import { RefundExportButton } from '../components/RefundExportButton';
import { RefundRow } from '../components/RefundRow';
import { RefundSheet } from '../components/RefundSheet';
import { RefundTotalCard } from '../components/RefundTotalCard';
import { canSendToProvider } from '../refundMethods';

export function RefundQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const [selectedRefund, setSelectedRefund] = useState<Refund>();
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);
  const query = useRefundListQuery(search);
  const { data: total } = useRefundTotalQuery();
  const { data: config } = useConfigQuery();
  const sendableCount = query.data?.filter(canSendToProvider).length ?? 0;
  const closeRefundSheet = (): void => setSelectedRefund(undefined);

  const renderRefund = useCallback(
    (refund: Refund) => <RefundRow refund={refund} onPress={() => setSelectedRefund(refund)} />,
    [],
  );

  return (
    <Screen
      title={t('refunds.title')}
      updatedAt={query.dataUpdatedAt}
      action={Boolean(total?.refundCount) && <RefundExportButton />}
    >
      {(search || total?.refundCount !== 0) && (
        <SearchField placeholder={t('refunds.searchPlaceholder')} onChangeText={setSearchText} />
      )}
      <PagedList
        query={query}
        layout="rows"
        placeholder={search ? 'textRows' : 'total'}
        search={search}
        header={!search && total && total.refundCount > 0 && <RefundTotalCard {...total} />}
        renderItem={renderRefund}
        emptyMessage={
          <EmptyListMessage
            icon={Undo2}
            title={t('refunds.empty.title')}
            message={t('refunds.empty.message')}
          >
            <Button variant="secondary" label={t('common.goBack')} onPress={navigateBack} />
          </EmptyListMessage>
        }
      />
      {config?.isPaymentEnabled && sendableCount > 1 && (
        <ActionBar>
          <Button
            label={t(search ? 'refunds.bulk.matches' : 'refunds.bulk.all')}
            requiresConnection
            onPress={() => setIsBulkSheetOpen(true)}
          />
        </ActionBar>
      )}
      {isBulkSheetOpen && <BulkRefundSheet search={search} onClose={() => setIsBulkSheetOpen(false)} />}
      {selectedRefund && (
        <RecordSheet
          record={findCurrentRow(query.data, selectedRefund)}
          notice={{
            title: t('refunds.sheetTitle', { amount: formatRupees(selectedRefund.amountPaise) }),
            message: t('refunds.noLongerDue'),
          }}
          onClose={closeRefundSheet}
        >
          {(refund) => <RefundSheet refund={refund} onClose={closeRefundSheet} />}
        </RecordSheet>
      )}
    </Screen>
  );
}
