import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentRecord } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails } from '@/shared/formatting/text';

import { usePaymentRecordsQuery } from '../api';

const STATUS_APPEARANCES = {
  created: { icon: Hourglass, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleX, color: 'danger' },
  refund_due: { icon: Undo2, color: 'warning' },
  refunded: { icon: Undo2, color: 'secondaryText' },
} as const;

export function PaymentRecordList({ search, entryId }: { search?: string; entryId?: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePaymentRecordsQuery({ search, entryId });

  return (
    <PagedList
      query={query}
      layout="rows"
      placeholder="textRowSection"
      search={search}
      getSectionKey={(payment) => formatWeekdayDate(getAssociationDate(payment.createdAt))}
      renderItem={renderPayment}
      emptyMessage={
        <EmptyListMessage
          icon={Wallet}
          title={t('records.payments.emptyTitle')}
          message={t('records.payments.emptyMessage')}
        />
      }
    />
  );
}

function PaymentRecordRow({ payment }: { payment: PaymentRecord }): ReactElement {
  const { t } = useTranslation();
  const status = payment.isRefundDue ? 'refund_due' : payment.status;
  const reference = joinDetails([
    t(`common.paymentMethods.${payment.method}`),
    payment.reference && formatUpiReference(payment.reference),
  ]);

  return (
    <ListRow
      title={joinDetails([
        formatRupees(payment.amountPaise),
        payment.skaterName ?? t('common.removedSkater'),
      ])}
      subtitle={`${payment.eventTitle}\n${reference}`}
      onPress={() => router.push(`/entries/${payment.entryId}`)}
    >
      <ChipRow>
        <StatusChip label={t(`records.payments.status.${status}`)} {...STATUS_APPEARANCES[status]} />
      </ChipRow>
    </ListRow>
  );
}

function renderPayment(payment: PaymentRecord): ReactElement {
  return <PaymentRecordRow payment={payment} />;
}
