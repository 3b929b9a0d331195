import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatRupees } from '@/shared/formatting/numbers';

type Props = { amountPaise: number; minutesLeft: number };

export function AmountDueCard({ amountPaise, minutesLeft }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <RinkIllustration width={240} color="accent" style={styles.rink} />
      <Typography variant="small" weight="semibold" color="secondaryText">
        {t('payments.entryFee')}
      </Typography>
      <Typography variant="display">{formatRupees(amountPaise)}</Typography>
      <ChipRow>
        <StatusChip icon={Clock} color="warning" label={t('entries.minutesLeft', { count: minutesLeft })} />
      </ChipRow>
      <Typography variant="small" color="secondaryText">
        {t('payments.dueMessage')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  rink: { position: 'absolute', top: -72, right: -96 },
});
