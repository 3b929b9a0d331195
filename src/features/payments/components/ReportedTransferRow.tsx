import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails } from '@/shared/formatting/text';

import { ReferenceSheet } from './ReferenceSheet';

/** The transfer that awaits an organizer. Its sheet closes with the row when the organizer decides. */
export function ReportedTransferRow({
  transfer,
}: {
  transfer: NonNullable<Entry['transfer']>;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={ReceiptIndianRupee}
        title={joinDetails([t('common.paymentMethods.upi'), formatRupees(transfer.amountPaise)])}
        subtitle={formatUpiReference(transfer.reference)}
        action={
          <Button
            requiresConnection
            variant="link"
            isCompact
            label={t('payments.transfer.correctAction')}
            aria-label={t('payments.transfer.correct')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && <ReferenceSheet transfer={transfer} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
