import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { Typography } from '@/shared/components/Typography';
import { formatCount, formatRupees } from '@/shared/formatting/numbers';

import type { RefundListStatus } from '../api';

type Props = { status: RefundListStatus; refundCount: number; totalPaise: number };

export function RefundTotalCard({ status, refundCount, totalPaise }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <RinkIllustration width={180} color="accent" style={styles.rink} />
      <Typography variant="small" weight="semibold" color="secondaryText">
        {t(`refunds.totalLabels.${status}`)}
      </Typography>
      <Typography variant="display">{formatRupees(totalPaise)}</Typography>
      <Typography variant="small" color="secondaryText">
        {t(`refunds.counts.${status}`, { count: refundCount, formattedCount: formatCount(refundCount) })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  rink: { position: 'absolute', top: -56, right: -96 },
});
