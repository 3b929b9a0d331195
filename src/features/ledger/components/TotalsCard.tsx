import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaymentTotals } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { Typography } from '@/shared/components/Typography';
import { formatCount, formatRupees } from '@/shared/formatting/numbers';
import { colorTokens, spacingScale } from '@/shared/theme';

export function TotalsCard({ totals }: { totals: PaymentTotals }): ReactElement {
  const { t } = useTranslation();
  const { received, refunded, receivedPaise, refundedPaise, refundDuePaise } = totals;
  const hasRefunds = refundedPaise + refundDuePaise > 0;

  return (
    <Card>
      <Typography variant="small" weight="semibold" color="secondaryText">
        {t('ledger.totals.received')}
      </Typography>
      <Typography variant="display">{formatRupees(receivedPaise)}</Typography>
      {received.map(({ method, count, amountPaise }) => (
        <AmountLine
          key={method}
          label={t(`common.paymentMethods.${method}`)}
          count={count}
          amountPaise={amountPaise}
        />
      ))}
      {hasRefunds && (
        <View style={styles.refunds}>
          <AmountLine isTotal label={t('ledger.totals.refunded')} amountPaise={refundedPaise} />
          {refunded.map(({ method, count, amountPaise }) => (
            <AmountLine
              key={method}
              label={t(`refunds.methods.${method}.title`)}
              count={count}
              amountPaise={amountPaise}
            />
          ))}
          {refundDuePaise > 0 && (
            <AmountLine isTotal label={t('ledger.totals.refundDue')} amountPaise={refundDuePaise} />
          )}
        </View>
      )}
    </Card>
  );
}

type LineProps = { label: string; amountPaise: number; count?: number; isTotal?: boolean };

function AmountLine({ label, amountPaise, count, isTotal }: LineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Typography
        variant="small"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'secondaryText'}
      >
        {count === undefined ? label : `${label} (${formatCount(count)})`}
      </Typography>
      <Typography variant="small" weight={isTotal ? 'semibold' : 'regular'}>
        {formatRupees(amountPaise)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
  },
  refunds: {
    gap: spacingScale.sm,
    marginTop: spacingScale.xs,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderTopColor: colorTokens.cardBorder,
  },
});
