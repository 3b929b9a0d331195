import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { IconText } from '@/shared/components/IconText';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

type Props = { refund: Refund; onPress: () => void };

export function RefundRow({ refund, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={refund.skaterName ?? t('common.removedSkater')}
      subtitle={refund.eventTitle}
      trailing={<Typography weight="bold">{formatRupees(refund.amountPaise)}</Typography>}
      onPress={onPress}
    >
      <Typography variant="small" color="secondaryText">
        {joinDetails([
          t(`refunds.reasons.${refund.reason}`),
          formatShortDate(getAssociationDate(refund.createdAt)),
        ])}
      </Typography>
      {refund.status === 'processing' && (
        <IconText icon={Hourglass} color="accent" weight="semibold" text={t('refunds.processing.title')} />
      )}
      {refund.isRefusedByProvider && (
        <IconText icon={CircleX} color="danger" weight="semibold" text={t('refunds.refused.title')} />
      )}
    </ListRow>
  );
}
