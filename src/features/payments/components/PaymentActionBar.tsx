import { isBefore } from 'date-fns/isBefore';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkout } from '@/core/api/types';
import { openExternalUrl } from '@/core/device/openExternalUrl';
import { formatTimeLeft, NextSkaterButton, useCanEnterAgain, useNextSkater } from '@/features/entries';
import { buildEntryFormPath } from '@/features/events';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { formatRupees } from '@/shared/formatting/numbers';
import { useIsOffline } from '@/shared/state/connectionStore';
import { useServerTime } from '@/shared/state/serverTime';

import { usePaymentMutation } from '../hooks/usePaymentMutation';
import type { PaymentStep } from '../paymentStep';

type Props = {
  step: PaymentStep;
  checkout: Checkout;
  minutesLeft: number;
};

export function PaymentActionBar({ step, checkout: { entry, payment }, minutesLeft }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = usePaymentMutation(entry.id);
  const nextSkater = useNextSkater(entry);
  const canEnterAgain = useCanEnterAgain(entry);
  const isBeforeDeadline = useServerTime((now) => isBefore(now, entry.event.regDeadline));
  const amount = formatRupees(entry.feePaise);
  const timeLeft = minutesLeft > 0 ? formatTimeLeft(minutesLeft) : undefined;
  const checkoutUrl = payment?.checkoutUrl;

  if (step === 'due' || step === 'failed') {
    const refundHint = isBeforeDeadline ? t('entries.form.paidHint') : undefined;
    const onlineHint = step === 'due' ? refundHint : timeLeft;
    return (
      <ActionBar hint={isOffline ? t('payments.offlineHint') : onlineHint}>
        <Button
          requiresConnection
          label={t(step === 'due' ? 'entries.pay' : 'payments.retry', { amount })}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      </ActionBar>
    );
  }

  if (step === 'checkout' && checkoutUrl) {
    return (
      <ActionBar hint={timeLeft}>
        <Button
          requiresConnection
          icon={ExternalLink}
          label={t('payments.openCheckout')}
          onPress={() => void openExternalUrl(checkoutUrl)}
        />
      </ActionBar>
    );
  }

  if (step === 'expired' && canEnterAgain) {
    return (
      <ActionBar>
        <Button
          requiresConnection
          label={t('entries.enterAgain')}
          onPress={() => router.replace(buildEntryFormPath(entry))}
        />
      </ActionBar>
    );
  }

  const isFinished = step === 'paid' || step === 'verifying';
  const isNextSkaterOffered = isFinished && nextSkater !== undefined;
  return (
    <ActionBar hint={timeLeft}>
      <ButtonRow>
        <Button
          variant={isFinished && !isNextSkaterOffered ? 'primary' : 'secondary'}
          label={t('entries.viewEntry')}
          onPress={() => router.dismissTo(`/entries/${entry.id}`)}
        />
        {isNextSkaterOffered && <NextSkaterButton eventId={entry.eventId} skater={nextSkater} />}
      </ButtonRow>
    </ActionBar>
  );
}
