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
import { formatSkaterNames, formatTimeLeft, sumFees } from '../entryPayments';
import { isPaymentDue } from '../entryState';
import { usePaymentMinutesLeft } from '../hooks/usePaymentMinutesLeft';

/** One card per payment: siblings share the card of an event that takes one transfer for them. */
export function PaymentDueCards(): ReactElement[] {
  const { data: entries = [] } = useOwnEntriesQuery('upcoming');
  const entriesByPayment = new Map<string, [Entry, ...Entry[]]>();
  // The list is newest first, so each group starts with its earliest deadline.
  for (const entry of entries.filter(isPaymentDue)) {
    const key = entry.event.payee ? entry.eventId : entry.id;
    entriesByPayment.set(key, [entry, ...(entriesByPayment.get(key) ?? [])]);
  }
  return [...entriesByPayment].map(([key, group]) => <PaymentDueCard key={key} entries={group} />);
}

function PaymentDueCard({ entries }: { entries: [Entry, ...Entry[]] }): ReactElement | null {
  const [entry] = entries;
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
          {t(entry.paymentState === 'due' ? 'entries.payToEnter' : 'entries.checkPaymentOf', {
            amount: formatRupees(sumFees(entries)),
            name: formatSkaterNames(entries),
          })}
        </Typography>
        <Typography variant="small" color="onAccent">
          {formatTimeLeft(minutesLeft)}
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
