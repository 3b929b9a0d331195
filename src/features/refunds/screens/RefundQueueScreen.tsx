import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { useSearchText } from '@/shared/hooks/useSearchText';
import { navigateBack } from '@/shared/navigation';

import { RefundExportButton } from '../components/RefundExportButton';
import { RefundRow } from '../components/RefundRow';
import { RefundSheet } from '../components/RefundSheet';
import { RefundTotalCard } from '../components/RefundTotalCard';
import { useRefundListQuery, useRefundTotalQuery } from '../hooks/refundQueries';

export function RefundQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const [selectedRefund, setSelectedRefund] = useState<Refund>();
  const query = useRefundListQuery(search);
  const { data: total } = useRefundTotalQuery();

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
      {selectedRefund && <RefundSheet refund={selectedRefund} onClose={() => setSelectedRefund(undefined)} />}
    </Screen>
  );
}
