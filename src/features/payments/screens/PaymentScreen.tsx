import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { Checkout } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { useScreenDraftRemoval } from '@/core/drafts/useScreenDraft';
import { useIsInReportWindow, usePaymentMinutesLeft } from '@/features/entries';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { useCheckoutQuery } from '../api';
import { AmountDueCard } from '../components/AmountDueCard';
import { PaymentActionBar } from '../components/PaymentActionBar';
import { PaymentResult } from '../components/PaymentResult';
import { PaymentSummary } from '../components/PaymentSummary';
import { TransferForm } from '../components/TransferForm';
import { getPaymentStep } from '../paymentStep';

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useCheckoutQuery(entryId);
  useScreenDraftRemoval();

  return (
    <Screen title={t('payments.title')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="summary">
        {(checkout) => <PaymentContent checkout={checkout} />}
      </QueryContent>
    </Screen>
  );
}

function PaymentContent({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { t } = useTranslation();
  const { entry } = checkout;
  const { data: config } = useConfigQuery();
  const minutesLeft = usePaymentMinutesLeft(entry);
  const isInReportWindow = useIsInReportWindow(entry);
  const step = getPaymentStep(checkout, {
    isPaymentEnabled: config?.isPaymentEnabled ?? true,
    isPastPaymentDeadline: minutesLeft === 0,
    isInReportWindow,
  });
  if (entry.feePaise === 0) return <Redirect href={`/entries/${entry.id}`} />;
  if (step === 'transfer')
    return entry.event.payee && <TransferForm checkout={checkout} payee={entry.event.payee} />;

  return (
    <>
      <ScrollContent>
        {step === 'due' ? (
          <AmountDueCard
            label={t('payments.entryFee')}
            amountPaise={entry.feePaise}
            minutesLeft={minutesLeft}
            message={t('payments.dueMessage')}
          />
        ) : (
          <PaymentResult step={step} checkout={checkout} supportContact={config?.supportContact} />
        )}
        <PaymentSummary step={step} checkout={checkout} />
      </ScrollContent>
      <PaymentActionBar step={step} checkout={checkout} minutesLeft={minutesLeft} />
    </>
  );
}
