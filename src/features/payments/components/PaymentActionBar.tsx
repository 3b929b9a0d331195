import { isBefore } from 'date-fns/isBefore';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkout } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { formatRupees } from '@/shared/formatting/numbers';
import { useServerTime } from '@/shared/state/serverTime';

import { usePaymentMutation } from '../hooks/paymentQueries';
import { openCheckoutPage } from '../openCheckoutPage';
import type { PaymentStep } from '../paymentStep';

type Props = { step: PaymentStep; checkout: Checkout; minutesLeft: number };

export function PaymentActionBar({ step, checkout: { entry, payment }, minutesLeft }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = usePaymentMutation(entry.id);
  const isBeforeDeadline = useServerTime((now) => isBefore(now, entry.event.regDeadline));
  const amount = formatRupees(entry.feePaise);
  const timeLeft = minutesLeft > 0 ? t('entries.minutesLeft', { count: minutesLeft }) : undefined;
  const checkoutUrl = payment?.checkoutUrl;

  if (step === 'due' || step === 'failed') {
    const refundHint = isBeforeDeadline ? t('entries.form.paidHint') : undefined;
    return (
      <ActionBar hint={step === 'due' ? refundHint : timeLeft}>
        <Button
          changesData
          label={t(step === 'due' ? 'payments.pay' : 'payments.retry', { amount })}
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
          changesData
          icon={ExternalLink}
          label={t('payments.openCheckout')}
          onPress={() => void openCheckoutPage(checkoutUrl)}
        />
      </ActionBar>
    );
  }

  if (step === 'expired' && isBeforeDeadline) {
    return (
      <ActionBar>
        <Button
          label={t('payments.enterAgain')}
          onPress={() => router.replace(`/events/${entry.eventId}/enter?skaterId=${entry.skaterId}`)}
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar hint={timeLeft}>
      <Button
        variant={step === 'paid' ? 'primary' : 'secondary'}
        label={t('payments.viewEntry')}
        onPress={() => router.dismissTo(`/entries/${entry.id}`)}
      />
    </ActionBar>
  );
}
