import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eligibility, Entry, PaymentState } from '@/core/api/types';
import { buildEntryFormPath, buildPaymentPath } from '@/features/events';
import { Button } from '@/shared/components/Button';
import { formatRupees } from '@/shared/formatting/numbers';

type Props = { entry: Entry; isCompact?: boolean };

// A payer who may have paid already is not told to pay.
const PAYMENT_LABEL_KEYS: Partial<Record<PaymentState, 'entries.checkPayment' | 'entries.alreadyPaid'>> = {
  not_received: 'entries.checkPayment',
  expired: 'entries.alreadyPaid',
};

export function PayButton({ entry, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      requiresConnection
      isCompact={isCompact}
      label={t(PAYMENT_LABEL_KEYS[entry.paymentState] ?? 'entries.pay', {
        amount: formatRupees(entry.feePaise),
      })}
      onPress={() => router.push(buildPaymentPath(entry.id))}
    />
  );
}

export function EnterAgainButton({ entry, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      requiresConnection
      variant={isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      label={t('entries.enterAgain')}
      onPress={() => router.push(buildEntryFormPath(entry))}
    />
  );
}

type NextSkaterProps = { eventId: string; skater: Eligibility };

/** Replaces the current screen, so that Back returns to the event however many skaters were entered. */
export function NextSkaterButton({ eventId, skater: { skaterId, fullName } }: NextSkaterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      requiresConnection
      label={t('entries.enterNext', { name: fullName })}
      onPress={() => router.replace(buildEntryFormPath({ eventId, skaterId }))}
    />
  );
}
