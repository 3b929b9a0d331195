import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Entry } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { PagedList } from '@/core/components/PagedList';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { Typography } from '@/shared/components/Typography';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';
import { useSearchText } from '@/shared/hooks/useSearchText';
import { showToast } from '@/shared/state/toastStore';

import { type EntryAction, recordCashPayment, reinstateEntry, useActionEntriesQuery } from '../api';

type Props = { eventId: string; action: EntryAction; onClose: () => void };

/** Chooses an entry, then records cash for it or reinstates it. */
export function EntryActionSheet({ eventId, action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useActionEntriesQuery(eventId, action, search);
  const [chosenEntry, setChosenEntry] = useState<Entry>();
  const title = t(`ledger.${action}.title`);

  const renderEntry = useCallback(
    (entry: Entry) => (
      <ListRow
        title={entry.skaterName ?? t('common.removedSkater')}
        subtitle={joinDetails([entry.registrationNo, entry.clubName])}
        trailing={<Typography weight="bold">{formatRupees(entry.feePaise)}</Typography>}
        onPress={() => setChosenEntry(entry)}
      />
    ),
    [t],
  );

  if (chosenEntry) {
    return (
      <RecordSheet
        record={findCurrentRow(query.data, chosenEntry)}
        notice={{ title, message: t('ledger.noLongerUnpaid') }}
        onClose={onClose}
      >
        {(entry) => <EntryActionConfirmation entry={entry} action={action} onClose={onClose} />}
      </RecordSheet>
    );
  }
  return (
    <BottomSheet isTall title={title} onClose={onClose}>
      <SearchField placeholder={t('ledger.entrySearchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        placeholder="textRows"
        search={search}
        renderItem={renderEntry}
        emptyMessage={
          <EmptyListMessage
            icon={CircleCheck}
            color="success"
            title={t('ledger.noUnpaidEntries')}
            message={t(`ledger.${action}.emptyMessage`)}
          />
        }
      />
    </BottomSheet>
  );
}

function EntryActionConfirmation({
  entry,
  action,
  onClose,
}: Omit<Props, 'eventId'> & { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const parameters = {
    name: entry.skaterName ?? t('common.removedSkater'),
    amount: formatRupees(entry.feePaise),
  };
  const createCashPayment = useRecordCreation({ createRecord: ({ id }) => recordCashPayment(entry.id, id) });
  const mutation = useMutation({
    mutationFn: (): Promise<unknown> =>
      action === 'cash' ? createCashPayment({}) : reinstateEntry(entry.id),
    meta: INLINE_ERROR,
    onSuccess: () => {
      onClose();
      showToast(t(`ledger.${action}.done`, parameters));
    },
  });

  return (
    <ConfirmationSheet
      title={t(`ledger.${action}.title`)}
      message={t(`ledger.${action}.message`, parameters)}
      confirmLabel={t(`ledger.${action}.confirm`, parameters)}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {(entry.paymentState === 'verifying' || entry.paymentState === 'checking') && (
        <InlineAlert tone="warning" message={t('ledger.cash.otherPayment')} />
      )}
    </ConfirmationSheet>
  );
}
