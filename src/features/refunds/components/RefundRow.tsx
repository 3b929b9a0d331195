import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

type Props = { refund: Refund; onPress: () => void };

export function RefundRow({ refund, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isProcessing = refund.status === 'processing';
  const reasonAndDate = joinDetails([
    t(`refunds.reasons.${refund.reason}`),
    formatShortDate(getAssociationDate(refund.createdAt)),
  ]);

  return (
    <ListRow
      title={refund.skaterName ?? t('common.removedSkater')}
      subtitle={`${refund.eventTitle}\n${reasonAndDate}`}
      trailing={<Typography weight="bold">{formatRupees(refund.amountPaise)}</Typography>}
      onPress={onPress}
    >
      {(isProcessing || refund.isRefusedByProvider) && (
        <ChipRow>
          {isProcessing && (
            <StatusChip icon={Hourglass} color="accent" label={t('refunds.processing.title')} />
          )}
          {refund.isRefusedByProvider && (
            <StatusChip icon={CircleX} color="danger" label={t('refunds.refused.title')} />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
}
