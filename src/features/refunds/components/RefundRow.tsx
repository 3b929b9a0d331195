import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { formatRefundMethod } from '@/core/formatting/refunds';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

const FLAG_APPEARANCES = {
  stalled: { icon: TriangleAlert, color: 'warning' },
  processing: { icon: Hourglass, color: 'accent' },
  refused: { icon: CircleX, color: 'danger' },
  repeatedReference: { icon: TriangleAlert, color: 'warning' },
} as const;

type Props = { refund: Refund; hasEventTitle: boolean; onPress: () => void };

function findFlag(refund: Refund): keyof typeof FLAG_APPEARANCES | undefined {
  if (refund.status === 'processing') return refund.canStop ? 'stalled' : 'processing';
  if (refund.status === 'pending') return refund.isRefusedByProvider ? 'refused' : undefined;
  return refund.isReferenceRepeated ? 'repeatedReference' : undefined;
}

export function RefundRow({ refund, hasEventTitle, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { method, reason, createdAt, refundedAt } = refund;
  const flag = findFlag(refund);
  const lines = [
    hasEventTitle && refund.eventTitle,
    joinDetails([
      t(`refunds.reasons.${reason}`),
      formatShortDate(getAssociationDate(refundedAt ?? createdAt)),
    ]),
    method && formatRefundMethod({ method, reference: refund.bankReference ?? refund.providerRefundId }),
  ];

  return (
    <ListRow
      title={refund.skaterName ?? t('common.removedSkater')}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<Typography weight="bold">{formatRupees(refund.amountPaise)}</Typography>}
      onPress={onPress}
    >
      {flag && (
        <ChipRow>
          <StatusChip {...FLAG_APPEARANCES[flag]} label={t(`refunds.${flag}.title`)} />
        </ChipRow>
      )}
    </ListRow>
  );
}
