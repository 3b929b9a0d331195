import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { translateReason } from '@/core/formatting/reasons';
import { InlineAlert } from '@/shared/components/InlineAlert';

import { PaymentNotice, TransferRejectionNotice } from './PaymentNotices';
import { RefundNotice } from './RefundNotice';

type Props = { entry: Entry; isOwner: boolean };

/** Explains the entry's status and refunds. What the owner must do or wait for is not shown to staff. */
export function EntryNotices({ entry, isOwner }: Props): ReactElement {
  return (
    <>
      <EndReasonNotice entry={entry} />
      {isOwner && <TransferRejectionNotice entry={entry} />}
      {isOwner && <PaymentNotice entry={entry} />}
      {isOwner && <ApprovalNotice entry={entry} />}
      {isOwner && entry.payments.map((payment) => <RefundNotice key={payment.id} payment={payment} />)}
    </>
  );
}

function EndReasonNotice({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const { status, statusCause, rejectReason, event } = entry;
  if (statusCause === 'payment_expired' && entry.refundStatus === 'due')
    return <InlineAlert tone="warning" message={t('entries.detail.paidLate')} />;
  if (statusCause) return <InlineAlert tone="warning" message={t(`entries.detail.${statusCause}`)} />;
  if (status === 'rejected' && rejectReason)
    return <InlineAlert title={t('entries.detail.rejected')} message={translateReason(rejectReason)} />;
  if (entry.cancelReason)
    return <InlineAlert title={t('entries.detail.cancelledByStaff')} message={entry.cancelReason} />;
  if (status === 'cancelled' && event.cancelReason)
    return (
      <>
        <InlineAlert title={t('entries.detail.cancelled')} message={translateReason(event.cancelReason)} />
        {rejectReason ? (
          <InlineAlert
            tone="warning"
            title={t('entries.detail.rejectedEarlier')}
            message={translateReason(rejectReason)}
          />
        ) : null}
      </>
    );
  return null;
}

function ApprovalNotice({ entry: { status, clubName } }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  if (status !== 'pending_club') return null;
  const { icon } = ENTRY_STATUS_APPEARANCES[status];
  return <InlineAlert tone="accent" icon={icon} message={t('entries.detail.waiting', { clubName })} />;
}
