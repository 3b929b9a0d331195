import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaymentRecord } from '@/core/api/types';
import { usePagedQuery } from '@/core/api/usePagedQuery';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

const STATUS_APPEARANCES = {
  created: { icon: Hourglass, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleX, color: 'danger' },
  refund_due: { icon: Undo2, color: 'warning' },
  refunded: { icon: Undo2, color: 'secondaryText' },
} as const;

export function PaymentRecordList({ search }: { search: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery<PaymentRecord>({
    queryKey: ['paymentRecords', search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/payments', { params: { query: { search, ...page } } }),
  });

  return (
    <PagedList
      query={query}
      layout="rows"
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

  return (
    <ListRow
      title={joinDetails([
        formatRupees(payment.amountPaise),
        payment.skaterName ?? t('common.removedSkater'),
      ])}
      subtitle={payment.eventTitle}
      onPress={() => router.push(`/entries/${payment.entryId}`)}
    >
      <Typography variant="caption" weight="regular" color="secondaryText">
        {[payment.orderId, payment.providerTxnId].filter(Boolean).join('\n')}
      </Typography>
      <View style={styles.status}>
        <StatusChip label={t(`records.payments.status.${status}`)} {...STATUS_APPEARANCES[status]} />
      </View>
    </ListRow>
  );
}

function renderPayment(payment: PaymentRecord): ReactElement {
  return <PaymentRecordRow payment={payment} />;
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start', marginTop: spacingScale.xs } });
