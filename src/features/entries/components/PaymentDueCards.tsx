import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/api/types';
import { buildPaymentPath } from '@/features/events';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { formatRupees } from '@/shared/formatting/numbers';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { useOwnEntriesQuery } from '../api';
import { getSkaterName } from '../entryState';
import { usePaymentMinutesLeft } from '../hooks/usePaymentMinutesLeft';

export function PaymentDueCards(): ReactElement[] {
  const { data: entries = [] } = useOwnEntriesQuery('upcoming');
  return entries
    .filter((entry) => entry.status === 'pending_payment')
    .map((entry) => <PaymentDueCard key={entry.id} entry={entry} />);
}

function PaymentDueCard({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const minutesLeft = usePaymentMinutesLeft(entry);
  if (minutesLeft === 0) return null;

  return (
    <Touchable requiresConnection onPress={() => router.push(buildPaymentPath(entry.id))} style={styles.card}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Wallet size={22} color={colorTokens.accent} />
        </View>
      )}
      <View style={styles.text}>
        <Typography weight="bold" color="onAccent">
          {t('entries.payToEnter', {
            amount: formatRupees(entry.feePaise),
            name: getSkaterName(entry),
          })}
        </Typography>
        <Typography variant="small" color="onAccent">
          {t('entries.minutesLeft', { count: minutesLeft })}
        </Typography>
      </View>
      <ChevronRight size={20} color={colorTokens.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.accent,
  },
  icon: { padding: 11, borderRadius: borderRadii.medium, backgroundColor: colorTokens.onAccent },
  text: { flex: 1 },
});
