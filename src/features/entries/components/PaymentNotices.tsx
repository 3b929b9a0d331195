import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { translateReason } from '@/core/formatting/reasons';
import { buildPaymentPath } from '@/features/events';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Typography } from '@/shared/components/Typography';
import { formatDeadline, formatTime } from '@/shared/formatting/dates';
import { formatUpiReference } from '@/shared/formatting/text';

import { formatTimeLeft } from '../entryPayments';
import { usePaymentMinutesLeft } from '../hooks/usePaymentMinutesLeft';

type Props = { entry: Entry };

/** What the owner must do or wait for, by the entry's `paymentState`. */
export function PaymentNotice({ entry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const minutesLeft = usePaymentMinutesLeft(entry);
  const { id, status, paymentState, paymentDeadline } = entry;
  const isActive = status === 'pending_payment';

  if (paymentState === 'checking' || paymentState === 'verifying') {
    return (
      <InlineAlert
        tone="accent"
        icon={Hourglass}
        message={t(`payments.messages.${paymentState}${isActive ? '' : 'Inactive'}`)}
        action={{ label: t('entries.viewPayment'), onPress: () => router.push(buildPaymentPath(id)) }}
      />
    );
  }
  if (!isActive || !paymentDeadline) return null;
  if (minutesLeft === 0)
    return <InlineAlert tone="warning" message={t('common.entryStatus.payment_expired')} />;
  return (
    <InlineAlert
      tone="warning"
      icon={Wallet}
      title={formatTimeLeft(minutesLeft)}
      message={
        paymentState === 'not_received'
          ? t('entries.detail.reportBy', { deadline: formatDeadline(paymentDeadline) })
          : t('entries.detail.payBy', { time: formatTime(paymentDeadline) })
      }
    />
  );
}

export function TransferRejectionNotice({ entry: { transfer, paymentState } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (transfer?.status !== 'not_received' || paymentState === 'paid') return null;

  return (
    <InlineAlert
      title={t('entries.detail.transferRejected', { reference: formatUpiReference(transfer.reference) })}
      message={t('entries.detail.transferReason', { reason: translateReason(transfer.rejectReason ?? '') })}
    >
      {paymentState === 'not_received' && (
        <Typography variant="small">{t('entries.detail.reportAgain')}</Typography>
      )}
    </InlineAlert>
  );
}
