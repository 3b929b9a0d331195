import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatTimeLeft } from '@/features/entries';
import { Card } from '@/shared/components/Card';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatRupees } from '@/shared/formatting/numbers';

type Props = { label: string; amountPaise: number; minutesLeft: number; message: string };

export function AmountDueCard({ label, amountPaise, minutesLeft, message }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <RinkIllustration width={240} color="accent" style={styles.rink} />
      <Typography variant="small" weight="semibold" color="secondaryText" style={styles.label}>
        {label}
      </Typography>
      <Typography variant="display">{formatRupees(amountPaise)}</Typography>
      <ChipRow>
        <StatusChip
          icon={Clock}
          color="warning"
          label={minutesLeft > 0 ? formatTimeLeft(minutesLeft) : t('common.entryStatus.payment_expired')}
        />
      </ChipRow>

      <Typography variant="small" color="secondaryText">
        {message}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  rink: { position: 'absolute', top: -72, right: -128 },
  // Names wrap before they reach the rink.
  label: { paddingRight: 96 },
});
