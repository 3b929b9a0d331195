import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { formatRupees } from '@/shared/formatting/numbers';

import { RefundSheet } from './RefundSheet';
import { useRefundListQuery } from '../api';

type Props = { openedRefund: Refund; refunds: Refund[] | undefined; onClose: () => void };

/** Shows the copy of `openedRefund` in `refunds`. Once it has left them, names the user who has refunded it. */
export function CurrentRefundSheet({ openedRefund, refunds, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, eventId, amountPaise } = openedRefund;
  const { data: finishedRefunds } = useRefundListQuery({ eventId, status: 'refunded' });
  const name = finishedRefunds?.find((refund) => refund.id === id)?.processorName;

  return (
    <RecordSheet
      record={findCurrentRow(refunds, openedRefund)}
      notice={{
        title: t('refunds.sheetTitle', { amount: formatRupees(amountPaise) }),
        message: name ? t('refunds.alreadyRefunded', { name }) : t('refunds.noLongerDue'),
      }}
      onClose={onClose}
    >
      {(refund) => <RefundSheet refund={refund} onClose={onClose} />}
    </RecordSheet>
  );
}
