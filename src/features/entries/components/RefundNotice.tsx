import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryPayment } from '@/core/api/types';
import { formatRefundMethod } from '@/core/formatting/refunds';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Typography } from '@/shared/components/Typography';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';

import { RefundUpiIdRow } from './RefundUpiIdRow';

export function RefundNotice({
  payment: { amountPaise, refund },
}: {
  payment: EntryPayment;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!refund) return null;

  const { id, status, reason, method, reference, refundedAt, acceptsUpiId } = refund;
  const amount = formatRupees(amountPaise);
  const message = refundedAt
    ? t('entries.detail.refunded', { amount, date: formatShortDate(getAssociationDate(refundedAt)) })
    : t('entries.detail.refundDue', { amount });
  return (
    <>
      <InlineAlert
        tone={status === 'due' ? 'warning' : 'success'}
        icon={IndianRupee}
        title={t(`entries.refundStatus.${status}`)}
        message={message}
      >
        <Typography variant="small" color="secondaryText">
          {t(`refunds.explanations.${reason}`)}
        </Typography>
        {method && (
          <Typography variant="small" weight="semibold" selectable>
            {formatRefundMethod({ method, reference })}
          </Typography>
        )}
      </InlineAlert>
      {acceptsUpiId && <RefundUpiIdRow refundId={id} />}
    </>
  );
}
