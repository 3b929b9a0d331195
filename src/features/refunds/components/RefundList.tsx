import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';

import { CurrentRefundSheet } from './CurrentRefundSheet';
import { RefundRow } from './RefundRow';
import { RefundTotalCard } from './RefundTotalCard';
import { type RefundFilters, useRefundListQuery, useRefundTotalQuery } from '../api';

export function RefundList(filters: RefundFilters): ReactElement {
  const { t } = useTranslation();
  const { eventId, status, search } = filters;
  const query = useRefundListQuery(filters);
  const { data: total } = useRefundTotalQuery(filters);
  const [openRefund, setOpenRefund] = useState<Refund>();
  const closeSheet = (): void => setOpenRefund(undefined);

  const renderRefund = useCallback(
    (refund: Refund) => (
      <RefundRow refund={refund} hasEventTitle={!eventId} onPress={() => setOpenRefund(refund)} />
    ),
    [eventId],
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        placeholder={search ? 'textRows' : 'total'}
        search={search}
        header={
          !search &&
          total &&
          total.refundCount > 0 && (
            <RefundTotalCard status={status} refundCount={total.refundCount} totalPaise={total.totalPaise} />
          )
        }
        renderItem={renderRefund}
        emptyMessage={
          <EmptyListMessage
            icon={Undo2}
            title={t(`refunds.empty.${status}`)}
            message={t('refunds.empty.message')}
          />
        }
      />
      {openRefund && (
        <CurrentRefundSheet openedRefund={openRefund} refunds={query.data} onClose={closeSheet} />
      )}
    </>
  );
}
