import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { Checkout } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { usePaymentMinutesLeft } from '@/features/entries';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { useCheckoutQuery } from '../api';
import { AmountDueCard } from '../components/AmountDueCard';
import { PaymentActionBar } from '../components/PaymentActionBar';
import { PaymentResult } from '../components/PaymentResult';
import { PaymentSummary } from '../components/PaymentSummary';
import { getPaymentStep } from '../paymentStep';

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useCheckoutQuery(entryId);

  return (
    <Screen title={t('payments.title')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="summary">
        {(checkout) => <PaymentContent checkout={checkout} />}
      </QueryContent>
    </Screen>
  );
}

function PaymentContent({ checkout }: { checkout: Checkout }): ReactElement {
  const { entry } = checkout;
  const { data: config } = useConfigQuery();
  const minutesLeft = usePaymentMinutesLeft(entry);
  const step = getPaymentStep(checkout, {
    isPaymentEnabled: config?.isPaymentEnabled ?? true,
    isPastPaymentDeadline: minutesLeft === 0,
  });
  if (entry.feePaise === 0) return <Redirect href={`/entries/${entry.id}`} />;

  return (
    <>
      <ScrollContent>
        {step === 'due' ? (
          <AmountDueCard amountPaise={entry.feePaise} minutesLeft={minutesLeft} />
        ) : (
          <PaymentResult step={step} checkout={checkout} supportContact={config?.supportContact} />
        )}
        <PaymentSummary step={step} checkout={checkout} />
      </ScrollContent>
      <PaymentActionBar step={step} checkout={checkout} minutesLeft={minutesLeft} />
    </>
  );
}
