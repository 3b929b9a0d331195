import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceivedPayment, Transfer } from '@/core/api/types';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { ReasonForm } from '@/core/components/ReasonSheet';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatDateTime } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { reverseTransfer, useTransfersQuery } from '../api';

type Props = { eventId: string; payment: ReceivedPayment; onClose: () => void };

/** Shows one payment. The form that reverses its transfer replaces the details within the open sheet. */
export function PaymentSheet({ eventId, payment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { amountPaise, skaterName, payerName, method, reference, receiptNumber, paidAt, entryId } = payment;
  const [reversedTransfer, setReversedTransfer] = useState<Transfer>();

  const openEntry = (): void => {
    onClose();
    router.push(`/entries/${entryId}`);
  };

  if (reversedTransfer) {
    return (
      <BottomSheet
        title={t('ledger.reversal.title', { amount: formatRupees(reversedTransfer.amountPaise) })}
        onClose={onClose}
      >
        <ReasonForm
          message={t('ledger.reversal.message')}
          confirmLabel={t('ledger.reversal.confirm')}
          commonReasons={Object.values(t('ledger.commonReasons', { returnObjects: true }))}
          mutationFn={(reason) => reverseTransfer(reversedTransfer.id, reason)}
          onSuccess={() => showToast(t('ledger.reversal.done'))}
          onClose={onClose}
        >
          <Typography variant="small" weight="semibold" numberOfLines={3}>
            {reversedTransfer.entries
              .map((entry) => entry.skaterName ?? t('common.removedSkater'))
              .join(', ')}
          </Typography>
        </ReasonForm>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={t('ledger.receiptTitle', { receiptNumber })} onClose={onClose}>
      <ScrollContent>
        <Card>
          <Typography weight="semibold">
            {joinDetails([formatRupees(amountPaise), skaterName ?? t('common.removedSkater')])}
          </Typography>
          <IconText
            icon={ReceiptIndianRupee}
            text={joinDetails([
              t(`common.paymentMethods.${method}`),
              reference && formatUpiReference(reference),
            ])}
          />
          <IconText icon={Clock} text={formatDateTime(paidAt)} />
          {(payerName !== null || skaterName === null) && (
            <IconText icon={UserRound} text={payerName ?? t('refunds.accountDeleted')} />
          )}
        </Card>
        <ListGroup>
          <ListRow icon={Ticket} title={t('ledger.openEntry')} onPress={openEntry} />
        </ListGroup>
        {method === 'upi' && reference && (
          <ReversalRow eventId={eventId} reference={reference} onPress={setReversedTransfer} />
        )}
      </ScrollContent>
    </BottomSheet>
  );
}

type ReversalProps = { eventId: string; reference: string; onPress: (transfer: Transfer) => void };

function ReversalRow({ eventId, reference, onPress }: ReversalProps): ReactElement {
  const { t } = useTranslation();
  const query = useTransfersQuery({ eventId, status: 'received', search: reference });
  return (
    <QuerySectionContent query={query} placeholder="textRows">
      {([transfer]) => (
        <ListGroup>
          <ListRow
            requiresConnection
            icon={Undo2}
            title={t('ledger.reversal.action')}
            titleColor={transfer?.isReversible ? 'danger' : 'secondaryText'}
            subtitle={t(transfer?.isReversible ? 'ledger.reversal.hint' : 'ledger.reversal.unavailable')}
            hasChevron={false}
            onPress={transfer?.isReversible ? () => onPress(transfer) : undefined}
          />
        </ListGroup>
      )}
    </QuerySectionContent>
  );
}
