import Banknote from 'lucide-react-native/icons/banknote';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceivedPayment } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { StatusChip } from '@/shared/components/StatusChip';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails } from '@/shared/formatting/text';

import { EntryActionSheet } from './EntryActionSheet';
import { PaymentSheet } from './PaymentSheet';
import { TotalsCard } from './TotalsCard';
import {
  type EntryAction,
  useActionEntriesQuery,
  useEventTotalsQuery,
  useReceivedPaymentsQuery,
} from '../api';

type Props = { eventId: string; search: string | undefined };

export function ReceivedPaymentList({ eventId, search }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useReceivedPaymentsQuery(eventId, search);
  const totalsQuery = useEventTotalsQuery(eventId);
  const { data: reinstatableEntries } = useActionEntriesQuery(eventId, 'reinstate');
  const [openPayment, setOpenPayment] = useState<ReceivedPayment>();
  const [openAction, setOpenAction] = useState<EntryAction>();
  const closePaymentSheet = (): void => setOpenPayment(undefined);

  const renderPayment = useCallback(
    (payment: ReceivedPayment) => <PaymentRow payment={payment} onPress={() => setOpenPayment(payment)} />,
    [],
  );

  const header = (
    <>
      <QuerySectionContent query={totalsQuery} placeholder="cards">
        {(totals) => <TotalsCard totals={totals} />}
      </QuerySectionContent>
      {Boolean(reinstatableEntries?.length) && (
        <ListGroup>
          <ListRow
            icon={RotateCcw}
            iconColor="warning"
            title={t('ledger.reinstate.title')}
            subtitle={t('ledger.reinstate.hint')}
            onPress={() => setOpenAction('reinstate')}
          />
        </ListGroup>
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        placeholder={search ? 'textRows' : 'total'}
        search={search}
        header={!search && Boolean(query.data?.length) && header}
        getSectionKey={(payment) => formatWeekdayDate(getAssociationDate(payment.paidAt))}
        renderItem={renderPayment}
        emptyMessage={
          <EmptyListMessage
            icon={Wallet}
            title={t('ledger.noPayments.title')}
            message={t('ledger.noPayments.message')}
          />
        }
      />
      <ActionBar>
        <Button
          icon={Banknote}
          label={t('ledger.cash.title')}
          requiresConnection
          onPress={() => setOpenAction('cash')}
        />
      </ActionBar>
      {openAction && (
        <EntryActionSheet eventId={eventId} action={openAction} onClose={() => setOpenAction(undefined)} />
      )}
      {openPayment && (
        <RecordSheet
          record={findCurrentRow(query.data, openPayment)}
          notice={{ title: formatRupees(openPayment.amountPaise), message: t('ledger.reversal.done') }}
          onClose={closePaymentSheet}
        >
          {(payment) => <PaymentSheet eventId={eventId} payment={payment} onClose={closePaymentSheet} />}
        </RecordSheet>
      )}
    </>
  );
}

function PaymentRow({ payment, onPress }: { payment: ReceivedPayment; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { amountPaise, skaterName, method, reference, refundStatus } = payment;
  return (
    <ListRow
      title={joinDetails([formatRupees(amountPaise), skaterName ?? t('common.removedSkater')])}
      subtitle={joinDetails([
        t(`common.paymentMethods.${method}`),
        reference && formatUpiReference(reference),
      ])}
      trailing={
        refundStatus && (
          <StatusChip
            icon={Undo2}
            color={refundStatus === 'due' ? 'warning' : 'secondaryText'}
            label={t(`entries.refundStatus.${refundStatus}`)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
