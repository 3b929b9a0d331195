import Flag from 'lucide-react-native/icons/flag';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkout } from '@/core/api/types';
import { formatCategoryLines, formatSkaterNames } from '@/features/entries';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { formatDateRange } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails } from '@/shared/formatting/text';

import { ReportedTransferRow } from './ReportedTransferRow';
import type { PaymentStep } from '../paymentStep';

type Props = { step: PaymentStep; checkout: Checkout };

/** What the payment is for. */
export function PaymentSummary({ step, checkout: { entry, payment, coveredEntries } }: Props): ReactElement {
  const { t } = useTranslation();
  const entries = step === 'verifying' ? [entry, ...coveredEntries] : [entry];
  const clubNames = new Set(entries.map(({ clubName }) => clubName));
  return (
    <ListGroup>
      <ListRow icon={UserRound} title={formatSkaterNames(entries)} subtitle={joinDetails([...clubNames])} />
      <ListRow
        icon={Trophy}
        title={entry.event.title}
        subtitle={joinDetails([formatDateRange(entry.event), entry.event.venue])}
      />
      {step === 'verifying' && entry.transfer && <ReportedTransferRow transfer={entry.transfer} />}
      {step === 'due' && (
        <ListRow
          icon={Flag}
          title={t('payments.categories', { count: entry.categories.length })}
          subtitle={formatCategoryLines(entry.categories)}
        />
      )}
      {step !== 'due' && step !== 'verifying' && (
        <ListRow
          icon={ReceiptIndianRupee}
          title={joinDetails([t('payments.entryFee'), formatRupees(entry.feePaise)])}
          subtitle={
            payment?.providerTxnId &&
            t('payments.reference', { reference: formatUpiReference(payment.providerTxnId) })
          }
        />
      )}
    </ListGroup>
  );
}
